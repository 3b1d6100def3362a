import { profileSchema } from './profileSchema';

const FAMILY_EMOJI = '👩\u200d👩\u200d👧\u200d👦';

function isValid(name, value) {
  return profileSchema.pick([name]).isValidSync({ [name]: value });
}

afterEach(() => jest.useRealTimers());

test.each([
  [300, true],
  [301, false],
])('a bio of %i family emoji has validity %s', (emojiCount, expected) => {
  expect(isValid('bio', FAMILY_EMOJI.repeat(emojiCount))).toBe(expected);
});

test.each([
  ['2009-01-12', '2027-01-11T23:30', false],
  ['2009-01-12', '2027-01-12T00:00', true],
  ['2008-02-29', '2026-02-28T12:00', false],
  ['2008-02-29', '2026-03-01T00:00', true],
])(
  'birth date %s at local time %s has validity %s',
  (birthDate, now, expected) => {
    jest.useFakeTimers({ now: new Date(now) });

    expect(isValid('birthDate', birthDate)).toBe(expected);
  },
);

test.each([
  [2, false],
  [3, true],
  [10, true],
  [11, false],
])('%i interests have validity %s', (interestCount, expected) => {
  expect(isValid('interests', Array(interestCount).fill('tea'))).toBe(expected);
});
