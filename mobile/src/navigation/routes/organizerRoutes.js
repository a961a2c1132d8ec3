import { CreateTournamentScreen } from '../../features/organizer/screens/CreateTournamentScreen.js';
import { DashboardScreen } from '../../features/organizer/screens/DashboardScreen.js';
import { EditTournamentScreen } from '../../features/organizer/screens/EditTournamentScreen.js';
import { VenuesScreen } from '../../features/organizer/screens/VenuesScreen.js';

export const organizerRoutes = [
  { name: 'CreateTournament', component: CreateTournamentScreen, access: 'signedIn' },
  { name: 'Dashboard', component: DashboardScreen, access: 'organizer' },
  { name: 'EditTournament', component: EditTournamentScreen, access: 'organizer' },
  { name: 'Venues', component: VenuesScreen, access: 'organizer' },
];
