import { ModelFormatError } from '../../../contracts/analysis';
import type { MeshAttribute, PolygonMesh } from '../scene/polygonMesh';
import { findChild, type FbxRecord } from './fbxOutline';

const SCOPES_BY_MAPPING = new Map<unknown, MeshAttribute['scope']>([
  ['AllSame', 'mesh'],
  ['ByPolygon', 'face'],
  ['ByVertex', 'vertex'],
  ['ByVertice', 'vertex'],
  ['ByPolygonVertex', 'corner'],
]);
const RGBA_STRIDE = 4;
const UV_STRIDE = 2;

/** Version 6 stores an array as the record's values. */
export function readArray(
  record: FbxRecord | undefined,
  name: string,
): ArrayLike<number> | undefined {
  const child = findChild(record, name);
  return child?.decodeArray?.() ?? child?.values.map(Number);
}

/** The last corner of each polygon is stored as the complement of its vertex index. */
function readPolygons(
  geometry: FbxRecord,
): Pick<PolygonMesh, 'cornerCounts' | 'vertexIndices'> {
  const vertexIndices = Int32Array.from(
    readArray(geometry, 'PolygonVertexIndex') ?? [],
  );
  const cornerCounts: number[] = [];
  let firstCorner = 0;
  vertexIndices.forEach((value, corner) => {
    if (value >= 0) return;
    vertexIndices[corner] = ~value;
    cornerCounts.push(corner + 1 - firstCorner);
    firstCorner = corner + 1;
  });
  if (firstCorner < vertexIndices.length) {
    throw new ModelFormatError(
      'damagedFile',
      `The polygon at corner ${firstCorner} has no last corner`,
    );
  }
  return { cornerCounts, vertexIndices };
}

function readLayer(
  layer: FbxRecord | undefined,
  valuesName: string,
  indicesName: string,
  stride: number,
): MeshAttribute | undefined {
  const scope = SCOPES_BY_MAPPING.get(
    findChild(layer, 'MappingInformationType')?.values[0],
  );
  const values = readArray(layer, valuesName);
  if (!scope || !values) return undefined;
  const isIndexed =
    findChild(layer, 'ReferenceInformationType')?.values[0] !== 'Direct';
  return {
    scope,
    values,
    stride,
    indices: isIndexed ? readArray(layer, indicesName) : undefined,
  };
}

/** Exporters write white vertex colors to leave the material's color unchanged. */
function readPaintedColors(geometry: FbxRecord): MeshAttribute | undefined {
  const colors = readLayer(
    findChild(geometry, 'LayerElementColor'),
    'Colors',
    'ColorIndex',
    RGBA_STRIDE,
  );
  const isPainted =
    colors &&
    Float32Array.from(colors.values).some(
      (component, index) => component < 1 && index % RGBA_STRIDE < 3,
    );
  return isPainted ? colors : undefined;
}

/** Reads a record from FbxDocument.findMesh. One without polygons is empty, not a point cloud. */
export function readPolygonMesh(
  geometry: FbxRecord,
  needsUvs: boolean,
): PolygonMesh {
  const polygons = readPolygons(geometry);
  if (polygons.vertexIndices.length === 0)
    return { ...polygons, positions: [] };
  return {
    ...polygons,
    positions: readArray(geometry, 'Vertices') ?? [],
    colors: readPaintedColors(geometry),
    uvs: needsUvs
      ? readLayer(
          findChild(geometry, 'LayerElementUV'),
          'UV',
          'UVIndex',
          UV_STRIDE,
        )
      : undefined,
  };
}
