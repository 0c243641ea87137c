import { ModelFormatError, type Measurements } from '../../contracts/analysis';
import {
  computeBounds,
  createEmptyBounds,
  getDimensions,
  mergeBounds,
  type Bounds,
  type Vector,
} from './bounds';
import { EdgeBalance } from './edgeBalance';

/** Small enough that a batch stays in the processor's cache between the passes over it. */
export const BATCH_TRIANGLE_COUNT = 512;

const CUBIC_MM_PER_CUBIC_CM = 1000;

/** Measures triangles that arrive in batches, in constant memory. Coordinates are millimeters. */
export class SurfaceMeter {
  private readonly bounds = createEmptyBounds();
  private readonly edgeBalance = new EdgeBalance();
  private readonly roundedCorners = new Float32Array(BATCH_TRIANGLE_COUNT * 9);
  private triangleCount = 0;
  private doubleArea = 0;
  private sixfoldVolume = 0;
  /** The apex of the tetrahedra: the first vertex, so that a distant mesh loses no precision. */
  private origin: Vector | null = null;

  /** Adds 1 to BATCH_TRIANGLE_COUNT triangles of nine coordinates each, and returns their bounds. */
  addTriangles(corners: Float32Array | Float64Array): Bounds {
    const roundedCorners = this.roundedCorners.subarray(0, corners.length);
    roundedCorners.set(corners);
    this.edgeBalance.addTriangles(roundedCorners);
    this.sumAreaAndVolume(corners);
    this.triangleCount += corners.length / 9;

    const batchBounds = computeBounds(corners);
    mergeBounds(this.bounds, batchBounds);
    return batchBounds;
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
    const { isClosed } = this.edgeBalance;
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

  private sumAreaAndVolume(corners: Float32Array | Float64Array): void {
    this.origin ??= [corners[0], corners[1], corners[2]];
    const [originX, originY, originZ] = this.origin;

    let doubleArea = 0;
    let sixfoldVolume = 0;
    for (let offset = 0; offset < corners.length; offset += 9) {
      const ax = corners[offset];
      const ay = corners[offset + 1];
      const az = corners[offset + 2];
      const abX = corners[offset + 3] - ax;
      const abY = corners[offset + 4] - ay;
      const abZ = corners[offset + 5] - az;
      const acX = corners[offset + 6] - ax;
      const acY = corners[offset + 7] - ay;
      const acZ = corners[offset + 8] - az;
      const normalX = abY * acZ - abZ * acY;
      const normalY = abZ * acX - abX * acZ;
      const normalZ = abX * acY - abY * acX;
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
