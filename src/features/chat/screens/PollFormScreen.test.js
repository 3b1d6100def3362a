import { screen } from '@testing-library/react-native';

import { renderScreen } from '../../../testing';
import { pollSchema } from '../model/schemas';
import { getSentEvents, startChatSession } from '../testing/chatSession';
import { buildGroupFields, CHANNEL_ID } from '../testing/factories';
import { PollFormScreen } from './PollFormScreen';

async function renderForm(channel = buildGroupFields()) {
  await startChatSession({ channel });
  return renderScreen(PollFormScreen, { params: { channelId: CHANNEL_ID } });
}

async function submitPoll(user, optionTexts) {
  await user.paste(screen.getByLabelText('Question'), 'What after?');
  for (const [index, text] of optionTexts.entries()) {
    await user.paste(screen.getByLabelText(`Option ${index + 1}`), text);
  }
  await user.press(screen.getByRole('button', { name: 'Send poll' }));
}

test('sends the poll and returns without asking about unsaved changes', async () => {
  const { user, getCurrentRoute } = await renderForm();

  await submitPoll(user, ['Market', 'River']);

  expect(getSentEvents('message')[0].poll).toEqual({
    topic: 'general',
    question: 'What after?',
    options: [{ text: 'Market' }, { text: 'River' }],
    closesAt: null,
  });
  expect(getCurrentRoute().name).toBe('Tabs');
});

test('refuses an option that differs only in case', async () => {
  const { user } = await renderForm();

  await submitPoll(user, ['Market', 'market']);

  expect(
    await screen.findByText('This option is already in the poll.'),
  ).toBeOnTheScreen();
});

test('offers no seventh option', async () => {
  const { user } = await renderForm();

  for (let count = 2; count < 6; count += 1) {
    await user.press(screen.getByRole('button', { name: 'Add an option' }));
  }

  expect(screen.queryByRole('button', { name: 'Add an option' })).toBeNull();
});

test('a Vibe group has no time or spot poll', async () => {
  const group = buildGroupFields();

  await renderForm({ ...group, plan: { ...group.plan, startsAt: null } });

  expect(screen.queryByRole('tab', { name: 'Time' })).toBeNull();
});

test('a time option in the past is invalid', async () => {
  const options = [
    { startsAt: new Date('2020-01-01') },
    { startsAt: new Date('2999-01-01') },
  ];

  await expect(
    pollSchema.validate({ topic: 'time', question: 'When?', options }),
  ).rejects.toMatchObject({
    path: 'options[0].startsAt',
    message: 'chat.poll.pastTime',
  });
});
