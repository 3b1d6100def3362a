import {
  captureScreen,
  choosePhotos,
  createMatch,
  createMember,
  expect,
  failRequests,
  getDemoMember,
  MAIN_VARIANTS,
  navigateTo,
  setLanguage,
  setOffline,
  setPermission,
  stallRequests,
  test,
} from '../support';
import {
  createFriends,
  getBubble,
  getChatRoute,
  getComposer,
  openChats,
  openDemoChat,
  postMessage,
  postTexts,
  pressButton,
  sendEvents,
  typeAndSend,
} from '../support/chat';

const LONG_TEXT =
  'I finally tried the bakery you told me about and I have not stopped thinking about the cardamom buns since. We should go together next week, and then walk down to the river if the weather holds.';

test('Chats', async ({ openApp }) => {
  const page = await openChats(openApp, await getDemoMember('Amara'));
  await expect(page.getByText('New friends')).toBeVisible();
  await captureScreen(page, 'chat/list', { variants: MAIN_VARIANTS });
  await page.setViewportSize({ width: 320, height: 568 });
  await captureScreen(page, 'chat/list-narrow', { variants: ['de'] });
  await setLanguage(page, 'nl');
  await captureScreen(page, 'chat/list-narrow-dutch');
  await setLanguage(page, 'en');
  await page.setViewportSize({ width: 390, height: 844 });
  await page.getByLabel('Search').fill('sintra');
  await captureScreen(page, 'chat/list-search', { variants: ['keyboard'] });
  await page.getByLabel('Search').fill('zzz');
  await captureScreen(page, 'chat/list-no-results');
  await pressButton(page, 'Clear');
  await setOffline(page, true);
  await captureScreen(page, 'chat/list-offline');
});

test('Chats without content', async ({ openApp }) => {
  const member = await createMember();
  await captureScreen(await openChats(openApp, member), 'chat/list-empty', {
    variants: ['small', 'dark'],
  });
  await captureScreen(
    await openChats(openApp, await getDemoMember('Samira')),
    'chat/list-unverified',
  );
  await captureScreen(
    await openChats(openApp, member, page => stallRequests(page, '/channels')),
    'chat/list-loading',
  );
  await captureScreen(
    await openChats(openApp, member, page => failRequests(page, '/channels')),
    'chat/list-error',
  );
});

test('Chats with notifications denied', async ({ openApp }) => {
  const { ana, bea, channelId } = await createFriends();
  const page = await openChats(openApp, ana, phone =>
    setPermission(phone, 'notifications', 'denied'),
  );
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await captureScreen(page, 'chat/list-notifications-off');
  await postTexts(bea, channelId, [LONG_TEXT]);
  await expect(page.getByRole('button', { name: 'View' })).toBeVisible();
  await captureScreen(page, 'chat/list-missed-notification');
});

test('Direct Chat', async ({ openApp }) => {
  const page = await openDemoChat(openApp, 'Ines', 'Amara');
  await captureScreen(page, 'chat/direct', {
    variants: [...MAIN_VARIANTS, 'keyboard'],
  });
  await getBubble(page, 'You: Photo').click();
  await captureScreen(page, 'chat/photo-viewer');
  await pressButton(page, 'Close');
  await pressButton(page, 'Chat options');
  await captureScreen(page, 'chat/direct-menu');
  await pressButton(page, 'Unmatch');
  await captureScreen(page, 'chat/unmatch');
  await captureScreen(
    await openDemoChat(openApp, 'Amara', 'Yuki'),
    'chat/direct-plan',
    { variants: ['small', 'dark', 'ar'] },
  );
});

test('Direct Chat from a new friendship to its end', async ({ openApp }) => {
  const { ana, bea, channelId } = await createFriends();
  const page = await openApp(ana, getChatRoute(channelId));
  await captureScreen(page, 'chat/direct-empty', {
    variants: ['keyboard', 'small', 'de'],
  });

  await pressButton(page, 'Send a wave');
  const longMessage = await postTexts(bea, channelId, [LONG_TEXT]);
  const mistake = await postTexts(bea, channelId, ['Wrong chat']);
  await sendEvents(bea, [{ type: 'delete', messageId: mistake.id }]);
  await postTexts(bea, channelId, [
    'The menu is at https://padaria.example/menu/cardamom-buns-and-more',
  ]);
  await sendEvents(ana, [
    { type: 'reaction', messageId: longMessage.id, emoji: '😍' },
  ]);
  await getBubble(page, 'Bea: Message deleted').click();
  await captureScreen(page, 'chat/deleted-message-menu');
  await pressButton(page, 'Cancel');
  await getBubble(page, 'Bea: I finally.*').click();
  await captureScreen(page, 'chat/message-menu', {
    variants: ['small', 'dark'],
  });
  await pressButton(page, 'Reply');
  await getComposer(page).fill(
    'Yes please! Thursday after work is good for me, or any time on Saturday morning',
  );
  await captureScreen(page, 'chat/replying', { variants: ['keyboard'] });
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await sendEvents(bea, [{ type: 'typing', channelId }]);
  await captureScreen(page, 'chat/direct-long-text', {
    variants: MAIN_VARIANTS,
  });

  await getComposer(page).fill(LONG_TEXT.repeat(11));
  await captureScreen(page, 'chat/too-long', { variants: ['keyboard'] });
  await getComposer(page).clear();
  await bea.api.delete(`/matches/${ana.id}`);
  await expect(
    page.getByText('This chat is no longer available'),
  ).toBeVisible();
  await captureScreen(page, 'chat/closed');
});

test('Direct Chat with media, and offline', async ({ openApp }) => {
  const { ana, bea, channelId } = await createFriends();
  await postTexts(bea, channelId, [
    'Show me the haircut!',
    'And tell me everything',
  ]);
  const page = await openApp(ana, getChatRoute(channelId));

  await setPermission(page, 'microphone', 'denied');
  await pressButton(page, 'Record a voice note');
  await captureScreen(page, 'chat/microphone-denied');
  await setPermission(page, 'microphone', 'granted');
  await pressButton(page, 'Record a voice note');
  await expect(page.getByRole('timer')).not.toHaveText(/0:0[0-2]/);
  await captureScreen(page, 'chat/recording');
  await pressButton(page, 'Send voice note');
  await expect(page.getByText(/· Sent$/)).toBeVisible();

  await stallRequests(page, '/media');
  await pressButton(page, 'Send a photo');
  await captureScreen(page, 'chat/photo-source');
  await choosePhotos(page, () => pressButton(page, 'Choose from library'));
  await captureScreen(page, 'chat/uploading');

  const offlinePage = await openApp(bea, getChatRoute(channelId));
  await pressButton(offlinePage, 'Play voice note');
  await captureScreen(offlinePage, 'chat/playing');
  await setOffline(offlinePage, true);
  await typeAndSend(offlinePage, 'I’ll bring snacks');
  await expect(
    offlinePage.getByText('Not sent. Tap to try again.'),
  ).toBeVisible();
  await captureScreen(offlinePage, 'chat/unsent', { variants: ['dark'] });
});

test('Direct Chat in two scripts', async ({ openApp }) => {
  const noor = await createMember({ firstName: 'نور' });
  const ana = await createMember({ firstName: 'Ana' });
  const { channelId } = (await createMatch(ana, noor)).match;
  const question = await postTexts(noor, channelId, [
    'هل جرّبتِ مقهى Janis الجديد؟ سمعت أن الفطور فيه رائع، وهو قريب من النهر!',
  ]);
  await postMessage(ana, channelId, {
    kind: 'text',
    text: 'Not yet! Shall we go on Sunday (around 11)? I can book a table.',
    replyToId: question.id,
  });
  await postTexts(noor, channelId, ['ممتاز، أراكِ هناك!']);
  const page = await openApp(ana, getChatRoute(channelId));
  await getComposer(page).fill('إلى اللقاء!');
  await captureScreen(page, 'chat/two-scripts', { variants: ['ar'] });
  await getComposer(page).clear();
  await navigateTo(page, 'Tabs', { screen: 'Chats' });
  await captureScreen(page, 'chat/list-two-scripts', { variants: ['ar'] });
});

test('Direct Chat, scrolled up while messages arrive', async ({ openApp }) => {
  const { ana, bea, channelId } = await createFriends();
  await postTexts(bea, channelId, [...Array(7).fill(LONG_TEXT), 'Well']);
  const page = await openApp(ana, getChatRoute(channelId));
  await getBubble(page, 'Bea: Well').hover();
  await page.mouse.wheel(0, -500);
  await expect(
    page.getByRole('button', { name: 'Go to the latest' }),
  ).toBeVisible();
  await postTexts(bea, channelId, ['Are you free?', 'Sunday, maybe?']);
  await expect(page.getByRole('button', { name: '2 unread' })).toBeVisible();
  await captureScreen(page, 'chat/scrolled-up');
});

test('a chat whose history has not loaded', async ({ openApp }) => {
  const { ana, bea, channelId } = await createFriends();
  await postTexts(bea, channelId, ['Hello']);
  const path = `/channels/${channelId}/messages`;
  const openWith = intercept =>
    openApp(
      ana,
      getChatRoute(channelId, { beforeLoad: page => intercept(page, path) }),
    );
  await captureScreen(await openWith(stallRequests), 'chat/history-loading');
  await captureScreen(await openWith(failRequests), 'chat/history-error');
});
