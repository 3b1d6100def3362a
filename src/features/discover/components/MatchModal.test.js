import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderComponent } from '../../../testing';
import { buildProfile } from '../../../testing/buildProfile';
import { useMatchStore } from '../store/useMatchStore';
import { MatchModal } from './MatchModal';

function addMatch(firstName) {
  useMatchStore.getState().addMatch({
    channelId: `channel-${firstName}`,
    user: buildProfile(firstName),
  });
}

test('Say hi opens the direct chat', async () => {
  addMatch('Bea');
  const { user, getCurrentRoute } = await renderComponent(<MatchModal />);

  await user.press(await screen.findByRole('button', { name: 'Say hi' }));

  expect(getCurrentRoute()).toMatchObject({
    name: 'Chat',
    params: { channelId: 'channel-Bea' },
  });
});

test('a second match shows after the first is dismissed', async () => {
  addMatch('Bea');
  addMatch('Cleo');
  const { user } = await renderComponent(<MatchModal />);

  await user.press(await screen.findByRole('button', { name: 'Keep swiping' }));

  expect(
    await screen.findByRole('heading', { name: 'You and Cleo clicked!' }),
  ).toBeOnTheScreen();
});

test('announces the match to a screen reader', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  addMatch('Bea');

  await renderComponent(<MatchModal />);

  expect(announce).toHaveBeenCalledWith('You and Bea clicked!');
});
