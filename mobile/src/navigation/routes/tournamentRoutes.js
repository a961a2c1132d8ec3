import { MatchRoute } from '../MatchRoute.js';
import { TournamentTabs } from '../TournamentTabs.js';

export const tournamentRoutes = [
  { name: 'Tournament', component: TournamentTabs, access: 'member' },
  { name: 'Match', component: MatchRoute, access: 'member' },
];
