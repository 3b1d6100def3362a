import { ApiError } from '../services/api/ApiError';
import { applyFieldErrors, getErrorMessage } from './errors';

test.each([
  [{ code: 'not_found', status: 404 }, 'This is no longer available.'],
  [
    { code: 'new_code', status: 409 },
    'Something went wrong. Please try again.',
  ],
  [
    { code: 'new_code', status: 503 },
    'Posy is having trouble right now. Please try again in a moment.',
  ],
])('translates the error %j', (fields, expected) => {
  expect(getErrorMessage(new ApiError(fields))).toBe(expected);
});

test.each([
  ['too_long', 'errors.too_long'],
  ['new_code', 'errors.invalid'],
])('maps the field error %s to the key %s', (code, expected) => {
  const setError = jest.fn();

  applyFieldErrors(
    new ApiError({ code: 'invalid_input', fields: { bio: code } }),
    setError,
  );

  expect(setError).toHaveBeenCalledWith('bio', {
    type: code,
    message: expected,
  });
});
