import { JoinPosterScreen } from '../../features/share/screens/JoinPosterScreen.js';
import { ShareImageScreen } from '../../features/share/screens/ShareImageScreen.js';
import { ShareMatchScreen } from '../../features/share/screens/ShareMatchScreen.js';
import { SharePlayerCardScreen } from '../../features/share/screens/SharePlayerCardScreen.js';
import { ShareScreen } from '../../features/share/screens/ShareScreen.js';

export const shareRoutes = [
  { name: 'Share', component: ShareScreen, access: 'member' },
  { name: 'ShareImage', component: ShareImageScreen, access: 'member' },
  { name: 'ShareMatch', component: ShareMatchScreen, access: 'member' },
  { name: 'SharePlayerCard', component: SharePlayerCardScreen, access: 'signedIn' },
  { name: 'JoinPoster', component: JoinPosterScreen, access: 'organizer' },
];
