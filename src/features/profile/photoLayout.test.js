import { createPhotoLayout, moveItem } from './photoLayout';

test('moveItem shifts the items in between', () => {
  expect(moveItem(['a', 'b', 'c', 'd'], 3, 1)).toEqual(['a', 'd', 'b', 'c']);
});

test.each([
  [false, { x: 100, y: 0 }, 1],
  [false, { x: 900, y: 900 }, 5],
  [false, { x: -900, y: -900 }, 0],
  [true, { x: -100, y: 140 }, 4],
])(
  'with isRtl=%s, position %j is nearest to index %i',
  (isRtl, position, expected) => {
    const layout = createPhotoLayout({ width: 316, isRtl });

    expect(layout.getNearestIndex(position)).toBe(expected);
  },
);
