const MAX_AMPLITUDE = 100;

/** Resamples `values` to `barCount` bars, keeping the peak of each interval. */
export function resampleWaveform(values, barCount) {
  return Array.from({ length: barCount }, (_, index) => {
    const start = Math.floor((index * values.length) / barCount);
    const end = Math.ceil(((index + 1) * values.length) / barCount);
    return Math.max(0, ...values.slice(start, end));
  });
}

/** Converts a microphone level from 0..1 to the protocol's 0..100. */
export function convertLevelToAmplitude(level) {
  return Math.round(Math.min(1, Math.max(0, level)) * MAX_AMPLITUDE);
}
