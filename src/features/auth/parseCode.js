import rules from '../../constants/rules.json';

export const CODE_LENGTH = rules.limits.emailCodeLength;

// Code points of zero in Latin, Arabic-Indic, Persian, Devanagari and full-width digits.
const ZERO_CODE_POINTS = [0x30, 0x660, 0x6f0, 0x966, 0xff10];

function toLatinDigit(character) {
  const digit = ZERO_CODE_POINTS.map(
    zero => character.codePointAt(0) - zero,
  ).find(offset => offset >= 0 && offset <= 9);
  return digit ?? '';
}

/** The code in typed or pasted `text`, whichever digits the keyboard has. */
export function parseCode(text) {
  return [...text].map(toLatinDigit).join('').slice(0, CODE_LENGTH);
}
