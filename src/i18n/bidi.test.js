import { i18n } from '.';
import { hasOppositeDirection } from './bidi';
import { joinDetails } from './format';

afterEach(() => i18n.changeLanguage('en'));

test.each([
  ['مرحبا Ana!', false, true],
  ['🎉 12 שלום', false, true],
  ['Hello نور', false, false],
  ['Hello!', true, true],
  ['こんにちは', true, true],
  ['\u2068Ana\u2069 انضمت', true, false],
  ['\u200fPosy لكِ', true, false],
  ['12:30', true, false],
])('hasOppositeDirection(%j, isRtl=%s) is %s', (text, isRtl, expected) => {
  expect(hasOppositeDirection(text, isRtl)).toBe(expected);
});

test('an Arabic name in an English sentence is isolated', () => {
  expect(i18n.t('chat.preview.named', { name: 'نور', text: '5 pm?' })).toBe(
    '\u2068نور\u2069: 5 pm?',
  );
});

test('an English message in an Arabic sentence is isolated', async () => {
  await i18n.changeLanguage('ar');

  expect(i18n.t('chat.preview.named', { name: 'نور', text: 'Hi!' })).toContain(
    'نور: \u2068Hi!\u2069',
  );
});

test('interpolation leaves markup characters as they are', () => {
  expect(i18n.t('chat.preview.own', { text: '<3 & a/b' })).toBe(
    'You: <3 & a/b',
  );
});

test('an Arabic detail does not reorder the time after it', () => {
  expect(joinDetails(['نور', '12:30'])).toBe('\u2068نور\u2069 · 12:30');
});
