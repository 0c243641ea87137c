/** A power of two above the 6 million corners of the largest preview. */
const SLOT_COUNT = 2 ** 23;
const EMPTY_SLOT = -1;

/**
 * Decimates a stream of triangles by vertex clustering: each vertex moves onto the first vertex in
 * its grid cell, and triangles that collapse are dropped. Unlike meshoptimizer, it never needs the
 * whole mesh in memory.
 */
export class ClusterGrid {
  /** An open-addressing table from a cell to the offset in output of its first vertex. */
  private readonly slots = new Int32Array(SLOT_COUNT);
  private readonly origin = new Float32Array(3);
  private readonly cells = new Int32Array(9);
  private cellsPerMm = 0;

  /** Empties the grid, and centers a cell on origin. */
  reset(cellSizeMm: number, origin: Float32Array): void {
    this.cellsPerMm = 1 / cellSizeMm;
    this.origin.set(origin);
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
      Math.floor((coordinate - this.origin[axis]) * this.cellsPerMm + 0.5) | 0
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
    for (let slot = hash >>> 9; ; slot = (slot + 1) % SLOT_COUNT) {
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
