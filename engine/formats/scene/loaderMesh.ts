import {
  Loader,
  type Color,
  type Material as LoaderMaterial,
  type Mesh as LoaderMesh,
} from 'three';
import { convertLinearColors, packLinearColor } from './colors';
import type { Material, MeshAttribute, PolygonMesh } from './polygonMesh';

function convertMaterial({
  name,
  color,
}: LoaderMaterial & { color?: Color }): Material {
  return color && name !== Loader.DEFAULT_MATERIAL_NAME
    ? { color: packLinearColor(color.toArray()) }
    : {};
}

function getAttribute(
  { geometry }: LoaderMesh,
  name: string,
): MeshAttribute | undefined {
  const attribute = geometry.attributes[name];
  if (attribute?.count !== geometry.attributes.position.count) return undefined;
  return {
    scope: 'vertex',
    values: attribute.array,
    stride: attribute.itemSize,
  };
}

/** Converts a mesh from ColladaLoader, which returns triangles without an index. */
export function convertLoaderMesh(mesh: LoaderMesh): PolygonMesh {
  const { position } = mesh.geometry.attributes;
  if (!position) return { positions: [], cornerCounts: [], vertexIndices: [] };

  const triangleCount = Math.floor(position.count / 3);
  const materialIndices = new Int32Array(triangleCount);
  for (const { start, count, materialIndex = 0 } of mesh.geometry.groups) {
    materialIndices.fill(materialIndex, start / 3, (start + count) / 3);
  }
  const colors = getAttribute(mesh, 'color');
  // Exporters write white vertex colors to leave the material's color unchanged.
  const isPainted =
    colors &&
    mesh.geometry.attributes.color.array.some(component => component < 1);
  return {
    positions: position.array,
    cornerCounts: new Uint8Array(triangleCount).fill(3),
    vertexIndices: new Uint32Array(position.count).map((_, index) => index),
    colors: isPainted ? convertLinearColors(colors) : undefined,
    uvs: getAttribute(mesh, 'uv'),
    materials: [mesh.material].flat().map(convertMaterial),
    materialIndices,
  };
}
