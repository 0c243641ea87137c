import { inflateSync } from 'fflate';
import { createCRC32 } from 'hash-wasm';
import { ModelFormatError } from '../../contracts/analysis';
import { readBytes, type ByteSource } from './byteSource';
import { StreamingHash } from './streamingHash';
import { findEntryData, type ZipEntry } from './zipDirectory';

const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;
/** Below this size, starting the system's faster decoder costs more than it saves. */
const MIN_STREAMED_SIZE = 2 ** 15;
/** The decoder inflates each input whole, by up to 1,032 times, so inputs stay small. */
const INPUT_SLICE_SIZE = 2 ** 15;
const GZIP_HEADER = Uint8Array.of(
  0x1f,
  0x8b,
  DEFLATE_METHOD,
  0,
  0,
  0,
  0,
  0,
  0,
  0xff,
);

const crc32Hasher = createCRC32();

/** Frames deflate data as gzip, so that the system's decoder also verifies its CRC-32 and size. */
async function* frameAsGzip(
  chunks: AsyncIterable<Uint8Array>,
  entry: ZipEntry,
): AsyncGenerator<Uint8Array> {
  yield GZIP_HEADER;
  for await (const chunk of chunks) {
    for (let offset = 0; offset < chunk.length; offset += INPUT_SLICE_SIZE) {
      yield chunk.subarray(offset, offset + INPUT_SLICE_SIZE);
    }
  }
  const trailer = new DataView(new ArrayBuffer(8));
  trailer.setUint32(0, entry.checksum, true);
  trailer.setUint32(4, entry.inflatedSize, true);
  yield new Uint8Array(trailer.buffer);
}

async function* inflateStream(
  chunks: AsyncIterable<Uint8Array>,
  entry: ZipEntry,
): AsyncIterable<Uint8Array> {
  const inputs = frameAsGzip(chunks, entry);
  const reader = new ReadableStream({
    async pull(controller) {
      const { done, value } = await inputs.next();
      if (done) controller.close();
      else controller.enqueue(value);
    },
  })
    .pipeThrough(new DecompressionStream('gzip'))
    .getReader();

  const readOutput = () =>
    reader.read().catch(error => {
      if (error instanceof ModelFormatError) throw error;
      throw new ModelFormatError(
        'damagedFile',
        `The ZIP entry ${entry.name} does not inflate: ${error}`,
      );
    });

  // An abandoned stream stops pulling once its queue is full, and is then collected.
  let inflatedSize = 0;
  for (
    let output = await readOutput();
    !output.done;
    output = await readOutput()
  ) {
    inflatedSize += output.value.length;
    if (inflatedSize > entry.inflatedSize) {
      throw new ModelFormatError(
        'inflatedTooLarge',
        `The ZIP entry ${entry.name} exceeds its inflatedSize ${entry.inflatedSize}`,
      );
    }
    yield output.value;
  }
}

async function* verifyChecksum(
  chunks: AsyncIterable<Uint8Array> | Uint8Array[],
  entry: ZipEntry,
): AsyncIterable<Uint8Array> {
  const hash = new StreamingHash(await crc32Hasher);
  for await (const chunk of chunks) {
    hash.update(chunk);
    yield chunk;
  }
  if (parseInt(hash.digest(), 16) !== entry.checksum) {
    throw new ModelFormatError(
      'damagedFile',
      `The ZIP entry ${entry.name} fails its CRC-32 check`,
    );
  }
}

/** Yields the content of entry, and throws after the last chunk if its checksum is wrong. */
export async function* inflateEntry(
  source: ByteSource,
  entry: ZipEntry,
): AsyncIterable<Uint8Array> {
  const { name, compressionMethod, compressedSize, inflatedSize } = entry;
  if (
    entry.isEncrypted ||
    ![STORED_METHOD, DEFLATE_METHOD].includes(compressionMethod)
  ) {
    throw new ModelFormatError(
      'unsupportedVariant',
      `The ZIP entry ${name} is encrypted or has compressionMethod ${compressionMethod}`,
    );
  }

  const start = await findEntryData(source, entry);
  const end = start + compressedSize;
  if (compressionMethod === STORED_METHOD) {
    yield* verifyChecksum(source.readChunks(start, end), entry);
  } else if (Math.max(inflatedSize, compressedSize) < MIN_STREAMED_SIZE) {
    const out = new Uint8Array(inflatedSize);
    yield* verifyChecksum(
      [inflateSync(await readBytes(source, start, end), { out })],
      entry,
    );
  } else {
    yield* inflateStream(source.readChunks(start, end), entry);
  }
}
