import { SPACE } from '@/theme/tokens';

/** Each cell pads itself by half the gap between cards. */
export const CELL_PADDING = SPACE.md / 2;
export const GRID_PADDING = SPACE.lg - CELL_PADDING;

const PREFERRED_CELL_WIDTH = 190;
const MIN_CELL_WIDTH = 140;

/** Large text gets fewer, wider cards. A short window gets the smallest cards. */
export function getColumnCount(
  gridWidth: number,
  fontScale: number,
  isShortWindow = false,
): number {
  const width = gridWidth - 2 * GRID_PADDING;
  const textFactor = Math.max(1, fontScale * 0.75);
  const preferredCount = Math.round(
    width / (PREFERRED_CELL_WIDTH * textFactor),
  );
  const maximumCount = Math.floor(width / (MIN_CELL_WIDTH * textFactor));
  const count = isShortWindow ? maximumCount : Math.max(2, preferredCount);
  return Math.max(1, Math.min(count, maximumCount));
}
