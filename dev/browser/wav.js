const SAMPLE_RATE_HZ = 16000;
const BYTES_PER_SAMPLE = 2;
const HEADER_SIZE = 44;
const PEAK_AMPLITUDE = 6000;
const NOTE_FREQUENCIES_HZ = [262, 330, 392, 330, 294, 349];
const NOTE_DURATION_MS = 400;

/** Returns a speech-like loudness between 0 and 1 at `elapsedMs`. */
export function getSyntheticLevel(elapsedMs) {
  return (
    0.15 +
    0.85 * Math.abs(Math.sin(elapsedMs / 170) * Math.cos(elapsedMs / 610))
  );
}

function writeHeader(view, dataSize) {
  function writeText(offset, text) {
    new Uint8Array(view.buffer).set(new TextEncoder().encode(text), offset);
  }
  writeText(0, 'RIFF');
  view.setUint32(4, HEADER_SIZE - 8 + dataSize, true);
  writeText(8, 'WAVEfmt ');
  view.setUint32(16, 16, true); // format chunk size
  view.setUint16(20, 1, true); // PCM
  view.setUint16(22, 1, true); // channel count
  view.setUint32(24, SAMPLE_RATE_HZ, true);
  view.setUint32(28, SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  writeText(36, 'data');
  view.setUint32(40, dataSize, true);
}

/** Returns a mono PCM WAV clip of a short repeating melody. */
export function createMelodyClip(durationMs) {
  const sampleCount = Math.round((durationMs * SAMPLE_RATE_HZ) / 1000);
  const dataSize = sampleCount * BYTES_PER_SAMPLE;
  const view = new DataView(new ArrayBuffer(HEADER_SIZE + dataSize));
  writeHeader(view, dataSize);

  for (let index = 0; index < sampleCount; index += 1) {
    const elapsedMs = (index * 1000) / SAMPLE_RATE_HZ;
    const noteIndex =
      Math.floor(elapsedMs / NOTE_DURATION_MS) % NOTE_FREQUENCIES_HZ.length;
    const phase =
      (2 * Math.PI * NOTE_FREQUENCIES_HZ[noteIndex] * elapsedMs) / 1000;
    const sample =
      Math.sin(phase) * getSyntheticLevel(elapsedMs) * PEAK_AMPLITUDE;
    view.setInt16(HEADER_SIZE + index * BYTES_PER_SAMPLE, sample, true);
  }
  return new Blob([view], { type: 'audio/wav' });
}
