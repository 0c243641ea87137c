import { checkInflatedSize, MAX_BUFFERED_FILE_SIZE } from '../limits';
import { readBytes, type ByteSource } from './byteSource';
import { inflateEntry } from './inflateEntry';
import { readZipDirectory, type ZipEntry } from './zipDirectory';

/** Mesh data deflates by 5 to 30 times. Content far beyond that is refused unread, unless it is small. */
const MAX_COMPRESSION_RATIO = 200;
const MIN_RATIO_CHECKED_SIZE = 16 * 2 ** 20;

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
    checkInflatedSize(
      totalInflatedSize,
      Math.max(source.fileSize * MAX_COMPRESSION_RATIO, MIN_RATIO_CHECKED_SIZE),
    );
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
