/** The largest difference between the channels of a color that still counts as gray. */
const MAX_NEUTRAL_SPREAD = 16;

/** True for black, white and gray, which exporters write when the designer chose no color. */
export function isNeutralColor(color: number): boolean {
  const channels = [color >> 16, (color >> 8) & 0xff, color & 0xff];
  return Math.max(...channels) - Math.min(...channels) <= MAX_NEUTRAL_SPREAD;
}

/** Converts 0xRRGGBB values to three bytes each. */
export function unpackColors(colors: Int32Array): Uint8Array {
  const bytes = new Uint8Array(colors.length * 3);
  for (let index = 0; index < colors.length; index++) {
    bytes[3 * index] = colors[index] >> 16;
    bytes[3 * index + 1] = colors[index] >> 8;
    bytes[3 * index + 2] = colors[index];
  }
  return bytes;
}

/** Parses #RRGGBB, ignoring an alpha value after it. */
export function parseHexColor(text: string | undefined): number | undefined {
  const digits = text?.match(/#([\da-f]{6})/i)?.[1];
  return digits === undefined ? undefined : parseInt(digits, 16);
}

/** The color of the uncolored faces of a mesh that has colored ones: the renderer's clay. */
export const UNPAINTED_COLOR = 0xd9b98c;
