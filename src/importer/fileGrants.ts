import { CatalogError } from '@/catalog/errors';
import { deleteUnusedFileGrants, saveGrants } from '@/catalog/grants';
import type { PickedDocument } from '@/platform/documentPicker';
import type { ImporterContext } from './context';
import { toFileReference } from './foundFiles';

/** Android revokes the oldest grant past its limit. This share stays free for the next pick. */
const RESERVED_GRANT_FRACTION = 0.25;

type GrantContext = Pick<ImporterContext, 'catalog' | 'fileAccess'>;

/**
 * Releases the picked documents that did not become an item's file, and grants that a relink
 * replaced. Picking a file twice can yield the same bookmark, so one in use is never released.
 */
export async function releaseUnusedGrants(
  { catalog, fileAccess }: GrantContext,
  pickedDocuments: PickedDocument[] = [],
): Promise<void> {
  const bookmarks = await catalog.write(async tx => {
    await saveGrants(tx, pickedDocuments.map(toFileReference));
    return deleteUnusedFileGrants(tx, false);
  });
  await fileAccess.releaseGrants(bookmarks);
}

async function isNearGrantLimit({
  fileAccess,
}: GrantContext): Promise<boolean> {
  const { usedCount, maximumCount } = await fileAccess.getGrantCount();
  return (
    maximumCount !== null &&
    usedCount > maximumCount * (1 - RESERVED_GRANT_FRACTION)
  );
}

/** Near the limit, releases the grants of deleted items. Rejects with `grantLimit` if that is not enough. */
export async function ensureGrantCapacity(
  context: GrantContext,
  pickedDocuments: PickedDocument[],
): Promise<void> {
  if (!(await isNearGrantLimit(context))) {
    return;
  }
  const pickedBookmarks = new Set(pickedDocuments.map(file => file.bookmark));
  const bookmarks = await context.catalog.write(tx =>
    deleteUnusedFileGrants(tx, true),
  );
  await context.fileAccess.releaseGrants(
    bookmarks.filter(bookmark => !pickedBookmarks.has(bookmark)),
  );
  if (await isNearGrantLimit(context)) {
    throw new CatalogError(
      'grantLimit',
      `usedCount is within ${RESERVED_GRANT_FRACTION} of maximumCount`,
    );
  }
}
