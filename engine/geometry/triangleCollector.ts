import type { Measurements } from '../../contracts/analysis';
import { ClusterGrid } from './clusterGrid';
import { BATCH_TRIANGLE_COUNT, SurfaceMeter } from './surfaceMeter';
import { ArrayBuilder } from '../io/arrayBuilder';
import { checkTriangleCount } from '../limits';

/** A surface of area A that is clustered with cells of size s keeps up to about 3.5A/s² triangles. */
const TRIANGLES_PER_CELL_AREA = 3.5;
/** Large flat triangles need fewer cells than their area suggests, so the grid starts this much finer. */
const INITIAL_REFINEMENT = 4;

/**
 * Measures every triangle of a stream and keeps them. Of more than maxKeptCount triangles, it keeps
 * a decimated mesh of at most a quarter of that.
 */
export class TriangleCollector {
  /** The caller writes nine coordinates per triangle here, then calls flushBatch. */
  readonly batch = new Float32Array(BATCH_TRIANGLE_COUNT * 9);
  private readonly meter = new SurfaceMeter();
  private readonly kept: ArrayBuilder<Float32Array>;
  /** The most triangles that kept holds at any time. */
  private readonly capacity: number;
  private readonly decimatedCount: number;
  private triangleCount = 0;
  private grid: ClusterGrid | null = null;

  /** expectedCount may be off by a factor of two. */
  constructor(
    private readonly expectedCount: number,
    maxKeptCount: number,
  ) {
    this.capacity =
      expectedCount > 2 * maxKeptCount ? maxKeptCount / 2 : maxKeptCount;
    this.decimatedCount = maxKeptCount / 4;
    this.kept = new ArrayBuilder(
      Float32Array,
      Math.min(expectedCount, this.capacity) * 9,
    );
  }

  get isDecimated(): boolean {
    return this.kept.length < this.triangleCount * 9;
  }

  flushBatch(coordinateCount: number): void {
    if (coordinateCount === 0) return;
    const { kept } = this;
    const corners = this.batch.subarray(0, coordinateCount);
    this.triangleCount += coordinateCount / 9;
    checkTriangleCount(this.triangleCount);
    this.meter.addTriangles(corners);
    if (this.capacity === 0) return;

    if (kept.length + coordinateCount > this.capacity * 9) this.decimateKept();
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
    if (this.isDecimated) this.decimateKept();
    return { positions: this.kept.finish(), measurements };
  }

  private decimateKept(): void {
    const { kept } = this;
    while (kept.length > this.decimatedCount * 9) {
      if (this.grid) this.grid.coarsen();
      else this.grid = this.createGrid();
      kept.length = this.grid.appendTriangles(
        kept.values.subarray(0, kept.length),
        kept.values,
        0,
      );
    }
  }

  /** Sizes the cells for the whole surface, extrapolating its area from the triangles so far. */
  private createGrid(): ClusterGrid {
    const { surfaceAreaMm2 } = this.meter.getMeasurements(1, false);
    const expectedAreaMm2 =
      (surfaceAreaMm2 ?? 0) *
      Math.max(this.expectedCount / this.triangleCount, 1);
    const cellSizeMm = Math.sqrt(
      (TRIANGLES_PER_CELL_AREA * expectedAreaMm2) / this.decimatedCount,
    );
    return new ClusterGrid(
      cellSizeMm / INITIAL_REFINEMENT,
      this.kept.values.subarray(0, 3),
      this.capacity,
    );
  }
}
