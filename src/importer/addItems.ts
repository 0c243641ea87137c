import { v4 as createUuid } from 'uuid';
import { TEXT_LIMITS, type Item } from '@contracts/records';
import type { Transaction } from '@/catalog/catalog';
import { findTombstones } from '@/catalog/fileQueries';
import { findFilesByLocation, linkFiles } from '@/catalog/itemFiles';
import { getItemName } from '@/catalog/paths';
import { patchRecords } from '@/catalog/undoableEdits';
import { saveEdits } from '@/catalog/writeRecords';
import { getFileFields } from './analysisResults';
import type { FoundFile } from './foundFiles';

export interface NewFile extends FoundFile {
  libraryId: string | null;
  /** The tombstone to bring back, with its tags and prints, instead of creating a record. */
  deletedItemId?: string;
}

export interface ItemDefaults {
  /** Equal within a run, so that "Date added" lists the run's items by name. */
  createdAt: string;
  densityGcm3: number;
}

function createItem(
  { reference, info, format, libraryId }: NewFile,
  defaults: ItemDefaults,
): Omit<Item, 'updatedAt'> {
  return {
    ...defaults,
    ...getFileFields(info),
    id: createUuid(),
    deleted: false,
    libraryId,
    name: getItemName(info.displayPath),
    format,
    lastKnownPath: info.displayPath.slice(-TEXT_LIMITS.path),
    relativePath: reference.relativePath?.slice(-TEXT_LIMITS.path) ?? null,
    dimX: null,
    dimY: null,
    dimZ: null,
    surfaceArea: null,
    volume: null,
    partCount: 0,
    triangleCount: 0,
    isVolumeApproximate: false,
    metadata: null,
    description: null,
    descriptionState: 'pending',
    isDescriptionEdited: false,
    notes: '',
    tagIds: [],
    rating: 0,
    favorite: false,
    cloudCopyPath: null,
    uploadedCopyHash: null,
    contentHash: null,
    thumbnailHash: null,
    isThumbnailCustom: false,
    mergedIntoId: null,
    analysisRevision: 0,
  };
}

/** An Undo, a restore or a Locate can catalog a file between the scan and this transaction. */
async function removeCatalogedFiles(
  { db }: Transaction,
  files: NewFile[],
): Promise<NewFile[]> {
  const owners = await findFilesByLocation(
    db,
    files.map(file => file.info.locationKey),
  );
  const tombstones = await findTombstones(
    db,
    owners.map(owner => owner.itemId),
  );
  const catalogedKeys = new Set(
    owners
      .filter(owner => !tombstones.has(owner.itemId))
      .map(owner => owner.locationKey),
  );
  return files.filter(file => !catalogedKeys.has(file.info.locationKey));
}

/** Creates a linked, queued item for each file that has none, and returns the item IDs. */
export async function addItems(
  tx: Transaction,
  files: NewFile[],
  defaults: ItemDefaults,
): Promise<string[]> {
  const createdItems: Omit<Item, 'updatedAt'>[] = [];
  const undeletedFileById = new Map<string, NewFile>();
  const links = (await removeCatalogedFiles(tx, files)).map(file => {
    if (file.deletedItemId) {
      undeletedFileById.set(file.deletedItemId, file);
      return { ...file, itemId: file.deletedItemId };
    }
    const item = createItem(file, defaults);
    createdItems.push(item);
    return { ...file, itemId: item.id };
  });

  await saveEdits(tx, 'item', createdItems);
  await patchRecords(tx, 'item', [...undeletedFileById.keys()], item => ({
    deleted: false,
    mergedIntoId: null,
    createdAt: defaults.createdAt,
    libraryId: undeletedFileById.get(item.id)?.libraryId,
  }));
  await linkFiles(tx, links);
  return links.map(link => link.itemId);
}
