import { Header } from '../../../components/Header.js';
import { useTournamentQuery } from '../../../queries/tournament/tournamentQueries.js';

export function TournamentHeader({ tournamentId, actions }) {
  const tournament = useTournamentQuery(tournamentId).data;
  return <Header variant="band" title={tournament?.name} subtitle={tournament?.town} actions={actions} />;
}
