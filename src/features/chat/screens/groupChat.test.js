import { act, screen } from '@testing-library/react-native';

import { verifyConnection } from '../../../services/realtime';
import { apiFailure, mockApi } from '../../../testing';
import {
  dropSocket,
  emitFrame,
  getSentEvents,
  refuseEvent,
  renderChat,
} from '../testing/chatSession';
import {
  buildGroupFields,
  buildMessage,
  buildPollMessage,
  CHANNEL_ID,
  INES,
  ME,
} from '../testing/factories';

const PAST = '2020-01-01T00:00:00Z';
const SONG = {
  id: 'song-1',
  title: 'September',
  url: 'https://music.example/1',
  addedBy: INES,
};
const VOTED_OPTIONS = [
  { text: 'Market', startsAt: null, voteCount: 1, voterIds: [ME.id] },
  { text: 'River', startsAt: null, voteCount: 0, voterIds: [] },
];

function renderGroup({ hostId, channel, ...options } = {}) {
  return renderChat({
    ...options,
    channel: { ...buildGroupFields(hostId), ...channel },
  });
}

describe('polls', () => {
  test('a changed vote moves at once', async () => {
    const { user } = await renderGroup({
      messages: [buildPollMessage(1, { options: VOTED_OPTIONS })],
    });

    await user.press(await screen.findByRole('radio', { name: /River/ }));

    expect(screen.getByRole('radio', { name: 'River · 1 vote' })).toBeChecked();
    expect(
      screen.getByRole('radio', { name: 'Market · 0 votes' }),
    ).not.toBeChecked();
  });

  test('a refused vote rolls back and says why', async () => {
    const { user } = await renderGroup({
      messages: [buildPollMessage(1, { options: VOTED_OPTIONS })],
    });
    await user.press(await screen.findByRole('radio', { name: /River/ }));

    await refuseEvent('vote', 'poll_closed');

    expect(
      screen.getByRole('radio', { name: 'Market · 1 vote' }),
    ).toBeChecked();
    expect(await screen.findByText('This poll has closed.')).toBeOnTheScreen();
  });

  test('a closed poll takes no vote', async () => {
    await renderGroup({ messages: [buildPollMessage(1, { closesAt: PAST })] });

    expect(await screen.findByRole('radio', { name: /River/ })).toBeDisabled();
  });

  test.each([
    [ME.id, 1],
    [INES.id, 0],
  ])(
    'with hostId=%s a spot poll has %i apply button',
    async (hostId, expectedCount) => {
      await renderGroup({
        hostId,
        messages: [
          buildPollMessage(1, { topic: 'spot', options: VOTED_OPTIONS }),
        ],
      });
      await screen.findByText('What after?');

      expect(
        screen.queryAllByRole('button', { name: 'Set as the Plan’s spot' }),
      ).toHaveLength(expectedCount);
    },
  );
});

test('the ice-breaker button asks the server for a prompt', async () => {
  const { user } = await renderGroup();
  await user.press(screen.getByRole('button', { name: 'Ice-breaker' }));

  const [{ clientId, kind }] = getSentEvents('message');
  const iceBreaker = { key: 'iceBreakers.1' };
  await emitFrame({
    type: 'ack',
    clientId,
    message: buildMessage(1, { clientId, kind, sender: ME, iceBreaker }),
  });

  expect(
    await screen.findByText('Which meal would you cross town for?'),
  ).toBeOnTheScreen();
});

test('a second tap on Ice-breaker waits for the first prompt', async () => {
  const { user } = await renderGroup();
  const button = screen.getByRole('button', { name: 'Ice-breaker' });

  await user.press(button);

  expect(button).toBeDisabled();
});

test('a spot needs only a name', async () => {
  const { user } = await renderGroup();
  await user.press(screen.getByRole('button', { name: 'Spot' }));
  await user.paste(
    await screen.findByLabelText('Name of the spot'),
    'Café Janis',
  );

  await user.press(screen.getByRole('button', { name: 'Send suggestion' }));

  expect(getSentEvents('message')).toMatchObject([
    { kind: 'spot', spot: { name: 'Café Janis' } },
  ]);
});

test('a read-only chat has no composer', async () => {
  await renderGroup({
    messages: [buildMessage(1)],
    channel: { readOnlyAt: PAST },
  });

  expect(await screen.findByText(/its chat is read-only/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

test('she can delete her own message in a read-only chat', async () => {
  const { user } = await renderGroup({
    messages: [buildMessage(1, { sender: ME })],
    channel: { readOnlyAt: PAST },
  });

  await user.press(await screen.findByRole('button', { name: /^You: Text 1/ }));

  expect(
    await screen.findByRole('button', { name: 'Delete' }),
  ).toBeOnTheScreen();
});

test('a member in the list opens her profile', async () => {
  const { user, getCurrentRoute } = await renderGroup({
    routes: {
      'GET /channels/:id/members': { results: [{ ...INES, isHost: true }] },
    },
  });
  await user.press(screen.getByRole('button', { name: 'Chat options' }));
  await user.press(await screen.findByRole('button', { name: 'Members' }));

  await user.press(await screen.findByRole('button', { name: /Ines/ }));

  expect(getCurrentRoute()).toMatchObject({
    name: 'MemberProfile',
    params: { userId: 'ines' },
  });
});

describe('the playlist', () => {
  async function submitSong(user, url) {
    await user.press(screen.getByRole('tab', { name: /Playlist/ }));
    await user.press(await screen.findByRole('button', { name: 'Add a song' }));
    await user.paste(
      await screen.findByLabelText('Song and artist'),
      SONG.title,
    );
    await user.paste(screen.getByLabelText('Link'), url);
    await user.press(screen.getByRole('button', { name: 'Add to playlist' }));
  }

  test('shows a song that she adds', async () => {
    const { user } = await renderGroup({
      routes: { 'POST /channels/:id/playlist': SONG },
    });

    await submitSong(user, SONG.url);

    expect(
      await screen.findByRole('link', { name: /September/ }),
    ).toBeOnTheScreen();
  });

  test('refuses a link that is not https', async () => {
    const { user } = await renderGroup();

    await submitSong(user, 'http://music.example/1');

    expect(
      await screen.findByText('Paste a link that starts with https://'),
    ).toBeOnTheScreen();
  });

  test('keeps what she typed when the server refuses', async () => {
    const { user } = await renderGroup({
      routes: {
        'POST /channels/:id/playlist': apiFailure(409, 'playlist_full'),
      },
    });

    await submitSong(user, SONG.url);

    expect(await screen.findByText(/The playlist is full/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Link')).toHaveDisplayValue(SONG.url);
  });

  test('catches up on a song that was added while the socket was down', async () => {
    await renderGroup();
    await dropSocket();
    mockApi({ 'GET /channels/:id/playlist': { results: [SONG] } });

    await act(async () => verifyConnection());
    await emitFrame({ type: 'ready' });

    expect(
      await screen.findByRole('tab', { name: 'Playlist · 1' }),
    ).toBeOnTheScreen();
  });

  test('drops the song of a member whom she blocks', async () => {
    await renderGroup({
      routes: { 'GET /channels/:id/playlist': { results: [SONG] } },
    });
    await screen.findByRole('tab', { name: 'Playlist · 1' });
    mockApi({ 'GET /channels/:id/playlist': { results: [] } });

    await emitFrame({ type: 'user_unavailable', userId: INES.id });

    expect(
      await screen.findByRole('tab', { name: 'Playlist' }),
    ).toBeOnTheScreen();
  });

  test("counts another member's song live", async () => {
    await renderGroup();
    mockApi({ 'GET /channels/:id/playlist': { results: [SONG] } });

    await emitFrame({ type: 'playlist_update', channelId: CHANNEL_ID });

    expect(
      await screen.findByRole('tab', { name: 'Playlist · 1' }),
    ).toBeOnTheScreen();
  });
});
