import { Screen } from '../components/Screen.js';
import { useLeaveAction } from '../features/member/hooks/useLeaveAction.js';
import { BellButton } from '../features/notification/components/BellButton.js';
import { StoriesScreen } from '../features/story/screens/StoriesScreen.js';
import { TournamentHeader } from '../features/tournament/components/TournamentHeader.js';
import { FixturesScreen } from '../features/tournament/screens/FixturesScreen.js';
import { StandingsScreen } from '../features/tournament/screens/StandingsScreen.js';
import { StatsScreen } from '../features/tournament/screens/StatsScreen.js';
import { useHasUnseenStories } from '../queries/story/storyQueries.js';
import { TabNavigator } from './TabNavigator.js';

const TABS = [
  {
    name: 'Fixtures',
    component: FixturesScreen,
    titleKey: 'tabs.fixtures',
    icon: 'calendar-month-outline',
    selectedIcon: 'calendar-month',
  },
  {
    name: 'Standings',
    component: StandingsScreen,
    titleKey: 'tabs.standings',
    icon: 'view-list-outline',
    selectedIcon: 'view-list',
  },
  {
    name: 'Stats',
    component: StatsScreen,
    titleKey: 'tabs.stats',
    icon: 'chart-box-outline',
    selectedIcon: 'chart-box',
  },
];
const STORIES_TAB = {
  name: 'Stories',
  component: StoriesScreen,
  titleKey: 'tabs.stories',
  icon: 'play-circle-outline',
  selectedIcon: 'play-circle',
};

export function TournamentTabs({ route }) {
  const { tournamentId } = route.params;
  const tabs = [...TABS, { ...STORIES_TAB, tabBarBadge: useHasUnseenStories(tournamentId) }];
  const leaveAction = useLeaveAction(tournamentId);
  return (
    <Screen>
      <TournamentHeader
        tournamentId={tournamentId}
        bellButton={<BellButton tournamentId={tournamentId} variant="onAccent" />}
        menuActions={[leaveAction]}
      />
      <TabNavigator tabs={tabs} params={{ tournamentId }} backBehavior="none" />
    </Screen>
  );
}
