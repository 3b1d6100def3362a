import { countGraphemes } from '../../../utils/graphemes';

const MAX_LARGE_EMOJI_COUNT = 3;
const EMOJI_ONLY_PATTERN =
  /^(?:\p{Extended_Pictographic}|\p{Emoji_Modifier}|\p{Regional_Indicator}|\u200d|\ufe0f)+$/u;

/** Whether `text` is a few emoji, which show large and without a bubble. */
export function isEmojiOnly(text) {
  return (
    EMOJI_ONLY_PATTERN.test(text) &&
    countGraphemes(text) <= MAX_LARGE_EMOJI_COUNT
  );
}
