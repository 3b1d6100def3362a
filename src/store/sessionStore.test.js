import { apiFailure, buildUser, mockApi, signInAs } from '../testing';
import { useSessionStore } from './sessionStore';
import { useSnackbarStore } from './snackbarStore';

test('a refresh does not overwrite a change that was saved during it', async () => {
  signInAs({ bio: 'Old' });
  const savedUser = buildUser({ bio: 'New' });
  mockApi({
    'GET /me': jest
      .fn()
      .mockReturnValueOnce(buildUser({ bio: 'Old' }))
      .mockReturnValue(savedUser),
  });

  const refresh = useSessionStore.getState().refreshUser();
  useSessionStore.getState().setUser(savedUser);
  await refresh;

  expect(useSessionStore.getState().user.bio).toBe('New');
});

test('says that the session ended when the server refuses its token', async () => {
  signInAs();
  mockApi({ 'GET /me': apiFailure(401, 'not_authenticated') });

  await expect(useSessionStore.getState().refreshUser()).rejects.toThrow();

  expect(useSnackbarStore.getState().snackbar.message).toBe(
    "You've been logged out. Please sign in again.",
  );
});
