import { Matrix4, Vector3 } from 'three';
import { ModelFormatError } from '../../../contracts/analysis';
import { isNeutralColor } from '../../colors';
import {
  checkInstanceCount,
  checkTriangleCount,
  checkVertexCount,
} from '../../limits';
import {
  getTriangleCount,
  type Mesh,
  type MeshInstance,
  type Model,
} from '../../model';
import { buildMeshes } from './buildMeshes';
import { findLocalOrigin } from './localOrigin';
import type { PolygonMesh } from './polygonMesh';

export type UpAxis = 'X' | 'Y' | 'Z';

/** The meshes made from one PolygonMesh, which any number of instances can share. */
export interface SceneGeometry {
  meshIndices: number[];
  /** Moves the meshes back to the file's coordinates. */
  offset: Matrix4;
}

const ROTATIONS_TO_Z_UP: Record<UpAxis, Matrix4> = {
  X: new Matrix4(0, -1, 0, 0, 0, 0, -1, 0, 1, 0, 0, 0, 0, 0, 0, 1),
  Y: new Matrix4(1, 0, 0, 0, 0, 0, -1, 0, 0, 1, 0, 0, 0, 0, 0, 1),
  Z: new Matrix4(),
};

/** Exporters give every mesh the same gray when the author chose no color. */
function hasOnlyDefaultColor(meshes: Mesh[]): boolean {
  const { color = 0 } = meshes[0];
  return isNeutralColor(color) && meshes.every(mesh => mesh.color === color);
}

/**
 * The boundary between the scene formats and Model. It validates and triangulates meshes,
 * enforces the limits, and converts to millimeters, Z up.
 */
export class SceneBuilder {
  private readonly rootTransform: Matrix4;
  private readonly meshes: Mesh[] = [];
  private readonly parts: MeshInstance[][] = [];
  private triangleCount = 0;
  private vertexCount = 0;
  private nodeCount = 0;

  constructor(millimetersPerUnit = 1, upAxis: UpAxis = 'Z') {
    if (!(millimetersPerUnit > 0 && Number.isFinite(millimetersPerUnit))) {
      throw new ModelFormatError(
        'damagedFile',
        `millimetersPerUnit is ${millimetersPerUnit}`,
      );
    }
    this.rootTransform = ROTATIONS_TO_Z_UP[upAxis]
      .clone()
      .scale(new Vector3().setScalar(millimetersPerUnit));
  }

  /** Call once per visited node: it bounds the traversal of a graph that instances itself. */
  countNode(): void {
    checkInstanceCount(++this.nodeCount);
  }

  addGeometry(mesh: PolygonMesh): SceneGeometry {
    // Unused vertices cost time too, once for each set of materials on their mesh.
    this.vertexCount += mesh.positions.length / 3;
    checkVertexCount(this.vertexCount);
    const origin = findLocalOrigin(mesh.positions);
    return {
      meshIndices: buildMeshes(mesh, origin.toArray()).map(
        built => this.meshes.push(built) - 1,
      ),
      offset: new Matrix4().setPosition(origin),
    };
  }

  /** Adds one part. worldTransform maps its geometries to the file's root space. */
  addPart(geometries: SceneGeometry[], worldTransform = new Matrix4()): void {
    const instances = geometries.flatMap(({ meshIndices, offset }) => {
      const { elements } = this.rootTransform
        .clone()
        .multiply(worldTransform)
        .multiply(offset);
      const isAffine = [
        elements[3],
        elements[7],
        elements[11],
        elements[15] - 1,
      ].every(value => Math.abs(value) < 1e-4);
      if (!isAffine || !elements.every(Number.isFinite)) {
        throw new ModelFormatError(
          'damagedFile',
          `transform [${worldTransform.elements}] is not a finite affine matrix`,
        );
      }
      return meshIndices.map(meshIndex => ({ meshIndex, transform: elements }));
    });
    for (const { meshIndex } of instances)
      this.triangleCount += getTriangleCount(this.meshes[meshIndex]);
    checkTriangleCount(this.triangleCount);
    if (instances.length > 0) this.parts.push(instances);
  }

  /** Point clouds count only in a scene without triangles. */
  buildModel(): Model {
    const primitive = this.triangleCount > 0 ? 'triangles' : 'points';
    const parts = this.parts.filter(part =>
      part.some(
        ({ meshIndex }) => this.meshes[meshIndex].primitive === primitive,
      ),
    );
    if (parts.length === 0)
      throw new ModelFormatError(
        'noGeometry',
        'The scene has no faces or points',
      );
    const instances = parts.flat();
    checkInstanceCount(instances.length);
    const hasOwnColors = !hasOnlyDefaultColor(this.meshes);
    return {
      meshes: hasOwnColors
        ? this.meshes
        : this.meshes.map(({ color, ...mesh }) => mesh),
      instances,
      partCount: parts.length,
      hasNegativeParts: false,
      metadata: null,
      embeddedImage: null,
    };
  }
}

/** Returns the model of a format that holds one mesh and declares no unit or up axis. */
export function buildSingleMeshModel(mesh: PolygonMesh): Model {
  const scene = new SceneBuilder();
  scene.addPart([scene.addGeometry(mesh)]);
  return scene.buildModel();
}
