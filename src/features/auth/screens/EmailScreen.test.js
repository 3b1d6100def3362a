import { screen, waitFor } from '@testing-library/react-native';

import {
  apiFailure,
  mockApi,
  networkFailure,
  renderScreen,
} from '../../../testing';
import { EmailScreen } from './EmailScreen';

async function submitEmail(email) {
  const rendered = await renderScreen(EmailScreen, { member: null });
  await rendered.user.paste(screen.getByLabelText('Email'), email);
  await rendered.user.press(screen.getByRole('button', { name: 'Send code' }));
  return rendered;
}

test('opens code entry with the trimmed lower-case address', async () => {
  mockApi({ 'POST /auth/email/code': null });

  const { getCurrentRoute } = await submitEmail('Ana@Example.com ');

  await waitFor(() =>
    expect(getCurrentRoute()).toMatchObject({
      name: 'EmailCode',
      params: { email: 'ana@example.com' },
    }),
  );
});

test.each([
  ['the app', 'ana'],
  ['the server', 'ana@example'],
])('explains an address that %s refuses', async (_, email) => {
  mockApi({
    'POST /auth/email/code': apiFailure(400, 'invalid_input', {
      email: 'invalid',
    }),
  });

  await submitEmail(email);

  expect(
    await screen.findByRole('alert', {
      name: 'Enter an address like you@example.com',
    }),
  ).toBeVisible();
});

test('leaving the screen removes the offer to retry', async () => {
  mockApi({ 'POST /auth/email/code': networkFailure() });
  const { user } = await renderScreen(EmailScreen, { member: null });
  await user.paste(screen.getByLabelText('Email'), 'ana@example.com');
  await user.press(screen.getByRole('button', { name: 'Send code' }));
  await screen.findByRole('button', { name: 'Try again' });

  await user.press(screen.getByRole('button', { name: 'Back' }));

  expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
});
