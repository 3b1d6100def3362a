import { screen } from '@testing-library/react-native';

import { mockApi, renderScreen } from '../../../testing';
import { FormerMatchesScreen } from './FormerMatchesScreen';

test('reports a member whose match has ended', async () => {
  const match = {
    userId: 'carla',
    firstName: 'Carla',
    endedAt: '2027-01-11T12:00:00Z',
  };
  const api = mockApi({
    'GET /reports/former-matches': { results: [match], next: null },
    'POST /reports': { id: 'report' },
  });
  const { user } = await renderScreen(FormerMatchesScreen);

  for (const name of [/^Carla/, 'Report Carla', 'Harassment', 'Send report']) {
    await user.press(await screen.findByRole('button', { name }));
  }

  expect(api.getRequests('POST /reports')[0].body).toMatchObject({
    targetUserId: 'carla',
  });
});
