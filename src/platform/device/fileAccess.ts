import { v4 as createUuid } from 'uuid';
import {
  FileAccessError,
  getNumberedName,
  type FileAccess,
  type FileReference,
  type FileStat,
  type ListedFile,
} from '../fileAccess';
import { runFileOperation } from './fileErrors';
import { isInTrash, toFileInfo } from './fileLocation';
import {
  assertContainedPath,
  preparePrivatePath,
  resolvePrivatePath,
} from './privatePaths';
import { getRejectionCode } from './rejections';
import NativeFileAccess, { type NativeStat } from './specs/NativeFileAccess';

const MAX_COPY_NUMBER = 1000;

function toFileStat(stat: NativeStat, reference: FileReference): FileStat {
  if (!stat.file || isInTrash(stat.file)) {
    return { isPresent: false };
  }
  return {
    ...toFileInfo(stat.file, reference.relativePath),
    isPresent: true,
    isDownloaded: stat.file.isDownloaded,
    refreshedBookmark: stat.refreshedBookmark,
  };
}

async function copyUnderUnusedName(
  privatePath: string,
  directoryBookmark: string,
  fileName: string,
): Promise<ListedFile> {
  assertContainedPath(fileName);
  for (let copyNumber = 1; copyNumber <= MAX_COPY_NUMBER; copyNumber++) {
    try {
      const file = await NativeFileAccess.copyIntoDirectory(
        resolvePrivatePath(privatePath),
        directoryBookmark,
        getNumberedName(fileName, copyNumber),
      );
      // An iOS bookmark follows its directory into the trash, where a write still succeeds.
      if (isInTrash(file)) {
        throw new FileAccessError(
          'notFound',
          `the directory of fileName "${fileName}" is in the trash`,
        );
      }
      return { ...toFileInfo(file, file.name), relativePath: file.name };
    } catch (error) {
      if (getRejectionCode(error) !== 'alreadyExists') {
        throw error;
      }
    }
  }
  throw new FileAccessError(
    'ioFailure',
    `fileName "${fileName}" exists with every number up to ${MAX_COPY_NUMBER}`,
  );
}

export const fileAccess: FileAccess = {
  statFiles: references =>
    runFileOperation(async () => {
      const stats = await NativeFileAccess.statFiles(references);
      return stats.map((stat, index) => toFileStat(stat, references[index]));
    }),

  listFiles: directoryBookmark =>
    runFileOperation(async () => {
      const entries = await NativeFileAccess.listFiles(directoryBookmark);
      return entries
        .filter(({ file }) => !isInTrash(file))
        .map(({ file, relativePath }) => ({
          ...toFileInfo(file, relativePath),
          relativePath,
        }));
    }),

  readChunk: ({ bookmark, relativePath }, offset, byteCount) =>
    runFileOperation(() =>
      NativeFileAccess.readChunk(bookmark, relativePath, offset, byteCount),
    ),

  copyToCache: ({ bookmark, relativePath }, fileName) =>
    runFileOperation(async () => {
      const privatePath = `cache/${createUuid()}/${fileName}`;
      const destinationPath = await preparePrivatePath(privatePath);
      await NativeFileAccess.copyToPath(
        bookmark,
        relativePath,
        destinationPath,
      );
      return privatePath;
    }),

  copyIntoDirectory: (privatePath, directoryBookmark, fileName) =>
    runFileOperation(() =>
      copyUnderUnusedName(privatePath, directoryBookmark, fileName),
    ),

  deleteBackupFile: ({ bookmark, relativePath }) =>
    runFileOperation(() => {
      if (!relativePath?.endsWith('.json')) {
        throw new FileAccessError(
          'accessDenied',
          `relativePath "${relativePath}" is not a backup file`,
        );
      }
      assertContainedPath(relativePath);
      return NativeFileAccess.deleteFile(bookmark, relativePath);
    }),

  getGrantCount: () => runFileOperation(() => NativeFileAccess.getGrantCount()),

  releaseGrants: bookmarks =>
    runFileOperation(() => NativeFileAccess.releaseGrants(bookmarks)),
};
