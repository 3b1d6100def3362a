import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import {
  apiFailure,
  mockApi,
  networkFailure,
  renderScreen,
} from '../../../testing';
import { buildHostedPlan, getInstantInHours } from '../testing';
import { PlanFormScreen } from './PlanFormScreen';

const findButton = name => screen.findByRole('button', { name });

async function pickTime(user, label, instant) {
  await user.press(await findButton(label));
  await fireEventAsync(
    screen.getAllByLabelText(label).at(-1),
    'confirm',
    new Date(instant),
  );
}

async function renderFilledForm(params) {
  const view = await renderScreen(PlanFormScreen, { params });
  await view.user.paste(screen.getByLabelText('Title'), 'Pancakes');
  await view.user.paste(screen.getByLabelText('Area'), 'Alfama');
  return view;
}

function renderTogetherForm() {
  return renderScreen(PlanFormScreen, {
    params: { directChannelId: 'channel-9' },
    member: { cityName: 'Lisbon' },
  });
}

test('a start in the past is named beside its field', async () => {
  const { user } = await renderScreen(PlanFormScreen);

  await pickTime(user, 'Starts', getInstantInHours(-1));

  expect(
    await screen.findByText('That time has already passed.'),
  ).toBeOnTheScreen();
});

test('an end before the start is named beside its field', async () => {
  const { user } = await renderTogetherForm();

  await pickTime(user, 'Ends (optional)', getInstantInHours(1));

  expect(
    await screen.findByText('The end must be after the start.'),
  ).toBeOnTheScreen();
});

test('a Vibe group is sent without a time, spot or pin', async () => {
  const api = mockApi({ 'POST /plans': networkFailure() });
  const { user } = await renderFilledForm({ vibeMode: true });

  await user.press(await findButton('Create group'));

  expect(api.getRequests('POST /plans')[0].body).toEqual({
    clientId: expect.any(String),
    title: 'Pancakes',
    category: 'other',
    description: '',
    areaName: 'Alfama',
    capacity: 6,
    autoApprove: false,
    vibeMode: true,
  });
});

test('creating a Plan asks for the notification permission', async () => {
  mockApi({
    'POST /plans': buildHostedPlan(),
    'PATCH /plans/:id': buildHostedPlan(),
  });
  const { services, user } = await renderTogetherForm();
  services.notifications.getPermission.mockResolvedValue('undetermined');

  await user.press(await findButton('Create Plan'));

  await waitFor(() =>
    expect(services.notifications.requestPermission).toHaveBeenCalled(),
  );
});

test('a retry repeats the client id', async () => {
  const api = mockApi({ 'POST /plans': networkFailure() });
  const { user } = await renderTogetherForm();
  await user.press(await findButton('Create Plan'));
  await screen.findByText("We can't reach Posy. Check your connection.");

  await user.press(await findButton('Create Plan'));

  const [first, second] = api.getRequests('POST /plans');
  expect(second.body.clientId).toBe(first.body.clientId);
});

test("the server's field error shows and the text is kept", async () => {
  mockApi({
    'POST /plans': apiFailure(400, 'invalid_input', { title: 'blocked_term' }),
  });
  const { user } = await renderTogetherForm();

  await user.press(await findButton('Create Plan'));

  expect(
    await screen.findByText("Some of these words aren't allowed on Posy."),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue(
    'Coffee and a catch-up',
  );
});

describe('editing', () => {
  async function renderEditForm(plan) {
    const api = mockApi({ 'GET /plans/:id': plan, 'PATCH /plans/:id': plan });
    return {
      api,
      ...(await renderScreen(PlanFormScreen, { params: { planId: plan.id } })),
    };
  }

  test('a capacity below the approved count is named beside its field', async () => {
    const { user } = await renderEditForm(
      buildHostedPlan({ capacity: 4, approvedCount: 4 }),
    );

    await user.press(await findButton('Smaller group'));

    expect(
      await screen.findByText('More women than that have already joined.'),
    ).toBeOnTheScreen();
  });

  test('a new start keeps the duration', async () => {
    const { api, user } = await renderEditForm(
      buildHostedPlan({
        startsAt: '2099-01-16T11:00:00Z',
        endsAt: '2099-01-16T13:00:00Z',
      }),
    );

    await pickTime(user, 'Starts', '2099-01-20T09:00:00Z');
    await user.press(await findButton('Save'));

    expect(api.getRequests('PATCH /plans/:id')[0].body).toEqual({
      startsAt: '2099-01-20T09:00:00.000Z',
      endsAt: '2099-01-20T11:00:00.000Z',
    });
  });

  test('saving returns to the previous screen without a question', async () => {
    const { getCurrentRoute, user } = await renderEditForm(buildHostedPlan());
    await user.press(await findButton('Bigger group'));

    await user.press(await findButton('Save'));

    await waitFor(() => expect(getCurrentRoute().name).toBe('Tabs'));
  });
});
