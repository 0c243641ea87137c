export interface Point {
  x: number;
  y: number;
}

export interface Rect extends Point {
  width: number;
  height: number;
}

/** A fingertip hides the chip, so a target also accepts drops this far above and below it. */
const VERTICAL_TOLERANCE = 16;
const HORIZONTAL_TOLERANCE = 4;
const SCROLL_EDGE_WIDTH = 48;
const MAX_SCROLL_STEP = 12;

function isLevelWith(rect: Rect, point: Point): boolean {
  return (
    point.y >= rect.y - VERTICAL_TOLERANCE &&
    point.y <= rect.y + rect.height + VERTICAL_TOLERANCE
  );
}

export function isOver(rect: Rect, point: Point): boolean {
  return (
    isLevelWith(rect, point) &&
    point.x >= rect.x - HORIZONTAL_TOLERANCE &&
    point.x <= rect.x + rect.width + HORIZONTAL_TOLERANCE
  );
}

/** Returns the signed distance to scroll in one frame; it grows toward either end of `row`. */
export function getAutoScrollStep(row: Rect, point: Point): number {
  if (!isLevelWith(row, point)) {
    return 0;
  }
  const getEdgeDepth = (distance: number) =>
    Math.min(1, Math.max(0, 1 - distance / SCROLL_EDGE_WIDTH));
  return (
    MAX_SCROLL_STEP *
    (getEdgeDepth(row.x + row.width - point.x) - getEdgeDepth(point.x - row.x))
  );
}
