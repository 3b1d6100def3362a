import AsyncStorage from '@react-native-async-storage/async-storage';

import { useDraftsStore } from './features/chat/store/useDraftsStore';
import { useOutboxStore } from './features/chat/store/useOutboxStore';
import { useSwipeQueueStore } from './features/discover/store/useSwipeQueueStore';
import { useOnboardingStore } from './features/onboarding/store/useOnboardingStore';
import { useSubscriptionStore } from './features/subscription/store/useSubscriptionStore';
import { hydrateStores } from './store/createStore';

const OUTBOX_ENTRY = {
  clientId: 'client-1',
  channelId: 'channel-1',
  kind: 'text',
  content: { text: 'See you at eight' },
  file: null,
  replyTo: null,
  createdAt: '2027-01-11T08:00:00.000Z',
  status: 'interrupted',
  errorCode: null,
};

// What phones hold at format version 1. A later version adds cases and edits none of these.
const VERSION_1_STATES = [
  ['posy.chatOutbox', useOutboxStore, { entries: [OUTBOX_ENTRY] }],
  [
    'posy.chatDrafts',
    useDraftsStore,
    { draftsByChannelId: { 'channel-1': { text: 'Shall we', replyTo: null } } },
  ],
  [
    'posy.swipeQueue',
    useSwipeQueueStore,
    { entries: [{ userId: 'user-2', action: 'like' }], isOverQuota: true },
  ],
  ['posy.onboarding', useOnboardingStore, { draft: { firstName: 'Ana' } }],
  ['posy.subscription', useSubscriptionStore, { pendingReceipts: ['receipt'] }],
];

test.each(VERSION_1_STATES)(
  'restores %s from version 1',
  async (key, store, state) => {
    await AsyncStorage.setItem(key, JSON.stringify({ state, version: 1 }));

    await hydrateStores();

    expect(store.getState()).toMatchObject(state);
  },
);
