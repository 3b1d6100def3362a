import { buildMessage, buildMessages, ME } from '../testing/factories';
import { buildMessageRows } from './messageRows';

function getRowValues(field, messages, options) {
  return buildMessageRows({
    messages,
    outboxEntries: [],
    userId: ME.id,
    ...options,
  }).map(row => row[field]);
}

function buildMessagesAt(...times) {
  return times.map((createdAt, index) =>
    buildMessage(index + 1, { createdAt }),
  );
}

test('a pause of five minutes starts a cluster', () => {
  const messages = buildMessagesAt(
    '2027-01-11T12:00:00',
    '2027-01-11T12:04:59',
    '2027-01-11T12:09:59',
  );

  expect(getRowValues('isFirstInCluster', messages)).toEqual([
    true,
    false,
    true,
  ]);
});

test('another sender ends a cluster', () => {
  const messages = [...buildMessages(1, 2), buildMessage(3, { sender: ME })];

  expect(getRowValues('isLastInCluster', messages)).toEqual([
    false,
    true,
    true,
  ]);
});

test('local midnight starts a day', () => {
  const messages = buildMessagesAt(
    '2027-01-10T23:58:00',
    '2027-01-10T23:59:00',
    '2027-01-11T00:00:00',
  );

  expect(getRowValues('isFirstOfDay', messages)).toEqual([true, false, true]);
});

test('the unread separator skips her own messages', () => {
  const messages = [
    buildMessage(1),
    buildMessage(2, { sender: ME }),
    buildMessage(3),
  ];

  expect(
    getRowValues('isFirstUnread', messages, { unreadAfterSequence: 1 }),
  ).toEqual([false, false, true]);
});

test.each([
  [1, 'sent'],
  [2, 'read'],
  [null, null],
])(
  'with peerReadSequence=%s her last message has receipt=%s',
  (peerReadSequence, expected) => {
    const messages = [
      buildMessage(1, { sender: ME }),
      buildMessage(2, { sender: ME }),
    ];

    expect(getRowValues('receipt', messages, { peerReadSequence })).toEqual([
      null,
      expected,
    ]);
  },
);

test('an older page changes no row that was already shown', () => {
  const options = { outboxEntries: [], userId: ME.id, hasOlder: true };
  const expected = buildMessageRows({
    ...options,
    messages: buildMessages(5, 8),
  });

  const rows = buildMessageRows({ ...options, messages: buildMessages(2, 8) });

  expect(rows.slice(-expected.length)).toEqual(expected);
});
