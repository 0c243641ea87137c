import { count, eq } from 'drizzle-orm';
import { v4 as createUuid } from 'uuid';
import type { Library } from '@contracts/records';
import type { Catalog, Database } from './catalog';
import { libraryInputSchema, type LibraryInput } from './inputs';
import { createScopeCondition } from './itemConditions';
import { countIndexRows, loadPreviewItems, selectItemIds } from './itemSelects';
import { getLiveRecord, listRecords } from './records';
import { itemIndex } from './schema';
import type { LibrarySummary, ScopeCounts, Undo } from './types';
import { deleteRecords, patchRecords, writeUndoably } from './undoableEdits';
import { saveEdits } from './writeRecords';

async function loadSortedLibraries(db: Database): Promise<Library[]> {
  // The sort is stable and the records arrive in ID order, so ties agree across devices.
  return (await listRecords(db, 'library')).sort(
    (left, right) => left.sortOrder - right.sortOrder,
  );
}

async function countItemsByLibrary(
  db: Database,
): Promise<Map<string | null, number>> {
  const rows = await db
    .select({ libraryId: itemIndex.libraryId, itemCount: count() })
    .from(itemIndex)
    .groupBy(itemIndex.libraryId);
  return new Map(rows.map(row => [row.libraryId, row.itemCount]));
}

export function listLibraries(catalog: Catalog): Promise<LibrarySummary[]> {
  return catalog.read(async db => {
    const itemCountById = await countItemsByLibrary(db);
    const summaries: LibrarySummary[] = [];
    for (const library of await loadSortedLibraries(db)) {
      summaries.push({
        ...library,
        itemCount: itemCountById.get(library.id) ?? 0,
        previewItems: await loadPreviewItems(
          db,
          eq(itemIndex.libraryId, library.id),
          'dateAdded',
        ),
      });
    }
    return summaries;
  });
}

export function countScopes(catalog: Catalog): Promise<ScopeCounts> {
  return catalog.read(async db => {
    const countScope = (kind: keyof ScopeCounts) =>
      countIndexRows(db, createScopeCondition({ kind }));
    return {
      all: await countScope('all'),
      favorites: await countScope('favorites'),
      missing: await countScope('missing'),
      unfiled: await countScope('unfiled'),
    };
  });
}

/** Appends a library to the list. */
export function createLibrary(
  catalog: Catalog,
  input: LibraryInput,
): Promise<Library> {
  return catalog.write(async tx => {
    const lastLibrary = (await loadSortedLibraries(tx.db)).pop();
    const id = createUuid();
    await saveEdits(tx, 'library', [
      {
        ...libraryInputSchema.parse(input),
        id,
        sortOrder: lastLibrary ? lastLibrary.sortOrder + 1 : 0,
        createdAt: new Date(tx.nowMs).toISOString(),
        deleted: false,
      },
    ]);
    return getLiveRecord(tx.db, 'library', id);
  });
}

export function updateLibrary(
  catalog: Catalog,
  libraryId: string,
  input: LibraryInput,
): Promise<void> {
  return catalog.write(async tx => {
    await getLiveRecord(tx.db, 'library', libraryId);
    await patchRecords(tx, 'library', [libraryId], () =>
      libraryInputSchema.parse(input),
    );
  });
}

/** Writes only the libraries whose index in libraryIds differs from their sortOrder. */
export async function reorderLibraries(
  catalog: Catalog,
  libraryIds: string[],
): Promise<void> {
  await catalog.write(tx =>
    patchRecords(tx, 'library', libraryIds, library =>
      library.deleted ? null : { sortOrder: libraryIds.indexOf(library.id) },
    ),
  );
}

/** Kept items are not rewritten: an item whose library is deleted counts as unfiled. */
export function deleteLibrary(
  catalog: Catalog,
  libraryId: string,
  { keepItems }: { keepItems: boolean },
): Promise<Undo> {
  return writeUndoably(catalog, async tx => {
    const deletedItemIds = keepItems
      ? []
      : await selectItemIds(tx.db, eq(itemIndex.libraryId, libraryId), 'name');
    return [
      await deleteRecords(tx, 'library', [libraryId]),
      await deleteRecords(tx, 'item', deletedItemIds),
    ];
  });
}
