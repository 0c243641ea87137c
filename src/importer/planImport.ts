import { saveImportedDirectory, saveOutputDirectory } from '@/catalog/grants';
import type { PickedDocument } from '@/platform/documentPicker';
import type { NewFile } from './addItems';
import type { ImporterContext, RunOptions } from './context';
import { ensureGrantCapacity } from './fileGrants';
import {
  getListedPath,
  listDirectory,
  listDocuments,
  type SkippedFile,
} from './foundFiles';
import { reconcileFiles, type ItemAndFile } from './reconcileFiles';

export type ImportSource =
  | { kind: 'files'; documents: PickedDocument[] }
  | { kind: 'directory'; document: PickedDocument }
  | { kind: 'rescan'; newFiles: NewFile[] };

export interface ImportRequest {
  source: ImportSource;
  /** Ignored for a rescan, whose files go to the library of their directory. */
  libraryId: string | null;
  densityGcm3: number;
}

export interface ItemPath {
  itemId: string;
  path: string;
}

export interface ImportPlan {
  newFiles: NewFile[];
  skippedFiles: SkippedFile[];
  duplicateFiles: ItemPath[];
  linkedFiles: ItemPath[];
}

function toItemPath({ itemId, file }: ItemAndFile<NewFile>): ItemPath {
  return { itemId, path: getListedPath(file) };
}

function toSkippedFiles(
  files: NewFile[],
  reason: SkippedFile['reason'],
): SkippedFile[] {
  return files.map(file => ({ path: getListedPath(file), reason }));
}

/** A file that the app wrote is reached through its directory's grant, but imported alone. */
async function saveOutputDirectories(
  { catalog }: ImporterContext,
  documents: PickedDocument[],
): Promise<void> {
  for (const { bookmark, relativePath } of documents) {
    if (relativePath) {
      await catalog.write(tx => saveOutputDirectory(tx, bookmark));
    }
  }
}

async function listSource(
  context: ImporterContext,
  { source, libraryId }: ImportRequest,
): Promise<{ files: NewFile[]; skippedFiles: SkippedFile[] }> {
  if (source.kind === 'rescan') {
    return { files: source.newFiles, skippedFiles: [] };
  }
  if (source.kind === 'files') {
    await ensureGrantCapacity(context, source.documents);
    await saveOutputDirectories(context, source.documents);
  }
  const { files, skippedFiles } = await (source.kind === 'files'
    ? listDocuments(context.fileAccess, source.documents)
    : listDirectory(context.fileAccess, source.document.bookmark));
  return { files: files.map(file => ({ ...file, libraryId })), skippedFiles };
}

/** Lists the source, links the missing items found in it, and returns the files to add. */
export async function planImport(
  context: ImporterContext,
  request: ImportRequest,
  options: RunOptions,
): Promise<ImportPlan> {
  const { source, libraryId } = request;
  const { files, skippedFiles } = await listSource(context, request);
  const result = await reconcileFiles(context, files, options);
  if (source.kind === 'directory' && !options.signal?.aborted) {
    await context.catalog.write(tx =>
      saveImportedDirectory(tx, source.document.bookmark, libraryId),
    );
  }

  const undeletedFiles = result.deletedFiles.map(({ itemId, file }) => ({
    ...file,
    deletedItemId: itemId,
  }));
  // Linking a synced or moved directory must not undo the deletions made in it. Any other import
  // of such a file adds it again.
  const movedDeletedFiles = result.movedDeletedFiles.map(({ file }) => file);
  const isRelinking = result.relinkedFiles.length > 0;
  const omittedFiles = isRelinking ? movedDeletedFiles : [];
  const unreadFiles = options.signal?.aborted ? [] : result.unconfirmedFiles;
  return {
    newFiles: [
      ...result.newFiles,
      ...undeletedFiles,
      ...(isRelinking ? [] : movedDeletedFiles),
    ],
    skippedFiles: [
      ...skippedFiles,
      ...toSkippedFiles(omittedFiles, 'deletedFromCatalog'),
      ...toSkippedFiles(unreadFiles, 'readFailed'),
    ],
    duplicateFiles: [...result.catalogedFiles, ...result.mergedFiles].map(
      toItemPath,
    ),
    linkedFiles: result.relinkedFiles.map(toItemPath),
  };
}
