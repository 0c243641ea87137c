import { BufferAttribute } from 'three';
import type { Mesh } from '../../model';
import { toColorByte } from './colors';
import { getOrCreate } from './getOrCreate';
import type { Material, MeshAttribute, PolygonMesh } from './polygonMesh';
import { triangulateFaces, type Triangulation } from './triangulateFaces';

/** The face, vertex and corner that each output vertex comes from. */
interface VertexSources {
  vertex: Uint32Array;
  face?: Uint32Array;
  corner?: Uint32Array;
}

function gatherAttribute(
  { scope, values, stride, indices }: MeshAttribute,
  sources: VertexSources,
  componentCount: number,
  shift = [0, 0, 0],
): Float32Array {
  const keys = scope === 'mesh' ? undefined : sources[scope];
  const output = new Float32Array(sources.vertex.length * componentCount);
  for (let index = 0; index < sources.vertex.length; index++) {
    const key = keys ? keys[index] : 0;
    const offset = (indices ? indices[key] : key) * stride;
    for (let component = 0; component < componentCount; component++) {
      output[index * componentCount + component] =
        values[offset + component] - shift[component] || 0;
    }
  }
  return output;
}

/** Returns one output vertex per vertex that the triangles use, and the triangles' indices. */
function shareVertices(
  mesh: PolygonMesh,
  { corners }: Triangulation,
): [VertexSources, Uint32Array] {
  const { positions, vertexIndices } = mesh;
  const outputIndices = new Int32Array(positions.length / 3).fill(-1);
  const sourceVertices = new Uint32Array(
    Math.min(outputIndices.length, corners.length),
  );
  const indices = new Uint32Array(corners.length);
  let outputCount = 0;
  for (let index = 0; index < corners.length; index++) {
    const vertex = vertexIndices[corners[index]];
    if (outputIndices[vertex] < 0) {
      sourceVertices[outputCount] = vertex;
      outputIndices[vertex] = outputCount++;
    }
    indices[index] = outputIndices[vertex];
  }
  return [{ vertex: sourceVertices.subarray(0, outputCount) }, indices];
}

/** Returns one output vertex per corner, for attributes that differ between a vertex's faces. */
function separateVertices(
  mesh: PolygonMesh,
  { corners, faces }: Triangulation,
): [VertexSources, null] {
  const vertex = corners.map(corner => mesh.vertexIndices[corner]);
  const face = corners.map((_, index) => faces[Math.floor(index / 3)]);
  return [{ vertex, face, corner: corners }, null];
}

function gatherPositions(
  mesh: PolygonMesh,
  sources: VertexSources,
  origin: number[],
): Float32Array {
  return gatherAttribute(
    { scope: 'vertex', values: mesh.positions, stride: 3 },
    sources,
    3,
    origin,
  );
}

function gatherColors(
  colors: MeshAttribute,
  sources: VertexSources,
): Uint8Array {
  return new Uint8Array(gatherAttribute(colors, sources, 3).map(toColorByte));
}

function buildTriangleMesh(
  mesh: PolygonMesh,
  triangulation: Triangulation,
  { color, imageBytes, uvTransform }: Material,
  origin: number[],
): Mesh {
  const attribute = imageBytes && mesh.uvs ? mesh.uvs : mesh.colors;
  const isSeparate =
    attribute?.scope === 'face' || attribute?.scope === 'corner';
  const [sources, indices] = (isSeparate ? separateVertices : shareVertices)(
    mesh,
    triangulation,
  );
  const result: Mesh = {
    primitive: 'triangles',
    positions: gatherPositions(mesh, sources, origin),
    indices,
  };
  if (imageBytes && mesh.uvs) {
    const uvs = gatherAttribute(mesh.uvs, sources, 2);
    if (uvTransform) new BufferAttribute(uvs, 2).applyMatrix3(uvTransform);
    return { ...result, texture: { imageBytes, uvs } };
  }
  if (mesh.colors)
    return { ...result, vertexColors: gatherColors(mesh.colors, sources) };
  return { ...result, color };
}

/** Scanners write NaN for a pixel without depth; those points are left out. */
function buildPointMeshes(mesh: PolygonMesh, origin: number[]): Mesh[] {
  const { positions, colors } = mesh;
  const vertex = new Uint32Array(positions.length / 3)
    .map((_, index) => index)
    .filter(index =>
      Number.isFinite(
        Math.fround(
          positions[index * 3] +
            positions[index * 3 + 1] +
            positions[index * 3 + 2],
        ),
      ),
    );
  if (vertex.length === 0) return [];
  return [
    {
      primitive: 'points',
      positions: gatherPositions(mesh, { vertex }, origin),
      indices: null,
      vertexColors: colors && gatherColors(colors, { vertex }),
    },
  ];
}

function groupByMaterial(
  { materials = [], materialIndices }: PolygonMesh,
  triangulation: Triangulation,
): [Material | undefined, Triangulation][] {
  if (!materialIndices || materials.length < 2)
    return [[materials[0], triangulation]];
  const trianglesByMaterial = new Map<Material | undefined, number[]>();
  triangulation.faces.forEach((face, triangle) => {
    const material = materials[materialIndices[face] ?? 0];
    getOrCreate(trianglesByMaterial, material, () => []).push(triangle);
  });
  return [...trianglesByMaterial].map(([material, triangles]) => [
    material,
    {
      faces: Uint32Array.from(
        triangles,
        triangle => triangulation.faces[triangle],
      ),
      corners: new Uint32Array(triangles.length * 3).map(
        (_, index) =>
          triangulation.corners[
            triangles[Math.floor(index / 3)] * 3 + (index % 3)
          ],
      ),
    },
  ]);
}

/** Returns one mesh per material, with positions relative to origin. */
export function buildMeshes(mesh: PolygonMesh, origin: number[]): Mesh[] {
  if (mesh.cornerCounts.length === 0) return buildPointMeshes(mesh, origin);
  const triangulation = triangulateFaces(mesh);
  if (triangulation.faces.length === 0) return [];
  return groupByMaterial(mesh, triangulation).map(
    ([material = {}, triangles]) =>
      buildTriangleMesh(mesh, triangles, material, origin),
  );
}
