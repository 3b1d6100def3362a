import { screen } from '@testing-library/react-native';

import { MessageLayout } from '../components/messages/MessageLayout';
import {
  acknowledgeMessage,
  emitFrame,
  renderChat,
} from '../testing/chatSession';
import {
  buildMessage,
  buildMessages,
  CHANNEL_ID,
  ME,
} from '../testing/factories';

// Every render of a row renders its layout, so the spy counts rows without changing them.
jest.mock('../components/messages/MessageLayout', () => ({
  MessageLayout: jest.fn(
    jest.requireActual('../components/messages/MessageLayout').MessageLayout,
  ),
}));

function getRenderedTexts() {
  return MessageLayout.mock.calls.map(([{ message }]) => message.text);
}

async function renderTenRows() {
  const view = await renderChat({
    messages: [buildMessage(1, { sender: ME }), ...buildMessages(2, 10)],
  });
  await screen.findByText('Text 1');
  await screen.findByText('Text 10');
  MessageLayout.mockClear();
  return view;
}

test('her typing re-renders no row', async () => {
  const { user } = await renderTenRows();

  await user.type(screen.getByLabelText('Message'), 'Hello');

  expect(getRenderedTexts()).toEqual([]);
});

test("her friend's typing re-renders no row", async () => {
  await renderTenRows();

  await emitFrame({
    type: 'typing',
    channelId: CHANNEL_ID,
    userId: 'ines',
    firstName: 'Ines',
  });

  expect(getRenderedTexts()).toEqual([]);
});

test('a received message renders itself and the row before it', async () => {
  await renderTenRows();

  await emitFrame({ type: 'message', message: buildMessage(11) });

  expect(getRenderedTexts().sort()).toEqual(['Text 10', 'Text 11']);
});

test('a sent message renders itself and the row that loses the receipt', async () => {
  const { user } = await renderTenRows();

  await user.paste(screen.getByLabelText('Message'), 'Hello');
  await user.press(screen.getByRole('button', { name: 'Send' }));
  await acknowledgeMessage(11);

  expect(new Set(getRenderedTexts())).toEqual(new Set(['Hello', 'Text 1']));
});

test('a reaction re-renders only its row', async () => {
  await renderTenRows();
  const message = buildMessage(5, {
    revision: 11,
    reactions: [{ userId: 'ines', emoji: '👍' }],
  });

  await emitFrame({ type: 'message_update', message });

  expect(getRenderedTexts()).toEqual(['Text 5']);
});
