import { getChampionId, listQualifyingTeamIds, splitByGroup } from '@cupside/domain';
import { useTranslation } from 'react-i18next';
import { Bracket } from '../../../components/football/Bracket.js';
import { StandingsTable } from '../../../components/football/StandingsTable.js';
import { Column } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { formatGroupName } from '../../../i18n/matchNames.js';
import { TournamentPosterPreview } from './TournamentPosterPreview.js';

export function TablePoster({ data: { tournament, matches, teamsById, standingsRows }, ...previewProps }) {
  const { t } = useTranslation();
  return (
    <TournamentPosterPreview {...previewProps} tournament={tournament} subtitle={t('share.images.table.title')}>
      {splitByGroup(standingsRows).map(({ groupIndex, items }) => (
        <Column key={groupIndex} gap="xs">
          {groupIndex !== null && <Text variant="heading">{formatGroupName(groupIndex)}</Text>}
          <StandingsTable
            rows={items}
            teamsById={teamsById}
            championId={getChampionId({ matches, standingsRows })}
            qualifyingTeamIds={listQualifyingTeamIds({ matches, standingsRows })}
          />
        </Column>
      ))}
    </TournamentPosterPreview>
  );
}

export function BracketPoster({ data: { tournament, matches, teamsById }, ...previewProps }) {
  const { t } = useTranslation();
  return (
    <TournamentPosterPreview {...previewProps} tournament={tournament} subtitle={t('share.images.bracket.title')}>
      <Bracket matches={matches} teamsById={teamsById} />
    </TournamentPosterPreview>
  );
}
