import { DeviceError } from '../../src/services/DeviceError';
import {
  assertPermissionNotDenied,
  createPermissionMethods,
} from './permissions';
import { createMelodyClip, getSyntheticLevel } from './wav';

const PROGRESS_INTERVAL_MS = 100;

/** Records a generated melody, because a headless browser has no microphone. Playback is real. */
export function createBrowserAudio() {
  let recording = null;
  let playback = null;

  function endRecording() {
    clearInterval(recording?.intervalId);
    recording = null;
  }

  function endPlayback() {
    if (!playback) {
      return;
    }
    const { player, intervalId, onEnd } = playback;
    playback = null;
    clearInterval(intervalId);
    player.pause();
    onEnd?.();
  }

  return {
    ...createPermissionMethods('microphone'),
    async startRecording({ onProgress }) {
      assertPermissionNotDenied('microphone');
      endPlayback();
      endRecording();
      const startTime = Date.now();
      const intervalId = setInterval(() => {
        const durationMs = Date.now() - startTime;
        onProgress({ durationMs, level: getSyntheticLevel(durationMs) });
      }, PROGRESS_INTERVAL_MS);
      recording = { startTime, intervalId };
    },
    async stopRecording() {
      if (!recording) {
        throw new DeviceError(
          'failed',
          'stopRecording was called with no active recording',
        );
      }
      const durationMs = Date.now() - recording.startTime;
      endRecording();
      const uri = URL.createObjectURL(createMelodyClip(durationMs));
      return { uri, name: 'voice-note.wav', type: 'audio/wav', durationMs };
    },
    cancelRecording: async () => endRecording(),
    async play(uri, { onProgress, onEnd }) {
      endPlayback();
      const player = new Audio(uri);
      const intervalId = setInterval(() => {
        if (!player.paused && Number.isFinite(player.duration)) {
          onProgress({
            positionMs: player.currentTime * 1000,
            durationMs: player.duration * 1000,
          });
        }
      }, PROGRESS_INTERVAL_MS);
      player.onended = endPlayback;
      playback = { player, intervalId, onEnd };
      try {
        await player.play();
      } catch (error) {
        // AbortError means that the clip was paused or replaced before it loaded.
        if (error.name !== 'AbortError') {
          endPlayback();
          throw new DeviceError('failed', 'Audio playback failed to start', {
            cause: error,
          });
        }
      }
    },
    pausePlayback: async () => playback?.player.pause(),
    resumePlayback: async () => playback?.player.play(),
    stopPlayback: async () => endPlayback(),
  };
}
