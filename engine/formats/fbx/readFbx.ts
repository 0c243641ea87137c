import { Mesh as LoaderMesh, type Matrix4 } from 'three';
import { FBXLoader } from 'three/addons/loaders/FBXLoader.js';
import { ModelFormatError } from '../../../contracts/analysis';
import type { Model } from '../../model';
import { getOrCreate } from '../scene/getOrCreate';
import { convertLoaderMaterials } from '../scene/loaderMesh';
import {
  SceneBuilder,
  type SceneGeometry,
  type UpAxis,
} from '../scene/sceneBuilder';
import {
  createEulerRotation,
  createScaling,
  createTranslation,
  multiplyMatrices,
} from '../scene/transforms';
import { checkHierarchy } from './checkHierarchy';
import {
  FbxDocument,
  getPropertyNumbers,
  isMesh,
  OBJECT_TYPE_INDEX,
} from './fbxDocument';
import { readPolygonMesh } from './fbxGeometry';
import type { FbxRecord } from './fbxOutline';
import { maskRecords } from './maskRecords';

const MILLIMETERS_PER_CENTIMETER = 10;
const UP_AXES: UpAxis[] = ['X', 'Y', 'Z'];
const SURFACE_TYPE = /^(Nurbs?|NurbsSurface|TrimNurbsSurface|Patch)$/;

/** Moves a node's mesh without affecting its children, as a pivot edit in 3ds Max does. */
function getGeometricTransform(model: FbxRecord): Matrix4 {
  return multiplyMatrices([
    createTranslation(
      getPropertyNumbers(model, 'GeometricTranslation') ?? [0, 0, 0],
    ),
    createEulerRotation(
      getPropertyNumbers(model, 'GeometricRotation') ?? [0, 0, 0],
      'XYZ',
    ),
    createScaling(getPropertyNumbers(model, 'GeometricScaling') ?? [1, 1, 1]),
  ]);
}

function listMeshModels(document: FbxDocument): FbxRecord[] {
  const surface = document.objects.find(
    ({ name, values }) =>
      name === 'Geometry' &&
      SURFACE_TYPE.test(String(values[OBJECT_TYPE_INDEX])),
  );
  if (surface)
    throw new ModelFormatError(
      'unsupportedVariant',
      `Geometry ${surface.values[0]} is a NURBS surface`,
    );
  const models = document.objects.filter(
    object =>
      object.name === 'Model' &&
      document.listSources(object, 'Geometry').some(isMesh),
  );
  if (models.length === 0)
    throw new ModelFormatError('noGeometry', 'The scene has no mesh');
  return models;
}

function loadMeshesById(buffer: ArrayBuffer): Map<unknown, LoaderMesh> {
  const root = new FBXLoader().parse(buffer, '');
  root.updateMatrixWorld(true);
  const meshesById = new Map<unknown, LoaderMesh>();
  root.traverse(object => {
    if (object instanceof LoaderMesh && 'ID' in object)
      meshesById.set(object.ID, object);
  });
  return meshesById;
}

export function readFbx(bytes: Uint8Array): Model {
  const document = new FbxDocument(bytes);
  checkHierarchy(document);
  const models = listMeshModels(document);
  const meshesById = loadMeshesById(
    maskRecords(bytes, document, new Set(models)),
  );

  const [unitScale] = getPropertyNumbers(
    document.globalSettings,
    'UnitScaleFactor',
  ) ?? [1];
  const [upAxisIndex] = getPropertyNumbers(
    document.globalSettings,
    'UpAxis',
  ) ?? [1];
  const scene = new SceneBuilder(
    unitScale * MILLIMETERS_PER_CENTIMETER,
    UP_AXES[upAxisIndex] ?? 'Y',
  );
  const geometriesByKey = new Map<string, SceneGeometry>();

  for (const model of models) {
    const mesh = meshesById.get(model.values[0]);
    if (!mesh)
      throw new ModelFormatError(
        'unsupportedVariant',
        `FBXLoader returned no mesh for model ${model.values[0]}`,
      );
    const materials = document.listSources(model, 'Material');
    const source = document
      .listSources(model, 'Geometry')
      .filter(isMesh)
      .at(-1)!;
    const key = [source, ...materials].map(({ values }) => values[0]).join();
    const geometry = getOrCreate(geometriesByKey, key, () => {
      const colors = convertLoaderMaterials(mesh);
      return scene.addGeometry({
        ...readPolygonMesh(source, document.hasImages),
        materials: materials.map((material, index) => ({
          ...colors[index],
          imageBytes: document.findColorImage(material),
        })),
      });
    });
    scene.addPart(
      [geometry],
      multiplyMatrices([mesh.matrixWorld, getGeometricTransform(model)]),
    );
  }
  return scene.buildModel();
}
