import { screen } from '@testing-library/react-native';

import { renderComponent } from '../../testing';
import { createTextSchema } from '../../utils/validation';
import { TextField } from './TextField';

const FAMILY_EMOJI = '👩‍👩‍👧‍👦';

test('counts a family emoji as one character', async () => {
  await renderComponent(
    <TextField label="Bio" value={FAMILY_EMOJI.repeat(2)} maxGraphemes={300} />,
  );

  expect(screen.getByText('2/300')).toBeOnTheScreen();
});

test.each([
  [300, true],
  [301, false],
])('a limit of 300 finds %i family emoji valid: %s', (count, expected) => {
  const schema = createTextSchema({ maxGraphemes: 300 });

  expect(schema.isValidSync(FAMILY_EMOJI.repeat(count))).toBe(expected);
});
