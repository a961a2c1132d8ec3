import { MatchManagementScreen } from '../../features/match/screens/MatchManagementScreen.js';

export const matchRoutes = [{ name: 'MatchManagement', component: MatchManagementScreen, access: 'organizer' }];
