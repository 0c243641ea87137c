// A surface is closed when every directed edge has its reverse. Each edge gets a hash that changes
// sign with its direction, so the sum over a closed surface is 0 and no edge map is needed. The sum
// over an open surface is 0 with a probability of about 2⁻³¹.

/** Adding this rounds away the residue, such as 5e-16, that CAD programs write for 0 in some facets. */
const ROUNDING_OFFSET = 2 ** 16;

// Arbitrary digits. A known constant would not do: a part that is turned by 45° has coordinates that
// are multiples of √2, and their products with √2 all have the fraction 0.
const X_WEIGHT = 2.7593018462371;
const Y_WEIGHT = 3.0947265183549;
const Z_WEIGHT = 1.3729540867213;

function mixBits(value: number): number {
  const product = Math.imul(value, 0x85ebca6b);
  return product ^ (product >>> 15);
}

/**
 * Hashes the vertex's projection onto an arbitrary direction, which no two vertices share in
 * practice. The first 32 bits of its fraction tell apart vertices a billionth of a millimeter apart.
 */
export function hashVertex(x: number, y: number, z: number): number {
  const projection =
    (x + ROUNDING_OFFSET) * X_WEIGHT +
    (y + ROUNDING_OFFSET) * Y_WEIGHT +
    (z + ROUNDING_OFFSET) * Z_WEIGHT;
  return mixBits((projection * 2 ** 32) | 0);
}

/**
 * Returns the sum, modulo 2³², of the hashes of the edges between three vertex hashes. The edge from
 * a to b has the hash a·mix(b) − b·mix(a); the three together factor into two products.
 */
export function hashTriangleEdges(a: number, b: number, c: number): number {
  const mixedA = mixBits(a);
  return (
    (Math.imul(b - a, mixBits(c) - mixedA) -
      Math.imul(c - a, mixBits(b) - mixedA)) |
    0
  );
}
