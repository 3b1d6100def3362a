import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import { subscribe } from '../../../services/realtime';
import { mockApi, networkFailure, renderComponent } from '../../../testing';
import { SafetySheet } from './SafetySheet';
import { SharedPlanNotice } from './SharedPlanNotice';

const CARLA = { id: 'carla', firstName: 'Carla', avatarUrl: null };

function OpenSafetySheet(props) {
  const [isVisible, setIsVisible] = useState(true);
  return (
    <>
      <SafetySheet
        visible={isVisible}
        onClose={() => setIsVisible(false)}
        user={CARLA}
        {...props}
      />
      <SharedPlanNotice />
    </>
  );
}

async function renderSheet(props) {
  const { pressButtons } = await renderComponent(
    <OpenSafetySheet {...props} />,
  );
  return pressButtons;
}

const getNoteField = () => screen.getByLabelText('Note (optional)');

test('sends the reason, note and message of a report', async () => {
  const api = mockApi({ 'POST /reports': { id: 'report' } });
  const pressButtons = await renderSheet({ messageId: 'message' });

  await pressButtons('Report message', 'Harassment');
  fireEvent.changeText(getNoteField(), ' She insulted me. ');
  await pressButtons('Send report');

  await screen.findByText('Thank you for telling us');
  expect(api.getRequests('POST /reports')[0].body).toEqual({
    targetUserId: 'carla',
    messageId: 'message',
    reason: 'harassment',
    note: 'She insulted me.',
  });
});

test('keeps the note when the report fails', async () => {
  mockApi({ 'POST /reports': networkFailure() });
  const pressButtons = await renderSheet();

  await pressButtons('Report Carla', 'Fake profile');
  fireEvent.changeText(getNoteField(), 'Stolen photos');
  await pressButtons('Send report');

  await screen.findByRole('alert');
  expect(getNoteField()).toHaveDisplayValue('Stolen photos');
});

test('does not send a note of 501 characters', async () => {
  const pressButtons = await renderSheet();

  await pressButtons('Report Carla', 'Something else');
  fireEvent.changeText(getNoteField(), 'a'.repeat(501));

  expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
});

test('offers to block after a report', async () => {
  const api = mockApi({
    'POST /reports': { id: 'report' },
    'POST /blocks': { sharedPlans: [] },
  });
  const pressButtons = await renderSheet();

  await pressButtons(
    'Report Carla',
    'Hate speech',
    'Send report',
    'Block Carla too',
  );

  expect(api.getRequests('POST /blocks')[0].body).toEqual({ userId: 'carla' });
});

test('a block tells the caches without waiting for the socket', async () => {
  mockApi({ 'POST /blocks': { sharedPlans: [] } });
  const handleEvent = jest.fn();
  const unsubscribe = subscribe('user_unavailable', handleEvent);
  const pressButtons = await renderSheet();

  await pressButtons('Block Carla', 'Block');

  unsubscribe();
  expect(handleEvent).toHaveBeenCalledWith(
    expect.objectContaining({ userId: 'carla' }),
  );
});

test('offers to leave a Plan that they still share after a block', async () => {
  const api = mockApi({
    'POST /blocks': { sharedPlans: [{ id: 'picnic', title: 'Picnic' }] },
    'POST /plans/:id/leave': null,
  });
  const pressButtons = await renderSheet();

  await pressButtons('Block Carla', 'Block', 'Leave Picnic');

  await screen.findByText('You left');
  expect(api.getRequests('POST /plans/:id/leave')[0].params).toEqual({
    id: 'picnic',
  });
});

test("runs the caller's action after the sheet has closed", async () => {
  const onPress = jest.fn(() => screen.queryByText('Report Carla'));
  const pressButtons = await renderSheet({
    actions: [{ label: 'Unmatch', icon: 'close', onPress }],
  });

  await pressButtons('Unmatch');

  await waitFor(() => expect(onPress).toHaveReturnedWith(null));
});
