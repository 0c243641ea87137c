import {
  listImportedDirectories,
  type ImportedDirectory,
} from '@/catalog/grants';
import { getItem } from '@/catalog/items';
import { FileAccessError } from '@/platform/fileAccess';
import type { NewFile } from './addItems';
import type { ImporterContext, RunOptions } from './context';
import { checkAllFiles } from './fileCheck';
import { listDirectory } from './foundFiles';
import { reconcileFiles } from './reconcileFiles';

export interface RescanResult {
  /** Not imported yet: pass them to startImport. */
  newFiles: NewFile[];
  /** The number of items whose file was renamed or moved, and is linked again. */
  relinkedCount: number;
  unreachableDirectoryNames: string[];
}

/** Returns null for a directory without live items, whose absence is of no concern. */
async function getDirectoryName(
  { catalog }: ImporterContext,
  { sampleItemId }: ImportedDirectory,
): Promise<string | null> {
  const item = sampleItemId && (await getItem(catalog, sampleItemId));
  if (!item) {
    return null;
  }
  const { displayPath, reference } = item.file;
  const depth = reference?.relativePath?.split('/').length ?? 1;
  return displayPath.split('/').slice(0, -depth).pop() || displayPath;
}

/** Lists the imported directories again. Files of deleted and merged items are not offered. */
export async function rescanDirectories(
  context: ImporterContext,
  options: RunOptions = {},
): Promise<RescanResult> {
  await checkAllFiles(context);
  const filesByDirectory: NewFile[][] = [];
  const unreachableDirectoryNames: string[] = [];
  for (const directory of await context.catalog.read(listImportedDirectories)) {
    const { bookmark, libraryId } = directory;
    try {
      const { files } = await listDirectory(context.fileAccess, bookmark);
      filesByDirectory.push(files.map(file => ({ ...file, libraryId })));
    } catch (error) {
      if (!(error instanceof FileAccessError)) {
        throw error;
      }
      const name = await getDirectoryName(context, directory);
      if (name !== null) {
        unreachableDirectoryNames.push(name);
      }
    }
  }
  const { newFiles, relinkedFiles } = await reconcileFiles(
    context,
    filesByDirectory.flat(),
    options,
  );
  return {
    newFiles,
    relinkedCount: relinkedFiles.length,
    unreachableDirectoryNames,
  };
}
