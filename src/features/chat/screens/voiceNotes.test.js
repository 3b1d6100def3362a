import { act, screen, waitFor } from '@testing-library/react-native';

import { mockApi } from '../../../testing';
import {
  getSentEvents,
  pressButton,
  removeMessage,
  renderChat,
} from '../testing/chatSession';
import { buildMessage, buildPage } from '../testing/factories';

const VOICE_MESSAGE = buildMessage(1, {
  kind: 'voice',
  text: '',
  voice: { url: '/media/old', durationMs: 18_000, waveform: [10, 90] },
});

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

test('a note stops playing when its sender deletes it', async () => {
  const { user, services } = await renderChat({ messages: [VOICE_MESSAGE] });
  await pressButton(user, /^Play voice note/);

  await removeMessage(VOICE_MESSAGE);

  expect(services.audio.stopPlayback).toHaveBeenCalledTimes(1);
});
