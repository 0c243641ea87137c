// A surface is closed when every directed edge has its reverse. Each edge gets a hash that changes
// sign with its direction, so the sum over a closed surface is 0 and no edge map is needed. The sum
// over an open surface is 0 with a probability of about 2⁻³¹.

/** Adding this rounds away the residue, such as 5e-16, that CAD programs write for 0 in some facets. */
const ROUNDING_OFFSET = 2 ** 16;

function mixBits(value: number): number {
  const product = Math.imul(value, 0x85ebca6b);
  return product ^ (product >>> 15);
}

/**
 * Hashes the vertex's projection onto an irrational direction, which no two vertices share in
 * practice. The first 32 bits of its fraction tell apart vertices a billionth of a millimeter apart.
 */
function hashVertex(x: number, y: number, z: number): number {
  const projection =
    (x + ROUNDING_OFFSET) * Math.E +
    (y + ROUNDING_OFFSET) * Math.PI +
    (z + ROUNDING_OFFSET) * Math.SQRT2;
  return mixBits((projection * 2 ** 32) | 0);
}

/**
 * Returns the sum, modulo 2³², of the hashes of the edges between three vertex hashes. The edge from
 * a to b has the hash a·mix(b) − b·mix(a); the three together factor into two products.
 */
function hashTriangleEdges(a: number, b: number, c: number): number {
  const mixedA = mixBits(a);
  return (
    (Math.imul(b - a, mixBits(c) - mixedA) -
      Math.imul(c - a, mixBits(b) - mixedA)) |
    0
  );
}

/** Returns the sum, modulo 2³², of the edge hashes of triangles with nine coordinates each. */
export function sumEdgeHashes(corners: Float32Array | Float64Array): number {
  let sum = 0;
  for (let offset = 0; offset < corners.length; offset += 9) {
    const edgesHash = hashTriangleEdges(
      hashVertex(corners[offset], corners[offset + 1], corners[offset + 2]),
      hashVertex(corners[offset + 3], corners[offset + 4], corners[offset + 5]),
      hashVertex(corners[offset + 6], corners[offset + 7], corners[offset + 8]),
    );
    sum = (sum + edgesHash) | 0;
  }
  return sum;
}
