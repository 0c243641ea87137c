import { ModelFormatError, type Measurements } from '../../contracts/analysis';
import {
  createEmptyBounds,
  getDimensions,
  growBounds,
  type Vector,
} from './bounds';
import { hashTriangleEdges, hashVertex } from './edgeHash';

/** Small enough that a batch stays in the processor's cache from filling it to measuring it. */
export const BATCH_TRIANGLE_COUNT = 512;

const CUBIC_MM_PER_CUBIC_CM = 1000;

function areInRange(
  min: number,
  max: number,
  a: number,
  b: number,
  c: number,
): boolean {
  return a >= min && a <= max && b >= min && b <= max && c >= min && c <= max;
}

/** Measures triangles that arrive in batches, in constant memory. Coordinates are millimeters. */
export class SurfaceMeter {
  private readonly bounds = createEmptyBounds();
  private edgeHashSum = 0;
  private triangleCount = 0;
  private doubleArea = 0;
  private sixfoldVolume = 0;
  /** The apex of the tetrahedra: the first vertex, so that a distant mesh loses no precision. */
  private origin: Vector | null = null;

  /** Adds one or more triangles of nine coordinates each, in one loop that loads each coordinate once. */
  addTriangles(corners: Float32Array | Float64Array): void {
    this.origin ??= [corners[0], corners[1], corners[2]];
    const [originX, originY, originZ] = this.origin;

    const { minimum, maximum } = this.bounds;
    let doubleArea = 0;
    let sixfoldVolume = 0;
    let edgeHashSum = 0;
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

      const isInBounds =
        areInRange(minimum[0], maximum[0], ax, bx, cx) &&
        areInRange(minimum[1], maximum[1], ay, by, cy) &&
        areInRange(minimum[2], maximum[2], az, bz, cz);
      if (!isInBounds)
        growBounds(this.bounds, corners.subarray(offset, offset + 9));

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

      const edgesHash = hashTriangleEdges(
        hashVertex(ax, ay, az),
        hashVertex(bx, by, bz),
        hashVertex(cx, cy, cz),
      );
      edgeHashSum = (edgeHashSum + edgesHash) | 0;
    }
    this.edgeHashSum = (this.edgeHashSum + edgeHashSum) | 0;
    this.triangleCount += corners.length / 9;
    this.doubleArea += doubleArea;
    this.sixfoldVolume += sixfoldVolume;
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
}
