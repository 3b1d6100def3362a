import { describeGroup } from './channelText';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 11, 12, 0) });
});

afterEach(() => {
  jest.useRealTimers();
});

test.each([
  ['2027-01-16T11:00', 'Sat 11:00 · 4 going'],
  ['2027-01-18T11:00', '18 Jan · 4 going'],
  ['2027-01-10T11:00', '10 Jan · 4 members'],
  [null, '4 members'],
])('a group with startsAt=%s is described as "%s"', (startsAt, expected) => {
  expect(describeGroup({ plan: { startsAt }, memberCount: 4 })).toBe(expected);
});
