import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildUser,
  mockApi,
  networkFailure,
  renderScreen,
} from '../../../testing';
import { useOnboardingStore } from '../store/useOnboardingStore';
import { OnboardingScreen } from './OnboardingScreen';

const COMPLETE_PROFILE = {
  state: 'onboarding',
  isWomanConfirmed: true,
  hasAcceptedGuidelines: true,
  photos: [{ id: 'first' }, { id: 'second' }],
};

/** Renders the step that asks for `missingValues`. */
async function renderStep(missingValues, services) {
  const api = mockApi({
    'PATCH /me': ({ body }) => buildUser({ ...COMPLETE_PROFILE, ...body }),
  });
  const rendered = await renderScreen(OnboardingScreen, {
    member: { ...COMPLETE_PROFILE, ...missingValues },
    services,
  });
  return { ...rendered, api };
}

function pickBirthDate(date) {
  fireEvent(screen.getAllByLabelText('Birth date').at(-1), 'confirm', date);
}

test.each([
  ["What's your first name?", { firstName: '' }],
  ["When's your birthday?", { birthDate: null }],
  ['Posy is for women', { isWomanConfirmed: false }],
  ['Add your photos', { photos: [{ id: 'first' }] }],
  ['What are you into?', { interests: [] }],
  ["What's your vibe?", { vibe: '' }],
  ['Say a little about you', { bio: '', hasAcceptedGuidelines: false }],
  ['How we treat each other', { hasAcceptedGuidelines: false }],
  ['Find friends near you', { bio: '', lat: null }],
])('resumes at "%s"', async (name, missingValues) => {
  await renderStep(missingValues);

  expect(screen.getByRole('heading', { name })).toBeVisible();
});

test('resumes at the verification when the profile is complete', async () => {
  const { getCurrentRoute } = await renderStep({});

  await waitFor(() => expect(getCurrentRoute().name).toBe('Verification'));
});

test.each([
  ['Enter your first name.', { firstName: '' }],
  ['Choose your birth date.', { birthDate: null }],
  ['Confirm this to join Posy.', { isWomanConfirmed: false }],
  ['Add at least two photos to continue.', { photos: [] }],
  ['Pick 3 to 10 interests.', { interests: [] }],
  ['Choose a vibe.', { vibe: '' }],
])('an untouched step stops with "%s"', async (name, missingValues) => {
  const { pressButtons, getCurrentRoute } = await renderStep(missingValues);

  await pressButtons('Continue');

  expect(await screen.findByRole('alert', { name })).toBeVisible();
  expect(getCurrentRoute().name).toBe('Subject');
});

test('saves a birth date before 1970 with the time zone', async () => {
  const { api, pressButtons, getCurrentRoute } = await renderStep({
    birthDate: null,
  });
  await pressButtons('Birth date');
  pickBirthDate(new Date(1962, 4, 4));

  await pressButtons('Continue');

  await waitFor(() =>
    expect(getCurrentRoute().params).toEqual({ stepIndex: 2 }),
  );
  expect(api.getRequests('PATCH /me')[0].body).toEqual({
    birthDate: '1962-05-04',
  });
});

test('gives the picker the minimum date that Android needs', async () => {
  const DateTimePicker = jest.fn(() => null);

  await renderStep({ birthDate: null }, { DateTimePicker });

  const [{ minimumDate }] = DateTimePicker.mock.lastCall;
  expect(minimumDate.getFullYear()).toBeLessThan(1962);
});

test('shows an answer that was typed before a restart', async () => {
  useOnboardingStore.getState().updateDraft({ firstName: 'An' });

  await renderStep({ firstName: '' });

  expect(screen.getByLabelText('First name')).toHaveDisplayValue('An');
});

test('offers the city list when location is denied', async () => {
  const { pressButtons } = await renderStep(
    { lat: null },
    { location: { requestPermission: async () => 'denied' } },
  );

  await pressButtons('Use my location');

  expect(await screen.findByLabelText('Search for a city')).toBeVisible();
});

test('shows the error when the location is not saved', async () => {
  const { pressButtons } = await renderStep({ lat: null });
  mockApi({ 'PUT /me/location': networkFailure() });

  await pressButtons('Use my location');

  expect(await screen.findByText(/We can't reach Posy/)).toBeOnTheScreen();
});
