import { fireEvent, screen } from '@testing-library/react-native';

import { mockApi, renderScreen } from '../../../testing';
import { RestrictedScreen } from './RestrictedScreen';

const APPEAL = {
  status: 'open',
  text: 'A mistake',
  createdAt: '2027-01-11T12:00:00Z',
};

function renderRestricted({ endsAt = null, appeal = null } = {}) {
  mockApi({ 'GET /me/appeal': { appeal } });
  return renderScreen(RestrictedScreen, {
    member: {
      state: endsAt ? 'suspended' : 'banned',
      restriction: { reason: 'hate', endsAt },
    },
  });
}

test('shows the reason and the end of a suspension', async () => {
  await renderRestricted({ endsAt: new Date(2030, 0, 18, 12).toISOString() });

  expect(screen.getByText('Hate speech')).toBeOnTheScreen();
  expect(screen.getByText(/18 Jan 2030, 12:00/)).toBeOnTheScreen();
});

test('shows a ban without an end', async () => {
  await renderRestricted();

  expect(
    screen.getByRole('heading', { name: 'Your account is banned' }),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Until')).toBeNull();
});

test('sends an appeal', async () => {
  const api = mockApi({ 'POST /me/appeal': { appeal: APPEAL } });
  const { user } = await renderRestricted();

  fireEvent.changeText(
    await screen.findByLabelText('Think we got it wrong?'),
    'A mistake',
  );
  await user.press(screen.getByRole('button', { name: 'Send appeal' }));

  await screen.findByText("We're reviewing your appeal");
  expect(api.getRequests('POST /me/appeal')[0].body).toEqual({
    text: 'A mistake',
  });
});

test('refuses an empty appeal', async () => {
  const { user } = await renderRestricted();

  await user.press(await screen.findByRole('button', { name: 'Send appeal' }));

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Please fill this in.',
  );
});

test('offers no second appeal after a declined one', async () => {
  await renderRestricted({ appeal: { ...APPEAL, status: 'declined' } });

  await screen.findByText('Your appeal was declined');
  expect(screen.queryByRole('button', { name: 'Send appeal' })).toBeNull();
});
