import { getOpponentId, previewWithdrawal, splitMatchRecords } from '@cupside/domain';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge.js';
import { Button } from '../../../components/Button.js';
import { RowGroup } from '../../../components/Card.js';
import { Crest } from '../../../components/football/Crest.js';
import { ListRow } from '../../../components/ListRow.js';
import { Sheet } from '../../../components/overlay/Sheet.js';
import { SummaryTiles } from '../../../components/SummaryTiles.js';
import { Text } from '../../../components/Text.js';
import { getErrorMessage } from '../../../i18n/errorMessages.js';
import { formatMatchName, getMatchSides } from '../../../i18n/matchNames.js';
import { useMatchRecordsQuery } from '../../../queries/tournament/matchQueries.js';
import { useTeamsByIdQuery } from '../../../queries/tournament/tournamentQueries.js';

function ForfeitRow({ match, teamId, matches, teamsById }) {
  const { t } = useTranslation();
  const { homeName, awayName } = getMatchSides(match, { matches, teamsById });
  return (
    <ListRow
      leading={<Crest team={teamsById.get(getOpponentId(match, teamId))} size={30} />}
      title={match.homeTeamId === teamId ? awayName : homeName}
      caption={formatMatchName(match, matches)}
      trailing={
        <Badge
          tone="success"
          label={t(match.forfeitWinnerId ? 'team.withdrawal.awardedWin' : 'football.status.walkover')}
        />
      }
    />
  );
}

/** Previews what a withdrawal keeps and forfeits. The screen must have loaded the matches and teams. */
export function WithdrawalSheet({ team, onConfirm, onClose }) {
  const { t } = useTranslation();
  const records = useMatchRecordsQuery(team.tournamentId).data;
  const teamsById = useTeamsByIdQuery(team.tournamentId).data;
  const withdrawal = useMutation({ mutationFn: onConfirm });
  const { matches } = splitMatchRecords(records);
  const { keptResultCount, forfeitedMatches } = previewWithdrawal({ records, teamId: team.id });
  return (
    <Sheet
      title={t('team.withdrawal.title')}
      subtitle={team.name}
      leading={<Crest team={team} size={36} />}
      errorMessage={withdrawal.error && getErrorMessage(withdrawal.error)}
      onClose={onClose}
      footer={
        <Button
          variant="destructive"
          icon="flag-outline"
          label={t('team.menu.withdraw')}
          isLoading={withdrawal.isPending}
          onPress={() => withdrawal.mutate()}
        />
      }
    >
      <SummaryTiles
        tiles={[
          { label: t('team.withdrawal.keptResults', { count: keptResultCount }), value: keptResultCount },
          {
            label: t('team.withdrawal.forfeitedMatches', { count: forfeitedMatches.length }),
            value: forfeitedMatches.length,
          },
        ]}
      />
      <Text variant="detail" color="textSecondary">
        {t('team.withdrawal.message')}
      </Text>
      {forfeitedMatches.length > 0 && (
        <RowGroup>
          {forfeitedMatches.map((match) => (
            <ForfeitRow key={match.id} match={match} teamId={team.id} matches={matches} teamsById={teamsById} />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
