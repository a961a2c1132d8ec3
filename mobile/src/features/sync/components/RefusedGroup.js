import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner.js';
import { Button } from '../../../components/Button.js';
import { Column } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { getErrorMessage } from '../../../i18n/errorMessages.js';
import { useGroupDecision } from '../useGroupDecision.js';
import { CurrentMatch } from './CurrentMatch.js';
import { EntryRow } from './EntryRow.js';
import { GroupCard } from './GroupCard.js';

const PROBLEM_ICONS = {
  conflict: 'sync-alert',
  refused: 'alert-circle-outline',
  matchGone: 'calendar-remove-outline',
  unreadable: 'alert-circle-outline',
};

function buildBanner(t, { problem, entries }, needsReload) {
  const { error } = entries.find(({ status }) => status === 'refused');
  const isClosed = error.code === 'tournament-closed';
  const reason = isClosed ? t('sync.problems.refused.closedMessage') : getErrorMessage(error);
  const wordingKey = `sync.problems.${problem === 'conflict' && !needsReload ? 'reloaded' : problem}`;
  return {
    tone: problem === 'conflict' ? 'warning' : 'error',
    icon: PROBLEM_ICONS[problem],
    title: t(`${wordingKey}.title`),
    message: problem === 'refused' ? reason : t(`${wordingKey}.message`),
  };
}

function getReapplyLabel(t, { rebased, impossible }) {
  return impossible.length > 0 ? t('sync.reapplySome', { count: rebased.length }) : t('sync.reapply');
}

/** Edits that wait for the user to apply them again or discard them. */
export function RefusedGroup({ group }) {
  const { t } = useTranslation();
  const { problem, entries, resolvableEntries } = group;
  const { plan, needsReload, isReloading, reloadError, reloadTournament, confirmDiscard, confirmReapply } =
    useGroupDecision(group);
  const isPlanShown = problem === 'refused' || (problem === 'conflict' && !needsReload);
  const canReapply = isPlanShown && plan.rebased.length > 0;
  const isErrorShown = (error) => isPlanShown && !entries.some((entry) => entry.error?.code === error.code);
  const findError = (entry) => plan.impossible.find((item) => item.entry === entry && isErrorShown(item.error))?.error;
  const canDiscardAlone = (entry) => canReapply && entries.length > 1 && resolvableEntries.includes(entry);

  return (
    <GroupCard group={group} banner={buildBanner(t, group, needsReload)}>
      {problem === 'conflict' && isPlanShown && plan.record && (
        <Column padding="md" gap="sm">
          <CurrentMatch record={plan.record} teams={plan.teams} rosterEntries={plan.rosterEntries} />
          {plan.hasTeamChange && (
            <Banner
              tone="error"
              icon="swap-horizontal"
              title={t('sync.teamChange.title')}
              message={t('sync.teamChange.message')}
            />
          )}
        </Column>
      )}
      {entries.map((entry) => (
        <EntryRow
          key={entry.sequence}
          entry={entry}
          error={findError(entry)}
          onDiscard={canDiscardAlone(entry) ? () => confirmDiscard([entry]) : undefined}
        />
      ))}
      <Column padding="md" gap="xs">
        {reloadError && (
          <Text variant="detail" color="error" role="alert">
            {getErrorMessage(reloadError)}
          </Text>
        )}
        {needsReload && (
          <Button icon="refresh" label={t('sync.reload')} isLoading={isReloading} onPress={reloadTournament} />
        )}
        {canReapply && <Button icon="check" label={getReapplyLabel(t, plan)} onPress={confirmReapply} />}
        <Button
          variant={needsReload || canReapply ? 'destructiveText' : 'secondary'}
          label={t('sync.discard', { count: resolvableEntries.length })}
          onPress={() => confirmDiscard(resolvableEntries)}
        />
      </Column>
    </GroupCard>
  );
}
