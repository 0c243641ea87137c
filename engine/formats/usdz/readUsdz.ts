import { Matrix4 } from 'three';
import { ModelFormatError } from '../../../contracts/analysis';
import type { ByteSource } from '../../io/byteSource';
import { checkNestingDepth } from '../../limits';
import type { Model } from '../../model';
import { SceneBuilder } from '../scene/sceneBuilder';
import { Composer } from './composition';
import { Prim } from './prim';
import { hasGeometry, PrimGeometries } from './primGeometry';
import { computeWorldTransform, listPointInstances } from './primTransform';
import { openUsdPackage } from './usdPackage';

const DEFAULT_METERS_PER_UNIT = 0.01;
const SHADING_TYPES = ['Material', 'Shader', 'NodeGraph'];
const UNSUPPORTED_TYPES = ['NurbsPatch', 'TetMesh', 'Capsule_1'];
const UNSUPPORTED_METADATA = ['clips', 'relocates', 'layerRelocates'];
const MATERIAL_FILE = /\.(mtlx|mdl)$/i;

/** A proxy duplicates the render geometry, and a guide is no part of the model. */
function isShown(prim: Prim): boolean {
  const purpose = prim.getValue('purpose');
  return (
    Boolean(prim.getMetadata('active') ?? true) &&
    prim.getValue('visibility') !== 'invisible' &&
    purpose !== 'proxy' &&
    purpose !== 'guide' &&
    !SHADING_TYPES.includes(prim.typeName)
  );
}

/** Refuses a prim whose geometry would otherwise be missing from the measurements. */
function checkCompleteness(prim: Prim): void {
  const missingPath = prim
    .listMissingAssetPaths()
    .find(path => !MATERIAL_FILE.test(path));
  if (missingPath) {
    throw new ModelFormatError(
      'damagedFile',
      `${prim.path} refers to ${missingPath}, which is not a layer in the package`,
    );
  }
  const feature =
    UNSUPPORTED_TYPES.find(typeName => typeName === prim.typeName) ??
    UNSUPPORTED_METADATA.find(name => prim.getMetadata(name) !== undefined);
  if (feature)
    throw new ModelFormatError(
      'unsupportedVariant',
      `${prim.path || '/'} uses ${feature}`,
    );
}

export async function readUsdz(source: ByteSource): Promise<Model> {
  const usdPackage = await openUsdPackage(source);
  const { metadata } = usdPackage.rootLayer.root;
  const scene = new SceneBuilder(
    Number(metadata.get('metersPerUnit') ?? DEFAULT_METERS_PER_UNIT) * 1000,
    metadata.get('upAxis') === 'Z' ? 'Z' : 'Y',
  );
  const geometries = new PrimGeometries(scene, usdPackage);

  function addPrim(prim: Prim, parentTransform: Matrix4, depth: number): void {
    checkNestingDepth(depth);
    scene.countNode();
    if (!isShown(prim)) return;
    checkCompleteness(prim);
    const worldTransform = computeWorldTransform(prim, parentTransform);
    if (prim.typeName === 'PointInstancer') {
      for (const { prototype, transform } of listPointInstances(prim)) {
        addPrim(prototype, transform.premultiply(worldTransform), depth + 1);
      }
      return;
    }
    if (hasGeometry(prim))
      scene.addPart([geometries.getGeometry(prim)], worldTransform);
    for (const child of prim.listChildren()) {
      if (child.isDefined) addPrim(child, worldTransform, depth + 1);
    }
  }

  const composer = new Composer(usdPackage);
  addPrim(
    new Prim(composer, composer.composeRoot(usdPackage.rootLayer)),
    new Matrix4(),
    0,
  );
  return scene.buildModel();
}
