import { TurboModuleRegistry, type TurboModule } from 'react-native';

export type NativeReference = {
  bookmark: string;
  relativePath: string | null;
};

export type NativeFile = {
  name: string;
  /** The file-system path: always known on iOS, and for some Android providers. */
  path: string | null;
  /** Android only: the provider's authority and its ID for the document. */
  authority: string | null;
  documentId: string | null;
  fileSize: number;
  modifiedAtMs: number;
  isDownloaded: boolean;
};

export type NativeStat = {
  /** Null when the file is absent or its bookmark no longer grants access. */
  file: NativeFile | null;
  refreshedBookmark: string | null;
};

export type NativeListedFile = { file: NativeFile; relativePath: string };

/** Rejections have the code notFound, accessDenied, storageFull, alreadyExists or ioFailure. */
export interface Spec extends TurboModule {
  statFiles(references: NativeReference[]): Promise<NativeStat[]>;
  /** Descends into every directory whose name does not start with a period. */
  listFiles(directoryBookmark: string): Promise<NativeListedFile[]>;
  /** Returns the name that the file browser shows, if the provider states one. */
  getDirectoryName(directoryBookmark: string): Promise<string | null>;
  readChunk(
    bookmark: string,
    relativePath: string | null,
    offset: number,
    byteCount: number,
  ): Promise<string>;
  copyToPath(
    bookmark: string,
    relativePath: string | null,
    destinationPath: string,
  ): Promise<void>;
  /** Rejects with alreadyExists instead of replacing a file. */
  copyIntoDirectory(
    sourcePath: string,
    directoryBookmark: string,
    fileName: string,
  ): Promise<NativeFile>;
  /** Never deletes a directory. */
  deleteFile(directoryBookmark: string, relativePath: string): Promise<void>;
  getGrantCount(): Promise<{ usedCount: number; maximumCount: number | null }>;
  releaseGrants(bookmarks: string[]): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('FileAccess');
