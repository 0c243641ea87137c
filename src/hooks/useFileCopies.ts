import { editItem } from '@/catalog/items';
import { getFileName } from '@/catalog/paths';
import type { CatalogItem } from '@/catalog/types';
import { checkItemFile } from '@/importer/fileCheck';
import { FileAccessError } from '@/platform/fileAccess';
import type { AppRuntime } from './appRuntime';
import { useAppRuntime } from './useAppRuntime';
import { useCatalogMutation, type Mutation } from './useCatalogMutation';

/** Copies the item's file into the cache under its own name and returns the private path. */
async function copyItemToCache(
  { importerContext, services }: AppRuntime,
  { id, file }: CatalogItem,
): Promise<string> {
  // A file that disappeared since the last check gets its missing status here.
  await checkItemFile(importerContext, id);
  if (!file.reference) {
    throw new FileAccessError('notFound', `item ${id} has no file reference`);
  }
  return services.fileAccess.copyToCache(
    file.reference,
    getFileName(file.displayPath),
  );
}

/** The receiving app may read the copy after the share sheet closes, so it stays until the next launch. */
export function useShareFile(): Mutation<CatalogItem> {
  const runtime = useAppRuntime();
  return useCatalogMutation(async (_catalog, item: CatalogItem) =>
    runtime.services.shareSheet.shareFile(await copyItemToCache(runtime, item)),
  );
}

/** Writes a new file and sets cloudCopyPath; resolves with that path. The item keeps its original file. */
export function useCopyToDirectory(): Mutation<
  { item: CatalogItem; directoryBookmark: string },
  string
> {
  const runtime = useAppRuntime();
  const { fileAccess, privateStorage } = runtime.services;

  return useCatalogMutation(async (catalog, { item, directoryBookmark }) => {
    const privatePath = await copyItemToCache(runtime, item);
    try {
      const { displayPath } = await fileAccess.copyIntoDirectory(
        privatePath,
        directoryBookmark,
        getFileName(privatePath),
      );
      await editItem(catalog, item.id, { cloudCopyPath: displayPath });
      return displayPath;
    } finally {
      await privateStorage.deletePath(privatePath);
    }
  });
}
