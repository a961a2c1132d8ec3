import { MyTournamentsScreen } from '../features/discover/screens/MyTournamentsScreen.js';
import { TabNavigator } from './TabNavigator.js';

const TABS = [
  {
    name: 'MyTournaments',
    component: MyTournamentsScreen,
    titleKey: 'tabs.myTournaments',
    icon: 'trophy-outline',
    selectedIcon: 'trophy',
  },
];

export function HomeTabs() {
  return <TabNavigator tabs={TABS} />;
}
