import { packColor } from '../scene/colors';
import type { Material, PolygonMesh } from '../scene/polygonMesh';
import type { FbxDocument } from './fbxDocument';
import { readArray } from './fbxGeometry';
import { findChild, type FbxRecord } from './fbxOutline';

const COLOR_PROPERTY = /DiffuseColor$|base_?color|color_map/i;

/** Diffuse, where present, is DiffuseColor multiplied by its factor. */
function readMaterial(document: FbxDocument, material: FbxRecord): Material {
  const color =
    document.getNumbers(material, 'Diffuse') ??
    document.getNumbers(material, 'DiffuseColor');
  const [texture] = document.listSources(material, 'Texture', COLOR_PROPERTY);
  return {
    color: color && packColor(color),
    imageBytes: texture && document.findImage(texture),
  };
}

/** A layer has an index for each face, or one for all of them. */
function getFaceIndex(
  indices: ArrayLike<number> | undefined,
  face: number,
): number | undefined {
  return indices?.[indices.length === 1 ? 0 : face];
}

/** Version 6 assigns a texture to a face directly, and it then overrides the material. */
export function readFaceMaterials(
  document: FbxDocument,
  model: FbxRecord,
  mesh: FbxRecord,
  faceCount: number,
): Pick<PolygonMesh, 'materials' | 'materialIndices'> {
  const materials = document
    .listSources(model, 'Material')
    .map(material => readMaterial(document, material));
  const textures = document
    .listSources(model, 'Texture')
    .map(texture => ({ imageBytes: document.findImage(texture) }));
  const materialIds = readArray(
    findChild(mesh, 'LayerElementMaterial'),
    'Materials',
  );
  const textureIds = readArray(
    findChild(mesh, 'LayerElementTexture'),
    'TextureId',
  );
  return {
    materials: [...textures, ...materials],
    materialIndices: new Int32Array(faceCount).map((_, face) => {
      const textureId = getFaceIndex(textureIds, face) ?? -1;
      const materialId = getFaceIndex(materialIds, face) ?? 0;
      if (textures[textureId]?.imageBytes) return textureId;
      return materialId < 0 ? -1 : textures.length + materialId;
    }),
  };
}
