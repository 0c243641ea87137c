/**
 * The orbit camera shared by the app's gestures and the engine's renderer. Lengths are in scene
 * units: the shown model is centered on the origin, has a bounding radius of 1, and Z is up.
 */

export type Vector = [number, number, number];

export interface Orientation {
  /** Radians around Z; 0 looks at the front (from -Y), and π/2 at the right side (from +X). */
  azimuth: number;
  /** Radians above the ground plane, from -π/2 to π/2. */
  elevation: number;
}

export interface CameraPose extends Orientation {
  target: Vector;
  distance: number;
}

export interface CameraAxes {
  right: Vector;
  up: Vector;
  /** Points from the target to the camera. */
  backward: Vector;
}

export type ViewName = 'home' | 'front' | 'side' | 'top';

export interface Viewport {
  width: number;
  height: number;
}

/** Tangent of half the field of view across a tile: a thumbnail, or the square of getTileSize. */
export const HALF_FIELD_TANGENT = 0.2;

/** The most of a viewport's height that its tile takes; the controls have the rest. */
export const TILE_HEIGHT_SHARE = 0.72;

/** Returns the side of the centered square that shows exactly what a thumbnail of the pose shows. */
export function getTileSize({ width, height }: Viewport): number {
  return Math.min(width, height * TILE_HEIGHT_SHARE);
}

export function getCameraAxes({ azimuth, elevation }: Orientation): CameraAxes {
  const sinAzimuth = Math.sin(azimuth);
  const cosAzimuth = Math.cos(azimuth);
  const sinElevation = Math.sin(elevation);
  const cosElevation = Math.cos(elevation);
  return {
    right: [cosAzimuth, sinAzimuth, 0],
    up: [-sinAzimuth * sinElevation, cosAzimuth * sinElevation, cosElevation],
    backward: [
      sinAzimuth * cosElevation,
      -cosAzimuth * cosElevation,
      sinElevation,
    ],
  };
}

/** Returns origin + direction × scale. */
export function addScaled(
  origin: Vector,
  direction: Vector,
  scale: number,
): Vector {
  return [
    origin[0] + direction[0] * scale,
    origin[1] + direction[1] * scale,
    origin[2] + direction[2] * scale,
  ];
}
