import { MatchScreen } from '../../features/tournament/screens/MatchScreen.js';
import { TournamentTabs } from '../TournamentTabs.js';

export const tournamentRoutes = [
  { name: 'Tournament', component: TournamentTabs, access: 'member' },
  { name: 'Match', component: MatchScreen, access: 'member' },
];
