import { Platform } from 'react-native';
import { Sound } from 'react-native-nitro-sound';
import { check, PERMISSIONS, request } from 'react-native-permissions';

import { logError } from '../../utils/logger';
import { DeviceError } from '../DeviceError';
import { files } from './files';
import { createPermissionMethods } from './permissions';

const PROGRESS_INTERVAL_SECONDS = 0.1;
const SILENCE_DECIBELS = -50;

// Mono AAC at 64 kbit/s: 60 seconds take about 0.5 MB.
const RECORDING_SETTINGS = {
  AudioQuality: 'medium',
  AudioEncodingBitRate: 64_000,
};

function convertDecibelsToLevel(decibels = SILENCE_DECIBELS) {
  return Math.min(Math.max(1 - decibels / SILENCE_DECIBELS, 0), 1);
}

/** Runs operations one at a time: the native module breaks if a stop overtakes its start. */
function createOperationQueue() {
  let previousOperation = Promise.resolve();
  return function enqueue(operation) {
    const result = previousOperation.then(operation).catch(error => {
      if (error instanceof DeviceError) {
        throw error;
      }
      throw new DeviceError(
        'failed',
        `Audio operation failed: ${error.message}`,
        { cause: error },
      );
    });
    previousOperation = Promise.allSettled([result]);
    return result;
  };
}

export function createAudio() {
  const microphone =
    Platform.OS === 'ios'
      ? PERMISSIONS.IOS.MICROPHONE
      : PERMISSIONS.ANDROID.RECORD_AUDIO;
  const permissionMethods = createPermissionMethods({
    checkStatus: () => check(microphone),
    requestStatus: () => request(microphone),
  });
  const enqueue = createOperationQueue();
  let recording = null;
  let playback = null;

  async function beginRecording(onProgress) {
    await endPlayback();
    await discardRecording();
    Sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);
    const uri = await Sound.startRecorder(undefined, RECORDING_SETTINGS, true);
    const startedRecording = {
      uri,
      name: 'voice-note.m4a',
      type: 'audio/mp4',
      durationMs: 0,
    };
    recording = startedRecording;
    Sound.addRecordBackListener(({ currentPosition, currentMetering }) => {
      startedRecording.durationMs = Math.round(currentPosition);
      onProgress({
        durationMs: startedRecording.durationMs,
        level: convertDecibelsToLevel(currentMetering),
      });
    });
  }

  async function endRecording() {
    if (!recording) {
      throw new DeviceError('failed', 'No recording is active');
    }
    const endedRecording = recording;
    recording = null;
    Sound.removeRecordBackListener();
    try {
      await Sound.stopRecorder();
    } catch (error) {
      // Android throws when it is stopped before the first audio frame, and leaves an invalid file.
      await files.remove(endedRecording);
      throw error;
    }
    return endedRecording;
  }

  async function discardRecording() {
    if (recording) {
      const discardedRecording = recording;
      // The audio is not needed, so a failure to finalize its file is not an error.
      await Promise.allSettled([endRecording()]);
      await files.remove(discardedRecording);
    }
  }

  async function beginPlayback(uri, { onProgress, onEnd }) {
    await endPlayback();
    const startedPlayback = { onEnd };
    playback = startedPlayback;
    Sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);
    Sound.addPlayBackListener(({ currentPosition, duration }) =>
      onProgress({ positionMs: currentPosition, durationMs: duration }),
    );
    Sound.addPlaybackEndListener(() =>
      enqueue(() => playback === startedPlayback && endPlayback()).catch(
        logError,
      ),
    );
    try {
      await Sound.startPlayer(uri);
    } catch (error) {
      await endPlayback();
      throw error;
    }
  }

  async function endPlayback() {
    if (playback) {
      const { onEnd } = playback;
      playback = null;
      Sound.removePlayBackListener();
      Sound.removePlaybackEndListener();
      onEnd?.();
      await Sound.stopPlayer();
    }
  }

  return {
    ...permissionMethods,
    startRecording: ({ onProgress }) =>
      enqueue(async () => {
        if ((await permissionMethods.requestPermission()) !== 'granted') {
          throw new DeviceError(
            'permission_denied',
            'The microphone permission is denied',
          );
        }
        await beginRecording(onProgress);
      }),
    stopRecording: () => enqueue(endRecording),
    cancelRecording: () => enqueue(discardRecording),
    play: (uri, callbacks) => enqueue(() => beginPlayback(uri, callbacks)),
    pausePlayback: () => enqueue(() => playback && Sound.pausePlayer()),
    resumePlayback: () => enqueue(() => playback && Sound.resumePlayer()),
    stopPlayback: () => enqueue(endPlayback),
  };
}
