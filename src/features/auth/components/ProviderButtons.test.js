import { screen, waitFor } from '@testing-library/react-native';

import { useSessionStore } from '../../../store/sessionStore';
import {
  apiFailure,
  buildUser,
  mockApi,
  renderComponent,
} from '../../../testing';
import { useOnboardingStore } from '../../onboarding/store/useOnboardingStore';
import { ProviderButtons } from './ProviderButtons';

const SESSION = { token: 'new-token', user: buildUser({ firstName: '' }) };

async function pressProvider(provider, identity = {}) {
  const { user } = await renderComponent(<ProviderButtons />, {
    member: null,
    services: { identity },
  });
  await user.press(
    screen.getByRole('button', { name: `Continue with ${provider}` }),
  );
  return { user };
}

test("sends Apple's token, nonce and authorization code", async () => {
  const api = mockApi({ 'POST /auth/apple': SESSION });

  await pressProvider('Apple');

  await waitFor(() =>
    expect(useSessionStore.getState().token).toBe('new-token'),
  );
  expect(api.getRequests('POST /auth/apple')[0].body).toEqual({
    identityToken: 'apple-token',
    nonce: 'raw-nonce',
    authorizationCode: 'apple-code',
    language: 'en',
  });
});

test("offers the provider's first name to onboarding", async () => {
  mockApi({ 'POST /auth/google': SESSION });

  await pressProvider('Google', {
    signInWithGoogle: async () => ({
      identityToken: 'token',
      firstName: 'Ada',
    }),
  });

  await waitFor(() =>
    expect(useOnboardingStore.getState().draft).toEqual({ firstName: 'Ada' }),
  );
});

test('sends nothing when she closes the dialog', async () => {
  const api = mockApi();

  await pressProvider('Apple', { signInWithApple: async () => null });

  expect(api.getRequests('POST /auth/apple')).toEqual([]);
});

test('explains a refused token', async () => {
  mockApi({ 'POST /auth/google': apiFailure(400, 'invalid_identity_token') });

  await pressProvider('Google');

  expect(await screen.findByText(/That sign-in didn't work/)).toBeOnTheScreen();
});

test("clears one provider's error when the other is tried", async () => {
  mockApi({ 'POST /auth/google': apiFailure(400, 'invalid_identity_token') });
  const { user } = await pressProvider('Google', {
    signInWithApple: async () => null,
  });
  await screen.findByText(/That sign-in didn't work/);

  await user.press(screen.getByRole('button', { name: 'Continue with Apple' }));

  expect(screen.queryByText(/That sign-in didn't work/)).toBeNull();
});

test('hides a provider that the phone lacks', async () => {
  await renderComponent(<ProviderButtons />, {
    member: null,
    services: { identity: { isAppleAvailable: false } },
  });

  expect(
    screen.queryByRole('button', { name: 'Continue with Apple' }),
  ).toBeNull();
});
