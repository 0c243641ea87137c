import { splitIntoBatches } from '@/catalog/bulkSql';
import type { Transaction } from '@/catalog/catalog';
import { listLinkedFiles } from '@/catalog/fileQueries';
import { replaceBookmark } from '@/catalog/grants';
import {
  createObservation,
  getItemFiles,
  QUEUED_STATE,
  updateItemFiles,
  type FilePatch,
} from '@/catalog/itemFiles';
import type { ItemFile } from '@/catalog/types';
import type { FileInfo, FileStat } from '@/platform/fileAccess';
import type { ImporterContext } from './context';

const STAT_BATCH_SIZE = 200;

type CheckContext = Pick<ImporterContext, 'catalog' | 'fileAccess'>;

interface Finding {
  file: ItemFile;
  patch: FilePatch | null;
  refreshedBookmark: string | null;
}

export function matchesObservation(file: ItemFile, info: FileInfo): boolean {
  return (
    file.observedSize === info.fileSize &&
    file.observedModifiedAtMs === Math.round(info.modifiedAtMs)
  );
}

export function hasSameReference(left: ItemFile, right: ItemFile): boolean {
  return (
    left.grantId === right.grantId &&
    left.reference?.relativePath === right.reference?.relativePath
  );
}

/** Returns null when the stored state is current. */
function createPatch(file: ItemFile, stat: FileStat): FilePatch | null {
  const { itemId } = file;
  if (!stat.isPresent) {
    return file.isMissing ? null : { itemId, isMissing: true };
  }
  // The size and time of a cloud file that is not downloaded describe its placeholder.
  const hasChanged = stat.isDownloaded && !matchesObservation(file, stat);
  if (hasChanged) {
    return { ...createObservation(itemId, stat), ...QUEUED_STATE };
  }
  const { locationKey, displayPath } = stat;
  const isCurrent =
    !file.isMissing &&
    file.locationKey === locationKey &&
    file.displayPath === displayPath;
  return isCurrent
    ? null
    : { itemId, isMissing: false, locationKey, displayPath };
}

async function saveFindings(
  tx: Transaction,
  findings: Finding[],
): Promise<void> {
  const currentFiles = await getItemFiles(
    tx.db,
    findings.map(({ file }) => file.itemId),
  );
  const currentById = new Map(currentFiles.map(file => [file.itemId, file]));
  const patches: FilePatch[] = [];
  const bookmarkByGrantId = new Map<number, string>();
  for (const { file, patch, refreshedBookmark } of findings) {
    // A finding is obsolete when the item was relinked while its stat was in flight.
    if (!hasSameReference(file, currentById.get(file.itemId) ?? file)) {
      continue;
    }
    if (patch) {
      patches.push(patch);
    }
    if (refreshedBookmark && file.grantId !== null) {
      bookmarkByGrantId.set(file.grantId, refreshedBookmark);
      tx.change.affectedItemIds.add(file.itemId);
    }
  }
  await updateItemFiles(tx, patches);
  for (const [grantId, bookmark] of bookmarkByGrantId) {
    await replaceBookmark(tx, grantId, bookmark);
  }
}

/** Stats the linked files and records which went missing, came back, moved or changed. */
export async function checkFiles(
  { catalog, fileAccess }: CheckContext,
  files: ItemFile[],
): Promise<void> {
  const linkedFiles = files.filter(file => file.reference !== null);
  for (const batch of splitIntoBatches(linkedFiles, STAT_BATCH_SIZE)) {
    const stats = await fileAccess.statFiles(
      batch.map(file => file.reference!),
    );
    const findings = stats
      .map((stat, index) => ({
        file: batch[index],
        patch: createPatch(batch[index], stat),
        refreshedBookmark: stat.isPresent ? stat.refreshedBookmark : null,
      }))
      .filter(finding => finding.patch || finding.refreshedBookmark);
    if (findings.length > 0) {
      await catalog.write(tx => saveFindings(tx, findings));
    }
  }
}

export async function checkItemFile(
  context: CheckContext,
  itemId: string,
): Promise<void> {
  const files = await context.catalog.read(db => getItemFiles(db, [itemId]));
  await checkFiles(context, files);
}

/** Checks every live item, a batch at a time, so that other queries run in between. */
export async function checkAllFiles(context: CheckContext): Promise<void> {
  let afterItemId = '';
  for (;;) {
    const files = await context.catalog.read(db =>
      listLinkedFiles(db, afterItemId, STAT_BATCH_SIZE),
    );
    if (files.length === 0) {
      return;
    }
    await checkFiles(context, files);
    afterItemId = files[files.length - 1].itemId;
  }
}
