import { getReleaseDirection } from './swipeGesture';

const CARD_WIDTH = 300;

test.each([
  ['a slow drag to 30% commits', 90, 0, 1],
  ['a slow drag short of 30% springs back', 89, 100, 0],
  ['a slow drag the other way commits the other way', -90, 0, -1],
  ['a short flick commits', 20, 900, 1],
  ['a flick back toward the centre cancels a long drag', 200, -900, 0],
])('%s', (_, translation, velocity, expected) => {
  expect(getReleaseDirection(translation, velocity, CARD_WIDTH)).toBe(expected);
});
