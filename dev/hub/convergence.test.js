import { InMemoryHub } from './InMemoryHub';
import { UnreliableNetwork } from './UnreliableNetwork';

const USER_IDS = ['amara', 'ines', 'zoe'];
const STEP_COUNT = 250;
const FAULT_RATE = 0.15;
const SETTLE_DURATION_MS = 120_000;

/** The Park-Miller generator: one seed always gives the same run. */
function createRandom(seed) {
  let state = seed;
  return () => {
    state = (state * 48271) % 2147483647;
    return state / 2147483647;
  };
}

/** Starts the real chat stores in a new module registry, as an app launch does. */
async function launchApp({ userId, network, storedEntries, createUuid }) {
  jest.resetModules();
  const app = {
    storage: require('@react-native-async-storage/async-storage'),
    ...require('../../src/features/chat/store/channelActions'),
    ...require('../../src/features/chat/store/editActions'),
    ...require('../../src/features/chat/store/historyActions'),
    ...require('../../src/features/chat/store/outboxActions'),
    ...require('../../src/features/chat/store/useChannelsStore'),
    ...require('../../src/features/chat/store/useHistoryStore'),
    ...require('../../src/features/chat/store/useOutboxStore'),
  };
  const { startSync } = require('../../src/features/chat/sync');
  const { apiClient } = require('../../src/services/api/client');
  const { setServices } = require('../../src/services/registry');
  const { hydrateStores } = require('../../src/store/createStore');
  const { useSessionStore } = require('../../src/store/sessionStore');

  const services = {
    config: { apiUrl: 'http://hub.test' },
    system: { createUuid },
  };
  setServices(services);
  apiClient.defaults.adapter = network.createHttpAdapter(userId);
  await app.storage.multiSet(storedEntries);
  await hydrateStores();
  useSessionStore.getState().signIn({ token: userId, user: { id: userId } });
  return { ...app, userId, stopSync: startSync({ services, stage: 'member' }) };
}

/** Ends the process: only what is in storage at this instant survives. */
async function killApp(app) {
  const storedEntries = await app.storage.multiGet(
    await app.storage.getAllKeys(),
  );
  app.stopSync();
  return storedEntries;
}

// The screens show these failures in a snackbar; the run only needs to go on.
function ignoreNetworkError(error) {
  if (error.code !== 'network') {
    throw error;
  }
}

async function runSimulation(seed) {
  const getRandom = createRandom(seed);
  const pickItem = items => items[Math.floor(getRandom() * items.length)];
  const hub = new InMemoryHub();
  const { channelId } = hub;
  const network = new UnreliableNetwork(hub, getRandom);
  const sentClientIds = Object.fromEntries(
    USER_IDS.map(userId => [userId, []]),
  );
  const apps = {};
  let uuidCount = 0;

  jest.spyOn(Math, 'random').mockImplementation(getRandom);
  global.WebSocket = function WebSocket(url) {
    return network.createSocket(url);
  };

  async function startApp(userId, storedEntries) {
    const createUuid = () => `uuid-${++uuidCount}`;
    apps[userId] = await launchApp({
      userId,
      network,
      storedEntries,
      createUuid,
    });
  }

  function editMessage(app) {
    const message = pickItem(app.getHistory(channelId).messages);
    if (message && !message.isRemoved) {
      const edit =
        message.sender.id === app.userId
          ? app.deleteMessage(message)
          : app.setReaction(message, '👍');
      edit.catch(ignoreNetworkError);
    }
  }

  const weightedSteps = [
    [
      20,
      app => {
        app.sendMessage({
          channelId,
          kind: 'text',
          content: { text: `text-${uuidCount}` },
        });
        sentClientIds[app.userId].push(`uuid-${uuidCount}`);
      },
    ],
    [6, editMessage],
    [3, app => network.disconnectMember(app.userId)],
    [
      2,
      app =>
        app.markChannelRead(
          channelId,
          app.getHistory(channelId).messages.at(-1)?.sequence,
        ),
    ],
    [
      2,
      app => {
        app.loadOlderMessages(channelId).catch(ignoreNetworkError);
      },
    ],
    [1, async app => startApp(app.userId, await killApp(app))],
  ];
  const steps = weightedSteps.flatMap(([weight, step]) =>
    Array(weight).fill(step),
  );

  for (const userId of USER_IDS) {
    await startApp(userId, []);
  }
  network.faultRate = FAULT_RATE;
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    await pickItem(steps)(apps[pickItem(USER_IDS)]);
    await jest.advanceTimersByTimeAsync(getRandom() * 1000);
  }
  network.faultRate = 0;
  await jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS);

  // Scrolling to the start adds older pages, and repairs nothing that is already cached.
  for (const app of Object.values(apps)) {
    while (app.getHistory(channelId).olderCursor !== null) {
      await Promise.all([
        app.loadOlderMessages(channelId),
        jest.advanceTimersByTimeAsync(1000),
      ]);
    }
    app.stopSync();
  }
  return { hub, network, apps, sentClientIds };
}

const SEEDS = [20270111, 14000042, 15000045];

describe.each(SEEDS)(
  'after disconnects, lost acks and restarts with seed=%i',
  seed => {
    let run;

    beforeAll(async () => {
      jest.useFakeTimers();
      run = await runSimulation(seed);
      jest.useRealTimers();
      jest.restoreAllMocks();
    });

    test('every kind of fault has occurred', () => {
      expect(Object.values(run.network.faultCounts)).not.toContain(0);
    });

    test.each(USER_IDS)(
      'the server holds the messages of %s once each, in sending order',
      userId => {
        const storedClientIds = run.hub.messages
          .filter(message => message.sender.id === userId)
          .map(message => message.clientId);

        expect(storedClientIds).toEqual(run.sentClientIds[userId]);
      },
    );

    test.each(USER_IDS)(
      '%s holds the same messages as the server, in its order',
      userId => {
        const { messages } = run.apps[userId].getHistory(run.hub.channelId);

        expect(messages).toEqual(run.hub.messages);
      },
    );

    test.each(USER_IDS)(
      '%s has the same preview and unread count as the server',
      userId => {
        const channel = run.apps[userId].getChannel(run.hub.channelId);

        expect(channel).toEqual(run.hub.getChannel(userId));
      },
    );

    test.each(USER_IDS)('%s has an empty outbox', userId => {
      expect(run.apps[userId].useOutboxStore.getState().entries).toEqual([]);
    });
  },
);
