import type { Catalog } from '@/catalog/catalog';
import { listImportedDirectories } from '@/catalog/grants';
import type { FileAccess } from '@/platform/fileAccess';
import { useSettings } from '@/store/settings';

/**
 * Releases a directory that the app has finished writing to, since Android limits the number of
 * grants. There, every pick of a directory yields the same bookmark, so one in use is kept.
 */
export async function releaseUnusedDirectory(
  { catalog, fileAccess }: { catalog: Catalog; fileAccess: FileAccess },
  bookmark: string,
): Promise<void> {
  const importedDirectories = await catalog.read(listImportedDirectories);
  const { backupDirectoryBookmark, cloudCopyDirectory } =
    useSettings.getState();
  const usedBookmarks = [
    backupDirectoryBookmark,
    cloudCopyDirectory?.bookmark,
    ...importedDirectories.map(directory => directory.bookmark),
  ];
  if (!usedBookmarks.includes(bookmark)) {
    await fileAccess.releaseGrants([bookmark]);
  }
}
