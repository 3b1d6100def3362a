import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import rules from '../../../constants/rules.json';
import { useServices } from '../../../services/ServicesContext';
import { showError } from '../../../store/snackbarStore';
import { logError } from '../../../utils/logger';
import { convertLevelToAmplitude, resampleWaveform } from '../model/waveform';

export const MAX_DURATION_MS = rules.limits.voiceSeconds * 1000;
const EMPTY_RECORDING = { durationMs: 0, amplitudes: [], isStopped: false };

/**
 * Records one voice note. At the time limit, or once the chat is out of sight, the
 * microphone stops and the note waits for `finishRecording` or `discardRecording`.
 */
export function useVoiceRecorder() {
  const { audio, files } = useServices();
  const [recording, setRecording] = useState(null);
  const [isDenied, setIsDenied] = useState(false);
  // Null while idle. `filePromise` is set once the microphone has been stopped.
  const sessionRef = useRef(null);

  const stopMicrophone = useCallback(() => {
    const session = sessionRef.current;
    if (session?.isStarted && !session.filePromise) {
      session.filePromise = audio.stopRecording();
      session.filePromise.catch(logError);
      setRecording(current => current && { ...current, isStopped: true });
    }
  }, [audio]);

  const discardRecording = useCallback(() => {
    const session = sessionRef.current;
    sessionRef.current = null;
    setRecording(null);
    if (session?.isStarted) {
      const deletion = session.filePromise
        ? session.filePromise.then(file => files.remove(file))
        : audio.cancelRecording();
      deletion.catch(logError);
    }
  }, [audio, files]);

  function handleProgress({ durationMs, level }) {
    const amplitude = convertLevelToAmplitude(level);
    setRecording(current =>
      current && !current.isStopped
        ? {
            ...current,
            durationMs,
            amplitudes: [...current.amplitudes, amplitude],
          }
        : current,
    );
    if (durationMs >= MAX_DURATION_MS) {
      stopMicrophone();
    }
  }

  async function startRecording() {
    if (sessionRef.current) {
      return;
    }
    const session = { isStarted: false, filePromise: null };
    sessionRef.current = session;
    try {
      const isGranted = (await audio.requestPermission()) === 'granted';
      setIsDenied(!isGranted);
      if (isGranted) {
        await audio.startRecording({ onProgress: handleProgress });
        session.isStarted = true;
      }
    } catch (error) {
      showError(error);
    }
    if (!session.isStarted) {
      sessionRef.current = null;
    } else if (sessionRef.current === session) {
      setRecording(EMPTY_RECORDING);
    } else {
      // She left the chat while the microphone was starting.
      audio.cancelRecording().catch(logError);
    }
  }

  /** @returns {Promise<{ file: object, waveform: number[] }>} */
  async function finishRecording() {
    stopMicrophone();
    const { filePromise } = sessionRef.current;
    sessionRef.current = null;
    setRecording(null);
    return {
      file: await filePromise,
      waveform: resampleWaveform(
        recording.amplitudes,
        rules.limits.waveformSampleCount,
      ),
    };
  }

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'background') {
        stopMicrophone();
      }
    });
    return () => {
      subscription.remove();
      discardRecording();
    };
  }, [discardRecording, stopMicrophone]);

  useFocusEffect(useCallback(() => stopMicrophone, [stopMicrophone]));

  return {
    recording,
    isDenied,
    dismissDenial: () => setIsDenied(false),
    startRecording,
    finishRecording,
    discardRecording,
  };
}
