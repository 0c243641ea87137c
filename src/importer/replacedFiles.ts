import { loadItems } from '@/catalog/catalogItems';
import { listLostItemIds, type MissingFile } from '@/catalog/fileQueries';
import { linkFiles, updateItemFiles } from '@/catalog/itemFiles';
import type { CatalogItem } from '@/catalog/types';
import type { FileInfo } from '@/platform/fileAccess';
import type { ImporterContext } from './context';
import type { FoundFile } from './foundFiles';
import { matchFiles, toFileLink } from './matchFiles';

interface ChangedFile extends FoundFile {
  /** The item that is linked to the file's location. */
  ownerId: string;
}

function toMissingFile({
  id,
  file,
  fileSize,
  contentHash,
}: CatalogItem): MissingFile {
  return {
    itemId: id,
    deleted: false,
    displayPath: file.displayPath,
    fileSize,
    contentHash,
    isAnalyzed: false,
  };
}

/** Returns the changed files that have the size of an item other than their owner. */
function selectCandidates(
  items: CatalogItem[],
  infoByItemId: Map<string, FileInfo>,
): ChangedFile[] {
  const itemCountBySize = new Map<number, number>();
  for (const { fileSize } of items) {
    itemCountBySize.set(fileSize, (itemCountBySize.get(fileSize) ?? 0) + 1);
  }
  return items.flatMap(({ id, format, fileSize, file: { reference } }) => {
    const info = infoByItemId.get(id);
    if (!info || !reference) {
      return [];
    }
    const ownCount = Number(fileSize === info.fileSize);
    const hasOtherItem = (itemCountBySize.get(info.fileSize) ?? 0) > ownCount;
    return hasOtherItem ? [{ ownerId: id, reference, info, format }] : [];
  });
}

/**
 * Follows files that took over another cataloged file's name, as when parts are renumbered or
 * two names are swapped. infoByItemId holds the items whose file changed. Such a file goes to the
 * item that has its content, and an item that is left without a file becomes missing.
 */
export async function relinkReplacedFiles(
  context: ImporterContext,
  infoByItemId: Map<string, FileInfo>,
): Promise<void> {
  const fileSizes = [...infoByItemId.values()].map(info => info.fileSize);
  const items = await context.catalog.read(async db => {
    const lostIds = await listLostItemIds(db, fileSizes);
    return loadItems(db, [...new Set([...infoByItemId.keys(), ...lostIds])]);
  });
  const { matches } = await matchFiles(
    context,
    selectCandidates(items, infoByItemId),
    items.filter(item => item.contentHash !== null).map(toMissingFile),
    {},
  );

  const matchedIds = new Set(matches.map(match => match.missingFile.itemId));
  const renames = matches.filter(
    ({ file, missingFile }) => file.ownerId !== missingFile.itemId,
  );
  await context.catalog.write(async tx => {
    await linkFiles(tx, renames.map(toFileLink));
    await updateItemFiles(
      tx,
      renames
        .filter(({ file }) => !matchedIds.has(file.ownerId))
        .map(({ file }) => ({
          itemId: file.ownerId,
          grantId: null,
          locationKey: null,
          isMissing: true,
        })),
    );
  });
}
