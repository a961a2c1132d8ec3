import { hasTeam } from '@cupside/domain';
import { useTranslation } from 'react-i18next';
import { StandingsTable } from '../../../components/football/StandingsTable.js';
import { Section } from '../../../components/Section.js';
import { useStandingsQuery } from '../../../queries/tournament/statsQueries.js';

/** The two teams' rows of the league table. It appears once either has a result, and never delays the screen. */
export function MatchStandings({ tournamentId, match, teamsById, onTeamPress }) {
  const { t } = useTranslation();
  const standingsRows = useStandingsQuery(tournamentId).data ?? [];
  const rows = standingsRows.filter((row) => hasTeam(match, row.teamId));
  if (!rows.some((row) => row.matchCount > 0)) return null;
  return (
    <Section title={t('competition.standings.table')}>
      <StandingsTable rows={rows} teamsById={teamsById} onTeamPress={onTeamPress} />
    </Section>
  );
}
