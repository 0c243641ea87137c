import { ModelFormatError } from '../contracts/analysis';
import type { ModelFormat } from '../contracts/records';

const MEBIBYTE = 2 ** 20;

const MAX_STREAMED_FILE_SIZE = 1024 * MEBIBYTE;
export const MAX_BUFFERED_FILE_SIZE = 256 * MEBIBYTE;
const MAX_INFLATED_SIZE = 4096 * MEBIBYTE;
/** Mesh data deflates by 5 to 30 times. Content far beyond that is refused unread, unless it is small. */
const MAX_COMPRESSION_RATIO = 200;
const MIN_RATIO_CHECKED_SIZE = 16 * MEBIBYTE;
export const MAX_TRIANGLE_COUNT = 20_000_000;
const MAX_VERTEX_COUNT = 3 * MAX_TRIANGLE_COUNT;
const MAX_INSTANCE_COUNT = 200_000;
/** Ear clipping takes quadratic time, and several hundred bytes per corner. */
const MAX_POLYGON_CORNER_COUNT = 100_000;
const MAX_NESTING_DEPTH = 64;

/** A model with more triangles is previewed with about DECIMATED_TRIANGLE_COUNT. */
export const MAX_PREVIEW_TRIANGLE_COUNT = 2_000_000;
export const DECIMATED_TRIANGLE_COUNT = 500_000;

export function checkFileSize(fileSize: number, format: ModelFormat): void {
  const isStreamed = format === 'stl' || format === '3mf';
  const limit = isStreamed ? MAX_STREAMED_FILE_SIZE : MAX_BUFFERED_FILE_SIZE;
  if (fileSize === 0) throw new ModelFormatError('emptyFile', 'fileSize is 0');
  if (fileSize > limit) {
    throw new ModelFormatError(
      'fileTooLarge',
      `fileSize ${fileSize} exceeds ${limit}`,
    );
  }
}

export function checkInflatedSize(
  inflatedSize: number,
  limit = MAX_INFLATED_SIZE,
): void {
  if (inflatedSize > limit) {
    throw new ModelFormatError(
      'inflatedTooLarge',
      `inflatedSize ${inflatedSize} exceeds ${limit}`,
    );
  }
}

export function checkCompressionRatio(
  inflatedSize: number,
  fileSize: number,
): void {
  checkInflatedSize(
    inflatedSize,
    Math.max(fileSize * MAX_COMPRESSION_RATIO, MIN_RATIO_CHECKED_SIZE),
  );
}

export function checkVertexCount(vertexCount: number): void {
  if (vertexCount > MAX_VERTEX_COUNT) {
    throw new ModelFormatError(
      'tooManyTriangles',
      `vertexCount ${vertexCount} exceeds ${MAX_VERTEX_COUNT}`,
    );
  }
}

export function checkTriangleCount(triangleCount: number): void {
  if (triangleCount > MAX_TRIANGLE_COUNT) {
    throw new ModelFormatError(
      'tooManyTriangles',
      `triangleCount ${triangleCount} exceeds ${MAX_TRIANGLE_COUNT}`,
    );
  }
}

export function checkPolygonSize(cornerCount: number): void {
  if (cornerCount > MAX_POLYGON_CORNER_COUNT) {
    throw new ModelFormatError(
      'unsupportedVariant',
      `A polygon's cornerCount ${cornerCount} exceeds ${MAX_POLYGON_CORNER_COUNT}`,
    );
  }
}

export function checkInstanceCount(instanceCount: number): void {
  if (instanceCount > MAX_INSTANCE_COUNT) {
    throw new ModelFormatError(
      'tooManyTriangles',
      `instanceCount ${instanceCount} exceeds ${MAX_INSTANCE_COUNT}`,
    );
  }
}

export function checkNestingDepth(depth: number): void {
  if (depth > MAX_NESTING_DEPTH) {
    throw new ModelFormatError(
      'nestingTooDeep',
      `depth ${depth} exceeds ${MAX_NESTING_DEPTH}`,
    );
  }
}
