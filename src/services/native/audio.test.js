import { waitFor } from '@testing-library/react-native';
import { Sound } from 'react-native-nitro-sound';
import { request } from 'react-native-permissions';

import { createAudio } from './audio';
import { files } from './files';

jest.mock('./files', () => ({ files: { remove: jest.fn() } }));

const RECORDING_URI = 'file:///documents/sound_1.m4a';
const CLIP_URL = 'https://api.posy.test/media/1';

function createCallbacks() {
  return { onProgress: jest.fn(), onEnd: jest.fn() };
}

function emitRecordingProgress(progress) {
  Sound.addRecordBackListener.mock.lastCall[0](progress);
}

beforeEach(() => {
  jest.clearAllMocks();
  request.mockResolvedValue('granted');
  Sound.startRecorder.mockResolvedValue(RECORDING_URI);
});

describe('recording', () => {
  test('rejects with permission_denied when the microphone is refused', async () => {
    request.mockResolvedValue('blocked');

    await expect(
      createAudio().startRecording(createCallbacks()),
    ).rejects.toMatchObject({
      code: 'permission_denied',
    });
  });

  test.each([
    [-160, 0],
    [-25, 0.5],
    [0, 1],
  ])('reports %d dB as level %d', async (currentMetering, level) => {
    const callbacks = createCallbacks();
    await createAudio().startRecording(callbacks);

    emitRecordingProgress({ currentPosition: 100, currentMetering });

    expect(callbacks.onProgress).toHaveBeenCalledWith({
      durationMs: 100,
      level,
    });
  });

  test('returns the file with the last reported duration', async () => {
    const audio = createAudio();
    await audio.startRecording(createCallbacks());
    emitRecordingProgress({ currentPosition: 2400.4, currentMetering: -20 });

    expect(await audio.stopRecording()).toEqual({
      uri: RECORDING_URI,
      name: 'voice-note.m4a',
      type: 'audio/mp4',
      durationMs: 2400,
    });
  });

  test('deletes the file when it is cancelled before the recorder has started', async () => {
    const audio = createAudio();

    await Promise.all([
      audio.startRecording(createCallbacks()),
      audio.cancelRecording(),
    ]);

    expect(files.remove).toHaveBeenCalledWith(
      expect.objectContaining({ uri: RECORDING_URI }),
    );
  });

  test('rejects with failed when the recorder cannot finalize the file', async () => {
    const audio = createAudio();
    await audio.startRecording(createCallbacks());
    Sound.stopRecorder.mockRejectedValueOnce(new Error('stop failed'));

    await expect(audio.stopRecording()).rejects.toMatchObject({
      code: 'failed',
    });
  });

  test('ends the current playback', async () => {
    const audio = createAudio();
    const playbackCallbacks = createCallbacks();
    await audio.play(CLIP_URL, playbackCallbacks);

    await audio.startRecording(createCallbacks());

    expect(playbackCallbacks.onEnd).toHaveBeenCalledTimes(1);
  });
});

describe('playback', () => {
  test('reports the position and the duration', async () => {
    const callbacks = createCallbacks();
    await createAudio().play(CLIP_URL, callbacks);

    Sound.addPlayBackListener.mock.lastCall[0]({
      currentPosition: 500,
      duration: 3000,
    });

    expect(callbacks.onProgress).toHaveBeenCalledWith({
      positionMs: 500,
      durationMs: 3000,
    });
  });

  test('calls onEnd when the clip finishes', async () => {
    const callbacks = createCallbacks();
    await createAudio().play(CLIP_URL, callbacks);

    Sound.addPlaybackEndListener.mock.lastCall[0]({
      currentPosition: 3000,
      duration: 3000,
    });

    await waitFor(() => expect(callbacks.onEnd).toHaveBeenCalledTimes(1));
  });

  test("ignores the previous clip's late end event", async () => {
    const audio = createAudio();
    await audio.play(CLIP_URL, createCallbacks());
    const [emitFirstClipEnd] = Sound.addPlaybackEndListener.mock.lastCall;
    const secondCallbacks = createCallbacks();
    await audio.play(CLIP_URL, secondCallbacks);

    await emitFirstClipEnd();

    expect(secondCallbacks.onEnd).not.toHaveBeenCalled();
  });

  test('plays the next clip after one has failed', async () => {
    const audio = createAudio();
    Sound.startPlayer.mockRejectedValueOnce(new Error('Invalid URL'));

    const results = await Promise.allSettled([
      audio.play('invalid', createCallbacks()),
      audio.play(CLIP_URL, createCallbacks()),
    ]);

    expect(results.map(({ status }) => status)).toEqual([
      'rejected',
      'fulfilled',
    ]);
  });

  test('does not pause the native player when nothing plays', async () => {
    await createAudio().pausePlayback();

    expect(Sound.pausePlayer).not.toHaveBeenCalled();
  });
});
