import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '../constants/theme';
import { createNavigationTheme } from '../constants/theme/libraryThemes';
import { createLinking } from './linking';
import { flushPendingNavigation, navigationRef } from './navigationRef';
import { getStackRoutes, OVERLAYS } from './routes';
import { INITIAL_ROUTE_BY_STAGE } from './stages';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

export function RootNavigator({ stage }) {
  const theme = useTheme();
  const isMotionReduced = useReducedMotion();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const linking = useMemo(() => createLinking(stage), [stage]);
  const isMember = stage === 'member';

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      direction={theme.isRtl ? 'rtl' : 'ltr'}
      linking={linking}
      onReady={flushPendingNavigation}
    >
      <Stack.Navigator
        initialRouteName={INITIAL_ROUTE_BY_STAGE[stage]}
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'fade' : 'default',
        }}
      >
        {isMember && <Stack.Screen name="Tabs" component={TabNavigator} />}
        {getStackRoutes(stage).map(route => (
          <Stack.Screen
            key={route.name}
            name={route.name}
            component={route.component}
            options={route.options}
            navigationKey={route.survivesStageChange ? undefined : stage}
          />
        ))}
      </Stack.Navigator>
      {isMember && OVERLAYS.map((Overlay, index) => <Overlay key={index} />)}
    </NavigationContainer>
  );
}
