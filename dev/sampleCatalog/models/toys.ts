import {
  createCircle,
  createGearOutline,
  createPolarOutline,
  createRingSector,
  createRoundedPolygon,
  FULL_TURN,
  getPolarPoint,
  rotateOutline,
} from '../outlines';
import {
  createArcProfile,
  extrudeOutline,
  extrudeUpright,
  loftSolid,
  loftTube,
  mergeSolids,
  placeOutline,
  repeatSolidAroundZ,
  revolveProfile,
  smoothProfile,
  type ProfilePoint,
  type Solid,
} from '../solids';

/** Returns the base, stem and collar that all chess pieces share, up to collarHeight + 3. */
function createChessStem(collarHeight: number): ProfilePoint[] {
  return [
    [15, 0],
    [15, 2.5],
    ...createArcProfile(2.4, [12.2, 5], [-80, 80]),
    ...smoothProfile(
      [
        [11.5, 8],
        [7.6, 13],
        [5.4, collarHeight * 0.68],
        [4.8, collarHeight],
      ],
      12,
    ),
    [9, collarHeight + 0.8],
    [9, collarHeight + 2.2],
    [5, collarHeight + 3],
  ];
}

export function createPawn(): Solid {
  return loftSolid(
    revolveProfile([
      ...createChessStem(27),
      ...createArcProfile(8, [0, 36.6], [-52, 84]),
    ]),
  );
}

export function createRook(): Solid {
  const tower = loftSolid(
    revolveProfile([
      ...createChessStem(34).slice(0, -1),
      [9, 38],
      [11.5, 41],
      [11.5, 46],
    ]),
  );
  const merlon = extrudeOutline(createRingSector(7.8, 11.5, FULL_TURN / 9), {
    height: 5.5,
    chamfer: 0.3,
  });
  return mergeSolids(
    tower,
    repeatSolidAroundZ(merlon.translate(0, 0, 45.6), 6),
  );
}

export function createQueen(): Solid {
  const body = revolveProfile(
    [
      ...createChessStem(46),
      ...smoothProfile(
        [
          [5.4, 51],
          [6.6, 56],
          [9, 61],
        ],
        6,
      ),
    ],
    64,
  );
  const crown = placeOutline(
    createPolarOutline(64, () => 11.5),
    64,
  ).map((point, index) => point.setZ(64 + 0.7 * Math.abs((index % 8) - 4)));
  const top = revolveProfile(
    [[7.5, 63], [5, 66.5], ...createArcProfile(3, [0, 70], [-55, 84])],
    64,
  );
  return loftSolid([...body, crown, ...top]);
}

export function createRocket(): Solid {
  const hull = smoothProfile(
    [
      [10, 16],
      [17, 40],
      [18, 62],
      [12, 90],
      [0.6, 112],
    ],
    28,
  );
  const body = loftSolid(revolveProfile([[10, 8], [7, 16], ...hull]));
  const fin = extrudeUpright(
    createRoundedPolygon(
      [
        [10, 20],
        [24, 14],
        [30, -2],
        [36, -2],
        [33, 28],
        [15, 50],
      ],
      8,
    ),
    {
      height: 3.2,
      chamfer: 0.8,
    },
  );
  const porthole = extrudeUpright(createCircle(7), {
    height: 5,
    chamfer: 0.7,
    holes: [createCircle(4.6)],
  });
  return mergeSolids(
    body,
    repeatSolidAroundZ(fin, 4),
    porthole.translate(0, -17, 68).rotateZ(0.4),
  ).translate(0, 0, 2);
}

const GEAR_MODULE = 2;

function createBoredGear(toothCount: number, boreSideCount: number): Solid {
  return extrudeOutline(createGearOutline(toothCount, GEAR_MODULE), {
    height: 12,
    chamfer: 0.3,
    holes: [createCircle(4.5, undefined, boreSideCount)],
  });
}

/** Returns a 12-tooth sun, four 12-tooth planets and a 36-tooth ring, in mesh. */
export function createPlanetaryGears(): {
  sun: Solid;
  planets: Solid[];
  ring: Solid;
} {
  const halfToothAngle = FULL_TURN / 24;
  const planets = [0, 1, 2, 3].map(index => {
    const { x, y } = getPolarPoint(12 * GEAR_MODULE, (index * FULL_TURN) / 4);
    return createBoredGear(12, 32).rotateZ(halfToothAngle).translate(x, y, 0);
  });
  const ring = extrudeOutline(createCircle(44, undefined, 96), {
    height: 12,
    chamfer: 0.3,
    holes: [
      rotateOutline(createGearOutline(36, GEAR_MODULE * 1.015), FULL_TURN / 72),
    ],
  });
  return { sun: createBoredGear(12, 6), planets, ring };
}

export function createStackingRing(radius: number): Solid {
  const profile = [
    ...createArcProfile(8, [radius, 8], [-90, 78]),
    ...createArcProfile(8, [radius, 8], [90, 258]),
  ];
  return loftTube(revolveProfile(profile));
}

export function createStackingPost(): Solid {
  return loftSolid(
    revolveProfile([
      [42, 0],
      [44, 2],
      [44, 6],
      [42, 8],
      [11, 8],
      [9, 10],
      ...createArcProfile(7, [0, 74], [0, 84]),
    ]),
  );
}
