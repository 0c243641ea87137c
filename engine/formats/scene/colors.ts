import { Color } from 'three';
import type { MeshAttribute } from './polygonMesh';

export function toColorByte(component: number): number {
  return Math.round(Math.min(Math.max(component || 0, 0), 1) * 255);
}

/** Returns 0xRRGGBB for sRGB components from 0 to 1. */
export function packColor(components: ArrayLike<number>): number {
  return (
    (toColorByte(components[0]) << 16) |
    (toColorByte(components[1]) << 8) |
    toColorByte(components[2])
  );
}

export function packLinearColor(components: ArrayLike<number>): number {
  return packColor(
    new Color().fromArray(components).convertLinearToSRGB().toArray(),
  );
}

export function convertLinearColors(colors: MeshAttribute): MeshAttribute {
  const values = Float32Array.from(colors.values);
  const color = new Color();
  for (let offset = 0; offset + 3 <= values.length; offset += colors.stride) {
    color
      .fromArray(values, offset)
      .convertLinearToSRGB()
      .toArray(values, offset);
  }
  return { ...colors, values };
}

/** Scales components that a file wrote as bytes or 16-bit integers to the range 0 to 1. */
export function normalizeColors(components: Float32Array): Float32Array {
  const maximum = components.reduce((a, b) => Math.max(a, b), 0);
  if (maximum < 2) return components;
  const range = maximum > 255 ? 65535 : 255;
  return components.map(component => component / range);
}
