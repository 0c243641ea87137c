const EXTENDED_STATE = 3;
const MAX_SUBDIVISION_DEPTH = 32;

/**
 * Returns the extruder that covers most of a painted triangle, or 0 for the object's own.
 *
 * PrusaSlicer and its descendants store the paint as a subdivision tree in hexadecimal, last digit
 * first. A digit's low two bits count the split sides; in a leaf, its high two bits are the extruder.
 */
export function getDominantExtruder(digits: Uint8Array): number {
  const areaByExtruder = new Map<number, number>();
  let digitIndex = digits.length;
  const readDigit = () =>
    parseInt(String.fromCharCode(digits[--digitIndex]), 16) || 0;

  function readNode(area: number, depth: number): void {
    if (digitIndex <= 0 || depth > MAX_SUBDIVISION_DEPTH) return;
    const digit = readDigit();
    const childCount = (digit & 3) + 1;
    if (childCount > 1) {
      for (let child = 0; child < childCount; child++)
        readNode(area / childCount, depth + 1);
    } else {
      const state = digit >> 2;
      const extruder = state === EXTENDED_STATE ? state + readDigit() : state;
      areaByExtruder.set(extruder, (areaByExtruder.get(extruder) ?? 0) + area);
    }
  }

  readNode(1, 0);
  const [dominant] = [...areaByExtruder].sort(
    ([, first], [, second]) => second - first,
  );
  return dominant?.[0] ?? 0;
}
