import { screen } from '@testing-library/react-native';

import {
  networkFailure,
  mockApi,
  renderScreen,
  setOnline,
} from '../../../testing';
import { selectUnreadTotal } from '../hooks/useUnreadTotal';
import { useChannelsStore } from '../store/useChannelsStore';
import { emitFrame, startChatSession } from '../testing/chatSession';
import {
  buildChannel,
  buildGroupFields,
  buildMessage,
  CHANNEL_ID,
} from '../testing/factories';
import { ChatsScreen } from './ChatsScreen';

const CHANNELS = [
  buildChannel({
    lastMessage: buildMessage(1, { createdAt: '2027-01-09T10:00:00Z' }),
    unreadCount: 1,
  }),
  buildChannel({
    ...buildGroupFields(),
    id: 'group',
    lastMessage: buildMessage(1, {
      text: 'Café?',
      createdAt: '2027-01-10T10:00:00Z',
    }),
  }),
  buildChannel({
    id: 'new',
    peer: { id: 'zoe', firstName: 'Zoe', avatarUrl: null },
  }),
];

async function renderChats() {
  await startChatSession({
    routes: {
      'GET /channels': { results: CHANNELS, next: null },
      'PATCH /channels/:id': {},
    },
  });
  return renderScreen(ChatsScreen);
}

function queryRow(title) {
  return screen.queryByRole('button', { name: new RegExp(`^${title} ·`) });
}

test('a new match opens from New friends', async () => {
  const { user, getCurrentRoute } = await renderChats();

  await user.press(screen.getByRole('button', { name: 'Say hi to Zoe' }));

  expect(getCurrentRoute()).toMatchObject({
    name: 'Chat',
    params: { channelId: 'new' },
  });
});

test('a new message updates the preview and the unread count', async () => {
  await renderChats();

  await emitFrame({ type: 'message', message: buildMessage(2) });

  expect(
    screen.getByRole('button', { name: /^Ines · 2 unread messages · Text 2/ }),
  ).toBeOnTheScreen();
});

test('search ignores case and accents', async () => {
  const { user } = await renderChats();

  await user.paste(screen.getByLabelText('Search'), 'CAFE');

  expect(queryRow('Pancakes')).toBeOnTheScreen();
  expect(queryRow('Ines')).toBeNull();
});

test('the Friends tab hides groups', async () => {
  const { user } = await renderChats();

  await user.press(screen.getByRole('tab', { name: 'Friends' }));

  expect(queryRow('Ines')).toBeOnTheScreen();
  expect(queryRow('Pancakes')).toBeNull();
});

test('muting a chat takes it out of the tab badge', async () => {
  const { user } = await renderChats();

  await user.longPress(queryRow('Ines'));
  await user.press(
    await screen.findByRole('button', { name: 'Mute notifications' }),
  );

  expect(
    await screen.findByRole('button', { name: /^Ines .* Muted/ }),
  ).toBeOnTheScreen();
  expect(selectUnreadTotal(useChannelsStore.getState())).toBe(0);
});

test('a row shows who is typing', async () => {
  await renderChats();

  await emitFrame({
    type: 'typing',
    channelId: CHANNEL_ID,
    userId: 'ines',
    firstName: 'Ines',
  });

  expect(screen.getByText('typing…')).toBeOnTheScreen();
});

test('cached chats show offline', async () => {
  useChannelsStore.getState().storeChannels(CHANNELS);
  mockApi({ 'GET /channels': networkFailure() });
  setOnline(false);

  await renderScreen(ChatsScreen);

  expect(queryRow('Ines')).toBeOnTheScreen();
});

test('an unverified member is told when chats open', async () => {
  mockApi({ 'GET /channels': { results: [], next: null } });

  await renderScreen(ChatsScreen, { member: { state: 'pending_review' } });

  expect(
    await screen.findByText('Chats open once you’re verified'),
  ).toBeOnTheScreen();
});
