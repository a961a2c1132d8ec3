import { AnnouncementsScreen } from '../../features/notification/screens/AnnouncementsScreen.js';
import { InboxScreen } from '../../features/notification/screens/InboxScreen.js';
import { NotificationPreferencesScreen } from '../../features/notification/screens/NotificationPreferencesScreen.js';

export const notificationRoutes = [
  { name: 'Inbox', component: InboxScreen, access: 'signedIn' },
  { name: 'NotificationPreferences', component: NotificationPreferencesScreen, access: 'signedIn' },
  { name: 'Announcements', component: AnnouncementsScreen, access: 'member' },
];
