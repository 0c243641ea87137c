/** A user's file: either its own bookmark, or a directory's bookmark and a path below it. */
export interface FileReference {
  bookmark: string;
  /** Slash-separated; null when bookmark refers to the file itself. */
  relativePath: string | null;
}

export interface FileInfo {
  /** Identifies the location, and is equal whether the file was picked alone or with a directory. */
  locationKey: string;
  /** The path as shown to the user; ends with the file name. */
  displayPath: string;
  fileSize: number;
  modifiedAtMs: number;
}

export interface ListedFile extends FileInfo {
  relativePath: string;
}

/** A cloud file that is not downloaded is present; its fileSize may be 0 until it is. */
export type FileStat =
  | (FileInfo & {
      isPresent: true;
      isDownloaded: boolean;
      /** Replaces a stale bookmark; null when the bookmark is current. */
      refreshedBookmark: string | null;
    })
  | { isPresent: false };

export interface GrantCount {
  usedCount: number;
  /** Null where the system has no limit. */
  maximumCount: number | null;
}

export type FileErrorCode =
  'notFound' | 'accessDenied' | 'storageFull' | 'ioFailure';

export class FileAccessError extends Error {
  constructor(
    readonly code: FileErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'FileAccessError';
  }
}

/** Returns "Gear.stl" for copyNumber 1 and "Gear 2.stl" for copyNumber 2. */
export function getNumberedName(fileName: string, copyNumber: number): string {
  return copyNumber === 1
    ? fileName
    : fileName.replace(/(\.[^.]*)?$/, ` ${copyNumber}$1`);
}

/** Access to the files that the user picked. Failures reject with FileAccessError. */
export interface FileAccess {
  /**
   * Returns one result per reference, in order. Pass neighbors together: a call resolves a bookmark
   * once for a run of references, and lists each cloud directory that it needs.
   */
  statFiles(references: FileReference[]): Promise<FileStat[]>;
  /** Lists every file below the directory, recursively and unfiltered. */
  listFiles(directoryBookmark: string): Promise<ListedFile[]>;
  /** Returns up to byteCount bytes as base64; fewer only at the end of the file. */
  readChunk(
    reference: FileReference,
    offset: number,
    byteCount: number,
  ): Promise<string>;
  /** Copies a file into the app's cache under fileName and returns its private path. */
  copyToCache(reference: FileReference, fileName: string): Promise<string>;
  /** Writes a new file. When fileName exists, the copy gets a numbered name; nothing is replaced. */
  copyIntoDirectory(
    privatePath: string,
    directoryBookmark: string,
    fileName: string,
  ): Promise<ListedFile>;
  /** The only deletion outside the app's own storage. */
  deleteBackupFile(reference: FileReference): Promise<void>;
  getGrantCount(): Promise<GrantCount>;
  releaseGrants(bookmarks: string[]): Promise<void>;
}
