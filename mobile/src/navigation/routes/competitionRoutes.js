import { DisciplineScreen } from '../../features/competition/screens/DisciplineScreen.js';
import { GenerateFixturesScreen } from '../../features/competition/screens/GenerateFixturesScreen.js';
import { QualifiersScreen } from '../../features/competition/screens/QualifiersScreen.js';
import { TeamScreen } from '../../features/team/screens/TeamScreen.js';
import { TeamsScreen } from '../../features/team/screens/TeamsScreen.js';

export const competitionRoutes = [
  { name: 'Teams', component: TeamsScreen, access: 'organizer' },
  { name: 'Team', component: TeamScreen, access: 'member' },
  { name: 'GenerateFixtures', component: GenerateFixturesScreen, access: 'organizer' },
  { name: 'Qualifiers', component: QualifiersScreen, access: 'organizer' },
  { name: 'Discipline', component: DisciplineScreen, access: 'organizer' },
];
