import { linkFiles } from '@/catalog/itemFiles';
import { getFileName } from '@/catalog/paths';
import type { CatalogItem } from '@/catalog/types';
import type { PickedDocument } from '@/platform/documentPicker';
import type { SyncCall } from '@/platform/syncApi';
import type { SyncContext } from './syncContext';

export interface CopyDownload {
  item: CatalogItem;
  directory: PickedDocument;
  onProgress?: (fraction: number) => void;
}

/** Saves the uploaded copy as a new file and links the item to it. False when the server has none. */
export async function downloadCopy(
  { catalog, fileAccess, privateStorage, syncApi }: SyncContext,
  call: SyncCall,
  { item, directory: { bookmark }, onProgress }: CopyDownload,
): Promise<boolean> {
  const itemId = item.id;
  const privatePath = `cache/copies/${itemId}`;
  try {
    const transfer = { itemId, kind: 'copy', privatePath, onProgress } as const;
    if (!(await syncApi.getMedia(call, transfer))) {
      return false;
    }
    const info = await fileAccess.copyIntoDirectory(
      privatePath,
      bookmark,
      getFileName(item.file.displayPath),
    );
    const reference = { bookmark, relativePath: info.relativePath };
    await catalog.write(tx => linkFiles(tx, [{ itemId, reference, info }]));
    return true;
  } finally {
    await privateStorage.deletePath(privatePath);
  }
}
