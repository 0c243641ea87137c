import { ModelFormatError } from '../../../contracts/analysis';
import type { Model } from '../../model';
import { packColor } from '../scene/colors';
import { getOrCreate } from '../scene/getOrCreate';
import type { Material } from '../scene/polygonMesh';
import {
  SceneBuilder,
  type SceneGeometry,
  type UpAxis,
} from '../scene/sceneBuilder';
import { checkHierarchy } from './checkHierarchy';
import { FbxDocument, getObjectType } from './fbxDocument';
import { readPolygonMesh } from './fbxGeometry';
import type { FbxRecord } from './fbxOutline';
import { FbxTransforms } from './fbxTransforms';

const MILLIMETERS_PER_CENTIMETER = 10;
const UP_AXES: UpAxis[] = ['X', 'Y', 'Z'];
const SURFACE_TYPE = /^(Nurbs?|NurbsSurface|TrimNurbsSurface|Patch)$/;

function createSceneBuilder(document: FbxDocument): SceneBuilder {
  const { globalSettings } = document;
  const [unitScale = 1] =
    document.getNumbers(globalSettings, 'UnitScaleFactor') ?? [];
  const [upAxisIndex = 1] = document.getNumbers(globalSettings, 'UpAxis') ?? [];
  return new SceneBuilder(
    unitScale * MILLIMETERS_PER_CENTIMETER,
    UP_AXES[upAxisIndex] ?? 'Y',
  );
}

function checkSurfaceTypes({ objects }: FbxDocument): void {
  const surface = objects.find(object =>
    SURFACE_TYPE.test(getObjectType(object)),
  );
  if (surface)
    throw new ModelFormatError(
      'unsupportedVariant',
      `${surface.name} ${surface.values[0]} is a NURBS surface`,
    );
}

/** Diffuse, where present, is DiffuseColor multiplied by its factor. */
function readMaterial(document: FbxDocument, material: FbxRecord): Material {
  const color =
    document.getNumbers(material, 'Diffuse') ??
    document.getNumbers(material, 'DiffuseColor');
  return {
    color: color && packColor(color),
    imageBytes: document.findColorImage(material),
  };
}

export function readFbx(bytes: Uint8Array): Model {
  const document = new FbxDocument(bytes);
  checkHierarchy(document);
  checkSurfaceTypes(document);
  const scene = createSceneBuilder(document);
  const transforms = new FbxTransforms(document);
  const geometriesByKey = new Map<string, SceneGeometry>();

  for (const model of document.listObjects('Model')) {
    const mesh = document.findMesh(model);
    if (!mesh) continue;
    const materials = document.listSources(model, 'Material');
    const key = [mesh, ...materials].map(({ values }) => values[0]).join();
    const geometry = getOrCreate(geometriesByKey, key, () =>
      scene.addGeometry({
        ...readPolygonMesh(mesh, document.hasImages),
        materials: materials.map(material => readMaterial(document, material)),
      }),
    );
    scene.addPart([geometry], transforms.getMeshTransform(model));
  }
  return scene.buildModel();
}
