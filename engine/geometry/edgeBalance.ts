const NEGATIVE_ZERO_BITS = 0x80000000 | 0;

function mixBits(value: number, multiplier: number): number {
  const product = Math.imul(value ^ (value >>> 16), multiplier);
  return product ^ (product >>> 15);
}

function getCoordinateBits(bits: Int32Array, index: number): number {
  const value = bits[index];
  return value === NEGATIVE_ZERO_BITS ? 0 : value;
}

/** Writes two independent 32-bit hashes of each vertex, with -0 equal to 0. */
function hashVertices(corners: Float32Array, hashes: Int32Array): void {
  const bits = new Int32Array(
    corners.buffer,
    corners.byteOffset,
    corners.length,
  );
  for (let source = 0, target = 0; source < bits.length; source += 3) {
    const x = getCoordinateBits(bits, source);
    const y = getCoordinateBits(bits, source + 1);
    const z = getCoordinateBits(bits, source + 2);
    hashes[target++] = hashCoordinates(x, y, z, 0x85ebca6b);
    hashes[target++] = hashCoordinates(z, y, x, 0x7feb352d);
  }
}

function hashCoordinates(
  first: number,
  second: number,
  third: number,
  multiplier: number,
): number {
  const hash = mixBits(
    mixBits(first ^ multiplier, multiplier) + second,
    multiplier,
  );
  return mixBits(hash + third, multiplier);
}

/**
 * Tests that every directed edge has its reverse, without an edge map. With two hashes (p, q) per
 * vertex, the edge from a to b adds p(a)·q(b) − p(b)·q(a), which its reverse cancels exactly.
 */
export class EdgeBalance {
  private hashes = new Int32Array(0);
  private lowSum = 0;
  private highSum = 0;

  get isClosed(): boolean {
    return this.lowSum === 0 && this.highSum === 0;
  }

  /** Adds triangles of nine coordinates each. */
  addTriangles(corners: Float32Array): void {
    const hashCount = (corners.length / 3) * 2;
    if (this.hashes.length < hashCount) this.hashes = new Int32Array(hashCount);
    hashVertices(corners, this.hashes);

    const { hashes } = this;
    let { lowSum, highSum } = this;
    for (let offset = 0; offset < hashCount; offset += 6) {
      lowSum = (lowSum + sumEdgeTerms(hashes, offset, 0)) | 0;
      highSum = (highSum + sumEdgeTerms(hashes, offset, 8)) | 0;
    }
    this.lowSum = lowSum;
    this.highSum = highSum;
  }
}

/** Returns the terms of a triangle's three edges modulo 2³², factored into two products. Each shift gives an independent sum. */
function sumEdgeTerms(
  hashes: Int32Array,
  offset: number,
  shift: number,
): number {
  const pa = hashes[offset] >> shift;
  const qa = hashes[offset + 1] >> shift;
  const pb = hashes[offset + 2] >> shift;
  const qb = hashes[offset + 3] >> shift;
  const pc = hashes[offset + 4] >> shift;
  const qc = hashes[offset + 5] >> shift;
  return Math.imul(pb - pa, qc - qa) - Math.imul(pc - pa, qb - qa);
}
