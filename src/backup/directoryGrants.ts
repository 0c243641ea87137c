import type { Catalog } from '@/catalog/catalog';
import { hasGrant } from '@/catalog/grants';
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
  const isInCatalog = await catalog.read(db => hasGrant(db, bookmark));
  const { backupDirectoryBookmark, cloudCopyDirectory } =
    useSettings.getState();
  const settingsBookmarks = [
    backupDirectoryBookmark,
    cloudCopyDirectory?.bookmark,
  ];
  if (!isInCatalog && !settingsBookmarks.includes(bookmark)) {
    await fileAccess.releaseGrants([bookmark]);
  }
}
