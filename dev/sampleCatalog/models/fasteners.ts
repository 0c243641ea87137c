import { Vector3 } from 'three';
import {
  createCircle,
  createPolarOutline,
  createRange,
  FULL_TURN,
  getPolarPoint,
} from '../outlines';
import {
  extrudeOutline,
  loftSolid,
  mergeSolids,
  placeOutline,
  type Solid,
} from '../solids';

const SEGMENT_COUNT = 36;

/** Returns a rod from height 0. Its rings turn with the helix, so that the crests stay smooth. */
function createThreadedRod(
  radius: number,
  pitch: number,
  turnCount: number,
): Solid {
  const depth = pitch * 0.55;
  const length = pitch * turnCount;
  const stepsPerTurn = 12;
  const rings = createRange(turnCount * stepsPerTurn + 1, step => {
    const height = (step * pitch) / stepsPerTurn;
    const tipRadius = radius - depth + (length - height) * 0.6;
    return createRange(SEGMENT_COUNT, segment => {
      const angle = (FULL_TURN * segment) / SEGMENT_COUNT;
      const threadRadius = radius - depth * (0.5 + 0.5 * Math.cos(angle));
      const { x, y } = getPolarPoint(
        Math.min(threadRadius, tipRadius),
        angle + (FULL_TURN * height) / pitch,
      );
      return new Vector3(x, y, height);
    });
  });
  return loftSolid(rings);
}

export function createThreadedKnob(): Solid {
  const createLobedRing = (inset: number, height: number) =>
    placeOutline(
      createPolarOutline(112, angle => 21 + 2.6 * Math.cos(7 * angle) - inset),
      height,
    );
  const createRoundRing = (radius: number, height: number) =>
    placeOutline(
      createPolarOutline(112, () => radius),
      height,
    );
  const grip = loftSolid([
    createLobedRing(1.5, 0),
    createLobedRing(0, 1.5),
    createLobedRing(0, 9),
    createLobedRing(0.5, 10.4),
    createLobedRing(1.8, 11),
    createRoundRing(12, 11),
    createRoundRing(10, 13),
    createRoundRing(10, 17),
    createRoundRing(9, 18),
  ]);
  return mergeSolids(grip, createThreadedRod(6.5, 3, 7).translate(0, 0, 18));
}

export function createBolt(): Solid {
  const head = extrudeOutline(createCircle(17, undefined, 6), {
    height: 11,
    chamfer: 1.2,
  });
  return mergeSolids(head, createThreadedRod(10, 4, 9).translate(0, 0, 11));
}

export function createNut(): Solid {
  return extrudeOutline(createCircle(17, undefined, 6), {
    height: 13,
    chamfer: 1.2,
    holes: [createCircle(9)],
  });
}

export function createWasher(): Solid {
  return extrudeOutline(createCircle(18, undefined, 64), {
    height: 3,
    holes: [createCircle(10.5)],
  });
}
