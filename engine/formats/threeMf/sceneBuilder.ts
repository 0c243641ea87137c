import { ModelFormatError } from '../../../contracts/analysis';
import { multiplyTransforms } from '../../geometry/transform';
import {
  checkInstanceCount,
  checkNestingDepth,
  checkTriangleCount,
} from '../../limits';
import type { Mesh, MeshInstance } from '../../model';
import { createMeshes } from './meshAppearance';
import type { MeshData } from './meshScanner';
import type { ModelObject, ModelPart, ObjectReference } from './modelPart';
import type { PartLoader } from './partLoader';
import type {
  SlicerSettings,
  SlicerVolume,
  VolumeRole,
} from './slicerSettings';
import { listTriangleRanges, sliceMesh } from './triangleRanges';

/** What an object inherits from the references that lead to it. */
interface Placement {
  part: ModelPart;
  transform: number[];
  plateNumber: number | undefined;
  extruder: number;
  ancestors: ModelObject[];
}

const CURA_MODIFIER_SETTINGS = [
  'cura:infill_mesh',
  'cura:cutting_mesh',
  'cura:anti_overhang_mesh',
  'cura:support_mesh',
];

function getCuraRole({ metadata }: ModelObject): VolumeRole {
  const isModifier = CURA_MODIFIER_SETTINGS.some(
    name => metadata.get(name)?.toLowerCase() === 'true',
  );
  return isModifier ? 'modifier' : 'solid';
}

/** Expands build items and components into instances of the meshes that get printed. */
export class SceneBuilder {
  readonly meshes: Mesh[] = [];
  readonly instances: MeshInstance[] = [];
  hasNegativeParts = false;
  /** The indices in meshes of each object, by extruder. */
  private readonly meshIndices = new Map<ModelObject, Map<number, number[]>>();
  private referenceCount = 0;
  private storedTriangleCount = 0;

  constructor(
    private readonly loader: PartLoader,
    private readonly rootPart: ModelPart,
    private readonly settings: SlicerSettings,
  ) {}

  addBuildItem(
    item: ObjectReference,
    transform: number[],
    plateNumber: number | undefined,
  ): Promise<void> {
    return this.addReference(item, {
      part: this.rootPart,
      transform,
      plateNumber,
      extruder: 1,
      ancestors: [],
    });
  }

  private async addReference(
    { objectId, partName, transform }: ObjectReference,
    parent: Placement,
  ): Promise<void> {
    checkInstanceCount(++this.referenceCount + this.instances.length);
    checkNestingDepth(parent.ancestors.length);
    const part = partName
      ? await this.loader.loadModelPart(partName)
      : parent.part;
    const object = part.objects.get(objectId);
    if (!object) {
      throw new ModelFormatError(
        'damagedFile',
        `objectId ${objectId} is not defined`,
      );
    }
    if (parent.ancestors.includes(object)) {
      throw new ModelFormatError(
        'componentCycle',
        `objectId ${objectId} is a component of itself`,
      );
    }
    if (!this.recordRole(getCuraRole(object))) return;

    const slicerObject =
      part === this.rootPart ? this.settings.objects.get(objectId) : undefined;
    const volumes = slicerObject?.volumes ?? [];
    const placement: Placement = {
      part,
      transform: multiplyTransforms(parent.transform, transform),
      plateNumber: parent.plateNumber,
      extruder: slicerObject?.extruder || parent.extruder,
      ancestors: [...parent.ancestors, object],
    };
    for (const meshIndex of await this.getMeshIndices(
      object,
      volumes,
      placement,
    )) {
      this.instances.push({
        meshIndex,
        transform: placement.transform,
        plateNumber: placement.plateNumber,
      });
    }
    await this.addComponents(object, volumes, placement);
  }

  private async addComponents(
    { components }: ModelObject,
    volumes: SlicerVolume[],
    placement: Placement,
  ): Promise<void> {
    const volumesById = new Map(
      volumes.map(volume => [volume.componentObjectId, volume]),
    );
    for (const [index, component] of components.entries()) {
      // Parts that share a mesh have the same id, and then only their order tells them apart.
      const isInOrder =
        volumes[index]?.componentObjectId === component.objectId;
      const volume = isInOrder
        ? volumes[index]
        : volumesById.get(component.objectId);
      if (!this.recordRole(volume?.role ?? 'solid')) continue;
      await this.addReference(component, {
        ...placement,
        extruder: volume?.extruder || placement.extruder,
      });
    }
  }

  /** Notes a negative part, and returns whether a part with this role is geometry. */
  private recordRole(role: VolumeRole): boolean {
    if (role === 'negative') this.hasNegativeParts = true;
    return role === 'solid';
  }

  private async getMeshIndices(
    object: ModelObject,
    volumes: SlicerVolume[],
    placement: Placement,
  ): Promise<number[]> {
    const { mesh } = object;
    if (!mesh) return [];
    const indicesByExtruder =
      this.meshIndices.get(object) ?? new Map<number, number[]>();
    const cachedIndices = indicesByExtruder.get(placement.extruder);
    if (cachedIndices) return cachedIndices;

    const firstIndex = this.meshes.length;
    for (const range of listTriangleRanges(mesh.indices.length / 3, volumes)) {
      if (!this.recordRole(range.role)) continue;
      await this.addMeshes(sliceMesh(mesh, range), object, {
        ...placement,
        extruder: range.extruder || placement.extruder,
      });
    }
    const indices = this.meshes
      .slice(firstIndex)
      .map((_, index) => firstIndex + index);
    this.meshIndices.set(
      object,
      indicesByExtruder.set(placement.extruder, indices),
    );
    return indices;
  }

  private async addMeshes(
    data: MeshData,
    object: ModelObject,
    { part, extruder }: Placement,
  ): Promise<void> {
    this.storedTriangleCount += data.indices.length / 3;
    checkTriangleCount(this.storedTriangleCount);
    const meshes = await createMeshes(data, {
      object,
      groups: part.propertyGroups,
      filamentColors: this.settings.filamentColors,
      extruder,
      readImage: partName => this.loader.loadImage(partName),
    });
    this.meshes.push(...meshes);
  }
}
