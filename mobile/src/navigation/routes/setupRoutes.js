import { SchedulePreviewScreen } from '../../features/schedule/screens/SchedulePreviewScreen.js';
import { ScheduleScreen } from '../../features/schedule/screens/ScheduleScreen.js';
import { ImportTeamsScreen } from '../../features/team/screens/ImportTeamsScreen.js';

export const setupRoutes = [
  { name: 'ImportTeams', component: ImportTeamsScreen, access: 'organizer' },
  { name: 'Schedule', component: ScheduleScreen, access: 'organizer' },
  { name: 'SchedulePreview', component: SchedulePreviewScreen, access: 'organizer' },
];
