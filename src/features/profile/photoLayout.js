import rules from '../../constants/rules.json';
import { spacing } from '../../constants/theme';

export const PHOTO_ASPECT_RATIO = 3 / 4;

const COLUMN_COUNT = 3;
const ROW_COUNT = Math.ceil(rules.limits.maxPhotoCount / COLUMN_COUNT);
const GAP = spacing.sm;

function clamp(value, max) {
  return Math.min(max, Math.max(0, value));
}

export function moveItem(items, fromIndex, toIndex) {
  const reordered = items.filter((_, index) => index !== fromIndex);
  reordered.splice(toIndex, 0, items[fromIndex]);
  return reordered;
}

/** The geometry of the photo grid. Offsets are measured from the first cell. */
export function createPhotoLayout({ width, isRtl }) {
  const cellWidth = (width - GAP * (COLUMN_COUNT - 1)) / COLUMN_COUNT;
  const cellHeight = cellWidth / PHOTO_ASPECT_RATIO;
  const columnStride = (cellWidth + GAP) * (isRtl ? -1 : 1);
  const rowStride = cellHeight + GAP;
  return {
    height: ROW_COUNT * rowStride - GAP,
    cellSize: { width: cellWidth, height: cellHeight },
    getOffset: index => ({
      x: (index % COLUMN_COUNT) * columnStride,
      y: Math.floor(index / COLUMN_COUNT) * rowStride,
    }),
    getNearestIndex: ({ x, y }) =>
      clamp(Math.round(y / rowStride), ROW_COUNT - 1) * COLUMN_COUNT +
      clamp(Math.round(x / columnStride), COLUMN_COUNT - 1),
  };
}
