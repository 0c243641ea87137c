import { MathUtils, Vector2, Vector3 } from 'three';
import {
  createCircle,
  createGearOutline,
  createRange,
  createRingSector,
  createRoundedRectangle,
  FULL_TURN,
  getPolarPoint,
  repeatAroundOrigin,
  rotateOutline,
} from '../outlines';
import {
  extrudeOutline,
  loftSolid,
  loftTube,
  mergeSolids,
  placeOutline,
  repeatSolidAroundZ,
  revolveProfile,
  smoothProfile,
  type Solid,
} from '../solids';

export function createSpurGear(): Solid {
  const rim = extrudeOutline(createGearOutline(24, 2.5), {
    height: 9,
    holes: [createCircle(23, undefined, 64)],
  });
  const web = extrudeOutline(createCircle(23.2, undefined, 64), {
    height: 5,
    chamfer: 0,
    holes: [
      createCircle(7.5),
      ...repeatAroundOrigin(createCircle(4.8, new Vector2(15.5, 0)), 6),
    ],
  });
  const hub = extrudeOutline(createCircle(8), {
    height: 14,
    holes: [createCircle(4)],
  });
  return mergeSolids(rim, web, hub);
}

export function createHerringboneGear(): Solid {
  const teeth = createGearOutline(16, 2.5);
  const toothRings = createRange(9, step =>
    placeOutline(rotateOutline(teeth, 0.075 * Math.abs(step - 4)), step * 2.5),
  );
  const boreRings = revolveProfile(
    [
      [12.5, 20],
      [11.5, 18],
      [7, 18],
      [7, 24],
      [4.6, 24],
      [4, 23.4],
      [4, 0],
    ],
    teeth.length,
  );
  return loftTube([...toothRings, ...boreRings]);
}

export function createFanGrill(): Solid {
  const slots = [9, 16.5, 24, 31.5].flatMap(radius =>
    repeatAroundOrigin(
      createRingSector(radius, radius + 5.3, FULL_TURN / 4 - 3 / radius),
      4,
    ),
  );
  const screwHoles = repeatAroundOrigin(
    createCircle(2.2, new Vector2(34.5, 34.5), 20),
    4,
  );
  return extrudeOutline(createRoundedRectangle(80, 80, 8), {
    height: 3,
    holes: [...slots, ...screwHoles],
  });
}

export function createImpeller(): Solid {
  const hubProfile = smoothProfile([
    [40, 2.5],
    [26, 6],
    [15, 15],
    [9, 28],
    [7.5, 38],
  ]);
  const hub = loftTube(
    revolveProfile([[40, 0], ...hubProfile, [6.5, 39], [3, 39], [3, 0]], 64),
  );

  const tipProfile = smoothProfile([
    [39.5, 11],
    [32, 14.5],
    [26, 21],
    [23, 29],
    [22.5, 36],
  ]);
  const rootProfile = smoothProfile([
    [39.5, 2],
    [25.5, 5.5],
    [14.5, 14.5],
    [8.5, 26],
    [7, 36],
  ]);
  const bladeRings = tipProfile.map(([tipRadius, tipHeight], step) => {
    const [rootRadius, rootHeight] = rootProfile[step];
    const createFace = (side: number) =>
      createRange(6, spanIndex => {
        const radius = MathUtils.lerp(rootRadius, tipRadius, spanIndex / 5);
        const { x, y } = getPolarPoint(
          radius,
          0.75 * (step / 16) + (side * 0.8) / radius,
        );
        return new Vector3(
          x,
          y,
          MathUtils.lerp(rootHeight, tipHeight, spanIndex / 5),
        );
      });
    return [...createFace(-1), ...createFace(1).reverse()];
  });
  return mergeSolids(hub, repeatSolidAroundZ(loftSolid(bladeRings), 9));
}

export function createCalibrationCube(): Solid {
  return extrudeOutline(createRoundedRectangle(20, 20, 1.5), {
    height: 20,
    chamfer: 0.6,
    holes: [createCircle(4)],
  });
}
