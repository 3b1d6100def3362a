import { string } from 'yup';

import { countGraphemes } from './graphemes';

/** A trimmed string of at most `maxGraphemes`; required if `requiredMessage` is given. */
export function createTextSchema({ maxGraphemes, requiredMessage }) {
  const schema = string()
    .trim()
    .test(
      'maxGraphemes',
      'errors.too_long',
      value => countGraphemes(value ?? '') <= maxGraphemes,
    );
  return requiredMessage ? schema.required(requiredMessage) : schema;
}
