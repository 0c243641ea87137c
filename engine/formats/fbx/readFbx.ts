import { ModelFormatError } from '../../../contracts/analysis';
import type { Model } from '../../model';
import { getOrCreate } from '../scene/getOrCreate';
import {
  SceneBuilder,
  type SceneGeometry,
  type UpAxis,
} from '../scene/sceneBuilder';
import { checkHierarchy } from './checkHierarchy';
import { FbxDocument, getObjectType } from './fbxDocument';
import { readPolygonMesh } from './fbxGeometry';
import { readFaceMaterials } from './fbxMaterials';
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
    const geometry = getOrCreate(geometriesByKey, key, () => {
      const polygons = readPolygonMesh(mesh, document.hasImages);
      const faceCount = polygons.cornerCounts.length;
      return scene.addGeometry({
        ...polygons,
        ...readFaceMaterials(document, model, mesh, faceCount),
      });
    });
    scene.addPart([geometry], transforms.getMeshTransform(model));
  }
  return scene.buildModel();
}
