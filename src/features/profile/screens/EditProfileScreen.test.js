import { screen, waitFor } from '@testing-library/react-native';

import { apiFailure, buildUser, mockApi, renderScreen } from '../../../testing';
import { EditProfileScreen } from './EditProfileScreen';

async function editBio(bio) {
  const rendered = await renderScreen(EditProfileScreen);
  await rendered.user.paste(screen.getByLabelText('About you'), bio);
  return rendered;
}

test('saves the changes and closes', async () => {
  const api = mockApi({ 'PATCH /me': ({ body }) => buildUser(body) });
  const { user, getCurrentRoute } = await editBio('Hello');
  await user.press(screen.getByRole('radio', { name: 'Cosy' }));

  await user.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() => expect(getCurrentRoute().name).toBe('Tabs'));
  expect(api.getRequests('PATCH /me')[0].body).toMatchObject({
    bio: 'Hello',
    vibe: 'cosy',
  });
});

test('keeps a refused bio and shows the reason', async () => {
  mockApi({
    'PATCH /me': apiFailure(400, 'invalid_input', { bio: 'blocked_term' }),
  });
  const { user } = await editBio('Spam');

  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByRole('alert')).toBeVisible();
  expect(screen.getByLabelText('About you')).toHaveDisplayValue('Spam');
});

test('asks before discarding changes', async () => {
  const { user, getCurrentRoute } = await editBio('Hello');

  await user.press(screen.getByRole('button', { name: 'Back' }));

  expect(
    await screen.findByRole('button', { name: 'Keep editing' }),
  ).toBeOnTheScreen();
  expect(getCurrentRoute().name).toBe('Subject');
});
