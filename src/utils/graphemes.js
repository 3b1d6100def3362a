// Hermes has no Intl.Segmenter.
export { countGraphemes } from 'unicode-segmenter/grapheme';
