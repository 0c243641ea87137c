import { getFileName } from '@/catalog/paths';
import type { PickedDocument } from '@/platform/documentPicker';
import { FileAccessError, type FileReference } from '@/platform/fileAccess';

export interface VirtualFile {
  content: Blob;
  modifiedAtMs: number;
  isDownloaded: boolean;
}

const BOOKMARK_PREFIX = 'bookmark:';

/**
 * A device's user files, keyed by absolute path, and the grants that the app holds on them.
 * As on Android, a bookmark does not follow a file that moves.
 */
export class VirtualFileSystem {
  maximumGrantCount: number | null = null;
  isStorageFull = false;

  constructor(
    readonly files = new Map<string, VirtualFile>(),
    readonly grantedPaths = new Map<string, string>(),
  ) {}

  writeFile(
    path: string,
    content: Blob | Uint8Array | string,
    modifiedAtMs = Date.now(),
  ): void {
    this.files.set(path, {
      content: new Blob([content as BlobPart]),
      modifiedAtMs,
      isDownloaded: true,
    });
  }

  /** Returns the path itself when it is a file, or else every file below it. */
  listPaths(path: string): string[] {
    if (this.files.has(path)) {
      return [path];
    }
    return [...this.files.keys()].filter(filePath =>
      filePath.startsWith(`${path}/`),
    );
  }

  movePath(sourcePath: string, destinationPath: string): void {
    for (const path of this.listPaths(sourcePath)) {
      this.files.set(
        destinationPath + path.slice(sourcePath.length),
        this.getFile(path),
      );
      this.files.delete(path);
    }
  }

  deletePath(path: string): void {
    this.listPaths(path).forEach(filePath => this.files.delete(filePath));
  }

  /** Marks files as present in the cloud but not downloaded. */
  evictPath(path: string): void {
    for (const filePath of this.listPaths(path)) {
      this.files.set(filePath, {
        ...this.getFile(filePath),
        isDownloaded: false,
      });
    }
  }

  getFile(path: string): VirtualFile {
    const file = this.files.get(path);
    if (!file) {
      throw new FileAccessError('notFound', `path ${path} does not exist`);
    }
    return file;
  }

  /** Grants access to a file or directory, as picking it does. */
  grantAccess(path: string): PickedDocument {
    const bookmark = BOOKMARK_PREFIX + path;
    this.grantedPaths.set(bookmark, path);
    return { bookmark, name: getFileName(path) };
  }

  revokeAccess(path: string): void {
    this.grantedPaths.delete(BOOKMARK_PREFIX + path);
  }

  resolvePath({ bookmark, relativePath }: FileReference): string {
    const path = this.grantedPaths.get(bookmark);
    if (path === undefined) {
      throw new FileAccessError(
        'accessDenied',
        `bookmark ${bookmark} has no grant`,
      );
    }
    return relativePath === null ? path : `${path}/${relativePath}`;
  }

  assertFreeSpace(): void {
    if (this.isStorageFull) {
      throw new FileAccessError('storageFull', 'no space left on device');
    }
  }
}
