import { UNPAINTED_COLOR, unpackColors } from '../../colors';
import { gatherValues, reindexVertices } from '../../geometry/reindexVertices';
import type { Mesh } from '../../model';
import { PAINT_GROUP_ID, PROPERTY_STRIDE, type MeshData } from './meshScanner';
import type { ModelObject, PropertyGroup } from './modelPart';

/** Where the colors of one object's triangles come from. */
export interface Palette {
  object: ModelObject;
  groups: Map<number, PropertyGroup>;
  filamentColors: (number | undefined)[];
  /** The extruder that prints the unpainted triangles, from 1. */
  extruder: number;
  readImage(partName: string): Promise<Uint8Array | null>;
}

function getPropertyColor(
  { groups, filamentColors }: Palette,
  groupId: number,
  index: number,
): number | undefined {
  if (groupId === PAINT_GROUP_ID) return filamentColors[index - 1];
  const group = groups.get(groupId);
  if (group?.kind === 'colors') return group.colors[index];
  if (group?.kind !== 'layers') return undefined;
  const baseLayer = groups.get(group.groupId);
  return baseLayer?.kind === 'colors'
    ? baseLayer.colors[group.propertyIndices[index]]
    : undefined;
}

function getBaseColor(palette: Palette): number | undefined {
  const { object, filamentColors, extruder } = palette;
  return (
    filamentColors[extruder - 1] ??
    getPropertyColor(palette, object.groupId, object.propertyIndex)
  );
}

function getGroupId(
  properties: Int32Array,
  triangle: number,
  { object }: Palette,
): number {
  const groupId = properties[triangle * PROPERTY_STRIDE];
  return groupId === -1 ? object.groupId : groupId;
}

/** Returns getKey's result for each corner. A corner without its own property uses the triangle's first. */
function mapCorners(
  properties: Int32Array,
  getKey: (triangle: number, propertyIndex: number) => number,
): Int32Array {
  const keys = new Int32Array((properties.length / PROPERTY_STRIDE) * 3);
  for (let corner = 0; corner < keys.length; corner++) {
    const triangle = Math.floor(corner / 3);
    const firstOffset = triangle * PROPERTY_STRIDE + 1;
    const ownIndex = properties[firstOffset + (corner % 3)];
    keys[corner] = getKey(
      triangle,
      ownIndex < 0 ? properties[firstOffset] : ownIndex,
    );
  }
  return keys;
}

/** Returns data as a mesh in which each vertex has one key. */
function splitVertices(
  data: MeshData,
  cornerKeys?: Int32Array,
): [Mesh, Int32Array] {
  const { indices, sourceVertices, vertexKeys } = reindexVertices(
    data.indices,
    data.positions.length / 3,
    cornerKeys,
  );
  const positions = gatherValues(data.positions, sourceVertices, 3);
  return [{ primitive: 'triangles', positions, indices }, vertexKeys];
}

function createColoredMesh(data: MeshData, palette: Palette): Mesh {
  const { positions, indices, properties } = data;
  const baseColor = getBaseColor(palette);
  const mesh: Mesh = { primitive: 'triangles', positions, indices };
  if (!properties) return { ...mesh, color: baseColor };

  const cornerColors = mapCorners(
    properties,
    (triangle, index) =>
      getPropertyColor(
        palette,
        getGroupId(properties, triangle, palette),
        index,
      ) ??
      baseColor ??
      UNPAINTED_COLOR,
  );
  if (cornerColors.every(color => color === cornerColors[0]))
    return { ...mesh, color: cornerColors[0] };
  const [splitMesh, vertexColors] = splitVertices(data, cornerColors);
  return { ...splitMesh, vertexColors: unpackColors(vertexColors) };
}

/** Returns the indices of the triangles that use each texture group, and under null the others. */
function groupTrianglesByTexture(
  properties: Int32Array,
  palette: Palette,
): Map<PropertyGroup | null, number[]> {
  const trianglesByGroup = new Map<PropertyGroup | null, number[]>();
  for (
    let triangle = 0;
    triangle < properties.length / PROPERTY_STRIDE;
    triangle++
  ) {
    const group = palette.groups.get(getGroupId(properties, triangle, palette));
    const key = group?.kind === 'texture' ? group : null;
    const triangles = trianglesByGroup.get(key) ?? [];
    triangles.push(triangle);
    trianglesByGroup.set(key, triangles);
  }
  return trianglesByGroup;
}

/** Returns one mesh with data's colors, or several when its triangles use textures. */
export async function createMeshes(
  data: MeshData,
  palette: Palette,
): Promise<Mesh[]> {
  const { positions, indices, properties } = data;
  const hasTextures =
    properties &&
    [...palette.groups.values()].some(({ kind }) => kind === 'texture');
  if (!hasTextures) return [createColoredMesh(data, palette)];

  const meshes: Mesh[] = [];
  for (const [group, triangleList] of groupTrianglesByTexture(
    properties,
    palette,
  )) {
    const triangles = Int32Array.from(triangleList);
    const subset = {
      positions,
      indices: gatherValues(indices, triangles, 3),
      properties: gatherValues(properties, triangles, PROPERTY_STRIDE),
    };
    const imageBytes =
      group?.kind === 'texture' &&
      group.partName &&
      (await palette.readImage(group.partName));
    if (imageBytes) {
      const [mesh, uvIndices] = splitVertices(
        subset,
        mapCorners(subset.properties, (_, index) => Math.max(index, 0)),
      );
      meshes.push({
        ...mesh,
        texture: {
          imageBytes,
          uvs: gatherValues(Float32Array.from(group.uvs), uvIndices, 2),
        },
      });
    } else {
      meshes.push(createColoredMesh(subset, palette));
    }
  }
  return meshes;
}
