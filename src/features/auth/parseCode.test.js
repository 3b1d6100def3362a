import { parseCode } from './parseCode';

test.each([
  ['407 912', '407912'],
  ['407912 is your Posy code', '407912'],
  ['4079123', '407912'],
  ['٤٠٧٩١٢', '407912'],
  ['४०७', '407'],
  ['４０７', '407'],
  ['abc', ''],
])('parses %s as "%s"', (text, expected) => {
  expect(parseCode(text)).toBe(expected);
});
