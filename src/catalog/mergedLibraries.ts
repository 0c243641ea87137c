import { eq } from 'drizzle-orm';
import type { Library } from '@contracts/records';
import type { Transaction } from './catalog';
import { countIndexRows } from './itemSelects';
import { itemIndex } from './schema';
import { foldText } from './textKeys';
import { deleteRecords, type Revert } from './undoableEdits';

/** The libraries of a merged duplicate and of the item that it was merged into. */
export interface LibraryPair {
  mergedLibrary: Library | undefined;
  keptLibrary: Library | undefined;
}

/**
 * Deletes each library that a merge emptied into another of the same name, as happens when two
 * devices imported the same files before their first sync.
 */
export async function deleteEmptiedLibraries(
  tx: Transaction,
  pairs: LibraryPair[],
): Promise<Revert> {
  const candidateIds = pairs.flatMap(({ mergedLibrary, keptLibrary }) =>
    mergedLibrary &&
    keptLibrary &&
    foldText(mergedLibrary.name) === foldText(keptLibrary.name)
      ? mergedLibrary.id
      : [],
  );
  const emptyIds: string[] = [];
  for (const id of new Set(candidateIds)) {
    if ((await countIndexRows(tx.db, eq(itemIndex.libraryId, id))) === 0) {
      emptyIds.push(id);
    }
  }
  return deleteRecords(tx, 'library', emptyIds);
}
