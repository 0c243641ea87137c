/** Random access to a file's bytes. Readers must not modify the chunks. */
export interface ByteSource {
  fileSize: number;
  /** Yields the bytes from start up to end (at most fileSize), in chunks of any size. */
  readChunks(start: number, end: number): AsyncIterable<Uint8Array>;
}

export function createMemorySource(
  bytes: Uint8Array,
  chunkSize = 2 ** 20,
): ByteSource {
  return {
    fileSize: bytes.length,
    async *readChunks(start, end) {
      for (let offset = start; offset < end; offset += chunkSize) {
        yield bytes.subarray(offset, Math.min(offset + chunkSize, end));
      }
    },
  };
}

/** Copies a range, by default the whole file, into a new buffer. The range ends at fileSize at the latest. */
export async function readBytes(
  source: ByteSource,
  start = 0,
  end = source.fileSize,
): Promise<Uint8Array<ArrayBuffer>> {
  const clampedEnd = Math.min(end, source.fileSize);
  const bytes = new Uint8Array(Math.max(clampedEnd - start, 0));
  let offset = 0;
  for await (const chunk of source.readChunks(start, clampedEnd)) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
