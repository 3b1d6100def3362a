import { getHostName, splitLinks } from './links';

test('a link excludes the punctuation after it', () => {
  expect(splitLinks('See https://posy.example/a, ok?')).toEqual([
    { text: 'See ', url: null },
    { text: 'https://posy.example/a', url: 'https://posy.example/a' },
    { text: ', ok?', url: null },
  ]);
});

test('a bare domain opens over https', () => {
  expect(splitLinks('example.com')).toEqual([
    { text: 'example.com', url: 'https://example.com' },
  ]);
});

test.each([
  'javascript:alert(1)',
  'file:///cache/note',
  'ana@example.com',
  '<b>hi</b>',
])('%s stays text', text => {
  expect(splitLinks(text)).toEqual([{ text, url: null }]);
});

test.each([
  ['https://www.music.example/song?id=1', 'music.example'],
  ['https://trusted.example@other.example/', 'other.example'],
])('the host of %s is %s', (url, expected) => {
  expect(getHostName(url)).toBe(expected);
});
