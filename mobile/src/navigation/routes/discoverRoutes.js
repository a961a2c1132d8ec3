import { RequestsScreen } from '../../features/discover/screens/RequestsScreen.js';

export const discoverRoutes = [{ name: 'Requests', component: RequestsScreen, access: 'organizer' }];
