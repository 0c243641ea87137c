import type { ModelAnalysis, Thumbnail } from '@contracts/analysis';
import { TEXT_LIMITS, type Item } from '@contracts/records';
import { needsDescription } from '@/catalog/unanalyzedItems';
import type { FileInfo } from '@/platform/fileAccess';

export interface AnalysisResult {
  analysis: ModelAnalysis;
  thumbnail: Thumbnail | null;
  /** Null when none can be made on this device; undefined when none was requested. */
  description: string | null | undefined;
}

export function getFileFields(
  info: FileInfo,
): Pick<Item, 'fileSize' | 'fileModifiedAt'> {
  return {
    fileSize: info.fileSize,
    fileModifiedAt: new Date(info.modifiedAtMs).toISOString(),
  };
}

export function shouldDescribe(item: Item, contentHash: string): boolean {
  return item.contentHash === contentHash
    ? needsDescription(item)
    : !item.isDescriptionEdited;
}

function getMeasuredFields(analysis: ModelAnalysis): Partial<Item> {
  const { measurements, contentHash, metadata } = analysis;
  const [dimX, dimY, dimZ] = measurements.dimensionsMm ?? [null, null, null];
  return {
    dimX,
    dimY,
    dimZ,
    surfaceArea: measurements.surfaceAreaMm2,
    volume: measurements.volumeCm3,
    isVolumeApproximate: measurements.isVolumeApproximate,
    partCount: measurements.partCount,
    triangleCount: measurements.triangleCount,
    contentHash,
    metadata,
  };
}

/** Returns the record fields that a result changes; none when the record already has them. */
export function getChangedFields(
  item: Item,
  info: FileInfo,
  { analysis, thumbnail, description }: AnalysisResult,
): Partial<Item> {
  const isNewContent = item.contentHash !== analysis.contentHash;
  const fields: Partial<Item> = isNewContent
    ? { ...getFileFields(info), ...getMeasuredFields(analysis) }
    : {};

  const needsThumbnail = isNewContent || item.thumbnailHash === null;
  if (thumbnail && needsThumbnail && !item.isThumbnailCustom) {
    fields.thumbnailHash = thumbnail.thumbnailHash;
  }
  if (description !== undefined && shouldDescribe(item, analysis.contentHash)) {
    fields.descriptionState = description === null ? 'failed' : 'done';
    fields.description =
      description?.slice(0, TEXT_LIMITS.longText) ??
      (isNewContent ? null : item.description);
  }
  return fields;
}
