import { ModelFormatError } from '../../../contracts/analysis';
import { ByteScanner, packAscii } from '../../io/byteScanner';
import type { ByteSource } from '../../io/byteSource';
import { createSingleMeshModel, type Model } from '../../model';
import { TriangleCollector } from '../../geometry/triangleCollector';

const TYPICAL_FACET_SIZE = 200;
const LINE_FEED = 0x0a;
const CARRIAGE_RETURN = 0x0d;
const NUMBER_SIGN = 0x23;

// A keyword is recognized by its first four letters, in either case.
const LOWERCASE_BITS = 0x20202020;
const FACET = packAscii('face');
const NORMAL = packAscii('norm');
const OUTER = packAscii('oute');
const LOOP = packAscii('loop');
const VERTEX = packAscii('vert');
const SOLID = packAscii('soli');
const END_SOLID = packAscii('ends');
const END_PREFIX = packAscii('end\0');
const PREFIX_MASK = 0xffffff;

/** True for visible ASCII. Every other byte separates words, such as NUL and a no-break space. */
function isWordByte(byte: number): boolean {
  return (byte - 0x21) >>> 0 < 0x5e;
}

function findWordStart({ bytes, end }: ByteScanner, from: number): number {
  let offset = from;
  while (offset < end && !isWordByte(bytes[offset])) offset++;
  return offset;
}

/** A comment, from # to the end of its line, counts as one word. */
function findWordEnd({ bytes, end }: ByteScanner, start: number): number {
  let offset = start;
  if (bytes[start] === NUMBER_SIGN) {
    while (
      offset < end &&
      bytes[offset] !== LINE_FEED &&
      bytes[offset] !== CARRIAGE_RETURN
    )
      offset++;
  } else {
    while (isWordByte(bytes[offset])) offset++;
  }
  return offset;
}

/** Reads the vertices of each facet, and ignores names, normals and other words. */
class AsciiStlParser {
  /** True when `endsolid` or `end solid` follows the last vertex. */
  isSolidEnded = false;
  /** The vertices read in the open facet, or -1 outside a facet. */
  private facetVertexCount = -1;
  private previousKeyword = 0;
  private batchLength = 0;

  constructor(
    private readonly scanner: ByteScanner,
    private readonly collector: TriangleCollector,
  ) {}

  parseWindow(): void {
    const { scanner } = this;
    const { view, end, isLastWindow } = scanner;
    let { offset } = scanner;
    while (offset < end) {
      const start = findWordStart(scanner, offset);
      offset = findWordEnd(scanner, start);
      if (offset >= end && !isLastWindow) {
        scanner.offset = start;
        return;
      }

      const keyword = view.getInt32(start, true) | LOWERCASE_BITS;
      if (keyword === VERTEX && this.facetVertexCount >= 0) {
        scanner.offset = offset;
        if (!this.readVertex(start)) {
          scanner.offset = start;
          return;
        }
        offset = scanner.offset;
      } else {
        this.readKeyword(keyword);
      }
    }
    scanner.offset = end;
  }

  finish(): void {
    if (this.facetVertexCount > 0) {
      throw new ModelFormatError(
        'truncatedFile',
        'The file ends inside a facet',
      );
    }
    this.collector.flushBatch(this.batchLength);
  }

  private readKeyword(keyword: number): void {
    const previous = this.previousKeyword;
    if (
      (previous === FACET && keyword === NORMAL) ||
      (previous === OUTER && keyword === LOOP)
    ) {
      this.closeFacet();
      this.facetVertexCount = 0;
    } else if ((keyword & PREFIX_MASK) === END_PREFIX) {
      this.closeFacet();
    }
    if (keyword === END_SOLID || keyword === SOLID) this.isSolidEnded = true;
    this.previousKeyword = keyword;
  }

  /** Returns false when the vertex continues in the next window. */
  private readVertex(start: number): boolean {
    const { scanner } = this;
    const { batch } = this.collector;
    const target = this.batchLength + 3 * this.facetVertexCount;
    for (let axis = 0; axis < 3; axis++) {
      scanner.offset = findWordStart(scanner, scanner.offset);
      const coordinate = scanner.readNumber();
      if (scanner.offset >= scanner.end) {
        if (!scanner.isLastWindow) return false;
        throw new ModelFormatError(
          'truncatedFile',
          'The file ends inside a vertex',
        );
      }
      if (
        Number.isNaN(coordinate) ||
        isWordByte(scanner.bytes[scanner.offset])
      ) {
        throw new ModelFormatError(
          'damagedFile',
          `Expected three numbers in ${scanner.quoteText(start)}`,
        );
      }
      batch[target + axis] = coordinate;
    }
    this.facetVertexCount += 1;
    this.isSolidEnded = false;
    return true;
  }

  private closeFacet(): void {
    const vertexCount = this.facetVertexCount;
    this.facetVertexCount = -1;
    if (vertexCount <= 0) return;
    if (vertexCount !== 3) {
      throw new ModelFormatError(
        'damagedFile',
        `A facet has ${vertexCount} vertices, expected 3`,
      );
    }
    this.batchLength += 9;
    if (this.batchLength === this.collector.batch.length) {
      this.collector.flushBatch(this.batchLength);
      this.batchLength = 0;
    }
  }
}

export async function readAsciiStl(
  source: ByteSource,
  maxKeptCount: number,
): Promise<Model> {
  const collector = new TriangleCollector(
    Math.ceil(source.fileSize / TYPICAL_FACET_SIZE),
    maxKeptCount,
  );
  const scanner = new ByteScanner();
  const parser = new AsciiStlParser(scanner, collector);
  await scanner.scanChunks(source.readChunks(0, source.fileSize), () =>
    parser.parseWindow(),
  );
  parser.finish();

  const { positions, measurements } = collector.finish();
  // Some exporters omit endsolid; only a closed surface shows that no facet is missing.
  if (!parser.isSolidEnded && !measurements.isClosed) {
    throw new ModelFormatError(
      'truncatedFile',
      'The file ends without endsolid, and its surface is open',
    );
  }
  return {
    ...createSingleMeshModel({
      primitive: 'triangles',
      positions,
      indices: null,
    }),
    measurements,
  };
}
