import { isTournamentOpen } from '@cupside/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/Card.js';
import { Crest } from '../../../components/football/Crest.js';
import { ListRow } from '../../../components/ListRow.js';
import { useToast } from '../../../components/overlay/Toast.js';
import { Section } from '../../../components/Section.js';
import { Text } from '../../../components/Text.js';
import { formatPointsAdjustment, formatSignedPoints } from '../../../i18n/disciplineTexts.js';
import { useDisciplineEdits } from '../../../queries/competition/disciplineQueries.js';
import { PointsAdjustmentSheet } from './PointsAdjustmentSheet.js';

function compareTeams(first, second) {
  return Boolean(second.pointsAdjustment) - Boolean(first.pointsAdjustment) || first.name.localeCompare(second.name);
}

function AdjustmentMark({ points }) {
  return (
    <Text variant="numeral" color={points < 0 ? 'error' : 'success'}>
      {formatSignedPoints(points)}
    </Text>
  );
}

/** Every team, those with an adjustment first. */
export function PointsAdjustmentSection({ tournament, teamsById }) {
  const { t } = useTranslation();
  const { showToast, showErrorToast } = useToast();
  const { setPointsAdjustment } = useDisciplineEdits(tournament.id);
  const [selectedTeamId, setSelectedTeamId] = useState(null);
  const selectedTeam = teamsById.get(selectedTeamId);

  async function saveAdjustment(pointsAdjustment) {
    await setPointsAdjustment(selectedTeam, pointsAdjustment);
    setSelectedTeamId(null);
    showToast(t('competition.discipline.pointsSaved', { teamName: selectedTeam.name }));
  }

  return (
    <Section title={t('competition.discipline.adjustments')}>
      <Text variant="detail" color="textSecondary">
        {t('competition.discipline.adjustmentsNote')}
      </Text>
      <RowGroup>
        {[...teamsById.values()].sort(compareTeams).map((team) => (
          <ListRow
            key={team.id}
            leading={<Crest team={team} size={32} />}
            title={team.name}
            caption={team.pointsAdjustment && formatPointsAdjustment(team.pointsAdjustment)}
            trailing={team.pointsAdjustment ? <AdjustmentMark points={team.pointsAdjustment.points} /> : undefined}
            onPress={isTournamentOpen(tournament) ? () => setSelectedTeamId(team.id) : undefined}
          />
        ))}
      </RowGroup>
      {selectedTeam && (
        <PointsAdjustmentSheet
          team={selectedTeam}
          onSubmit={saveAdjustment}
          onRemove={() => saveAdjustment(null).catch(showErrorToast)}
          onClose={() => setSelectedTeamId(null)}
        />
      )}
    </Section>
  );
}
