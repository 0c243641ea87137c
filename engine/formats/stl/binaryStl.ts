import { ModelFormatError } from '../../../contracts/analysis';
import { ByteScanner } from '../../io/byteScanner';
import { readBytes, type ByteSource } from '../../io/byteSource';
import { checkTriangleCount } from '../../limits';
import { createSingleMeshModel, type Model } from '../../model';
import { getFacetColors } from './facetColors';
import { TriangleCollector } from './triangleCollector';

const COUNT_OFFSET = 80;
const HEADER_SIZE = 84;
const FACET_SIZE = 50;
const FIRST_VERTEX_OFFSET = 12;
const ATTRIBUTE_OFFSET = 48;
/** More surplus than this after the declared facets means that the file is not an STL. */
const MAX_TRAILER_SIZE = 2 ** 16;
/** A larger declared count is arbitrary bytes, not the count of an interrupted download. */
const MAX_PLAUSIBLE_COUNT = 100_000_000;

function getFileSize(triangleCount: number): number {
  return HEADER_SIZE + triangleCount * FACET_SIZE;
}

function getDeclaredCount(head: Uint8Array): number {
  return new DataView(head.buffer, head.byteOffset).getUint32(
    COUNT_OFFSET,
    true,
  );
}

export function hasExactBinarySize(
  head: Uint8Array,
  fileSize: number,
): boolean {
  return (
    head.length >= HEADER_SIZE &&
    getFileSize(getDeclaredCount(head)) === fileSize
  );
}

function createSizeError(
  declaredCount: number,
  fileSize: number,
): ModelFormatError {
  const expectedSize = getFileSize(declaredCount);
  const isTruncated =
    expectedSize > fileSize && declaredCount <= MAX_PLAUSIBLE_COUNT;
  return new ModelFormatError(
    isTruncated ? 'truncatedFile' : 'wrongFormat',
    `triangleCount ${declaredCount} needs ${expectedSize} bytes, fileSize is ${fileSize}`,
  );
}

/** Exporters write 0 or a wrong count, and others append padding, so the file's size decides where it can. */
async function resolveTriangleCount(
  source: ByteSource,
  declaredCount: number,
): Promise<number> {
  const declaredSize = getFileSize(declaredCount);
  const surplusSize = source.fileSize - declaredSize;
  const storedCount = (source.fileSize - HEADER_SIZE) / FACET_SIZE;
  if (Number.isInteger(storedCount)) {
    if (surplusSize <= 0) return storedCount;
    const surplus = await readBytes(
      source,
      declaredSize,
      declaredSize + FACET_SIZE,
    );
    const isPadding = surplus.every(byte => byte === surplus[0]);
    return isPadding ? declaredCount : storedCount;
  }
  const maxSurplusSize = declaredCount === 0 ? FACET_SIZE : MAX_TRAILER_SIZE;
  if (surplusSize < 0 || surplusSize > maxSurplusSize)
    throw createSizeError(declaredCount, source.fileSize);
  return declaredCount;
}

/** Copies facetCount facets from the scanner to the start of batch and of attributes. */
function readFacets(
  scanner: ByteScanner,
  facetCount: number,
  batch: Float32Array,
  attributes: Uint16Array,
): void {
  const { view } = scanner;
  let { offset } = scanner;
  for (let facet = 0; facet < facetCount; facet++, offset += FACET_SIZE) {
    for (let vertex = 0; vertex < 3; vertex++) {
      const source = offset + FIRST_VERTEX_OFFSET + 12 * vertex;
      const target = 9 * facet + 3 * vertex;
      batch[target] = view.getFloat32(source, true);
      batch[target + 1] = view.getFloat32(source + 4, true);
      batch[target + 2] = view.getFloat32(source + 8, true);
    }
    attributes[facet] = view.getUint16(offset + ATTRIBUTE_OFFSET, true);
  }
  scanner.offset = offset;
}

export async function readBinaryStl(
  source: ByteSource,
  head: Uint8Array,
  maxKeptCount: number,
): Promise<Model> {
  if (source.fileSize < HEADER_SIZE) {
    throw new ModelFormatError(
      'truncatedFile',
      `fileSize ${source.fileSize} is less than the ${HEADER_SIZE}-byte header`,
    );
  }
  const declaredCount = getDeclaredCount(head);
  const triangleCount = await resolveTriangleCount(source, declaredCount);
  checkTriangleCount(triangleCount);

  const collector = new TriangleCollector(triangleCount, maxKeptCount);
  const attributes = new Uint16Array(triangleCount);
  const scanner = new ByteScanner();
  let readCount = 0;
  await scanner.scanChunks(
    source.readChunks(HEADER_SIZE, getFileSize(triangleCount)),
    () => {
      while (scanner.end - scanner.offset >= FACET_SIZE) {
        const availableCount = Math.floor(
          (scanner.end - scanner.offset) / FACET_SIZE,
        );
        const facetCount = Math.min(availableCount, collector.batch.length / 9);
        readFacets(
          scanner,
          facetCount,
          collector.batch,
          attributes.subarray(readCount),
        );
        collector.flushBatch(facetCount * 9);
        readCount += facetCount;
      }
    },
  );

  const isShort = triangleCount < declaredCount;
  if (isShort && triangleCount === 0)
    throw createSizeError(declaredCount, source.fileSize);
  const { positions, measurements } = collector.finish();
  // Only a closed surface shows that the count is wrong, rather than the file cut between two facets.
  if (isShort && !measurements.isClosed)
    throw createSizeError(declaredCount, source.fileSize);

  const colors = collector.isDecimated
    ? {}
    : getFacetColors(head.subarray(0, COUNT_OFFSET), attributes);
  return {
    ...createSingleMeshModel({
      primitive: 'triangles',
      positions,
      indices: null,
      ...colors,
    }),
    measurements,
  };
}
