import { ModelFormatError, type ConversionFormat } from '@contracts/analysis';
import { MAX_USDZ_TRIANGLE_COUNT } from '@contracts/conversionMessages';
import { getFileName } from '@/catalog/paths';
import type { CatalogItem } from '@/catalog/types';
import { describeError } from '@/importer/errorMessages';

export type ConversionObstacle = 'missing' | 'unreadable' | 'noSurface';

/** Returns null when the item can be converted, or is not yet known to lack a mesh. */
export function findConversionObstacle(
  item: CatalogItem,
): ConversionObstacle | null {
  if (item.status !== 'ok') return item.status;
  return item.triangleCount === 0 && !item.isAnalysisPending
    ? 'noSurface'
    : null;
}

export function isFormatAvailable(
  { triangleCount }: CatalogItem,
  format: ConversionFormat,
): boolean {
  return format === 'stl' || triangleCount <= MAX_USDZ_TRIANGLE_COUNT;
}

export function getInitialFormat(
  item: CatalogItem,
  requestedFormat?: ConversionFormat,
): ConversionFormat {
  const format = requestedFormat ?? (item.format === 'stl' ? 'usdz' : 'stl');
  return isFormatAvailable(item, format) ? format : 'stl';
}

/** Uses the source file's name, since an item's name may hold characters that no file name can. */
export function getOutputFileName(
  item: CatalogItem,
  format: ConversionFormat,
): string {
  return `${getFileName(item.file.displayPath).replace(/\.[^.]*$/, '')}.${format}`;
}

export function describeConversionError(
  error: unknown,
  format: ConversionFormat,
): string {
  const isTooLarge =
    error instanceof ModelFormatError &&
    ['fileTooLarge', 'tooManyTriangles'].includes(error.code);
  return isTooLarge && format === 'usdz'
    ? 'This model is too detailed for a USDZ file. Convert it to STL instead.'
    : describeError(error);
}
