export type TextEncoding = 'utf8' | 'base64';

/**
 * The app's own files. A private path is relative, since the app's directory moves on an iOS
 * update. Paths below `cache/` are purged at launch; all others persist. Writes create parent
 * directories. Failures reject with FileAccessError.
 */
export interface PrivateStorage {
  writeFile(
    privatePath: string,
    content: string,
    encoding: TextEncoding,
  ): Promise<void>;
  appendFile(
    privatePath: string,
    content: string,
    encoding: TextEncoding,
  ): Promise<void>;
  readFile(privatePath: string, encoding: TextEncoding): Promise<string>;
  getFileSize(privatePath: string): Promise<number>;
  /** Returns up to byteCount bytes as base64. offset must be less than the file's size. */
  readChunk(
    privatePath: string,
    offset: number,
    byteCount: number,
  ): Promise<string>;
  /** Deletes a file or a directory tree; an absent path is not an error. */
  deletePath(privatePath: string): Promise<void>;
  /** Returns a URI that an Image can load. */
  getUri(privatePath: string): string;
}
