import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { renderAsync, screen, userEvent } from '@testing-library/react-native';

import { AppProviders } from '../components/AppProviders';
import { SnackbarHost } from '../components/SnackbarHost';
import { navigationRef } from '../navigation/navigationRef';
import { getServices, setServices } from '../services/registry';
import { useSessionStore } from '../store/sessionStore';
import { createFakeServices } from './createFakeServices';
import { signInAs } from './session';

const ROUTE_NAMES =
  `Tabs Discover Likes Plans Chats Profile Welcome Email EmailCode
  Onboarding Verification Restricted MemberProfile Paywall PlanDetail PlanForm MyPlans
  PeopleYouMet Chat EditProfile ProfilePreview EditLocation Settings Language
  NotificationSettings BlockedMembers SafetyCentre Document DeleteAccount`.split(
    /\s+/,
  );

const Stack = createNativeStackNavigator();

function EmptyScreen() {
  return null;
}

// As in the app, a member's screen unmounts when she signs out.
function SessionGate({ needsSession, children }) {
  const isSignedIn = useSessionStore(state => state.token !== null);
  return isSignedIn || !needsSession ? children : null;
}

/**
 * Renders `Component` as the route `Subject`, above an empty `Tabs` route.
 * `member` overrides fields of the signed-in user; null renders signed out.
 */
export async function renderScreen(
  Component,
  { params, member, services: serviceOverrides, routeNames = [] } = {},
) {
  if (serviceOverrides) {
    setServices(createFakeServices(serviceOverrides));
  }
  if (member || (member === undefined && !useSessionStore.getState().token)) {
    signInAs(member);
  }
  const services = getServices();

  await renderAsync(
    <AppProviders services={services}>
      <SessionGate needsSession={member !== null}>
        <NavigationContainer
          ref={navigationRef}
          initialState={{
            routes: [{ name: 'Tabs' }, { name: 'Subject', params }],
          }}
        >
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Subject" component={Component} />
            {[...new Set([...ROUTE_NAMES, ...routeNames])].map(name => (
              <Stack.Screen key={name} name={name} component={EmptyScreen} />
            ))}
          </Stack.Navigator>
        </NavigationContainer>
      </SessionGate>
      <SnackbarHost />
    </AppProviders>,
  );

  const user = userEvent.setup();
  async function pressButtons(...names) {
    for (const name of names) {
      await user.press(await screen.findByRole('button', { name }));
    }
  }

  return {
    services,
    user,
    pressButtons,
    getCurrentRoute: () => navigationRef.getCurrentRoute(),
  };
}

export function renderComponent(element, options) {
  return renderScreen(() => element, options);
}
