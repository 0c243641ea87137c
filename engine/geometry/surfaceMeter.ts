import { ModelFormatError, type Measurements } from '../../contracts/analysis';
import {
  createEmptyBounds,
  getDimensions,
  growBounds,
  type Vector,
} from './bounds';
import { sumEdgeHashes } from './edgeHash';

/** Small enough that a batch stays in the processor's cache between the passes over it. */
export const BATCH_TRIANGLE_COUNT = 512;

const CUBIC_MM_PER_CUBIC_CM = 1000;

/** Measures triangles that arrive in batches, in constant memory. Coordinates are millimeters. */
export class SurfaceMeter {
  private readonly bounds = createEmptyBounds();
  private edgeHashSum = 0;
  private triangleCount = 0;
  private doubleArea = 0;
  private sixfoldVolume = 0;
  /** The apex of the tetrahedra: the first vertex, so that a distant mesh loses no precision. */
  private origin: Vector | null = null;

  /** Adds one or more triangles of nine coordinates each. */
  addTriangles(corners: Float32Array | Float64Array): void {
    // Three short loops beat one long one, whose calls the compiler does not all inline.
    growBounds(this.bounds, corners);
    this.edgeHashSum = (this.edgeHashSum + sumEdgeHashes(corners)) | 0;
    this.sumTriangles(corners);
    this.triangleCount += corners.length / 9;
  }

  getMeasurements(partCount: number, hasNegativeParts: boolean): Measurements {
    if (this.triangleCount === 0) {
      throw new ModelFormatError('noGeometry', 'triangleCount is 0');
    }
    if (!Number.isFinite(this.doubleArea + this.sixfoldVolume)) {
      throw new ModelFormatError(
        'damagedFile',
        'A vertex coordinate is not finite',
      );
    }
    const isClosed = this.edgeHashSum === 0;
    return {
      dimensionsMm: getDimensions(this.bounds),
      surfaceAreaMm2: this.doubleArea / 2,
      volumeCm3: Math.abs(this.sixfoldVolume) / 6 / CUBIC_MM_PER_CUBIC_CM,
      isClosed,
      isVolumeApproximate: !isClosed || hasNegativeParts,
      partCount,
      triangleCount: this.triangleCount,
    };
  }

  private sumTriangles(corners: Float32Array | Float64Array): void {
    this.origin ??= [corners[0], corners[1], corners[2]];
    const [originX, originY, originZ] = this.origin;

    let doubleArea = 0;
    let sixfoldVolume = 0;
    for (let offset = 0; offset < corners.length; offset += 9) {
      const ax = corners[offset];
      const ay = corners[offset + 1];
      const az = corners[offset + 2];
      const bx = corners[offset + 3];
      const by = corners[offset + 4];
      const bz = corners[offset + 5];
      const cx = corners[offset + 6];
      const cy = corners[offset + 7];
      const cz = corners[offset + 8];
      const normalX = (by - ay) * (cz - az) - (bz - az) * (cy - ay);
      const normalY = (bz - az) * (cx - ax) - (bx - ax) * (cz - az);
      const normalZ = (bx - ax) * (cy - ay) - (by - ay) * (cx - ax);
      doubleArea += Math.sqrt(
        normalX * normalX + normalY * normalY + normalZ * normalZ,
      );
      sixfoldVolume +=
        (ax - originX) * normalX +
        (ay - originY) * normalY +
        (az - originZ) * normalZ;
    }
    this.doubleArea += doubleArea;
    this.sixfoldVolume += sixfoldVolume;
  }
}
