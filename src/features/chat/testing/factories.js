export const ME = { id: 'me', firstName: 'Amara', avatarUrl: null };
export const INES = { id: 'ines', firstName: 'Ines', avatarUrl: null };
export const CHANNEL_ID = 'channel-1';

/** A text message from Ines whose revision is its sequence number. */
export function buildMessage(sequence, overrides) {
  return {
    id: `message-${sequence}`,
    channelId: CHANNEL_ID,
    clientId: `client-${sequence}`,
    sequence,
    revision: sequence,
    kind: 'text',
    sender: INES,
    text: `Text ${sequence}`,
    replyTo: null,
    reactions: [],
    isRemoved: false,
    createdAt: '2027-01-11T12:00:00Z',
    ...overrides,
  };
}

export function buildMessages(firstSequence, lastSequence) {
  return Array.from({ length: lastSequence - firstSequence + 1 }, (_, index) =>
    buildMessage(firstSequence + index),
  );
}

export function buildPollMessage(sequence, pollOverrides) {
  const options = ['Market', 'River'].map(text => ({
    text,
    startsAt: null,
    voteCount: 0,
    voterIds: [],
  }));
  return buildMessage(sequence, {
    kind: 'poll',
    text: '',
    poll: {
      id: 'poll-1',
      question: 'What after?',
      topic: 'general',
      closesAt: null,
      appliedIndex: null,
      options,
      ...pollOverrides,
    },
  });
}

/** A direct chat with Ines. */
export function buildChannel(overrides) {
  return {
    id: CHANNEL_ID,
    kind: 'direct',
    peer: INES,
    plan: null,
    memberCount: 2,
    lastMessage: null,
    revision: overrides?.lastMessage?.revision ?? 0,
    historyVersion: 0,
    lastReadSequence: 0,
    peerReadSequence: 0,
    unreadCount: 0,
    isMuted: false,
    readOnlyAt: null,
    createdAt: '2027-01-08T09:00:00Z',
    ...overrides,
  };
}

/** The overrides that make `buildChannel` a group, hosted by `hostId`. */
export function buildGroupFields(hostId = INES.id) {
  return {
    kind: 'group',
    peer: null,
    peerReadSequence: null,
    memberCount: 4,
    plan: {
      id: 'plan-1',
      title: 'Pancakes',
      category: 'brunch',
      startsAt: '2027-01-16T11:00:00Z',
      hostId,
    },
  };
}

/** The response of `GET /channels/:id/messages` for `messages`, given oldest first. */
export function buildPage(messages, overrides) {
  return {
    results: [...messages].reverse(),
    next: null,
    revision: Math.max(0, ...messages.map(message => message.revision)),
    historyVersion: 0,
    ...overrides,
  };
}

export function buildChanges(results, revision, overrides) {
  return { results, revision, hasMore: false, historyVersion: 0, ...overrides };
}
