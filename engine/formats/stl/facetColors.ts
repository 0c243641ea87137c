import { isNeutralColor, UNPAINTED_COLOR, unpackColors } from '../../colors';
import type { Mesh } from '../../model';

const FLAG_BIT = 0x8000;
const COLOR_KEYWORD = 'COLOR=';

function expandChannel(attribute: number, shift: number): number {
  return Math.round((((attribute >> shift) & 0x1f) * 255) / 31);
}

function decodeColor(
  attribute: number,
  redShift: number,
  blueShift: number,
): number {
  return (
    (expandChannel(attribute, redShift) << 16) |
    (expandChannel(attribute, 5) << 8) |
    expandChannel(attribute, blueShift)
  );
}

/**
 * Materialise Magics puts a default color in the header, and clears the flag on a facet with its
 * own. VisCAM and SolidView set the flag on such a facet, and store the channels in reverse.
 */
function createColorDecoder(header: Uint8Array): (attribute: number) => number {
  const keywordOffset = String.fromCharCode(...header).indexOf(COLOR_KEYWORD);
  if (keywordOffset < 0) {
    return attribute =>
      attribute & FLAG_BIT ? decodeColor(attribute, 10, 0) : UNPAINTED_COLOR;
  }
  const [red, green, blue] = header.subarray(
    keywordOffset + COLOR_KEYWORD.length,
  );
  const defaultColor = (red << 16) | (green << 8) | blue;
  // Most writers leave the attribute 0 without meaning black.
  return attribute =>
    attribute === 0 || attribute & FLAG_BIT
      ? defaultColor
      : decodeColor(attribute, 0, 10);
}

/** Returns the colors that a binary STL's header and 16-bit facet attributes state. */
export function getFacetColors(
  header: Uint8Array,
  attributes: Uint16Array,
): Pick<Mesh, 'color' | 'vertexColors'> {
  const decode = createColorDecoder(header);
  const firstAttribute = attributes[0];
  const color = decode(firstAttribute);
  let index = 1;
  while (
    index < attributes.length &&
    (attributes[index] === firstAttribute ||
      decode(attributes[index]) === color)
  )
    index++;
  if (index >= attributes.length) {
    return color === UNPAINTED_COLOR || isNeutralColor(color) ? {} : { color };
  }

  const cornerColors = new Int32Array(attributes.length * 3);
  attributes.forEach((attribute, facet) =>
    cornerColors.fill(decode(attribute), 3 * facet, 3 * facet + 3),
  );
  return { vertexColors: unpackColors(cornerColors) };
}
