import { GenerateFixturesScreen } from '../../features/competition/screens/GenerateFixturesScreen.js';
import { TeamScreen } from '../../features/team/screens/TeamScreen.js';
import { TeamsScreen } from '../../features/team/screens/TeamsScreen.js';

export const competitionRoutes = [
  { name: 'Teams', component: TeamsScreen, access: 'organizer' },
  { name: 'Team', component: TeamScreen, access: 'member' },
  { name: 'GenerateFixtures', component: GenerateFixturesScreen, access: 'organizer' },
];
