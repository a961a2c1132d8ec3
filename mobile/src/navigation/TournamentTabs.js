import { Screen } from '../components/Screen.js';
import { TournamentHeader } from '../features/tournament/components/TournamentHeader.js';
import { FixturesScreen } from '../features/tournament/screens/FixturesScreen.js';
import { TabNavigator } from './TabNavigator.js';

const TABS = [
  {
    name: 'Fixtures',
    component: FixturesScreen,
    titleKey: 'tabs.fixtures',
    icon: 'calendar-month-outline',
    selectedIcon: 'calendar-month',
  },
];

export function TournamentTabs({ route }) {
  const { tournamentId } = route.params;
  return (
    <Screen>
      <TournamentHeader tournamentId={tournamentId} />
      <TabNavigator tabs={TABS} params={{ tournamentId }} backBehavior="none" />
    </Screen>
  );
}
