import { splitIntoBatches } from '@/catalog/bulkSql';
import type { Transaction } from '@/catalog/catalog';
import { listLinkedItemIds } from '@/catalog/fileQueries';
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
import { relinkReplacedFiles } from './replacedFiles';

const STAT_BATCH_SIZE = 200;

type CheckContext = Pick<ImporterContext, 'catalog' | 'fileAccess'>;

interface Finding {
  file: ItemFile;
  patch: FilePatch | null;
  changedInfo: FileInfo | null;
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

/** Returns the stat if the file's size or time differs from the last observation. */
function getChangedInfo(file: ItemFile, stat: FileStat): FileInfo | null {
  // The size and time of a cloud file that is not downloaded describe its placeholder.
  return stat.isPresent && stat.isDownloaded && !matchesObservation(file, stat)
    ? stat
    : null;
}

/** Returns null when the stored state is current. */
function createPatch(file: ItemFile, stat: FileStat): FilePatch | null {
  const { itemId } = file;
  if (!stat.isPresent) {
    return file.isMissing ? null : { itemId, isMissing: true };
  }
  if (getChangedInfo(file, stat)) {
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

/** Stats the linked files and returns those that differ from their stored state. */
async function collectFindings(
  { fileAccess }: CheckContext,
  files: ItemFile[],
): Promise<Finding[]> {
  const linkedFiles = files.filter(file => file.reference !== null);
  const stats = await fileAccess.statFiles(
    linkedFiles.map(file => file.reference!),
  );
  return stats
    .map((stat, index) => {
      const file = linkedFiles[index];
      return {
        file,
        patch: createPatch(file, stat),
        changedInfo: getChangedInfo(file, stat),
        refreshedBookmark: stat.isPresent ? stat.refreshedBookmark : null,
      };
    })
    .filter(finding => finding.patch || finding.refreshedBookmark);
}

async function commitFindings(
  { catalog }: CheckContext,
  findings: Finding[],
): Promise<void> {
  for (const batch of splitIntoBatches(findings)) {
    await catalog.write(tx => saveFindings(tx, batch));
  }
}

/** Stats the linked files and records which went missing, came back, moved or changed. */
export async function checkFiles(
  context: CheckContext,
  files: ItemFile[],
): Promise<void> {
  for (const batch of splitIntoBatches(files, STAT_BATCH_SIZE)) {
    await commitFindings(context, await collectFindings(context, batch));
  }
}

export async function checkItemFile(
  context: CheckContext,
  itemId: string,
): Promise<void> {
  const files = await context.catalog.read(db => getItemFiles(db, [itemId]));
  await checkFiles(context, files);
}

/** Rules out a rename first, since the analysis of a changed file replaces the item's hash. */
async function commitChangedFiles(
  context: ImporterContext,
  findings: Finding[],
): Promise<void> {
  const infoByItemId = new Map(
    findings.map(({ file, changedInfo }) => [file.itemId, changedInfo!]),
  );
  try {
    await relinkReplacedFiles(context, infoByItemId);
  } finally {
    await commitFindings(context, findings);
  }
}

/** Checks every live item, a batch at a time, so that other queries run in between. */
export async function checkAllFiles(context: ImporterContext): Promise<void> {
  const changedFindings: Finding[] = [];
  const itemIds = await context.catalog.read(listLinkedItemIds);
  for (const batch of splitIntoBatches(itemIds, STAT_BATCH_SIZE)) {
    const files = await context.catalog.read(db => getItemFiles(db, batch));
    const findings = await collectFindings(context, files);
    changedFindings.push(...findings.filter(finding => finding.changedInfo));
    await commitFindings(
      context,
      findings.filter(finding => !finding.changedInfo),
    );
  }
  if (changedFindings.length > 0) {
    await commitChangedFiles(context, changedFindings);
  }
}
