import { DeleteAccountScreen } from '../../features/settings/screens/DeleteAccountScreen.js';
import { SettingsScreen } from '../../features/settings/screens/SettingsScreen.js';

export const settingsRoutes = [
  { name: 'Settings', component: SettingsScreen, access: 'signedIn' },
  { name: 'DeleteAccount', component: DeleteAccountScreen, access: 'accountHolder' },
];
