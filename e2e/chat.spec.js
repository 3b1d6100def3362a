import { addDays, format } from 'date-fns';

import {
  choosePhotos,
  expect,
  getDeviceState,
  pickDateTime,
  restartApp,
  setOffline,
  test,
} from './support';
import {
  createFriends,
  createGroup,
  fetchMessages,
  getBubble,
  getChatRoute,
  getComposer,
  postMessage,
  postTexts,
  sendEvents,
  typeAndSend,
} from './support/chat';

function createLines(lineCount) {
  return Array.from({ length: lineCount }, (_, index) => `Line ${index + 1}`);
}

test('acceptance 10: only the last of two votes in a poll is counted', async ({
  openApp,
}) => {
  const { guest, channelId } = await createGroup();
  const page = await openApp(guest, getChatRoute(channelId));

  await page.getByRole('button', { name: 'Poll', exact: true }).click();
  await page.getByRole('textbox', { name: 'Question' }).fill('What after?');
  await page.getByRole('button', { name: 'Add an option' }).click();
  for (const [index, text] of ['Market', 'River', 'Home'].entries()) {
    await page.getByRole('textbox', { name: `Option ${index + 1}` }).fill(text);
  }
  await page.getByRole('button', { name: 'Send poll' }).click();
  await page.getByRole('radio', { name: 'Market' }).click();
  await expect(
    page.getByRole('radio', { name: 'Market · 1 vote' }),
  ).toBeChecked();
  await page.getByRole('radio', { name: 'River' }).click();

  await expect(
    page.getByRole('radio', { name: 'River · 1 vote' }),
  ).toBeChecked();
  await expect(
    page.getByRole('radio', { name: 'Market · 0 votes' }),
  ).not.toBeChecked();
  await expect
    .poll(async () => {
      const { poll } = (await fetchMessages(guest, channelId)).at(-1);
      return poll.options.map(option => option.voteCount);
    })
    .toEqual([0, 1, 0]);
});

test('two friends see each other type, write, read, react and unmatch', async ({
  openApp,
}) => {
  const { ana, bea, channelId } = await createFriends();
  const anaPage = await openApp(ana, getChatRoute(channelId));
  const beaPage = await openApp(bea, getChatRoute(channelId));

  await getComposer(anaPage).fill('Coff');
  await expect(
    beaPage.getByRole('button', { name: 'Ana typing…' }),
  ).toBeVisible();
  await typeAndSend(anaPage, 'Coffee on Sunday');
  await expect(anaPage.getByText(/· Read$/)).toBeVisible();

  await getBubble(beaPage, 'Ana: Coffee on Sunday').click();
  await beaPage.getByRole('checkbox', { name: 'React with 🎉' }).click();
  await expect(
    anaPage.getByRole('checkbox', { name: '🎉, 1 reaction' }),
  ).toBeVisible();

  await beaPage.getByRole('button', { name: 'Chat options' }).click();
  await beaPage.getByRole('button', { name: 'Unmatch' }).click();
  await beaPage
    .getByRole('dialog', { name: 'Unmatch Ana?' })
    .getByRole('button', { name: 'Unmatch' })
    .click();
  await expect(
    anaPage.getByText('This chat is no longer available'),
  ).toBeVisible();
  await expect(beaPage.getByText('No chats yet')).toBeVisible();
});

test('messages written offline survive a restart, then arrive once and in order', async ({
  openApp,
}) => {
  const { ana, bea, channelId } = await createFriends();
  await postTexts(bea, channelId, ['Are you there']);
  const page = await openApp(ana, getChatRoute(channelId));
  await expect(getBubble(page, 'Bea: Are you there')).toBeVisible();

  await setOffline(page, true);
  await typeAndSend(page, 'In a tunnel');
  await typeAndSend(page, 'Almost out');
  await getComposer(page).fill('Half a thought');
  await restartApp(page);
  await page.getByRole('tab', { name: 'Chats' }).click();
  await page.getByRole('button', { name: 'Bea · Message not sent' }).click();
  await expect(getBubble(page, 'Bea: Are you there')).toBeVisible();
  await expect(getComposer(page)).toHaveValue('Half a thought');
  await expect(page.getByRole('button', { name: 'Send again' })).toHaveCount(2);
  await postTexts(bea, channelId, ['Hello again']);
  await setOffline(page, false);

  await expect(getBubble(page, 'Bea: Hello again')).toBeVisible();
  await expect(page.getByText(/· Sent$/)).toBeVisible();
  await expect
    .poll(async () =>
      (await fetchMessages(bea, channelId)).map(({ text }) => text),
    )
    .toEqual(['Are you there', 'Hello again', 'In a tunnel', 'Almost out']);
});

test('a photo and a voice note reach her friend', async ({ openApp }) => {
  const { ana, bea, channelId } = await createFriends();
  const anaPage = await openApp(ana, getChatRoute(channelId));

  await anaPage.getByRole('button', { name: 'Send a photo' }).click();
  await choosePhotos(anaPage, () =>
    anaPage.getByRole('button', { name: 'Choose from library' }).click(),
  );
  await anaPage.getByRole('button', { name: 'Record a voice note' }).click();
  await expect(anaPage.getByRole('timer')).not.toHaveText(/0:0[0-2]/);
  await anaPage.getByRole('button', { name: 'Send voice note' }).click();

  const beaPage = await openApp(bea, getChatRoute(channelId));
  await beaPage.getByRole('button', { name: 'Play voice note' }).click();
  await expect(
    beaPage.getByRole('button', { name: 'Pause voice note' }),
  ).toContainText(/0:0[1-9]/);
  await getBubble(beaPage, 'Ana: Photo').click();
  const photo = beaPage.getByRole('dialog', { name: 'Photo' }).locator('img');
  await expect
    .poll(() => photo.evaluate(image => image.naturalWidth))
    .toBeGreaterThan(0);
});

test('the host applies the winner of a time poll to the Plan', async ({
  openApp,
}) => {
  const { host, guest, plan, channelId } = await createGroup();
  const day = format(addDays(new Date(), 5), 'yyyy-MM-dd');
  const page = await openApp(host, getChatRoute(channelId));

  await page.getByRole('button', { name: 'Poll', exact: true }).click();
  await page.getByRole('tab', { name: 'Time' }).click();
  await page.getByRole('button', { name: 'Option 1' }).click();
  await pickDateTime(page, `${day}T10:00`);
  await page.getByRole('button', { name: 'Option 2' }).click();
  await pickDateTime(page, `${day}T15:00`);
  await page.getByRole('button', { name: 'Send poll' }).click();
  await expect(page.getByRole('radio', { name: '15:00' })).toBeEnabled();
  const { poll } = (await fetchMessages(guest, channelId)).at(-1);
  await sendEvents(guest, [{ type: 'vote', pollId: poll.id, optionIndex: 1 }]);
  await page.getByRole('button', { name: 'Set as the Plan’s time' }).click();

  await expect(page.getByText('The Plan now uses this time')).toBeVisible();
  const { startsAt } = await guest.api.get(`/plans/${plan.id}`);
  expect(new Date(startsAt)).toEqual(new Date(poll.options[1].startsAt));
});

test('a notification opens its chat, which then stays silent', async ({
  openApp,
}) => {
  const { ana, bea, channelId } = await createFriends();
  await postTexts(bea, channelId, ['First']);
  const page = await openApp(ana);
  await expect(page.getByRole('tab', { name: 'Chats' })).toContainText('1');

  await postTexts(bea, channelId, ['Second']);
  await page.getByRole('alert', { name: 'Bea' }).click();
  await expect(getBubble(page, 'Bea: Second')).toBeVisible();
  await postTexts(bea, channelId, ['Third']);
  await expect
    .poll(async () => (await getDeviceState(page)).receivedPushes.length)
    .toBe(2);

  const { displayedNotifications } = await getDeviceState(page);
  expect(displayedNotifications.map(({ body }) => body)).not.toContain('Third');
});

test('paging back through history keeps the visible message in position', async ({
  openApp,
}) => {
  const { ana, bea, channelId } = await createFriends();
  await postTexts(bea, channelId, createLines(70));
  const page = await openApp(ana, getChatRoute(channelId));
  await expect(getBubble(page, 'Bea: Line 70')).toBeInViewport();

  // Holding the request lets the list reach its start before the page arrives.
  let releaseRequest;
  const isReleased = new Promise(resolve => (releaseRequest = resolve));
  await page.route(/messages\?before=41/, route =>
    isReleased.then(() => route.continue()),
  );
  await getBubble(page, 'Bea: Line 70').hover();
  await page.mouse.wheel(0, -5000);
  const anchor = getBubble(page, 'Bea: Line 43');
  await expect(page.getByRole('progressbar')).toBeInViewport({ ratio: 1 });
  const { y: expectedY } = await anchor.boundingBox();
  releaseRequest();

  await expect(getBubble(page, 'Bea: Line 40')).toBeVisible();
  await expect
    .poll(async () => Math.abs((await anchor.boundingBox()).y - expectedY))
    .toBeLessThan(2);
});

test('a swipe starts a reply, and a tap on a quote goes to its message', async ({
  openApp,
}) => {
  const { ana, bea, channelId } = await createFriends();
  const question = await postTexts(bea, channelId, ['Which trail']);
  await postTexts(bea, channelId, createLines(40));
  await postMessage(bea, channelId, {
    kind: 'text',
    text: 'Any news',
    replyToId: question.id,
  });
  const page = await openApp(ana, getChatRoute(channelId));

  await getBubble(page, 'Bea: Any news').hover();
  const { y } = await getBubble(page, 'Bea: Any news').boundingBox();
  await page.mouse.move(300, y + 20);
  await page.mouse.down();
  await page.mouse.move(150, y + 20, { steps: 8 });
  await page.mouse.up();
  await expect(page.getByText('Replying to Bea')).toBeVisible();

  await page
    .getByRole('button', { name: 'In reply to Bea: Which trail' })
    .click();
  await expect(getBubble(page, 'Bea: Which trail')).toBeInViewport();
  await page.getByRole('button', { name: 'Go to the latest message' }).click();
  await expect(getBubble(page, 'Bea: Any news')).toBeInViewport();
});
