import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  act,
  renderAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { Linking } from 'react-native';

import { App } from './App';
import { navigate, navigationRef } from './navigation/navigationRef';
import { useSessionStore } from './store/sessionStore';
import { buildUser } from './testing';
import { createFakeServices } from './testing/createFakeServices';

const BANNED = {
  state: 'banned',
  restriction: { reason: 'hate', endsAt: null },
};

// The socket never opens and no request is answered, as on a phone in airplane mode.
class UnreachableWebSocket {
  close() {}
}

const getRouteNames = () =>
  navigationRef.getRootState().routes.map(route => route.name);

async function launchApp(userFields) {
  if (userFields) {
    const state = { token: 'token', user: buildUser(userFields) };
    await AsyncStorage.setItem(
      'posy.session',
      JSON.stringify({ state, version: 1 }),
    );
  }
  await renderAsync(<App services={createFakeServices()} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
}

beforeEach(() => {
  // The tab navigator sets state from a timer, which must not fire outside act().
  jest.useFakeTimers();
  global.WebSocket = UnreachableWebSocket;
  Linking.getInitialURL.mockResolvedValue(null);
});

afterEach(() => jest.useRealTimers());

test.each([
  ['Welcome', null],
  ['Onboarding', { state: 'onboarding' }],
  [
    'Verification',
    {
      state: 'rejected',
      verification: { status: 'rejected', reason: 'other', attemptsLeft: 3 },
    },
  ],
  ['Restricted', BANNED],
  ['Tabs', { state: 'pending_review' }],
])(
  'launches offline at %s for the cached user %j',
  async (routeName, userFields) => {
    await launchApp(userFields);

    expect(getRouteNames()).toEqual([routeName]);
  },
);

test('shows a verified member five tabs', async () => {
  await launchApp({});

  expect(
    screen.getAllByRole('tab').map(tab => tab.props.accessibilityLabel),
  ).toEqual(['Discover', 'Likes', 'Plans', 'Chats', 'Profile']);
});

test('a ban replaces every open screen', async () => {
  await launchApp({});
  await act(async () => navigate('Settings'));

  await act(async () => useSessionStore.getState().setUser(buildUser(BANNED)));

  expect(getRouteNames()).toEqual(['Restricted']);
});

test('logging out returns to Welcome', async () => {
  await launchApp({});
  await act(async () => navigate('Language'));

  await act(() => useSessionStore.getState().signOut());

  await waitFor(() => expect(getRouteNames()).toEqual(['Welcome']));
});

test('a link opens its screen above the tabs', async () => {
  Linking.getInitialURL.mockResolvedValue('posy://safety');

  await launchApp({});

  expect(getRouteNames()).toEqual(['Tabs', 'SafetyCentre']);
});

test("a member's link does not open while signed out", async () => {
  Linking.getInitialURL.mockResolvedValue('posy://safety');

  await launchApp(null);

  expect(getRouteNames()).toEqual(['Welcome']);
});
