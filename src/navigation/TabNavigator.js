import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { getRoute } from './routes';
import { TabBar } from './TabBar';
import { TABS } from './tabs';

const Tab = createBottomTabNavigator();

export function TabNavigator() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={props => <TabBar {...props} />}
    >
      {TABS.map(({ name }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={getRoute(name).component}
        />
      ))}
    </Tab.Navigator>
  );
}
