import { act, screen, waitFor } from '@testing-library/react-native';

import { DeviceError } from '../../../services/DeviceError';
import { useSessionStore } from '../../../store/sessionStore';
import {
  buildUser,
  mockApi,
  networkFailure,
  renderScreen,
} from '../../../testing';
import { VerificationScreen } from './VerificationScreen';

const PHOTOS = [{ id: 'first' }, { id: 'second' }];
const APPLICANT = { state: 'onboarding', photos: PHOTOS };

function renderVerification(member) {
  return renderScreen(VerificationScreen, { member });
}

function renderRejection(reason, attemptsLeft) {
  return renderVerification({
    state: 'rejected',
    photos: PHOTOS,
    verification: { status: 'rejected', reason, attemptsLeft },
  });
}

function mockSubmission(
  uploadResults = [{ id: 'selfie' }, { id: 'document' }],
) {
  return mockApi({
    'PATCH /me': buildUser(APPLICANT),
    'POST /media': () => uploadResults.shift(),
    'POST /me/verification': buildUser({ state: 'pending_review' }),
  });
}

const SUBMISSION_BUTTONS = [
  'Take a selfie',
  'Photograph your ID',
  'Submit for review',
];

test('submits both photos and shows the review', async () => {
  const api = mockSubmission();
  const { pressButtons } = await renderVerification(APPLICANT);

  await pressButtons(...SUBMISSION_BUTTONS);

  expect(await screen.findByText("You're in review")).toBeVisible();
  expect(api.getRequests('POST /me/verification')[0].body).toEqual({
    selfieId: 'selfie',
    idDocumentId: 'document',
  });
});

test('deletes both photos from the phone after submitting', async () => {
  mockSubmission();
  const { pressButtons, services } = await renderVerification(APPLICANT);

  await pressButtons(...SUBMISSION_BUTTONS);

  await screen.findByText("You're in review");
  expect(services.files.remove).toHaveBeenCalledTimes(2);
});

test('a retry uploads only the photo that failed', async () => {
  const api = mockSubmission([
    { id: 'selfie' },
    networkFailure(),
    { id: 'document' },
  ]);
  const { pressButtons } = await renderVerification(APPLICANT);

  await pressButtons(...SUBMISSION_BUTTONS, 'Try again');

  await screen.findByText("You're in review");
  expect(api.getRequests('POST /media')).toHaveLength(3);
});

test('asks for both photos before submitting', async () => {
  const { pressButtons } = await renderVerification(APPLICANT);

  await pressButtons('Take a selfie', 'Submit for review');

  expect(screen.getByText('Add both photos to continue.')).toBeVisible();
});

test("offers the phone's settings when the camera is denied", async () => {
  const { pressButtons, services } = await renderVerification(APPLICANT);
  services.imagePicker.takeSelfie.mockRejectedValue(
    new DeviceError('permission_denied', 'camera'),
  );

  await pressButtons('Take a selfie', 'Open settings');

  expect(services.system.openSettings).toHaveBeenCalledTimes(1);
});

test('a rejection shows its reason and the attempts left', async () => {
  await renderRejection('id_unreadable', 1);

  expect(screen.getByText("We couldn't read your ID.")).toBeVisible();
  expect(screen.getByText('You can try 1 more time.')).toBeVisible();
});

test.each([
  ['birth_date_mismatch', 'Birth date'],
  ['photos_unsuitable', 'Add a photo'],
])('after %s the form offers "%s"', async (reason, name) => {
  const { pressButtons } = await renderRejection(reason, 3);

  await pressButtons('Try again');

  expect(screen.getByRole('button', { name })).toBeVisible();
});

test('the last rejection offers support instead of another attempt', async () => {
  const { pressButtons, services } = await renderRejection(
    'identity_mismatch',
    0,
  );

  await pressButtons('Contact support');

  expect(services.system.openUrl).toHaveBeenCalledWith(
    'mailto:support@posy.test',
  );
  expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
});

test('logging out deletes an unsent selfie from the phone', async () => {
  const { services, pressButtons } = await renderVerification(APPLICANT);
  await pressButtons('Take a selfie');
  await screen.findByRole('button', { name: 'Retake selfie' });

  await act(() => useSessionStore.getState().clearSession());

  expect(services.files.remove).toHaveBeenCalledTimes(1);
});

test('copies the support address when no mail app opens', async () => {
  const { services, pressButtons } = await renderRejection('other', 0);
  services.system.openUrl.mockRejectedValue(new Error('No handler'));

  await pressButtons('Contact support');

  expect(services.clipboard.copyText).toHaveBeenCalledWith(
    services.config.supportEmail,
  );
});

test('asks to allow notifications after submitting', async () => {
  mockSubmission();
  const { services, pressButtons } = await renderVerification(APPLICANT);
  services.notifications.getPermission.mockResolvedValue('undetermined');

  await pressButtons(...SUBMISSION_BUTTONS);

  await waitFor(() =>
    expect(services.notifications.requestPermission).toHaveBeenCalled(),
  );
});
