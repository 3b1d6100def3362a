import { addDays, subDays } from 'date-fns';

import {
  anonymousApi,
  captureScreen,
  expect,
  MAIN_VARIANTS,
  navigateTo,
  test,
} from '../support';
import {
  createGroup,
  getChatRoute,
  openDemoChat,
  postMessage,
  pressButton,
  sendEvents,
} from '../support/chat';

test('Group Chat', async ({ openApp }) => {
  const page = await openDemoChat(openApp, 'Zoe', 'Pancakes and new faces');
  await captureScreen(page, 'chat/group', {
    variants: [...MAIN_VARIANTS, 'keyboard'],
  });
  await page.getByRole('radio').first().hover();
  await page.mouse.wheel(0, -2000);
  await captureScreen(page, 'chat/group-start');
  await pressButton(page, 'Chat options');
  await captureScreen(page, 'chat/group-menu');
  await pressButton(page, 'Members');
  await captureScreen(page, 'chat/members');
  await page.keyboard.press('Escape');
  await page.getByRole('button', { name: 'Spot', exact: true }).click();
  await captureScreen(page, 'chat/spot-form', { variants: ['keyboard'] });
  await page.keyboard.press('Escape');
  await page.getByRole('tab', { name: 'Playlist' }).click();
  await captureScreen(page, 'chat/playlist', {
    variants: ['dark', 'largeText'],
  });
  await pressButton(page, 'Add a song');
  await page.getByRole('textbox', { name: 'Link' }).fill('my favourite');
  await pressButton(page, 'Add to playlist');
  await captureScreen(page, 'chat/song-form', { variants: ['keyboard'] });
});

test('plan polls, and a read-only group', async ({ openApp }) => {
  const { host, guest, plan, channelId } = await createGroup({
    title: 'Sketching the rooftops, then a very long lunch by the river',
  });
  const page = await openApp(host, getChatRoute(channelId));
  await page.getByRole('tab', { name: 'Playlist' }).click();
  await captureScreen(page, 'chat/playlist-empty');
  await page.getByRole('tab', { name: 'Chat' }).click();
  await captureScreen(page, 'chat/group-new');

  const options = [4, 5].map(dayCount => ({
    startsAt: addDays(new Date(), dayCount),
  }));
  const { poll } = await postMessage(guest, channelId, {
    kind: 'poll',
    poll: { topic: 'time', question: 'When shall we meet?', options },
  });
  await sendEvents(guest, [{ type: 'vote', pollId: poll.id, optionIndex: 1 }]);
  await captureScreen(page, 'chat/plan-poll', { variants: ['small'] });
  await pressButton(page, 'Set as the Plan’s time');
  await expect(page.getByText('The Plan now uses this time')).toBeVisible();
  await captureScreen(page, 'chat/plan-poll-applied');

  await anonymousApi.put(`/dev/plans/${plan.id}/schedule`, {
    startsAt: subDays(new Date(), 9),
  });
  await captureScreen(
    await openApp(guest, getChatRoute(channelId)),
    'chat/read-only',
  );
});

test('the poll form', async ({ openApp }) => {
  const { host, channelId } = await createGroup();
  const page = await openApp(host, getChatRoute(channelId));
  await navigateTo(page, 'PollForm', { channelId });
  await captureScreen(page, 'chat/poll-form', {
    variants: ['keyboard', 'largeText'],
  });
  await pressButton(page, 'Add an option');
  await page.getByRole('textbox', { name: 'Option 1' }).fill('Picnic');
  await page.getByRole('textbox', { name: 'Option 2' }).fill('picnic');
  await pressButton(page, 'Send poll');
  await captureScreen(page, 'chat/poll-form-errors');
  await page.getByRole('tab', { name: 'Time' }).click();
  await captureScreen(page, 'chat/poll-form-time');
});
