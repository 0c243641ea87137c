import type { Thumbnail } from '@contracts/analysis';
import type { Item } from '@contracts/records';
import type { ThumbnailKind } from '@contracts/viewerMessages';
import type { PrivateStorage } from '@/platform/privateStorage';
import type { Catalog, Transaction } from './catalog';
import { getItemFiles, updateItemFiles } from './itemFiles';
import { getLiveRecord, getRecords } from './records';
import { saveEdits } from './writeRecords';

/**
 * Writes the image, then runs updateRecord in a transaction. The item adopts the image if it has
 * none, or if its record then names the image's hash. The unreferenced image is deleted.
 */
export async function commitWithThumbnail(
  catalog: Catalog,
  privateStorage: PrivateStorage,
  itemId: string,
  { pngBase64, thumbnailHash }: Thumbnail,
  updateRecord?: (tx: Transaction) => Promise<void>,
): Promise<void> {
  // The hash in the name keeps image caches from showing a previous thumbnail.
  const thumbnailPath = `thumbnails/${itemId}-${thumbnailHash}.png`;
  await privateStorage.writeFile(thumbnailPath, pngBase64, 'base64');
  const unusedPath = await catalog.write(async tx => {
    await updateRecord?.(tx);
    const [item] = await getRecords(tx.db, 'item', [itemId]);
    const [file] = await getItemFiles(tx.db, [itemId]);
    if (file?.thumbnailPath === thumbnailPath) {
      return null;
    }
    if (!file || (file.thumbnailPath && item.thumbnailHash !== thumbnailHash)) {
      return thumbnailPath;
    }
    await updateItemFiles(tx, [{ itemId, thumbnailPath, thumbnailHash }]);
    return file.thumbnailPath;
  });
  if (unusedPath) {
    await privateStorage.deletePath(unusedPath);
  }
}

/** Saves the thumbnail that the user chose. Analysis keeps a custom one from then on. */
export function saveChosenThumbnail(
  catalog: Catalog,
  privateStorage: PrivateStorage,
  itemId: string,
  thumbnail: Thumbnail,
  kind: ThumbnailKind,
): Promise<void> {
  return commitWithThumbnail(
    catalog,
    privateStorage,
    itemId,
    thumbnail,
    async tx => {
      const item: Item = {
        ...(await getLiveRecord(tx.db, 'item', itemId)),
        thumbnailHash: thumbnail.thumbnailHash,
        isThumbnailCustom: kind === 'custom',
      };
      await saveEdits(tx, 'item', [item]);
    },
  );
}

/** Saves another device's thumbnail, unless the record names a different one by now. */
export function saveDownloadedThumbnail(
  catalog: Catalog,
  privateStorage: PrivateStorage,
  itemId: string,
  thumbnail: Thumbnail,
): Promise<void> {
  return commitWithThumbnail(catalog, privateStorage, itemId, thumbnail);
}
