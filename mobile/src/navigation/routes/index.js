import { HomeTabs } from '../HomeTabs.js';
import { authRoutes } from './authRoutes.js';
import { competitionRoutes } from './competitionRoutes.js';
import { discoverRoutes } from './discoverRoutes.js';
import { linkRoutes } from './linkRoutes.js';
import { matchRoutes } from './matchRoutes.js';
import { memberRoutes } from './memberRoutes.js';
import { moderationRoutes } from './moderationRoutes.js';
import { notificationRoutes } from './notificationRoutes.js';
import { organizerRoutes } from './organizerRoutes.js';
import { playerRoutes } from './playerRoutes.js';
import { settingsRoutes } from './settingsRoutes.js';
import { shareRoutes } from './shareRoutes.js';
import { setupRoutes } from './setupRoutes.js';
import { storyRoutes } from './storyRoutes.js';
import { syncRoutes } from './syncRoutes.js';
import { tournamentRoutes } from './tournamentRoutes.js';

// The first available route opens: Home, or else Welcome.
export const routes = [
  { name: 'Home', component: HomeTabs, access: 'signedIn' },
  ...authRoutes,
  ...competitionRoutes,
  ...discoverRoutes,
  ...linkRoutes,
  ...matchRoutes,
  ...memberRoutes,
  ...moderationRoutes,
  ...notificationRoutes,
  ...organizerRoutes,
  ...playerRoutes,
  ...settingsRoutes,
  ...shareRoutes,
  ...setupRoutes,
  ...storyRoutes,
  ...syncRoutes,
  ...tournamentRoutes,
];
