import {
  addScaled,
  getCameraAxes,
  getTileSize,
  HALF_FIELD_TANGENT,
  type CameraPose,
  type Vector,
  type Viewport,
} from './camera';

/** A position, displacement or velocity on the screen, in points. Y points down. */
export interface ScreenVector {
  x: number;
  y: number;
}

export const MIN_DISTANCE = 0.25;
export const MAX_DISTANCE = 24;
/** The target stays this close to the model's center, so that the model cannot be lost. */
export const MAX_TARGET_OFFSET = 1.5;

const RADIANS_PER_POINT = 0.009;
/** Inertia loses 63% of its speed in this time. */
const INERTIA_TIME_CONSTANT_MS = 280;
/** In points per second. */
const MIN_INERTIA_SPEED = 12;

function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

function limitTarget(target: Vector): Vector {
  const length = Math.hypot(...target);
  return length > MAX_TARGET_OFFSET
    ? addScaled([0, 0, 0], target, MAX_TARGET_OFFSET / length)
    : target;
}

/** Turns the model with the finger, like a turntable that stops at the top and bottom views. */
export function rotatePose(pose: CameraPose, drag: ScreenVector): CameraPose {
  return {
    ...pose,
    azimuth: pose.azimuth - drag.x * RADIANS_PER_POINT,
    elevation: clampValue(
      pose.elevation + drag.y * RADIANS_PER_POINT,
      -Math.PI / 2,
      Math.PI / 2,
    ),
  };
}

/** Moves the model by drag, measured at the target's depth. */
export function panPose(
  pose: CameraPose,
  drag: ScreenVector,
  viewport: Viewport,
): CameraPose {
  const { right, up } = getCameraAxes(pose);
  const unitsPerPoint =
    (2 * pose.distance * HALF_FIELD_TANGENT) / getTileSize(viewport);
  const shifted = addScaled(pose.target, right, -drag.x * unitsPerPoint);
  return {
    ...pose,
    target: limitTarget(addScaled(shifted, up, drag.y * unitsPerPoint)),
  };
}

/** Magnifies by scale while the point under focus, at the target's depth, stays there. */
export function zoomPose(
  pose: CameraPose,
  scale: number,
  focus: ScreenVector,
  viewport: Viewport,
): CameraPose {
  const distance = clampValue(
    pose.distance / scale,
    MIN_DISTANCE,
    MAX_DISTANCE,
  );
  const drift = 1 - pose.distance / distance;
  const correction = {
    x: (focus.x - viewport.width / 2) * drift,
    y: (focus.y - viewport.height / 2) * drift,
  };
  return panPose({ ...pose, distance }, correction, viewport);
}

/** Returns the drag that a released velocity (points per second) has covered after elapsedMs. */
export function getInertiaDrag(
  velocity: ScreenVector,
  elapsedMs: number,
): ScreenVector {
  const seconds =
    (INERTIA_TIME_CONSTANT_MS / 1000) *
    (1 - Math.exp(-elapsedMs / INERTIA_TIME_CONSTANT_MS));
  return { x: velocity.x * seconds, y: velocity.y * seconds };
}

export function getInertiaDurationMs(velocity: ScreenVector): number {
  const speedRatio = Math.hypot(velocity.x, velocity.y) / MIN_INERTIA_SPEED;
  return INERTIA_TIME_CONSTANT_MS * Math.log(Math.max(speedRatio, 1));
}

/** Returns the pose at fraction (0 to 1) of the shortest turn from start to end. */
export function interpolatePose(
  start: CameraPose,
  end: CameraPose,
  fraction: number,
): CameraPose {
  const turn = end.azimuth - start.azimuth;
  const shortestTurn = Math.atan2(Math.sin(turn), Math.cos(turn));
  const remaining = 1 - fraction;
  return {
    azimuth: end.azimuth - shortestTurn * remaining,
    elevation: end.elevation + (start.elevation - end.elevation) * remaining,
    distance: end.distance * (start.distance / end.distance) ** remaining,
    target: addScaled(
      end.target,
      addScaled(start.target, end.target, -1),
      remaining,
    ),
  };
}
