import { useState } from 'react';
import { DiscoverScreen } from '../features/discover/screens/DiscoverScreen.js';
import { MyTournamentsScreen } from '../features/discover/screens/MyTournamentsScreen.js';
import { ProfileScreen } from '../features/player/screens/ProfileScreen.js';
import { isApproved, useMyMembershipsQuery } from '../queries/tournament/membershipQueries.js';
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

/** Opens on My tournaments if the stored cache has an approved membership, and otherwise on Discover. */
export function HomeTabs() {
  const memberships = useMyMembershipsQuery().data;
  const [initialRouteName] = useState(memberships?.some(isApproved) ? 'MyTournaments' : 'Discover');
  return <TabNavigator tabs={TABS} initialRouteName={initialRouteName} backBehavior="initialRoute" />;
}
