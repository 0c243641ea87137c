import { Vector2 } from 'three';
import {
  createCircle,
  createHoneycomb,
  createRange,
  createRoundedPolygon,
  createRoundedRectangle,
  getPolarPoint,
} from '../outlines';
import {
  extrudeOutline,
  extrudeUpright,
  loftSolid,
  loftTube,
  mergeSolids,
  placeOutline,
  revolveProfile,
  smoothProfile,
  type Solid,
} from '../solids';

export function createShelfBracket(): Solid {
  const createLeg = (length: number) =>
    extrudeOutline(
      createRoundedRectangle(length, 36, 6, new Vector2(length / 2, 0)),
      {
        height: 5,
        holes: [0.3, 0.85].flatMap(share =>
          [-11, 11].map(y =>
            createCircle(2.6, new Vector2(length * share, y), 20),
          ),
        ),
      },
    );
  const gusset = extrudeUpright(
    createRoundedPolygon(
      [
        [3, 3],
        [80, 3],
        [3, 68],
      ],
      5,
    ),
    {
      height: 6,
      holes: [
        createRoundedPolygon(
          [
            [12, 12],
            [56, 12],
            [12, 49],
          ],
          7,
        ),
      ],
    },
  );
  return mergeSolids(
    createLeg(90),
    createLeg(76)
      .rotateY(-Math.PI / 2)
      .translate(5, 0, 0),
    gusset,
  );
}

export function createWallHook(): Solid {
  const createArc = (radius: number) =>
    createRange(25, index =>
      getPolarPoint(radius, Math.PI * (1 + (1.12 * index) / 24)).add(
        new Vector2(22, 22),
      ),
    );
  const hook = extrudeUpright(
    [
      new Vector2(1, 36),
      ...createArc(22),
      ...createArc(15).reverse(),
      new Vector2(4, 36),
    ],
    { height: 16, chamfer: 1.2 },
  );
  const plate = extrudeOutline(createRoundedRectangle(56, 28, 12), {
    height: 5,
    chamfer: 1,
    holes: [
      createCircle(2.8, new Vector2(19, 0), 24),
      createCircle(2.8, new Vector2(3, 0), 24),
    ],
  });
  return mergeSolids(hook, plate.rotateY(-Math.PI / 2).translate(5, 0, 50));
}

export function createPartsBin(): Solid {
  const createRing = ([inset, height]: number[]) =>
    placeOutline(
      createRoundedRectangle(126 - 2 * inset, 84 - 2 * inset, 8 - inset),
      height,
    );
  const shell = loftSolid(
    [
      [3, 0],
      [2.2, 0.8],
      [2.2, 2.6],
      [0, 4.8],
      [0, 38],
      [0.8, 38],
      [2.4, 36],
      [2.4, 8],
      [4, 6],
    ].map(createRing),
  );
  const createDivider = (width: number, depth: number, x: number, y: number) =>
    extrudeOutline(
      createRoundedRectangle(width, depth, 0.5, new Vector2(x, y)),
      { height: 27, chamfer: 0 },
    ).translate(0, 0, 6);
  return mergeSolids(
    shell,
    createDivider(1.8, 80, -20, 0),
    createDivider(1.8, 80, 21, 0),
    createDivider(81, 1.8, 20.5, 0),
  );
}

export function createBitHolder(): Solid {
  const body = extrudeOutline(createCircle(34, undefined, 6), {
    height: 16,
    chamfer: 0.7,
    holes: createHoneycomb(23, 11, 4.2),
  });
  const base = extrudeOutline(createCircle(37, undefined, 6), {
    height: 4,
    chamfer: 1,
  });
  return mergeSolids(base, body.translate(0, 0, 4));
}

export function createWrench(): Solid {
  const outline = createRoundedPolygon(
    [
      [-62, -14],
      [-44, -14],
      [-36, -6],
      [30, -7],
      [42, -18],
      [60, -18],
      [72, -9],
      [52, -9],
      [46, 0],
      [52, 9],
      [72, 9],
      [60, 18],
      [42, 18],
      [30, 7],
      [-36, 6],
      [-44, 14],
      [-62, 14],
      [-70, 0],
    ],
    6,
  );
  return extrudeOutline(outline, {
    height: 6,
    chamfer: 0.6,
    holes: [
      createCircle(9, new Vector2(-53, 0), 6),
      createRoundedRectangle(48, 4, 2, new Vector2(-3, 0)),
    ],
  });
}

export function createFunnel(): Solid {
  const outside = smoothProfile(
    [
      [34, 3],
      [29, 14],
      [16, 29],
      [7.5, 42],
      [4.5, 68],
    ],
    20,
  );
  const inside = outside
    .map(([radius, height]): [number, number] => [radius - 1.4, height - 0.01])
    .reverse();
  return loftTube(
    revolveProfile(
      [[38, 0], [38, 2], [35, 2], ...outside, ...inside, [33, 0]],
      56,
    ),
  )
    .rotateX(Math.PI)
    .translate(0, 0, 68);
}
