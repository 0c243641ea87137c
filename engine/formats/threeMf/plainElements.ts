// The fast path for the two forms that nearly every exporter writes:
//   <vertex x="1" y="2" z="3"/>    <triangle v1="0" v2="1" v3="2"/>
// Their fixed text is compared four bytes at a time. Each function stops before the first element
// that differs or is incomplete, and leaves it to the ElementTokenizer.
import type { ArrayBuilder } from '../../io/arrayBuilder';
import { packAscii, type ByteScanner } from '../../io/byteScanner';

const MIN_VERTEX_SIZE = '<vertex x="0" y="0" z="0"/>'.length;
const MIN_TRIANGLE_SIZE = '<triangle v1="0" v2="0" v3="0"/>'.length;

/** A text of four to eight bytes, as its first and its last four. */
interface Literal {
  head: number;
  tail: number;
  size: number;
}

function createLiteral(text: string): Literal {
  return {
    head: packAscii(text.slice(0, 4)),
    tail: packAscii(text.slice(-4)),
    size: text.length,
  };
}

const VERTEX_TAG = createLiteral('<vertex');
const X_START = createLiteral(' x="');
const Y_START = createLiteral('" y="');
const Z_START = createLiteral('" z="');
const TRIANGLE_TAG = createLiteral('<triangl');
const V1_START = createLiteral('e v1="');
const V2_START = createLiteral('" v2="');
const V3_START = createLiteral('" v3="');
const SPACED_END = packAscii('" />');
const TIGHT_END = packAscii('"/>\0');

function skipLiteral(
  scanner: ByteScanner,
  { head, tail, size }: Literal,
): boolean {
  const { view, offset } = scanner;
  scanner.offset = offset + size;
  return (
    view.getInt32(offset, true) === head &&
    view.getInt32(offset + size - 4, true) === tail
  );
}

function skipElementEnd(scanner: ByteScanner): boolean {
  const word = scanner.view.getInt32(scanner.offset, true);
  scanner.offset += word === SPACED_END ? 4 : 3;
  return word === SPACED_END || (word & 0xffffff) === TIGHT_END;
}

export function scanPlainVertices(
  scanner: ByteScanner,
  positions: ArrayBuilder<Float32Array>,
): void {
  positions.reserve(
    3 * Math.ceil((scanner.end - scanner.offset) / MIN_VERTEX_SIZE),
  );
  const { values } = positions;
  let { length } = positions;
  let elementStart;
  for (;;) {
    scanner.skipWhitespace();
    elementStart = scanner.offset;
    if (!skipLiteral(scanner, VERTEX_TAG) || !skipLiteral(scanner, X_START))
      break;
    const x = scanner.readNumber();
    if (!skipLiteral(scanner, Y_START)) break;
    const y = scanner.readNumber();
    if (!skipLiteral(scanner, Z_START)) break;
    const z = scanner.readNumber();
    if (!skipElementEnd(scanner) || Number.isNaN(x + y + z)) break;
    values[length++] = x;
    values[length++] = y;
    values[length++] = z;
  }
  scanner.offset = elementStart;
  positions.length = length;
}

export function scanPlainTriangles(
  scanner: ByteScanner,
  indices: ArrayBuilder<Uint32Array>,
  vertexCount: number,
): void {
  indices.reserve(
    3 * Math.ceil((scanner.end - scanner.offset) / MIN_TRIANGLE_SIZE),
  );
  const { values } = indices;
  let { length } = indices;
  let elementStart;
  for (;;) {
    scanner.skipWhitespace();
    elementStart = scanner.offset;
    if (!skipLiteral(scanner, TRIANGLE_TAG) || !skipLiteral(scanner, V1_START))
      break;
    const v1 = scanner.readInteger();
    if (!skipLiteral(scanner, V2_START)) break;
    const v2 = scanner.readInteger();
    if (!skipLiteral(scanner, V3_START)) break;
    const v3 = scanner.readInteger();
    if (
      !skipElementEnd(scanner) ||
      (v1 | v2 | v3) < 0 ||
      Math.max(v1, v2, v3) >= vertexCount
    )
      break;
    values[length++] = v1;
    values[length++] = v2;
    values[length++] = v3;
  }
  scanner.offset = elementStart;
  indices.length = length;
}
