import type { Measurements } from '../../../contracts/analysis';
import { ClusterGrid } from '../../geometry/clusterGrid';
import {
  BATCH_TRIANGLE_COUNT,
  SurfaceMeter,
} from '../../geometry/surfaceMeter';
import { ArrayBuilder } from '../../io/arrayBuilder';
import { checkTriangleCount } from '../../limits';

/** A surface of area A that is clustered with cells of size s keeps about 3A/s² triangles. */
const TRIANGLES_PER_CELL_AREA = 3;

/** Measures every triangle of a stream, and keeps them, decimated once there are more than maxKeptCount. */
export class TriangleCollector {
  /** The parser writes nine coordinates per triangle here, then calls flushBatch. */
  readonly batch = new Float32Array(BATCH_TRIANGLE_COUNT * 9);
  private readonly meter = new SurfaceMeter();
  private readonly kept: ArrayBuilder<Float32Array>;
  private triangleCount = 0;
  private grid: ClusterGrid | null = null;

  constructor(
    expectedCount: number,
    private readonly maxKeptCount: number,
  ) {
    this.kept = new ArrayBuilder(
      Float32Array,
      Math.min(expectedCount, maxKeptCount) * 9,
    );
  }

  get isDecimated(): boolean {
    return this.grid !== null;
  }

  flushBatch(coordinateCount: number): void {
    if (coordinateCount === 0) return;
    const { kept } = this;
    const corners = this.batch.subarray(0, coordinateCount);
    this.triangleCount += coordinateCount / 9;
    checkTriangleCount(this.triangleCount);
    this.meter.addTriangles(corners);

    if (kept.length + coordinateCount > this.maxKeptCount * 9)
      this.decimateKept();
    kept.reserve(coordinateCount);
    if (this.grid) {
      kept.length = this.grid.appendTriangles(
        corners,
        kept.values,
        kept.length,
      );
    } else {
      kept.values.set(corners, kept.length);
      kept.length += coordinateCount;
    }
  }

  finish(): { positions: Float32Array; measurements: Measurements } {
    const measurements = this.meter.getMeasurements(1, false);
    if (this.grid && this.kept.length > (this.maxKeptCount * 9) / 2)
      this.decimateKept();
    return { positions: this.kept.finish(), measurements };
  }

  /** Coarsens the grid until the kept triangles fill at most half of maxKeptCount. */
  private decimateKept(): void {
    const { kept, maxKeptCount } = this;
    this.grid ??= this.createGrid();
    do {
      this.grid.coarsen();
      kept.length = this.grid.appendTriangles(
        kept.values.subarray(0, kept.length),
        kept.values,
        0,
      );
    } while (kept.length > (maxKeptCount * 9) / 2);
  }

  /** Returns a grid whose cells are as fine as the triangles so far. */
  private createGrid(): ClusterGrid {
    const areaMm2 = this.meter.getMeasurements(1, false).surfaceAreaMm2 ?? 0;
    const cellSizeMm = Math.sqrt(
      (TRIANGLES_PER_CELL_AREA * areaMm2) / this.maxKeptCount,
    );
    return new ClusterGrid(
      cellSizeMm,
      this.kept.values.subarray(0, 3),
      this.maxKeptCount,
    );
  }
}
