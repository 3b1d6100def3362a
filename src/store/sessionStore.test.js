import { buildUser, mockApi, signInAs } from '../testing';
import { useSessionStore } from './sessionStore';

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
