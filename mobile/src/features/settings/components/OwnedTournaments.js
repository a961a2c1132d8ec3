import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner.js';
import { ListRow } from '../../../components/ListRow.js';
import { SkeletonBlock } from '../../../components/Skeleton.js';
import { Column } from '../../../components/Stack.js';
import { radii } from '../../../theme/tokens.js';
import { SettingsGroup } from './SettingsGroup.js';

const OUTCOME_TILES = {
  transferred: { icon: 'account-arrow-right-outline', tone: 'accent' },
  cancelled: { icon: 'calendar-remove-outline', tone: 'warning' },
  archived: { icon: 'flag-checkered', tone: 'neutral' },
};

/** What deleting the account does to each tournament in the preview `query`. */
export function OwnedTournaments({ query, canPromote }) {
  const { t } = useTranslation();
  if (query.error) return null;
  if (!query.data) {
    return (
      <Column role="progressbar" aria-label={t('common.loading')} accessible>
        <SkeletonBlock width="100%" height={64} borderRadius={radii.md} />
      </Column>
    );
  }

  const { ownedTournaments } = query.data;
  if (ownedTournaments.length === 0) return null;
  const hasCancellation = ownedTournaments.some(({ outcome }) => outcome === 'cancelled');
  return (
    <Column gap="sm">
      <SettingsGroup title={t('settings.deletion.owned')}>
        {ownedTournaments.map(({ id, name, outcome, successorName }) => (
          <ListRow
            key={id}
            {...OUTCOME_TILES[outcome]}
            title={name}
            caption={t(`settings.deletion.outcomes.${outcome}`, { name: successorName })}
          />
        ))}
      </SettingsGroup>
      {hasCancellation && canPromote && (
        <Banner
          icon="lightbulb-outline"
          title={t('settings.deletion.handOverTitle')}
          message={t('settings.deletion.handOverMessage')}
        />
      )}
    </Column>
  );
}
