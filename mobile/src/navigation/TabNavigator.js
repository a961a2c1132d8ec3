import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { TabBar } from '../components/TabBar.js';

const Tabs = createBottomTabNavigator();

/** `tabs` is `[{ name, component, titleKey, icon, selectedIcon, tabBarBadge? }]`; every tab receives `params`. */
export function TabNavigator({ tabs, params, initialRouteName, backBehavior }) {
  const { t } = useTranslation();
  return (
    <Tabs.Navigator
      initialRouteName={initialRouteName}
      backBehavior={backBehavior}
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      {tabs.map(({ name, component, titleKey, ...options }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          initialParams={params}
          options={{ ...options, title: t(titleKey) }}
        />
      ))}
    </Tabs.Navigator>
  );
}
