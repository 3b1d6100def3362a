import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { useSessionStore } from '../../../store/sessionStore';
import {
  apiFailure,
  buildUser,
  mockApi,
  networkFailure,
  renderScreen,
} from '../../../testing';
import { EmailCodeScreen } from './EmailCodeScreen';

const SESSION = { token: 'new-token', user: buildUser() };

function renderCodeScreen() {
  return renderScreen(EmailCodeScreen, {
    member: null,
    params: { email: 'ana@example.com' },
  });
}

function enterCode(code) {
  fireEvent.changeText(screen.getByLabelText('6-digit code'), code);
}

function waitForSession() {
  return waitFor(() =>
    expect(useSessionStore.getState().token).toBe('new-token'),
  );
}

afterEach(() => jest.useRealTimers());

test('signs in as soon as six digits are pasted', async () => {
  const api = mockApi({ 'POST /auth/email/verify': SESSION });
  await renderCodeScreen();

  enterCode('407 912');

  await waitForSession();
  expect(api.getRequests('POST /auth/email/verify')[0].body).toEqual({
    email: 'ana@example.com',
    code: '407912',
    language: 'en',
  });
});

test('explains and clears a refused code', async () => {
  mockApi({ 'POST /auth/email/verify': apiFailure(400, 'invalid_code') });
  await renderCodeScreen();

  enterCode('000000');

  expect(await screen.findByText('Code invalid or expired')).toBeVisible();
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

test('retries the same code after a connection failure', async () => {
  mockApi({ 'POST /auth/email/verify': networkFailure() });
  const { user } = await renderCodeScreen();
  enterCode('407912');
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  const api = mockApi({ 'POST /auth/email/verify': SESSION });

  await user.press(retryButton);

  await waitForSession();
  expect(api.getRequests('POST /auth/email/verify')[1].body.code).toBe(
    '407912',
  );
});

test('counts down to a new code', async () => {
  jest.useFakeTimers();
  await renderCodeScreen();

  act(() => jest.advanceTimersByTime(6000));

  expect(screen.getByText('Send a new code in 0:24')).toBeVisible();
});

test('sending a new code restarts the countdown', async () => {
  jest.useFakeTimers();
  mockApi({ 'POST /auth/email/code': null });
  await renderCodeScreen();
  act(() => jest.advanceTimersByTime(30_000));

  fireEvent.press(screen.getByRole('button', { name: 'Send a new code' }));

  expect(await screen.findByText('Send a new code in 0:30')).toBeVisible();
});
