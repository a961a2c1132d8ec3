import { listSlotCandidates, listSlotChoices, resolveQualifiers, splitByGroup } from '@cupside/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner.js';
import { Button } from '../../../components/Button.js';
import { RowGroup } from '../../../components/Card.js';
import { Footer } from '../../../components/Footer.js';
import { useToast } from '../../../components/overlay/Toast.js';
import { PageScroll } from '../../../components/PageScroll.js';
import { Section } from '../../../components/Section.js';
import { Text } from '../../../components/Text.js';
import { getErrorMessage } from '../../../i18n/errorMessages.js';
import { formatGroupName } from '../../../i18n/matchNames.js';
import { useConfirmQualifiersMutation } from '../../../queries/competition/qualificationQueries.js';
import { QualifierRow } from './QualifierRow.js';

/** The teams that the table sends to the play-offs, with a choice wherever nothing separates them. */
export function QualifiersForm({ tournamentId, status, matches, standingsRows, teamsById, onRefresh }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const confirmation = useConfirmQualifiersMutation(tournamentId);
  const [pickedTeamIds, setPickedTeamIds] = useState({});
  const slots = listSlotCandidates({ matches, standingsRows });
  const teamIds = resolveQualifiers(slots, pickedTeamIds);
  const hasOpenTie = teamIds.includes(undefined);
  const isChanged = slots.some((slot, index) => !slot.isFilled || slot.teamId !== teamIds[index]);

  function handleSuccess() {
    showToast(t('competition.qualifiers.done'));
    navigation.goBack();
  }

  function renderSlot(slot) {
    const index = slots.indexOf(slot);

    return (
      <QualifierRow
        key={index}
        slot={slot}
        teamId={teamIds[index]}
        choiceTeamIds={listSlotChoices({ slots, teamIds, index })}
        points={standingsRows.find((row) => row.teamId === teamIds[index])?.points}
        teamsById={teamsById}
        onPick={(teamId) => setPickedTeamIds({ ...pickedTeamIds, [index]: teamId })}
      />
    );
  }

  return (
    <>
      <PageScroll onRefresh={onRefresh}>
        {status === 'outdated' ? (
          <Banner
            tone="warning"
            icon="swap-vertical"
            title={t('competition.qualifiers.outdated.title')}
            message={t('competition.qualifiers.outdated.message')}
          />
        ) : (
          <Text color="textSecondary">{t(`competition.qualifiers.${status}.message`)}</Text>
        )}
        {splitByGroup(slots).map(({ groupIndex, items }) => (
          <Section
            key={groupIndex}
            title={groupIndex === null ? t('competition.qualifiers.league') : formatGroupName(groupIndex)}
          >
            <RowGroup>{items.map(renderSlot)}</RowGroup>
          </Section>
        ))}
      </PageScroll>
      {isChanged && (
        <Footer>
          {hasOpenTie && <Banner tone="warning" icon="scale-balance" title={t('competition.qualifiers.openTie')} />}
          {confirmation.error && (
            <Banner tone="error" icon="alert-circle-outline" title={getErrorMessage(confirmation.error)} />
          )}
          <Button
            icon="check"
            label={t('competition.qualifiers.confirm')}
            disabled={hasOpenTie}
            isLoading={confirmation.isPending}
            onPress={() => confirmation.mutate({ teamIds, standingsRows }, { onSuccess: handleSuccess })}
          />
        </Footer>
      )}
    </>
  );
}
