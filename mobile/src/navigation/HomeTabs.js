import { DiscoverScreen } from '../features/discover/screens/DiscoverScreen.js';
import { MyTournamentsScreen } from '../features/discover/screens/MyTournamentsScreen.js';
import { ProfileScreen } from '../features/player/screens/ProfileScreen.js';
import { TabNavigator } from './TabNavigator.js';
import { withInboxButton } from './withInboxButton.js';

const TABS = [
  {
    name: 'Discover',
    component: withInboxButton(DiscoverScreen),
    titleKey: 'tabs.discover',
    icon: 'compass-outline',
    selectedIcon: 'compass',
  },
  {
    name: 'MyTournaments',
    component: withInboxButton(MyTournamentsScreen),
    titleKey: 'tabs.myTournaments',
    icon: 'trophy-outline',
    selectedIcon: 'trophy',
  },
  {
    name: 'Profile',
    component: withInboxButton(ProfileScreen),
    titleKey: 'tabs.profile',
    icon: 'account-circle-outline',
    selectedIcon: 'account-circle',
  },
];

export function HomeTabs() {
  return <TabNavigator tabs={TABS} />;
}
