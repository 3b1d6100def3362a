const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

// The Hebrew to Arabic Extended blocks, their presentation forms, and the right-to-left mark.
const RTL_PATTERN = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc\u200f]/;
const DIRECTIONAL_PATTERN = /[\p{L}\u200f\u2068]/u;
const LETTER_PATTERN = /\p{L}/gu;

function isOppositeCharacter(character, isRtl) {
  return RTL_PATTERN.test(character) !== isRtl;
}

/**
 * Whether the first letter of `text` runs against the interface's direction. A text
 * that starts with an isolated value is the interface's own, whatever that value is.
 */
export function hasOppositeDirection(text, isRtl) {
  const [character] = text.match(DIRECTIONAL_PATTERN) ?? [];
  return (
    character !== undefined &&
    character !== FIRST_STRONG_ISOLATE &&
    isOppositeCharacter(character, isRtl)
  );
}

/** Isolates `text` if it has a letter of the other direction, so that it cannot reorder the text around it. */
export function isolateText(text, isRtl) {
  const letters = text.match(LETTER_PATTERN) ?? [];
  return letters.some(letter => isOppositeCharacter(letter, isRtl))
    ? `${FIRST_STRONG_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}`
    : text;
}
