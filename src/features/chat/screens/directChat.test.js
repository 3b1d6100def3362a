import { fireEvent, screen } from '@testing-library/react-native';

import { apiFailure, mockApi, networkFailure } from '../../../testing';
import {
  dropSocket,
  emitFrame,
  getSentEvents,
  pressButton,
  refuseEvent,
  removeMessage,
  renderChat,
} from '../testing/chatSession';
import {
  buildMessage,
  buildPage,
  CHANNEL_ID,
  INES,
  ME,
} from '../testing/factories';

async function typeAndSend(user, text) {
  await user.paste(screen.getByLabelText('Message'), text);
  await pressButton(user, 'Send');
}

describe('text', () => {
  test('a sent message shows before its ack', async () => {
    const { user } = await renderChat();

    await typeAndSend(user, '  Hello  ');

    expect(
      screen.getByRole('button', { name: /^You: Hello ·/ }),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  test('an unsent message shows the retry icon', async () => {
    const { user } = await renderChat();
    await typeAndSend(user, 'Hello');

    await dropSocket();

    expect(
      screen.getByRole('button', { name: 'Send again' }),
    ).toBeOnTheScreen();
  });

  test('the retry icon sends a refused message again', async () => {
    const { user } = await renderChat();
    await typeAndSend(user, 'Hello');
    await refuseEvent('message', 'not_verified');

    await pressButton(user, 'Send again');

    expect(getSentEvents('message').map(event => event.text)).toEqual([
      'Hello',
      'Hello',
    ]);
  });

  test('2,001 characters cannot be sent, and stay in the field', async () => {
    const { user } = await renderChat();

    await user.paste(screen.getByLabelText('Message'), 'a'.repeat(2001));

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
    expect(
      screen.getByText(/too long to send \(2,001\/2,000\)/),
    ).toBeOnTheScreen();
  });

  test('a burst of keys sends one typing event', async () => {
    await renderChat();

    ['H', 'He', 'Hey'].forEach(text =>
      fireEvent.changeText(screen.getByLabelText('Message'), text),
    );

    expect(getSentEvents('typing')).toHaveLength(1);
  });

  test('a link opens outside the app', async () => {
    const { user, services } = await renderChat({
      messages: [buildMessage(1, { text: 'At https://cafe.example' })],
    });

    await user.press(
      await screen.findByRole('link', { name: 'https://cafe.example' }),
    );

    expect(services.system.openUrl).toHaveBeenCalledWith(
      'https://cafe.example',
    );
  });

  test('her message shows as read once her friend has read it', async () => {
    await renderChat({ messages: [buildMessage(1, { sender: ME })] });

    await emitFrame({
      type: 'read',
      channelId: CHANNEL_ID,
      userId: 'ines',
      sequence: 1,
    });

    expect(await screen.findByText(/· Read$/)).toBeOnTheScreen();
  });
});

describe('the message menu', () => {
  test('a reply names the quoted message', async () => {
    const { user } = await renderChat({ messages: [buildMessage(1)] });
    await pressButton(user, /^Ines: Text 1/);
    await pressButton(user, 'Reply');

    await typeAndSend(user, 'Yes');

    expect(getSentEvents('message')).toMatchObject([
      { text: 'Yes', replyToId: 'message-1' },
    ]);
  });

  test('the composer drops the quote of a message that is deleted', async () => {
    const message = buildMessage(1);
    const { user } = await renderChat({ messages: [message] });
    await pressButton(user, /^Ines: Text 1/);
    await pressButton(user, 'Reply');
    await screen.findByText('Replying to Ines');

    await removeMessage(message);

    expect(screen.queryByText('Replying to Ines')).toBeNull();
  });

  test('copies the text', async () => {
    const { user, services } = await renderChat({
      messages: [buildMessage(1)],
    });
    await pressButton(user, /^Ines: Text 1/);

    await pressButton(user, 'Copy text');

    expect(services.clipboard.copyText).toHaveBeenCalledWith('Text 1');
  });

  test('deletes her own message after a confirmation', async () => {
    const message = buildMessage(1, { sender: ME });
    const { user } = await renderChat({ messages: [message] });
    await pressButton(user, /^You: Text 1/);
    await pressButton(user, 'Delete');
    await screen.findByText('Delete this message?');
    await pressButton(user, 'Delete');

    const [{ clientId }] = getSentEvents('delete');
    await emitFrame({
      type: 'ack',
      clientId,
      message: { ...message, revision: 2, isRemoved: true, text: '' },
    });

    expect(screen.getByText('Message deleted')).toBeOnTheScreen();
  });

  test("offers Report, not Delete, for her friend's message", async () => {
    const { user } = await renderChat({ messages: [buildMessage(1)] });

    await pressButton(user, /^Ines: Text 1/);

    expect(
      await screen.findByRole('button', { name: 'Report message' }),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  });

  test("offers Report, not Reply, for her friend's deleted message", async () => {
    const { user } = await renderChat({
      messages: [buildMessage(1, { isRemoved: true, text: '' })],
    });

    await pressButton(user, /^Ines: Message deleted/);

    expect(
      await screen.findByRole('button', { name: 'Report message' }),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Reply' })).toBeNull();
  });

  test('a reaction shows at once and rolls back on refusal', async () => {
    const { user } = await renderChat({ messages: [buildMessage(1)] });
    await pressButton(user, /^Ines: Text 1/);
    await user.press(
      await screen.findByRole('checkbox', { name: 'React with 🎉' }),
    );
    expect(
      screen.getByRole('checkbox', { name: '🎉, 1 reaction' }),
    ).toBeChecked();

    await refuseEvent('reaction', 'not_found');

    expect(
      screen.queryByRole('checkbox', { name: '🎉, 1 reaction' }),
    ).toBeNull();
  });
});

describe('the start of the chat', () => {
  const routes = { 'GET /users/:id': { ...INES, sharedInterests: ['yoga'] } };

  test.each([
    ['without messages', []],
    ['above the first message', [buildMessage(1)]],
  ])('shows the shared interests %s', async (_, messages) => {
    await renderChat({ messages, routes });

    expect(await screen.findByText('Yoga')).toBeOnTheScreen();
  });

  test('is not shown while older messages remain', async () => {
    const messages = [buildMessage(2), buildMessage(3)];
    await renderChat({
      messages,
      routes: {
        'GET /channels/:id/messages': ({ query }) =>
          query.before ? networkFailure() : buildPage(messages, { next: 2 }),
      },
    });

    await screen.findByText('Text 3');

    expect(screen.queryByText(/You became friends/)).toBeNull();
  });
});

test.each([
  ['undetermined', 1],
  ['denied', 0],
])(
  'sending with the notification permission %s prompts %i time(s)',
  async (permission, expectedCount) => {
    const { user, services } = await renderChat();
    services.notifications.getPermission.mockResolvedValue(permission);

    await typeAndSend(user, 'Hello');

    expect(services.notifications.requestPermission).toHaveBeenCalledTimes(
      expectedCount,
    );
  },
);

test('a message that arrives while she is scrolled up is counted', async () => {
  await renderChat({ messages: [buildMessage(1)] });
  fireEvent.scroll(await screen.findByText('Text 1'), {
    nativeEvent: {
      contentOffset: { x: 0, y: 0 },
      contentSize: { width: 400, height: 2000 },
      layoutMeasurement: { width: 400, height: 900 },
    },
  });

  await emitFrame({ type: 'message', message: buildMessage(2) });

  expect(
    screen.getByRole('button', {
      name: 'Go to the latest message · 1 unread message',
    }),
  ).toBeOnTheScreen();
});

test('a chat that ends while it is open can still be reported', async () => {
  const { user } = await renderChat({ messages: [buildMessage(1)] });
  mockApi({ 'GET /channels/:id': apiFailure(404, 'not_found') });
  await emitFrame({ type: 'channel_removed', channelId: CHANNEL_ID });

  await pressButton(user, 'Report or block');

  expect(
    await screen.findByRole('button', { name: 'Report Ines' }),
  ).toBeOnTheScreen();
});
