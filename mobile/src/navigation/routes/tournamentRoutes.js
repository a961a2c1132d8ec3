import { TournamentTabs } from '../TournamentTabs.js';

export const tournamentRoutes = [{ name: 'Tournament', component: TournamentTabs, access: 'member' }];
