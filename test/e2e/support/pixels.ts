import { PNG } from 'pngjs';

const MIN_REGION_SIZE = 40;

/** The default clay color under any light: warm, and neither gray nor saturated. */
export function isClay(red, green, blue, alpha) {
  return alpha > 200 && red > green && green > blue && red - blue > 15;
}

export function isGreen(red, green, blue, alpha) {
  return alpha > 200 && green > red + 25 && green > blue + 15;
}

/** Returns the connected regions of matching pixels, largest first, of more than MIN_REGION_SIZE pixels. */
export function findRegions(pngBytes, isMatch) {
  const { width, height, data } = PNG.sync.read(pngBytes);
  const isUnvisited = Uint8Array.from({ length: width * height }, (_, index) =>
    isMatch(
      data[index * 4],
      data[index * 4 + 1],
      data[index * 4 + 2],
      data[index * 4 + 3],
    ),
  );

  function fillRegion(startIndex) {
    const bounds = { left: width, right: 0, top: height, bottom: 0 };
    const stack = [startIndex];
    let pixelCount = 0;
    while (stack.length > 0) {
      const index = stack.pop();
      if (!isUnvisited[index]) continue;
      isUnvisited[index] = 0;
      pixelCount++;
      const x = index % width;
      const y = Math.floor(index / width);
      bounds.left = Math.min(bounds.left, x);
      bounds.right = Math.max(bounds.right, x + 1);
      bounds.top = Math.min(bounds.top, y);
      bounds.bottom = Math.max(bounds.bottom, y + 1);
      stack.push(index - 1, index + 1, index - width, index + width);
    }
    return {
      pixelCount,
      width: bounds.right - bounds.left,
      height: bounds.bottom - bounds.top,
      centerX: (bounds.left + bounds.right) / 2,
      centerY: (bounds.top + bounds.bottom) / 2,
    };
  }

  const regions = [];
  isUnvisited.forEach(
    (value, index) => value && regions.push(fillRegion(index)),
  );
  return regions
    .filter(region => region.pixelCount > MIN_REGION_SIZE)
    .sort((first, second) => second.pixelCount - first.pixelCount);
}

export function countPixels(pngBytes, isMatch) {
  return findRegions(pngBytes, isMatch).reduce(
    (sum, region) => sum + region.pixelCount,
    0,
  );
}
