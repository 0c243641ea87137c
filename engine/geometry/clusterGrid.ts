const EMPTY_SLOT = -1;
/** Alternating bits keep the origin a third of a cell from a boundary, however often the cells double. */
const INITIAL_ORIGIN_CELL = 0x55555555;

/**
 * Decimates a stream of triangles by vertex clustering: each vertex moves onto the first vertex in
 * its grid cell, and triangles that collapse are dropped. Unlike meshoptimizer, it never needs the
 * whole mesh in memory.
 */
export class ClusterGrid {
  /** An open-addressing table from a cell to the offset in output of its first vertex. */
  private readonly slots: Int32Array;
  private readonly hashShift: number;
  private readonly origin: Float32Array;
  private readonly cells = new Int32Array(9);
  private cellsPerMm: number;
  private originCell = INITIAL_ORIGIN_CELL;

  /** origin is any point of the mesh, and maxTriangleCount the most that output will hold. */
  constructor(
    cellSizeMm: number,
    origin: Float32Array,
    maxTriangleCount: number,
  ) {
    this.hashShift = Math.clz32(3 * maxTriangleCount);
    this.slots = new Int32Array(2 ** (32 - this.hashShift)).fill(EMPTY_SLOT);
    this.origin = origin.slice();
    this.cellsPerMm = cellSizeMm > 0 ? 1 / cellSizeMm : 0;
  }

  /**
   * Empties the grid and doubles its cells. Each new cell is eight whole old ones, so triangles
   * that were clustered before still meet those that arrive later.
   */
  coarsen(): void {
    this.cellsPerMm /= 2;
    this.originCell /= 2;
    this.slots.fill(EMPTY_SLOT);
  }

  /**
   * Writes the triangles of corners that survive to output at outputLength, and returns the new
   * length. corners may be output itself, with outputLength 0.
   */
  appendTriangles(
    corners: Float32Array,
    output: Float32Array,
    outputLength: number,
  ): number {
    const { cells } = this;
    let target = outputLength;
    for (let source = 0; source < corners.length; source += 9) {
      for (let index = 0; index < 9; index++) {
        cells[index] = this.getCell(corners[source + index], index % 3);
      }
      if (
        this.isSameCell(0, 3) ||
        this.isSameCell(3, 6) ||
        this.isSameCell(0, 6)
      )
        continue;

      for (let corner = 0; corner < 9; corner += 3, target += 3) {
        const slot = this.findSlot(corner, output);
        const isNewCell = this.slots[slot] === EMPTY_SLOT;
        if (isNewCell) this.slots[slot] = target;
        for (let axis = 0; axis < 3; axis++) {
          output[target + axis] = isNewCell
            ? corners[source + corner + axis]
            : output[this.slots[slot] + axis];
        }
      }
    }
    return target;
  }

  private getCell(coordinate: number, axis: number): number {
    return (
      Math.floor(
        (coordinate - this.origin[axis]) * this.cellsPerMm + this.originCell,
      ) | 0
    );
  }

  private isSameCell(first: number, second: number): boolean {
    const { cells } = this;
    return (
      cells[first] === cells[second] &&
      cells[first + 1] === cells[second + 1] &&
      cells[first + 2] === cells[second + 2]
    );
  }

  /** Returns the slot that holds the corner's cell, or the empty slot where it belongs. */
  private findSlot(corner: number, output: Float32Array): number {
    const x = this.cells[corner];
    const y = this.cells[corner + 1];
    const z = this.cells[corner + 2];
    const hash =
      Math.imul(x, 0x9e3779b1) +
      Math.imul(y, 0x85ebca6b) +
      Math.imul(z, 0xc2b2ae35);
    for (
      let slot = hash >>> this.hashShift;
      ;
      slot = (slot + 1) & (this.slots.length - 1)
    ) {
      const offset = this.slots[slot];
      if (
        offset === EMPTY_SLOT ||
        (this.getCell(output[offset], 0) === x &&
          this.getCell(output[offset + 1], 1) === y &&
          this.getCell(output[offset + 2], 2) === z)
      ) {
        return slot;
      }
    }
  }
}
