import { ModelFormatError } from '../../../contracts/analysis';
import { ByteScanner, isWhitespace, packAscii } from '../../io/byteScanner';
import type { ByteSource } from '../../io/byteSource';
import { createSingleMeshModel, type Model } from '../../model';
import { TriangleCollector } from './triangleCollector';

const TYPICAL_FACET_SIZE = 200;
const SPACE = 0x20;

// A keyword is recognized by its first four letters, in either case.
const LOWERCASE_BITS = 0x20202020;
const OUTER = packAscii('oute');
const LOOP = packAscii('loop');
const VERTEX = packAscii('vert');
const END_LOOP = packAscii('endl');
const END_FACET = packAscii('endf');
const END_SOLID = packAscii('ends');

/** Reads the vertices between `outer loop` and `endloop`, and ignores names, normals and other words. */
class AsciiStlParser {
  /** True when `endsolid` follows the last vertex. */
  isSolidEnded = false;
  /** The vertices read in the open loop, or -1 outside a loop. */
  private loopVertexCount = -1;
  private previousKeyword = 0;
  private batchLength = 0;

  constructor(
    private readonly scanner: ByteScanner,
    private readonly collector: TriangleCollector,
  ) {}

  parseWindow(): void {
    const { scanner } = this;
    const { bytes, view, end, isLastWindow } = scanner;
    let { offset } = scanner;
    while (offset < end) {
      while (isWhitespace(bytes[offset])) offset++;
      const start = offset;
      do offset++;
      while (bytes[offset] > SPACE);
      if (offset >= end && !isLastWindow) {
        scanner.offset = start;
        return;
      }

      const keyword = view.getInt32(start, true) | LOWERCASE_BITS;
      if (keyword === VERTEX && this.loopVertexCount >= 0) {
        scanner.offset = offset;
        if (!this.readVertex(start)) {
          scanner.offset = start;
          return;
        }
        offset = scanner.offset;
      } else if (keyword === LOOP && this.previousKeyword === OUTER) {
        this.closeLoop();
        this.loopVertexCount = 0;
      } else if (
        keyword === END_LOOP ||
        keyword === END_FACET ||
        keyword === END_SOLID
      ) {
        this.closeLoop();
        if (keyword === END_SOLID) this.isSolidEnded = true;
      }
      this.previousKeyword = keyword;
    }
    scanner.offset = end;
  }

  finish(): void {
    if (this.loopVertexCount > 0) {
      throw new ModelFormatError(
        'truncatedFile',
        'The file ends inside a facet',
      );
    }
    this.collector.flushBatch(this.batchLength);
  }

  /** Returns false when the vertex continues in the next window. */
  private readVertex(start: number): boolean {
    const { scanner } = this;
    const { batch } = this.collector;
    const target = this.batchLength + 3 * this.loopVertexCount;
    for (let axis = 0; axis < 3; axis++) {
      scanner.skipWhitespace();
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
        !isWhitespace(scanner.bytes[scanner.offset])
      ) {
        throw new ModelFormatError(
          'damagedFile',
          `Expected three numbers in ${scanner.quoteText(start)}`,
        );
      }
      batch[target + axis] = coordinate;
    }
    this.loopVertexCount += 1;
    this.isSolidEnded = false;
    return true;
  }

  private closeLoop(): void {
    const vertexCount = this.loopVertexCount;
    this.loopVertexCount = -1;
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
