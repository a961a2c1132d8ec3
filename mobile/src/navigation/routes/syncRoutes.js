import { SyncQueueScreen } from '../../features/sync/screens/SyncQueueScreen.js';

export const syncRoutes = [{ name: 'SyncQueue', component: SyncQueueScreen, access: 'signedIn' }];
