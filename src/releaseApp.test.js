/** Renders each route through index.js and the native adapters. Jest runs it as iOS and as Android. */
import notifee from '@notifee/react-native';
import {
  act,
  renderAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { NativeModules, Platform } from 'react-native';

import { i18n } from './i18n';
import { navigationRef } from './navigation/navigationRef';
import { getStackRoutes } from './navigation/routes';
import { TABS } from './navigation/tabs';
import { mockApi, signInAs } from './testing';
import {
  createSchemaResponses,
  EXAMPLE_ID,
} from './testing/createSchemaResponses';
import { findNativeProblems } from './testing/findNativeProblems';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  registerRootComponent: jest.fn(),
}));

const USER_FIELDS_BY_STAGE = {
  signedOut: null,
  onboarding: { state: 'onboarding' },
  restricted: { state: 'suspended' },
  member: { state: 'verified', restriction: null },
};

// Every route receives all of them, so a new route usually needs no change here.
const ROUTE_PARAMS = {
  channelId: EXAMPLE_ID,
  planId: EXAMPLE_ID,
  userId: EXAMPLE_ID,
  email: 'ana@example.com',
  name: 'guidelines',
};

// One page for each list, and no notice above the screen.
const RESPONSES = createSchemaResponses({
  next: null,
  hasMore: false,
  warning: null,
});

const ROUTE_CASES = [
  ...TABS.map(({ name }) => ['member', name]),
  ...Object.keys(USER_FIELDS_BY_STAGE).flatMap(stage =>
    getStackRoutes(stage).map(({ name }) => [stage, name]),
  ),
];

let ReleaseApp;

function signInForStage(stage) {
  const userFields = USER_FIELDS_BY_STAGE[stage];
  const user =
    userFields &&
    signInAs({ ...RESPONSES['GET /me'], id: 'me', ...userFields });
  mockApi({ ...RESPONSES, 'GET /me': user });
}

async function openRoute(name) {
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  const isTab = TABS.some(tab => tab.name === name);
  const target = isTab ? ['Tabs', { screen: name }] : [name, ROUTE_PARAMS];
  await act(async () => navigationRef.navigate(...target));
  await waitFor(() =>
    expect(
      screen.queryAllByRole('progressbar', { name: i18n.t('common.loading') }),
    ).toHaveLength(0),
  );
}

/** Jest has no layout pass, and some components render their content only once they are measured. */
async function emitLayoutEvents() {
  const layout = { x: 0, y: 0, width: 390, height: 600 };
  const measuredElements = screen.root.findAll(
    ({ type, props }) => type === 'View' && props.onLayout,
  );
  await act(async () =>
    measuredElements.forEach(({ props }) =>
      props.onLayout({ nativeEvent: { layout } }),
    ),
  );
}

beforeAll(() => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.posy.test';
  process.env.EXPO_PUBLIC_GOOGLE_MAPS_API_KEY = 'maps-key';
  global.WebSocket = jest.fn(() => ({ send: jest.fn(), close: jest.fn() }));
  NativeModules.FastImageView = { preload: jest.fn(async () => []) };
  notifee.getInitialNotification.mockResolvedValue(null);
  require('../index');
  [ReleaseApp] = registerRootComponent.mock.lastCall;
});

afterEach(() => jest.restoreAllMocks());

test.each(ROUTE_CASES)(
  `in stage %s, renders %s on ${Platform.OS}`,
  async (stage, name) => {
    const consoleError = jest.spyOn(console, 'error');
    signInForStage(stage);

    await renderAsync(<ReleaseApp />);
    await openRoute(name);
    await emitLayoutEvents();

    expect({
      routeName: navigationRef.getCurrentRoute().name,
      hasErrorState:
        screen.queryByText(i18n.t('screenState.errorTitle')) !== null,
      problems: findNativeProblems(screen.toJSON()),
      errors: consoleError.mock.calls,
    }).toEqual({
      routeName: name,
      hasErrorState: false,
      problems: [],
      errors: [],
    });
  },
);
