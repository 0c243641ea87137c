import { convertLinearColors, packLinearColor } from '../scene/colors';
import type {
  Material,
  MeshAttribute,
  PolygonMesh,
} from '../scene/polygonMesh';
import type { SceneBuilder, SceneGeometry } from '../scene/sceneBuilder';
import { getOrCreate } from '../scene/getOrCreate';
import type { Prim } from './prim';
import { readMaterial } from './primMaterial';
import { isShape, SHAPE_SIZE_NAMES, tessellateShape } from './primShapes';
import type { UsdPackage } from './usdPackage';

const DISPLAY_COLOR = 'primvars:displayColor';
const SCOPES = new Map<string | undefined, MeshAttribute['scope']>([
  ['uniform', 'face'],
  ['vertex', 'vertex'],
  ['varying', 'vertex'],
  ['faceVarying', 'corner'],
]);
const TOPOLOGY_NAMES = [
  'points',
  'faceVertexCounts',
  'faceVertexIndices',
  'holeIndices',
  'orientation',
];

/** Returns undefined for a primvar that is absent or constant. */
function readPrimvar(
  prim: Prim,
  name: string,
  stride: number,
): MeshAttribute | undefined {
  const scope = SCOPES.get(prim.getField(name, 'interpolation'));
  const values = prim.getNumbers(name);
  const indices = prim.getNumbers(`${name}:indices`);
  if (!scope || values.length === 0) return undefined;
  return {
    scope,
    values,
    stride,
    indices: indices.length > 0 ? indices : undefined,
  };
}

function findUvName(prim: Prim): string {
  const names = prim
    .listPropertyNames()
    .filter(
      name =>
        name.startsWith('primvars:') &&
        /^(texCoord2|float2)/.test(prim.getField(name, 'typeName') ?? ''),
    );
  return names.includes('primvars:st')
    ? 'primvars:st'
    : (names.sort()[0] ?? '');
}

/** A constant display color applies to the prim's descendants too. */
function findDisplayColor(prim: Prim): number | undefined {
  const color = prim.getNumbers(DISPLAY_COLOR);
  if (color.length >= 3) return packLinearColor(color);
  return prim.parent ? findDisplayColor(prim.parent) : undefined;
}

function readTopology(prim: Prim): PolygonMesh {
  if (isShape(prim)) return tessellateShape(prim);
  const cornerCounts = prim.getNumbers('faceVertexCounts');
  const isDrawn = prim.typeName === 'Points' || cornerCounts.length > 0;
  return {
    positions: isDrawn ? prim.getNumbers('points') : [],
    cornerCounts,
    vertexIndices: prim.getNumbers('faceVertexIndices'),
    holeFaces: prim.getNumbers('holeIndices'),
    isClockwise: prim.getValue('orientation') === 'leftHanded',
  };
}

/** Material 0 is the mesh's own, and each subset's follows in order. */
function assignSubsets(subsets: Prim[], faceCount: number): Int32Array {
  const materialIndices = new Int32Array(faceCount);
  subsets.forEach((subset, index) => {
    for (const face of Array.from(subset.getNumbers('indices')))
      materialIndices[face] = index + 1;
  });
  return materialIndices;
}

export function hasGeometry(prim: Prim): boolean {
  return (
    prim.typeName === 'Mesh' || prim.typeName === 'Points' || isShape(prim)
  );
}

/** Builds the geometry of prims. Prims that compose to the same data, as instances do, share one. */
export class PrimGeometries {
  private readonly geometriesByKey = new Map<string, SceneGeometry>();
  private readonly idsByValue = new Map<unknown, number>();

  constructor(
    private readonly scene: SceneBuilder,
    private readonly usdPackage: UsdPackage,
  ) {}

  getGeometry(prim: Prim): SceneGeometry {
    const subsets = prim
      .listChildren()
      .filter(
        child =>
          child.typeName === 'GeomSubset' &&
          (child.getValue('elementType') ?? 'face') === 'face',
      );
    const materials = [prim, ...subsets].map(owner =>
      readMaterial(owner, this.usdPackage),
    );
    const displayColor = findDisplayColor(prim);
    const uvName = findUvName(prim);

    const key = [
      prim.typeName,
      displayColor,
      ...[...TOPOLOGY_NAMES, ...SHAPE_SIZE_NAMES, DISPLAY_COLOR, uvName].map(
        name => prim.getValue(name),
      ),
      ...subsets.map(subset => subset.getValue('indices')),
      ...materials.flatMap(({ color, imageBytes, uvTransform }) => [
        color,
        imageBytes,
        uvTransform?.elements.join(),
      ]),
    ]
      .map(value =>
        getOrCreate(this.idsByValue, value, () => this.idsByValue.size),
      )
      .join();

    return getOrCreate(this.geometriesByKey, key, () => {
      const topology = readTopology(prim);
      const hasMaterialColor = materials.some(
        ({ color }) => color !== undefined,
      );
      const colors = hasMaterialColor
        ? undefined
        : readPrimvar(prim, DISPLAY_COLOR, 3);
      return this.scene.addGeometry({
        ...topology,
        colors: colors && convertLinearColors(colors),
        uvs: readPrimvar(prim, uvName, 2),
        materials: materials.map((material): Material => ({
          color: displayColor,
          ...material,
        })),
        materialIndices:
          subsets.length > 0
            ? assignSubsets(subsets, topology.cornerCounts.length)
            : undefined,
      });
    });
  }
}
