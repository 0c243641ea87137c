import { enableRescans } from '@/catalog/grants';
import { countScopes } from '@/catalog/libraries';
import type { PickedDocument } from '@/platform/documentPicker';
import type { ImporterContext, RunOptions } from './context';
import { releaseUnusedGrants } from './fileGrants';
import { listDirectory } from './foundFiles';
import { reconcileFiles } from './reconcileFiles';

export interface RelinkResult {
  linkedCount: number;
  stillMissingCount: number;
}

/** Links every missing item whose file is below the picked directory. It adds no item. */
export async function relinkDirectory(
  context: ImporterContext,
  directory: PickedDocument,
  options: RunOptions = {},
): Promise<RelinkResult> {
  const { files } = await listDirectory(context.fileAccess, directory.bookmark);
  const { relinkedFiles } = await reconcileFiles(context, files, options);
  if (relinkedFiles.length > 0) {
    await context.catalog.write(tx => enableRescans(tx, directory.bookmark));
  }
  await releaseUnusedGrants(context);
  const { missing } = await countScopes(context.catalog);
  return { linkedCount: relinkedFiles.length, stillMissingCount: missing };
}
