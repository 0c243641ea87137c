import { IMAGE_AXES, type Axis, type DepthView } from './depthView';
import type { Region } from './regions';

const DEPTH_TOLERANCE = 0.02;
/** The fraction of pixels that may differ from their counterparts. */
const MAX_MISMATCH = 0.004;
/** The noise of a decimated or steep surface stays below this fraction of the pixels. */
const MAX_NOISE_MISMATCH = 0.03;
const MAX_ROTATION_ORDER = 12;
/** Views have an odd width, so an even step samples every column. */
const SAMPLE_STEP = 8;

/** True when the view shows the same as pixel at target or next to it, which absorbs rounding. */
function isMatched(
  { width, pixels, lowDepths, highDepths }: DepthView,
  pixel: number,
  target: number,
): boolean {
  let [lowMinimum, lowMaximum, highMinimum, highMaximum] = [
    Infinity,
    -Infinity,
    Infinity,
    -Infinity,
  ];
  for (let row = target - width; row <= target + width; row += width) {
    for (let neighbor = row - 1; neighbor <= row + 1; neighbor++) {
      if (!pixels[neighbor]) continue;
      lowMinimum = Math.min(lowMinimum, lowDepths[neighbor]);
      lowMaximum = Math.max(lowMaximum, lowDepths[neighbor]);
      highMinimum = Math.min(highMinimum, highDepths[neighbor]);
      highMaximum = Math.max(highMaximum, highDepths[neighbor]);
    }
  }
  const lowError = Math.max(
    lowMinimum - lowDepths[pixel],
    lowDepths[pixel] - lowMaximum,
  );
  const highError = Math.max(
    highMinimum - highDepths[pixel],
    highDepths[pixel] - highMaximum,
  );
  return Math.max(lowError, highError) <= DEPTH_TOLERANCE;
}

/** mapPixel returns a column and a row. */
function isInvariant(
  view: DepthView,
  mapPixel: (column: number, row: number) => [number, number],
  maxMismatch = MAX_MISMATCH,
): boolean {
  const { width, height, pixels } = view;
  let sampleCount = 0;
  let mismatchCount = 0;
  const mismatchLimit = (maxMismatch * pixels.length) / SAMPLE_STEP;
  for (
    let pixel = 0;
    pixel < pixels.length && mismatchCount <= mismatchLimit;
    pixel += SAMPLE_STEP
  ) {
    if (!pixels[pixel]) continue;
    const [column, row] = mapPixel(pixel % width, Math.floor(pixel / width));
    const isInside =
      column > 0 && column < width - 1 && row > 0 && row < height - 1;
    sampleCount++;
    if (!isInside || !isMatched(view, pixel, row * width + column))
      mismatchCount++;
  }
  return mismatchCount <= maxMismatch * sampleCount;
}

/** True when mirroring along axis changes neither of the two views that show that axis. */
export function isMirrorSymmetric(views: DepthView[], axis: Axis): boolean {
  return views
    .filter(view => view.axis !== axis)
    .every(view =>
      isInvariant(view, (column, row) =>
        IMAGE_AXES[view.axis][0] === axis
          ? [view.width - 1 - column, row]
          : [column, view.height - 1 - row],
      ),
    );
}

/** Returns how often the view repeats in a full turn: 1 for never, Infinity for a solid of revolution. */
export function findRotationOrder(
  view: DepthView,
  { centerX, centerY }: Region,
): number {
  function isInvariantUnderTurn(angle: number, maxMismatch?: number): boolean {
    const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
    return isInvariant(
      view,
      (column, row) => [
        Math.round(
          centerX + (column - centerX) * cosine - (row - centerY) * sine,
        ),
        Math.round(
          centerY + (column - centerX) * sine + (row - centerY) * cosine,
        ),
      ],
      maxMismatch,
    );
  }
  // Angles of whole radians are no fraction of a turn.
  if ([1, 2, 3].every(angle => isInvariantUnderTurn(angle))) return Infinity;
  for (let order = MAX_ROTATION_ORDER; order >= 3; order--) {
    if (!isInvariantUnderTurn((2 * Math.PI) / order)) continue;
    // A multiple of this order would be the true one, and is too fine to state.
    const isFiner = [2, 3, 5].some(factor =>
      isInvariantUnderTurn((2 * Math.PI) / order / factor, MAX_NOISE_MISMATCH),
    );
    return isFiner ? 1 : order;
  }
  return 1;
}
