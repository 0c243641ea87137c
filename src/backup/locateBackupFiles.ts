import { splitIntoBatches } from '@/catalog/bulkSql';
import type { FileLink } from '@/catalog/itemFiles';
import type { FileAccess } from '@/platform/fileAccess';
import { waitForNextTask } from '@/utils/tasks';
import { decodeFileBookmark, type BackupItem } from './backupFormat';
import type { ProgressListener } from './progress';

type BackupLink = FileLink & { locationKey: string | null };

/** Where each item's file is on this device, by item ID. */
export type BackupLinks = Map<string, BackupLink>;

/** Returns the links that the items record, with those of one directory next to each other. */
async function decodeLinks(items: BackupItem[]): Promise<BackupLink[]> {
  const linksByDirectory = new Map<string, BackupLink[]>();
  for (const batch of splitIntoBatches(items)) {
    for (const { id, fileBookmark } of batch) {
      const decoded = decodeFileBookmark(fileBookmark);
      if (decoded) {
        const { locationKey, ...reference } = decoded;
        const relativePath = reference.relativePath ?? '';
        const directoryKey =
          reference.bookmark +
          relativePath.slice(0, relativePath.lastIndexOf('/') + 1);
        const links = linksByDirectory.get(directoryKey) ?? [];
        links.push({ itemId: id, reference, locationKey, info: null });
        linksByDirectory.set(directoryKey, links);
      }
    }
    await waitForNextTask();
  }
  return [...linksByDirectory.values()].flat();
}

export async function locateBackupFiles(
  fileAccess: FileAccess,
  items: BackupItem[],
  onProgress: ProgressListener,
): Promise<BackupLinks> {
  const links: BackupLinks = new Map();
  const batches = splitIntoBatches(await decodeLinks(items));
  for (const [batchIndex, batch] of batches.entries()) {
    const stats = await fileAccess.statFiles(batch.map(link => link.reference));
    batch.forEach((link, index) => {
      const info = stats[index].isPresent ? stats[index] : null;
      const locationKey = info?.locationKey ?? link.locationKey;
      links.set(link.itemId, { ...link, info, locationKey });
    });
    onProgress((batchIndex + 1) / batches.length);
  }
  return links;
}
