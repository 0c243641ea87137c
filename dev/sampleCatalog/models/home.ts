import { Color, Float32BufferAttribute, MathUtils, Vector3 } from 'three';
import { ImprovedNoise } from 'three/examples/jsm/math/ImprovedNoise.js';
import {
  createCircle,
  createHoneycomb,
  createPolarOutline,
  createRange,
  createRoundedPolygon,
  FULL_TURN,
  rotateOutline,
} from '../outlines';
import {
  extrudeOutline,
  extrudeUpright,
  loftSolid,
  placeOutline,
  revolveProfile,
  smoothProfile,
  type ProfilePoint,
  type Solid,
} from '../solids';

export function createTwistedVase(): Solid {
  const outside = smoothProfile(
    [
      [24, 0],
      [38, 32],
      [36, 66],
      [19, 108],
      [25, 140],
    ],
    36,
  );
  const inside = outside
    .slice(1)
    .map(([radius, height]): ProfilePoint => [radius - 2, height])
    .reverse();
  return loftSolid(
    [...outside, ...inside].map(([radius, height]) => {
      const flutes = createPolarOutline(
        96,
        angle => radius * (1 + 0.075 * Math.cos(12 * angle)),
      );
      return placeOutline(rotateOutline(flutes, height / 70), height);
    }),
  );
}

export function createFacetedPlanter(): Solid {
  const createRing = ([radius, height, step]: number[]) =>
    placeOutline(
      rotateOutline(
        createCircle(radius, undefined, 7),
        (-step * FULL_TURN) / 14,
      ),
      height,
    );
  return loftSolid(
    [
      [28, 3, 0],
      [46, 26, 1],
      [48, 52, 2],
      [37, 74, 3],
      [33, 74, 3],
      [33, 40, 3],
      [24, 12, 3],
    ].map(createRing),
  );
}

export function createSaucer(): Solid {
  return loftSolid(
    revolveProfile(
      [
        [42, 0],
        [50, 9],
        [47, 9],
        [41, 3],
      ],
      64,
    ),
  );
}

export function createPhoneStand(): Solid {
  const outline = createRoundedPolygon(
    [
      [-42, 0],
      [44, 0],
      [46, 22],
      [39, 23],
      [36, 9],
      [22, 11],
      [-8, 92],
      [-17, 90],
    ],
    5,
  );
  const opening = createRoundedPolygon(
    [
      [-32, 7],
      [15, 7],
      [-12, 78],
    ],
    9,
  );
  return extrudeUpright(outline, { height: 58, chamfer: 1, holes: [opening] });
}

export function createCoaster(): Solid {
  return extrudeOutline(createCircle(48, undefined, 96), {
    height: 5,
    holes: createHoneycomb(38, 12.4, 2.2),
  });
}

const RELIEF_RADIUS = 50;
const RELIEF_COLORS = [
  '#3d8fb5',
  '#5c9a55',
  '#47794a',
  '#8b8378',
  '#a09a92',
  '#ffffff',
].map(name => new Color(name));

/** Returns a round terrain with a color per vertex. */
export function createMountainRelief(): Solid {
  const noise = new ImprovedNoise();
  const getHeight = (x: number, y: number) => {
    const ridges = [1, 2, 4].reduce(
      (sum, octave) =>
        sum +
        (0.6 -
          Math.abs(noise.noise((x * octave) / 34, (y * octave) / 34, 3.4))) /
          octave,
      0,
    );
    const envelope = Math.exp(-(x * x + y * y) / 950);
    return 6 + Math.max(0, 42 * ridges * envelope - 3.5);
  };
  const terrainRings = createRange(36, step =>
    createCircle(RELIEF_RADIUS * (1 - step / 36), undefined, 120).map(
      ({ x, y }) => new Vector3(x, y, getHeight(x, y)),
    ),
  );
  const solid = loftSolid([
    ...revolveProfile([[RELIEF_RADIUS, 0]], 120),
    ...terrainRings,
  ]);

  const { position } = solid.attributes;
  const colors = createRange(position.count, index => {
    const level = MathUtils.clamp(
      Math.sqrt(Math.max(0, position.getZ(index) - 6)),
      0,
      RELIEF_COLORS.length - 1,
    );
    return RELIEF_COLORS[Math.floor(level)]
      .clone()
      .lerp(RELIEF_COLORS[Math.ceil(level)], level % 1)
      .toArray();
  });
  return solid.setAttribute(
    'color',
    new Float32BufferAttribute(colors.flat(), 3),
  );
}
