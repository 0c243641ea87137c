import { splitIntoBatches } from '@/catalog/bulkSql';
import type { Database } from '@/catalog/catalog';
import {
  findLinkedFilesBySize,
  findTombstones,
  listMissingFiles,
} from '@/catalog/fileQueries';
import {
  findFilesByLocation,
  linkFiles,
  type FileLink,
} from '@/catalog/itemFiles';
import { exchangeMergedFiles } from '@/catalog/mergedFiles';
import type { ItemFile } from '@/catalog/types';
import type { ImporterContext, RunOptions } from './context';
import { checkFiles, matchesObservation } from './fileCheck';
import { removeRepeatedFiles, type FoundFile } from './foundFiles';
import { matchFiles, toFileLink, type FileMatch } from './matchFiles';

export interface ItemAndFile<File> {
  itemId: string;
  file: File;
}

/** Each found file is in exactly one list. */
export interface Reconciliation<File> {
  /** Already the file of a live item. */
  catalogedFiles: ItemAndFile<File>[];
  /** The file of a duplicate that was merged into the live item that itemId names. */
  mergedFiles: ItemAndFile<File>[];
  /** Belonged to a missing item, which is linked to it now. */
  relinkedFiles: ItemAndFile<File>[];
  /** At the location where a deleted item's file was. */
  deletedFiles: ItemAndFile<File>[];
  /** Equal to the missing file of a deleted item, which is linked to it now. */
  movedDeletedFiles: ItemAndFile<File>[];
  /** Has the size of a missing item's file, but could not be read or was not reached. */
  unconfirmedFiles: File[];
  newFiles: File[];
}

interface Owner {
  itemFile: ItemFile;
  isDeleted: boolean;
  keptItemId: string | null;
}

/** Returns the item that owns each location. A live item takes precedence over a tombstone. */
async function findOwners(
  db: Database,
  files: FoundFile[],
): Promise<Map<string | null, Owner>> {
  const itemFiles = await findFilesByLocation(
    db,
    files.map(file => file.info.locationKey),
  );
  const keptIdByTombstoneId = await findTombstones(
    db,
    itemFiles.map(file => file.itemId),
  );
  const owners = new Map<string | null, Owner>();
  for (const itemFile of itemFiles) {
    const keptItemId = keptIdByTombstoneId.get(itemFile.itemId);
    const isDeleted = keptItemId !== undefined;
    if (!isDeleted || !owners.has(itemFile.locationKey)) {
      owners.set(itemFile.locationKey, {
        itemFile,
        isDeleted,
        keptItemId: keptItemId ?? null,
      });
    }
  }
  return owners;
}

/** True when the found reference is the only working one, or saves a grant. */
function shouldReplaceReference(itemFile: ItemFile, file: FoundFile): boolean {
  const { reference } = itemFile;
  if (itemFile.isMissing || !reference) {
    return true;
  }
  const isNewDirectoryBookmark =
    file.reference.relativePath !== null &&
    file.reference.bookmark !== reference.bookmark;
  return (
    isNewDirectoryBookmark &&
    (reference.relativePath === null ||
      reference.relativePath === file.reference.relativePath)
  );
}

async function saveLinks(
  { catalog }: ImporterContext,
  links: FileLink[],
): Promise<void> {
  for (const batch of splitIntoBatches(links)) {
    await catalog.write(tx => linkFiles(tx, batch));
  }
}

/** Sorts the files whose location has an owner into result, and returns the others. */
async function reconcileByLocation<File extends FoundFile>(
  context: ImporterContext,
  files: File[],
  result: Reconciliation<File>,
): Promise<File[]> {
  const unownedFiles: File[] = [];
  for (const batch of splitIntoBatches(files)) {
    const owners = await context.catalog.read(db => findOwners(db, batch));
    const links: FileLink[] = [];
    for (const file of batch) {
      const owner = owners.get(file.info.locationKey);
      if (!owner) {
        unownedFiles.push(file);
        continue;
      }
      const { itemFile, isDeleted, keptItemId } = owner;
      const { itemId } = itemFile;
      if (shouldReplaceReference(itemFile, file)) {
        const isAnalyzed = matchesObservation(itemFile, file.info);
        links.push({ ...file, itemId, isAnalyzed });
      }
      if (keptItemId) {
        result.mergedFiles.push({ itemId: keptItemId, file });
      } else if (isDeleted) {
        result.deletedFiles.push({ itemId, file });
      } else if (itemFile.isMissing) {
        result.relinkedFiles.push({ itemId, file });
      } else {
        result.catalogedFiles.push({ itemId, file });
      }
    }
    await saveLinks(context, links);
  }
  return unownedFiles;
}

/** Sorts files into result by comparing their content with that of the missing items. */
async function reconcileByContent<File extends FoundFile>(
  context: ImporterContext,
  files: File[],
  result: Reconciliation<File>,
  options: RunOptions,
): Promise<void> {
  const missingFiles = await context.catalog.read(listMissingFiles);
  const { matches, unconfirmedFiles, unmatchedFiles } = await matchFiles(
    context,
    files,
    missingFiles,
    options,
  );
  await saveLinks(context, matches.map(toFileLink));
  for (const { file, missingFile } of matches) {
    const { itemId, deleted } = missingFile;
    const list = deleted ? result.movedDeletedFiles : result.relinkedFiles;
    list.push({ itemId, file });
  }
  result.unconfirmedFiles = unconfirmedFiles;
  result.newFiles = unmatchedFiles;
}

/**
 * Links live, missing items to identical files at the locations of tombstones, as when the user
 * merged two copies and then deleted the kept one's file.
 */
async function reclaimTombstoneFiles<File extends FoundFile>(
  context: ImporterContext,
  result: Reconciliation<File>,
  options: RunOptions,
): Promise<void> {
  const files = [...result.mergedFiles, ...result.deletedFiles].map(
    ({ file }) => file,
  );
  if (files.length === 0) {
    return;
  }
  const missingFiles = (await context.catalog.read(listMissingFiles)).filter(
    ({ deleted }) => !deleted,
  );
  const { matches } = await matchFiles(context, files, missingFiles, options);
  const mergedKeys = new Set(
    result.mergedFiles.map(({ file }) => file.info.locationKey),
  );
  const isMerged = ({ file }: FileMatch<File>) =>
    mergedKeys.has(file.info.locationKey);
  for (const batch of splitIntoBatches(matches.filter(isMerged))) {
    await context.catalog.write(tx =>
      exchangeMergedFiles(tx, batch.map(toFileLink)),
    );
  }
  await saveLinks(
    context,
    matches.filter(match => !isMerged(match)).map(toFileLink),
  );

  const reclaimedKeys = new Set(
    matches.map(({ file }) => file.info.locationKey),
  );
  const isUnclaimed = ({ file }: ItemAndFile<File>) =>
    !reclaimedKeys.has(file.info.locationKey);
  result.mergedFiles = result.mergedFiles.filter(isUnclaimed);
  result.deletedFiles = result.deletedFiles.filter(isUnclaimed);
  for (const { file, missingFile } of matches) {
    result.relinkedFiles.push({ itemId: missingFile.itemId, file });
  }
}

/**
 * Determines which item, if any, each file belongs to, and relinks the missing items among them.
 * It changes no synced record.
 */
export async function reconcileFiles<File extends FoundFile>(
  context: ImporterContext,
  files: File[],
  options: RunOptions,
): Promise<Reconciliation<File>> {
  const result: Reconciliation<File> = {
    catalogedFiles: [],
    mergedFiles: [],
    relinkedFiles: [],
    deletedFiles: [],
    movedDeletedFiles: [],
    unconfirmedFiles: [],
    newFiles: [],
  };
  let unownedFiles = removeRepeatedFiles(files);
  unownedFiles = await reconcileByLocation(context, unownedFiles, result);
  if (unownedFiles.length > 0) {
    // An item whose file moved since the last check is not marked missing yet, and a bookmark that
    // followed its file still has the old location.
    const fileSizes = [
      ...new Set(unownedFiles.map(file => file.info.fileSize)),
    ];
    const sameSizeFiles = await context.catalog.read(db =>
      findLinkedFilesBySize(db, fileSizes),
    );
    if (sameSizeFiles.length > 0) {
      await checkFiles(context, sameSizeFiles);
      unownedFiles = await reconcileByLocation(context, unownedFiles, result);
    }
    await reconcileByContent(context, unownedFiles, result, options);
  }
  await reclaimTombstoneFiles(context, result, options);
  return result;
}
