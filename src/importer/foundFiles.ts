import type { ModelFormat } from '@contracts/records';
import { splitIntoBatches } from '@/catalog/bulkSql';
import { getModelFormat } from '@/catalog/paths';
import type { PickedDocument } from '@/platform/documentPicker';
import type {
  FileAccess,
  FileInfo,
  FileReference,
} from '@/platform/fileAccess';

/** A model file in a location that the user picked. */
export interface FoundFile {
  reference: FileReference;
  info: FileInfo;
  format: ModelFormat;
}

export interface SkippedFile {
  path: string;
  reason:
    'unsupportedFormat' | 'notFound' | 'readFailed' | 'deletedFromCatalog';
}

export interface Listing {
  files: FoundFile[];
  skippedFiles: SkippedFile[];
}

/** Metadata that operating systems and archivers leave behind, and that users never see. */
const SYSTEM_FILE_PATH =
  /(^|\/)(__MACOSX\/|\.Trash(es)?\/|\.trashed-|\._[^/]*$|(\.DS_Store|Thumbs\.db|desktop\.ini)$)/;

/** Returns the path to show in a list: below the picked directory, or else the whole path. */
export function getListedPath({ reference, info }: FoundFile): string {
  return reference.relativePath ?? info.displayPath;
}

export async function listDirectory(
  fileAccess: FileAccess,
  bookmark: string,
): Promise<Listing> {
  const listing: Listing = { files: [], skippedFiles: [] };
  for (const info of await fileAccess.listFiles(bookmark)) {
    const { relativePath } = info;
    if (SYSTEM_FILE_PATH.test(relativePath)) {
      continue;
    }
    const format = getModelFormat(relativePath);
    if (format) {
      listing.files.push({
        reference: { bookmark, relativePath },
        info,
        format,
      });
    } else {
      listing.skippedFiles.push({
        path: relativePath,
        reason: 'unsupportedFormat',
      });
    }
  }
  return listing;
}

export async function listDocuments(
  fileAccess: FileAccess,
  documents: PickedDocument[],
): Promise<Listing> {
  const listing: Listing = { files: [], skippedFiles: [] };
  for (const batch of splitIntoBatches(documents)) {
    const references = batch.map(toFileReference);
    const stats = await fileAccess.statFiles(references);
    stats.forEach((stat, index) => {
      const path = batch[index].name;
      const format = getModelFormat(path);
      if (!format) {
        listing.skippedFiles.push({ path, reason: 'unsupportedFormat' });
      } else if (stat.isPresent) {
        listing.files.push({
          reference: references[index],
          info: stat,
          format,
        });
      } else {
        listing.skippedFiles.push({ path, reason: 'notFound' });
      }
    });
  }
  return listing;
}

export function toFileReference({
  bookmark,
  relativePath,
}: PickedDocument): FileReference {
  return { bookmark, relativePath: relativePath ?? null };
}

export function removeRepeatedFiles<File extends FoundFile>(
  files: File[],
): File[] {
  const seenKeys = new Set<string>();
  return files.filter(({ info }) => {
    const isFirst = !seenKeys.has(info.locationKey);
    seenKeys.add(info.locationKey);
    return isFirst;
  });
}

/** Downloads a cloud file if necessary, since its size is unknown until then, and returns its info. */
export async function getDownloadedInfo(
  fileAccess: FileAccess,
  reference: FileReference,
): Promise<FileInfo | null> {
  let [stat] = await fileAccess.statFiles([reference]);
  if (stat.isPresent && !stat.isDownloaded) {
    await fileAccess.readChunk(reference, 0, 1);
    [stat] = await fileAccess.statFiles([reference]);
  }
  return stat.isPresent ? stat : null;
}
