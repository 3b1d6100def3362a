import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { apiFailure, mockApi } from '../../../testing';
import {
  dropSocket,
  emitFrame,
  getSentEvents,
  refuseEvent,
  renderChat,
} from '../testing/chatSession';
import { buildMessage, buildPage, CHANNEL_ID, ME } from '../testing/factories';

const VOICE_MESSAGE = buildMessage(1, {
  kind: 'voice',
  text: '',
  voice: { url: '/media/old', durationMs: 18_000, waveform: [10, 90] },
});

async function pressButton(user, name) {
  await user.press(await screen.findByRole('button', { name }));
}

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

describe('voice notes', () => {
  test('a denied microphone shows the hint to open settings', async () => {
    const { user, services } = await renderChat();
    services.audio.requestPermission.mockResolvedValue('denied');

    await pressButton(user, 'Record a voice note');

    expect(
      await screen.findByText(/Allow the microphone in Settings/),
    ).toBeOnTheScreen();
    expect(services.audio.startRecording).not.toHaveBeenCalled();
  });

  test('the microphone stops at 60 s and the note waits for her', async () => {
    const { user, services } = await renderChat();
    await pressButton(user, 'Record a voice note');

    act(() =>
      services.audio.emitRecordingProgress({ durationMs: 60_000, level: 0.5 }),
    );

    expect(services.audio.stopRecording).toHaveBeenCalledTimes(1);
    expect(
      screen.getByRole('button', { name: 'Send voice note' }),
    ).toBeOnTheScreen();
  });

  test('a note is sent with its waveform', async () => {
    const { user, services } = await renderChat({
      routes: { 'POST /media': { id: 'media-1' } },
    });
    await pressButton(user, 'Record a voice note');
    act(() =>
      services.audio.emitRecordingProgress({ durationMs: 3000, level: 0.5 }),
    );

    await pressButton(user, 'Send voice note');

    await waitFor(() =>
      expect(getSentEvents('message')).toMatchObject([
        { kind: 'voice', mediaId: 'media-1', waveform: Array(64).fill(50) },
      ]),
    );
  });

  test('discarding cancels the recording', async () => {
    const { user, services } = await renderChat();
    await pressButton(user, 'Record a voice note');

    await pressButton(user, 'Discard voice note');

    expect(services.audio.cancelRecording).toHaveBeenCalledTimes(1);
  });

  test('leaving the chat while the microphone starts turns it off', async () => {
    const { user, services } = await renderChat();
    let finishStart;
    services.audio.startRecording.mockReturnValue(
      new Promise(resolve => (finishStart = resolve)),
    );
    await pressButton(user, 'Record a voice note');
    await pressButton(user, 'Back');

    await act(async () => finishStart());

    expect(services.audio.cancelRecording).toHaveBeenCalledTimes(1);
  });

  test('playback shows its position', async () => {
    const { user, services } = await renderChat({ messages: [VOICE_MESSAGE] });
    await pressButton(user, /^Play voice note/);

    act(() => services.audio.emitPlaybackProgress({ positionMs: 7000 }));

    expect(
      screen.getByRole('button', { name: /^Pause voice note/ }),
    ).toHaveTextContent(/0:07/);
  });

  test('an expired URL is renewed and played', async () => {
    const { user, services } = await renderChat({ messages: [VOICE_MESSAGE] });
    await screen.findByRole('button', { name: /^Play voice note/ });
    services.audio.play.mockRejectedValueOnce(new Error('status=403'));
    const voice = { ...VOICE_MESSAGE.voice, url: '/media/new' };
    mockApi({
      'GET /channels/:id/messages': buildPage([{ ...VOICE_MESSAGE, voice }]),
    });

    await pressButton(user, /^Play voice note/);

    await waitFor(() =>
      expect(services.audio.play.mock.lastCall[0]).toBe(
        'https://api.posy.test/media/new',
      ),
    );
  });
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
