import { SettingsScreen } from '../../features/settings/screens/SettingsScreen.js';

export const settingsRoutes = [{ name: 'Settings', component: SettingsScreen, access: 'signedIn' }];
