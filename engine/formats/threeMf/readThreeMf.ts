import { ModelFormatError } from '../../../contracts/analysis';
import { isNeutralColor } from '../../colors';
import { createScaleTransform } from '../../geometry/transform';
import type { Mesh } from '../../model';
import type { ModelReader } from '../modelReader';
import { collectMetadata } from './modelMetadata';
import type { ModelPart } from './modelPart';
import { OpcPackage } from './opcPackage';
import { PartLoader } from './partLoader';
import { SceneBuilder } from './sceneBuilder';
import {
  getInstanceKey,
  readSlicerSettings,
  type SlicerSettings,
} from './slicerSettings';

const DEFAULT_ROOT_PART_NAME = '3D/3dmodel.model';

const MILLIMETERS_PER_UNIT = new Map([
  ['micron', 0.001],
  ['millimeter', 1],
  ['centimeter', 10],
  ['inch', 25.4],
  ['foot', 304.8],
  ['meter', 1000],
]);

function getUnitTransform({ unit }: ModelPart): number[] {
  const scale = MILLIMETERS_PER_UNIT.get(
    unit.trim().toLowerCase().replace('metre', 'meter'),
  );
  if (!scale)
    throw new ModelFormatError(
      'unsupportedVariant',
      `unit "${unit}" is not a 3MF unit`,
    );
  return createScaleTransform(scale);
}

function findRootPartName(
  opcPackage: OpcPackage,
  relationships: Map<string, string>,
): string {
  const partName = relationships.get('3dmodel');
  if (partName) return partName;
  if (opcPackage.hasPart(DEFAULT_ROOT_PART_NAME)) return DEFAULT_ROOT_PART_NAME;
  throw new ModelFormatError(
    'wrongFormat',
    'The ZIP archive has no 3D model part',
  );
}

async function buildScene(
  loader: PartLoader,
  rootPart: ModelPart,
  settings: SlicerSettings,
): Promise<SceneBuilder> {
  const scene = new SceneBuilder(loader, rootPart, settings);
  const unitTransform = getUnitTransform(rootPart);
  const instanceCounts = new Map<number, number>();
  for (const item of rootPart.buildItems) {
    const instanceIndex = instanceCounts.get(item.objectId) ?? 0;
    instanceCounts.set(item.objectId, instanceIndex + 1);
    const plateNumber = settings.plateNumbers.get(
      getInstanceKey(item.objectId, instanceIndex),
    );
    await scene.addBuildItem(item, unitTransform, plateNumber);
  }
  return scene;
}

/** One gray, or one filament, for the whole model is a program's default rather than a design. */
function removeDefaultColor(
  meshes: Mesh[],
  { filamentColors }: SlicerSettings,
): Mesh[] {
  const color = meshes[0]?.color;
  if (color === undefined || meshes.some(mesh => mesh.color !== color))
    return meshes;
  const isDefault = isNeutralColor(color) || filamentColors.includes(color);
  return isDefault
    ? meshes.map(mesh => ({ ...mesh, color: undefined }))
    : meshes;
}

/** Returns the image of the first plate that has G-code, or null when the file has no G-code. */
async function readSlicedImage(
  opcPackage: OpcPackage,
  relationships: Map<string, string>,
): Promise<Uint8Array | null> {
  const gcodeName = opcPackage.partNames.find(name => name.endsWith('.gcode'));
  if (!gcodeName) return null;
  const plateImage = await opcPackage.readPart(
    gcodeName.replace(/gcode$/, 'png'),
  );
  return (
    plateImage ??
    opcPackage.readPart(
      relationships.get('thumbnail') ?? 'Metadata/thumbnail.png',
    )
  );
}

export const readThreeMf: ModelReader = async source => {
  const opcPackage = await OpcPackage.open(source);
  const relationships = await opcPackage.readRelationships();
  if (relationships.has('keystore'))
    throw new ModelFormatError(
      'unsupportedVariant',
      'The package has encrypted parts',
    );
  const loader = new PartLoader(opcPackage);
  const rootPart = await loader.loadModelPart(
    findRootPartName(opcPackage, relationships),
  );
  const settings = await readSlicerSettings(opcPackage);
  const { meshes, instances, hasNegativeParts } = await buildScene(
    loader,
    rootPart,
    settings,
  );
  return {
    meshes: removeDefaultColor(meshes, settings),
    instances,
    partCount: rootPart.buildItems.length,
    hasNegativeParts,
    metadata: collectMetadata(
      rootPart,
      settings,
      instances.map(instance => instance.plateNumber),
    ),
    embeddedImage:
      instances.length === 0
        ? await readSlicedImage(opcPackage, relationships)
        : null,
  };
};
