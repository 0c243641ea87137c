import {
  checkCompressionRatio,
  checkInflatedSize,
  MAX_BUFFERED_FILE_SIZE,
} from '../limits';
import { readBytes, type ByteSource } from './byteSource';
import { inflateEntry } from './inflateEntry';
import { readZipDirectory, type ZipEntry } from './zipDirectory';

export interface ZipArchive {
  /** In the order of the central directory. */
  entries: ZipEntry[];
  streamEntry(entry: ZipEntry): AsyncIterable<Uint8Array>;
  /** Returns the whole content, or refuses an entry that is larger than maxSize. */
  readEntry(
    entry: ZipEntry,
    maxSize?: number,
  ): Promise<Uint8Array<ArrayBuffer>>;
}

/** Opens a ZIP or ZIP64 archive for random access. All that is read counts toward the inflation limit. */
export async function openZipArchive(source: ByteSource): Promise<ZipArchive> {
  let totalInflatedSize = 0;

  function streamEntry(entry: ZipEntry): AsyncIterable<Uint8Array> {
    totalInflatedSize += entry.inflatedSize;
    checkInflatedSize(totalInflatedSize);
    checkCompressionRatio(totalInflatedSize, source.fileSize);
    return inflateEntry(source, entry);
  }

  return {
    entries: await readZipDirectory(source),
    streamEntry,
    async readEntry(entry, maxSize = MAX_BUFFERED_FILE_SIZE) {
      checkInflatedSize(entry.inflatedSize, maxSize);
      return readBytes({
        fileSize: entry.inflatedSize,
        readChunks: () => streamEntry(entry),
      });
    },
  };
}
