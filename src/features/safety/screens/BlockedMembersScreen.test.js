import { screen } from '@testing-library/react-native';

import { mockApi, renderScreen } from '../../../testing';
import { BlockedMembersScreen } from './BlockedMembersScreen';

function buildBlock(firstName) {
  return {
    user: { id: firstName, firstName },
    createdAt: '2027-01-11T12:00:00Z',
  };
}

test('unblocks a member after confirmation', async () => {
  const api = mockApi({
    'GET /blocks': { results: [buildBlock('Carla')], next: null },
    'DELETE /blocks/:id': null,
  });
  const { user } = await renderScreen(BlockedMembersScreen);

  await user.press(
    await screen.findByRole('button', { name: 'Unblock Carla' }),
  );
  await user.press(screen.getAllByRole('button', { name: 'Unblock' }).at(-1));

  await screen.findByText("You haven't blocked anyone");
  expect(api.getRequests('DELETE /blocks/:id')[0].params).toEqual({
    id: 'Carla',
  });
});

test('loads the next page at the end of the list', async () => {
  mockApi({
    'GET /blocks': ({ query }) =>
      query.cursor
        ? { results: [buildBlock('Dora')], next: null }
        : { results: [buildBlock('Carla')], next: 'cursor' },
  });

  await renderScreen(BlockedMembersScreen);

  expect(await screen.findByText('Dora')).toBeOnTheScreen();
});
