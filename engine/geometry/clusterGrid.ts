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
    let target = outputLength;
    for (let source = 0; source < corners.length; source += 9) {
      const cellA = this.hashCell(corners, source);
      const cellB = this.hashCell(corners, source + 3);
      const cellC = this.hashCell(corners, source + 6);
      if (cellA === cellB || cellB === cellC || cellA === cellC) continue;

      this.writeVertex(cellA, corners, source, output, target);
      this.writeVertex(cellB, corners, source + 3, output, target + 3);
      this.writeVertex(cellC, corners, source + 6, output, target + 6);
      target += 9;
    }
    return target;
  }

  private getCell(coordinate: number, axis: number): number {
    return (
      ((coordinate - this.origin[axis]) * this.cellsPerMm + this.originCell) | 0
    );
  }

  /** Cells that are near each other never share a hash; distant ones can. */
  private hashCell(points: Float32Array, offset: number): number {
    return (
      (Math.imul(this.getCell(points[offset], 0), 0x9e3779b1) +
        Math.imul(this.getCell(points[offset + 1], 1), 0x85ebca6b) +
        Math.imul(this.getCell(points[offset + 2], 2), 0xc2b2ae35)) |
      0
    );
  }

  private isSameCell(
    first: Float32Array,
    firstOffset: number,
    second: Float32Array,
    secondOffset: number,
  ): boolean {
    for (let axis = 0; axis < 3; axis++) {
      if (
        this.getCell(first[firstOffset + axis], axis) !==
        this.getCell(second[secondOffset + axis], axis)
      )
        return false;
    }
    return true;
  }

  /** Writes to output the first vertex of the cell that holds the corner at source. */
  private writeVertex(
    cellHash: number,
    corners: Float32Array,
    source: number,
    output: Float32Array,
    target: number,
  ): void {
    const { slots } = this;
    let slot = cellHash >>> this.hashShift;
    while (
      slots[slot] !== EMPTY_SLOT &&
      !this.isSameCell(output, slots[slot], corners, source)
    ) {
      slot = (slot + 1) & (slots.length - 1);
    }
    const isNewCell = slots[slot] === EMPTY_SLOT;
    const vertices = isNewCell ? corners : output;
    const offset = isNewCell ? source : slots[slot];
    output[target] = vertices[offset];
    output[target + 1] = vertices[offset + 1];
    output[target + 2] = vertices[offset + 2];
    if (isNewCell) slots[slot] = target;
  }
}
