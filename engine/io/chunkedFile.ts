import { createXXHash128 } from 'hash-wasm';
import { ModelFormatError } from '../../contracts/analysis';
import type { CallOptions } from '../../contracts/rpc';
import type { ByteSource } from './byteSource';
import { StreamingHash } from './streamingHash';

export const CHUNK_SIZE = 2 ** 20;
const PREFETCH_CHUNK_COUNT = 3;
/** A ZIP archive of up to this many chunks is transferred once, although it is read out of order. */
const MAX_CACHED_CHUNK_COUNT = 32;

const xxh3Hasher = createXXHash128();

export type RangeFetcher = (
  offset: number,
  byteCount: number,
) => Promise<Uint8Array>;

/** A file that is fetched in pipelined chunks, and hashed as they pass in order. */
export class ChunkedFile implements ByteSource {
  private readonly chunkCount: number;
  private readonly cacheCapacity: number;
  private readonly cachedChunks = new Map<number, Promise<Uint8Array>>();
  private readonly consumedChunkIndices = new Set<number>();
  private readonly hash = xxh3Hasher.then(hasher => new StreamingHash(hasher));
  private hashedChunkCount = 0;

  constructor(
    readonly fileSize: number,
    private readonly fetchRange: RangeFetcher,
    private readonly options: CallOptions = {},
  ) {
    this.chunkCount = Math.ceil(fileSize / CHUNK_SIZE);
    this.cacheCapacity =
      this.chunkCount <= MAX_CACHED_CHUNK_COUNT
        ? this.chunkCount
        : 2 * PREFETCH_CHUNK_COUNT;
  }

  async *readChunks(start: number, end: number): AsyncIterable<Uint8Array> {
    const endIndex = Math.ceil(end / CHUNK_SIZE);
    for (
      let index = Math.floor(start / CHUNK_SIZE);
      index < endIndex;
      index++
    ) {
      const chunk = await this.consumeChunk(index, endIndex);
      const offset = index * CHUNK_SIZE;
      yield chunk.subarray(Math.max(start - offset, 0), end - offset);
    }
  }

  /** Returns the 128-bit XXH3 of the file in hexadecimal, reading the chunks not yet hashed. */
  async computeHash(): Promise<string> {
    while (this.hashedChunkCount < this.chunkCount) {
      await this.consumeChunk(this.hashedChunkCount, this.chunkCount);
    }
    return (await this.hash).digest();
  }

  private async consumeChunk(
    index: number,
    endIndex: number,
  ): Promise<Uint8Array> {
    this.options.signal?.throwIfAborted();
    const pendingChunk = this.requestChunk(index);
    const prefetchEndIndex = Math.min(
      index + 1 + PREFETCH_CHUNK_COUNT,
      endIndex,
    );
    for (let nextIndex = index + 1; nextIndex < prefetchEndIndex; nextIndex++) {
      // A failed prefetch stays in the cache, and rejects when its chunk is consumed.
      this.requestChunk(nextIndex).catch(() => undefined);
    }

    const [chunk, hash] = await Promise.all([pendingChunk, this.hash]);
    if (index === this.hashedChunkCount) {
      hash.update(chunk);
      this.hashedChunkCount += 1;
    }
    if (!this.consumedChunkIndices.has(index)) {
      this.consumedChunkIndices.add(index);
      this.options.onProgress?.(
        this.consumedChunkIndices.size / this.chunkCount,
      );
    }
    return chunk;
  }

  private requestChunk(index: number): Promise<Uint8Array> {
    const chunk = this.cachedChunks.get(index) ?? this.fetchChunk(index);
    this.cachedChunks.set(index, chunk);
    if (this.cachedChunks.size > this.cacheCapacity) {
      const [oldestIndex] = this.cachedChunks.keys();
      this.cachedChunks.delete(oldestIndex);
    }
    return chunk;
  }

  private async fetchChunk(index: number): Promise<Uint8Array> {
    const offset = index * CHUNK_SIZE;
    const byteCount = Math.min(CHUNK_SIZE, this.fileSize - offset);
    const chunk = await this.fetchRange(offset, byteCount);
    if (chunk.length !== byteCount) {
      throw new ModelFormatError(
        'truncatedFile',
        `The file ends at byte ${offset + chunk.length}, fileSize is ${this.fileSize}`,
      );
    }
    return chunk;
  }
}
