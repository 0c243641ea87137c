import { ModelFormatError } from '../../../contracts/analysis';
import { BATCH_TRIANGLE_COUNT } from '../../geometry/surfaceMeter';
import { readBytes, type ByteSource } from '../../io/byteSource';
import { checkTriangleCount } from '../../limits';
import { createSingleMeshModel, type Model } from '../../model';
import { getFacetColors } from './facetColors';
import { TriangleCollector } from '../../geometry/triangleCollector';

const COUNT_OFFSET = 80;
const HEADER_SIZE = 84;
const FACET_SIZE = 50;
const ATTRIBUTE_SIZE = 2;
const FIRST_VERTEX_OFFSET = 12;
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
  if (surplusSize >= FACET_SIZE) {
    const surplus = await readBytes(
      source,
      declaredSize,
      declaredSize + FACET_SIZE,
    );
    const isPadding = surplus.every(byte => byte === surplus[0]);
    if (isPadding) return declaredCount;
  }
  if (Number.isInteger(storedCount)) return storedCount;

  const maxSurplusSize = declaredCount === 0 ? FACET_SIZE : MAX_TRAILER_SIZE;
  if (surplusSize < -ATTRIBUTE_SIZE || surplusSize > maxSurplusSize)
    throw createSizeError(declaredCount, source.fileSize);
  return declaredCount;
}

/** Regroups chunks so that each holds whole facets, copying only a facet that spans two. */
async function* alignToFacets(
  chunks: AsyncIterable<Uint8Array>,
): AsyncIterable<Uint8Array> {
  const splitFacet = new Uint8Array(FACET_SIZE);
  let splitSize = 0;
  for await (const chunk of chunks) {
    const start = Math.min((FACET_SIZE - splitSize) % FACET_SIZE, chunk.length);
    splitFacet.set(chunk.subarray(0, start), splitSize);
    splitSize += start;
    if (splitSize === FACET_SIZE) yield splitFacet;
    else if (splitSize > 0) continue;

    splitSize = (chunk.length - start) % FACET_SIZE;
    yield chunk.subarray(start, chunk.length - splitSize);
    splitFacet.set(chunk.subarray(chunk.length - splitSize));
  }
  // Some exporters omit the last facet's attribute.
  if (splitSize > 0) yield splitFacet.fill(0, splitSize);
}

/** Copies the coordinates of facets to the start of batch, and their attributes to the start of attributes. */
function copyFacets(
  facets: Uint8Array,
  batch: Float32Array,
  attributes: Uint16Array,
): void {
  const view = new DataView(facets.buffer, facets.byteOffset, facets.length);
  const facetCount = facets.length / FACET_SIZE;
  for (let facet = 0; facet < facetCount; facet++) {
    const source = facet * FACET_SIZE + FIRST_VERTEX_OFFSET;
    const target = facet * 9;
    batch[target] = view.getFloat32(source, true);
    batch[target + 1] = view.getFloat32(source + 4, true);
    batch[target + 2] = view.getFloat32(source + 8, true);
    batch[target + 3] = view.getFloat32(source + 12, true);
    batch[target + 4] = view.getFloat32(source + 16, true);
    batch[target + 5] = view.getFloat32(source + 20, true);
    batch[target + 6] = view.getFloat32(source + 24, true);
    batch[target + 7] = view.getFloat32(source + 28, true);
    batch[target + 8] = view.getFloat32(source + 32, true);
    attributes[facet] = view.getUint16(source + 36, true);
  }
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
  const end = Math.min(getFileSize(triangleCount), source.fileSize);
  const batchSize = BATCH_TRIANGLE_COUNT * FACET_SIZE;
  let readCount = 0;
  for await (const chunk of alignToFacets(
    source.readChunks(HEADER_SIZE, end),
  )) {
    for (let offset = 0; offset < chunk.length; offset += batchSize) {
      const facets = chunk.subarray(offset, offset + batchSize);
      const facetCount = facets.length / FACET_SIZE;
      copyFacets(facets, collector.batch, attributes.subarray(readCount));
      collector.flushBatch(facetCount * 9);
      readCount += facetCount;
    }
  }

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
