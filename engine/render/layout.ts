import { Box3, Matrix4, Vector3 } from 'three';
import type { Vector } from '../../contracts/camera';
import type { Mesh, MeshInstance, Model } from '../model';

/** One mesh and the transform of each of its copies into scene units. */
export interface MeshCopies {
  mesh: Mesh;
  transforms: Matrix4[];
}

/** Instances in scene units: centered on the origin, with a bounding radius of 1. */
export interface Layout {
  meshCopies: MeshCopies[];
  halfSize: Vector;
  millimetersPerUnit: number;
}

type VertexVisitor = (x: number, y: number, z: number) => void;

/** Calls visitVertex for each transformed point, or for each corner of each triangle in order. */
export function forEachVertex(
  { mesh: { positions, indices }, transforms }: MeshCopies,
  visitVertex: VertexVisitor,
): void {
  const vertexCount = indices ? indices.length : positions.length / 3;
  for (const { elements } of transforms) {
    const [xx, xy, xz, , yx, yy, yz, , zx, zy, zz, , tx, ty, tz] = elements;
    for (let index = 0; index < vertexCount; index++) {
      const offset = (indices ? indices[index] : index) * 3;
      const x = positions[offset];
      const y = positions[offset + 1];
      const z = positions[offset + 2];
      visitVertex(
        xx * x + yx * y + zx * z + tx,
        xy * x + yy * y + zy * z + ty,
        xz * x + yz * y + zz * z + tz,
      );
    }
  }
}

/** Returns the numbers of the plates that hold an instance, ascending. */
export function listPlateNumbers(model: Model): number[] {
  const plateNumbers = model.instances.flatMap(
    instance => instance.plateNumber ?? [],
  );
  return [...new Set(plateNumbers)].sort((first, second) => first - second);
}

/**
 * Returns the plate to show first, or null for the whole model. A project with several plates
 * defaults to its first, since all of them together would be too small to read.
 */
export function choosePlateNumber(
  model: Model,
  requestedNumber?: number,
): number | null {
  const plateNumbers = listPlateNumbers(model);
  if (plateNumbers.length < 2) return null;
  return (
    plateNumbers.find(number => number === requestedNumber) ?? plateNumbers[0]
  );
}

function groupByMesh(meshes: Mesh[], instances: MeshInstance[]): MeshCopies[] {
  const meshCopies = meshes.map((mesh): MeshCopies => ({
    mesh,
    transforms: [],
  }));
  for (const { meshIndex, transform } of instances) {
    meshCopies[meshIndex].transforms.push(new Matrix4().fromArray(transform));
  }
  return meshCopies.filter(({ transforms }) => transforms.length > 0);
}

/** Lays out one plate, or all when plateNumber is null. Returns null when there is no vertex. */
export function createLayout(
  model: Model,
  plateNumber: number | null,
): Layout | null {
  const instances = model.instances.filter(
    instance => plateNumber === null || instance.plateNumber === plateNumber,
  );
  const meshCopies = groupByMesh(model.meshes, instances);

  const bounds = new Box3();
  const point = new Vector3();
  for (const copies of meshCopies) {
    forEachVertex(copies, (x, y, z) =>
      bounds.expandByPoint(point.set(x, y, z)),
    );
  }
  if (bounds.isEmpty()) {
    return null;
  }

  const halfSizeMm = bounds.getSize(new Vector3()).divideScalar(2);
  const millimetersPerUnit = halfSizeMm.length() || 1;
  const scale = 1 / millimetersPerUnit;
  const toSceneUnits = new Matrix4()
    .makeScale(scale, scale, scale)
    .setPosition(bounds.getCenter(new Vector3()).multiplyScalar(-scale));
  for (const { transforms } of meshCopies) {
    transforms.forEach(transform => transform.premultiply(toSceneUnits));
  }
  return {
    meshCopies,
    halfSize: halfSizeMm.multiplyScalar(scale).toArray(),
    millimetersPerUnit,
  };
}
