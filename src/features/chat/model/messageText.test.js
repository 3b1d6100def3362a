import { buildMessage, buildPollMessage, ME } from '../testing/factories';
import { isEmojiOnly } from './emoji';
import { getChannelPreview } from './messageText';

const VOICE_FIELDS = { kind: 'voice', text: '', voice: { durationMs: 18_000 } };

test.each([
  ['direct', buildMessage(1), 'Text 1'],
  ['group', buildMessage(1), 'Ines: Text 1'],
  ['group', buildMessage(1, { sender: ME }), 'You: Text 1'],
  ['group', buildMessage(1, { sender: null }), 'Deleted member: Text 1'],
  ['group', buildMessage(1, { isRemoved: true }), 'Message deleted'],
  ['group', buildPollMessage(1), 'Ines started a poll'],
  ['direct', buildMessage(1, VOICE_FIELDS), 'Voice note · 0:18'],
  [
    'group',
    buildMessage(1, { text: '{{name}} $t(common.you) <b>' }),
    'Ines: {{name}} $t(common.you) <b>',
  ],
])('preview %#: a %s chat', (kind, lastMessage, expected) => {
  expect(getChannelPreview({ kind, lastMessage }, ME.id).text).toBe(expected);
});

test.each([
  ['👋🏽', true],
  ['👩‍👩‍👧🇵🇹', true],
  ['🎉🎉🎉🎉', false],
  ['ok 👍', false],
  ['1', false],
])('isEmojiOnly(%s) is %s', (text, expected) => {
  expect(isEmojiOnly(text)).toBe(expected);
});
