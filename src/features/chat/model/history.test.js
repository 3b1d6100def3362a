import { buildMessage, buildMessages, buildPage } from '../testing/factories';
import { applyMessage, applyNewestPage, EMPTY_HISTORY } from './history';

function buildHistory(messages, pageOverrides) {
  return applyNewestPage(EMPTY_HISTORY, buildPage(messages, pageOverrides));
}

test('the next revision advances the cursor', () => {
  expect(
    applyMessage(buildHistory(buildMessages(1, 2)), buildMessage(3)).revision,
  ).toBe(3);
});

test('a gap keeps the cursor', () => {
  expect(
    applyMessage(buildHistory(buildMessages(1, 2)), buildMessage(4)).revision,
  ).toBe(2);
});

test('a late copy does not undo a removal', () => {
  const history = buildHistory([
    buildMessage(1, { revision: 2, isRemoved: true }),
  ]);

  expect(applyMessage(history, buildMessage(1)).messages[0].isRemoved).toBe(
    true,
  );
});

test('an edit to a message older than the cache is ignored', () => {
  const history = buildHistory([buildMessage(9)], { next: 9 });

  expect(
    applyMessage(history, buildMessage(2, { revision: 10 })).messages,
  ).toEqual([buildMessage(9)]);
});

test('a removal drops the quotes of that message, even if it is not cached', () => {
  const history = buildHistory(
    [buildMessage(9, { replyTo: { id: 'message-2' } })],
    { next: 9 },
  );

  const { messages } = applyMessage(
    history,
    buildMessage(2, { revision: 10, isRemoved: true }),
  );

  expect(messages[0].replyTo).toBeNull();
});
