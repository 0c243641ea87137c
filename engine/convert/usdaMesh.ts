import { MeshoptSimplifier } from 'meshoptimizer/simplifier';
import { Color } from 'three';
import { computeBounds } from '../geometry/bounds';
import { gatherValues, reindexVertices } from '../geometry/reindexVertices';
import { isMirroring } from '../geometry/transform';
import { forEachWorldBatch } from '../geometry/worldBatches';
import { getTriangleCount, type Mesh } from '../model';
import { computeCreasedNormals } from '../render/creasedNormals';

const MILLIMETERS_PER_METER = 1000;
const STEPS_PER_MILLIMETER = 1e10;
const MAX_NORMAL_COMPONENT = 32767;
const ELEMENTS_PER_LINE = 2000;
/** Nine significant digits identify a float32. */
const POSITION_DIGITS = 9;
const ATTRIBUTE_DIGITS = 4;
const UV_DIGITS = 6;

const LINEAR_COLORS = Float32Array.from(
  { length: 256 },
  (_, byte) => new Color(byte).b,
);

/** Rounding joins vertices that differ only by an exporter's error near 0, such as 1e-15. */
function toMeters(millimeters: number): number {
  return (
    Math.round(millimeters * STEPS_PER_MILLIMETER) /
    STEPS_PER_MILLIMETER /
    MILLIMETERS_PER_METER
  );
}

/** Returns three coordinates per corner in meters, Y up, relative to originMm. */
function collectCorners(
  mesh: Mesh,
  transform: number[],
  [originX, originY, originZ]: number[],
): Float32Array {
  const corners = new Float32Array(getTriangleCount(mesh) * 9);
  let length = 0;
  forEachWorldBatch(mesh, transform, batch => {
    for (let offset = 0; offset < batch.length; offset += 3) {
      corners[length++] = toMeters(batch[offset] - originX);
      corners[length++] = toMeters(batch[offset + 2] - originZ);
      corners[length++] = toMeters(originY - batch[offset + 1]);
    }
  });
  return corners;
}

/** Returns the vertex of each corner, in the order of forEachWorldBatch. */
function listCornerVertices(mesh: Mesh, transform: number[]): Int32Array {
  const shifts = isMirroring(transform) ? [0, 1, -1] : [0, 0, 0];
  return new Int32Array(getTriangleCount(mesh) * 3).map((_, index) => {
    const corner = index + shifts[index % 3];
    return mesh.indices ? mesh.indices[corner] : corner;
  });
}

/** Returns the distinct triples, and the index of each original triple among them. */
function indexTriples(triples: Float32Array): {
  values: Float32Array;
  indices: Uint32Array;
} {
  const { indices, sourceVertices } = reindexVertices(
    MeshoptSimplifier.generatePositionRemap(triples, 3),
    triples.length / 3,
  );
  return { values: gatherValues(triples, sourceVertices, 3), indices };
}

function* formatArray(
  declaration: string,
  length: number,
  formatElement: (index: number) => string | number,
): Generator<string> {
  yield `    ${declaration} = [`;
  for (let start = 0; start < length; start += ELEMENTS_PER_LINE) {
    const elements = [];
    for (
      let index = start;
      index < Math.min(start + ELEMENTS_PER_LINE, length);
      index++
    )
      elements.push(formatElement(index));
    yield `${start > 0 ? ',\n' : ''}${elements.join(',')}`;
  }
  yield ']';
}

function* formatIntegers(
  declaration: string,
  values: ArrayLike<number>,
): Generator<string> {
  yield* formatArray(declaration, values.length, index => values[index]);
  yield '\n';
}

function formatTuples(
  declaration: string,
  values: ArrayLike<number>,
  size: 2 | 3,
  digitCount: number,
): Generator<string> {
  const roundComponent = (offset: number) =>
    Number(values[offset].toPrecision(digitCount));
  return formatArray(declaration, values.length / size, index => {
    const offset = index * size;
    return `(${roundComponent(offset)},${roundComponent(offset + 1)}${size === 3 ? `,${roundComponent(offset + 2)}` : ''})`;
  });
}

function* formatPrimvar(
  type: string,
  name: string,
  { values, indices }: Record<'values' | 'indices', ArrayLike<number>>,
): Generator<string> {
  const isUv = type === 'texCoord2f';
  yield* formatTuples(
    `${type}[] primvars:${name}`,
    values,
    isUv ? 2 : 3,
    isUv ? UV_DIGITS : ATTRIBUTE_DIGITS,
  );
  yield ' (\n      interpolation = "faceVarying"\n    )\n';
  yield* formatIntegers(`int[] primvars:${name}:indices`, indices);
}

/** Yields the attributes of a Mesh prim in short pieces. MeshoptSimplifier must be ready. */
export function* formatMeshAttributes(
  mesh: Mesh,
  transform: number[],
  originMm: number[],
): Generator<string> {
  const corners = collectCorners(mesh, transform, originMm);
  const points = indexTriples(corners);
  const { minimum, maximum } = computeBounds(points.values);
  yield '    uniform token subdivisionScheme = "none"\n';
  yield* formatTuples(
    'float3[] extent',
    [...minimum, ...maximum],
    3,
    POSITION_DIGITS,
  );
  yield '\n';
  yield* formatTuples('point3f[] points', points.values, 3, POSITION_DIGITS);
  yield '\n';
  yield* formatIntegers(
    'int[] faceVertexCounts',
    new Uint8Array(corners.length / 9).fill(3),
  );
  yield* formatIntegers('int[] faceVertexIndices', points.indices);

  const normals = new Float32Array(computeCreasedNormals(corners)).map(
    component => component / MAX_NORMAL_COMPONENT,
  );
  yield* formatPrimvar('normal3f', 'normals', indexTriples(normals));
  if (mesh.texture) {
    yield* formatPrimvar('texCoord2f', 'st', {
      values: mesh.texture.uvs,
      indices: listCornerVertices(mesh, transform),
    });
  } else if (mesh.vertexColors) {
    const bytes = gatherValues(
      mesh.vertexColors,
      listCornerVertices(mesh, transform),
      3,
    );
    yield* formatPrimvar(
      'color3f',
      'displayColor',
      indexTriples(new Float32Array(bytes).map(byte => LINEAR_COLORS[byte])),
    );
  }
}
