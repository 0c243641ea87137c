import {
  FileAccessError,
  getNumberedName,
  type FileAccess,
  type FileInfo,
  type FileReference,
  type FileStat,
} from '@/platform/fileAccess';
import type { VirtualFileSystem } from './virtualFileSystem';
import {
  encodeBase64,
  type VirtualPrivateStorage,
} from './virtualPrivateStorage';

/** FileAccess over a VirtualFileSystem. Like a phone, it reaches only what was picked. */
export function createVirtualFileAccess(
  fileSystem: VirtualFileSystem,
  privateStorage: VirtualPrivateStorage,
): FileAccess {
  let cacheCopyCount = 0;

  function getFileInfo(path: string): FileInfo {
    const { content, modifiedAtMs } = fileSystem.getFile(path);
    return {
      locationKey: path,
      displayPath: path,
      fileSize: content.size,
      modifiedAtMs,
    };
  }

  function statFile(reference: FileReference): FileStat {
    const path =
      fileSystem.grantedPaths.has(reference.bookmark) &&
      fileSystem.resolvePath(reference);
    if (!path || !fileSystem.files.has(path)) {
      return { isPresent: false };
    }
    const { isDownloaded } = fileSystem.getFile(path);
    return {
      ...getFileInfo(path),
      isPresent: true,
      isDownloaded,
      refreshedBookmark: null,
    };
  }

  function downloadFile(reference: FileReference): Blob {
    const path = fileSystem.resolvePath(reference);
    const file = fileSystem.getFile(path);
    if (!file.isDownloaded) {
      fileSystem.files.set(path, { ...file, isDownloaded: true });
    }
    return file.content;
  }

  function findUnusedName(directoryPath: string, fileName: string): string {
    let unusedName = fileName;
    for (
      let number = 2;
      fileSystem.files.has(`${directoryPath}/${unusedName}`);
      number++
    ) {
      unusedName = getNumberedName(fileName, number);
    }
    return unusedName;
  }

  return {
    statFiles: async references => references.map(statFile),

    async listFiles(bookmark) {
      const directoryPath = fileSystem.resolvePath({
        bookmark,
        relativePath: null,
      });
      const paths = fileSystem.listPaths(directoryPath);
      if (paths.length === 0) {
        throw new FileAccessError(
          'notFound',
          `directory ${directoryPath} does not exist`,
        );
      }
      return paths.map(path => ({
        ...getFileInfo(path),
        relativePath: path.slice(directoryPath.length + 1),
      }));
    },

    readChunk: async (reference, offset, byteCount) =>
      encodeBase64(downloadFile(reference).slice(offset, offset + byteCount)),

    async copyToCache(reference, fileName) {
      const privatePath = `cache/copies/${++cacheCopyCount}/${fileName}`;
      privateStorage.setBlob(privatePath, downloadFile(reference));
      return privatePath;
    },

    async copyIntoDirectory(privatePath, bookmark, fileName) {
      const directoryPath = fileSystem.resolvePath({
        bookmark,
        relativePath: null,
      });
      const relativePath = findUnusedName(directoryPath, fileName);
      const path = `${directoryPath}/${relativePath}`;
      fileSystem.assertFreeSpace();
      fileSystem.writeFile(path, privateStorage.getBlob(privatePath));
      return { ...getFileInfo(path), relativePath };
    },

    async deleteBackupFile(reference) {
      fileSystem.files.delete(fileSystem.resolvePath(reference));
    },

    getGrantCount: async () => ({
      usedCount: fileSystem.grantedPaths.size,
      maximumCount: fileSystem.maximumGrantCount,
    }),

    async releaseGrants(bookmarks) {
      bookmarks.forEach(bookmark => fileSystem.grantedPaths.delete(bookmark));
    },
  };
}
