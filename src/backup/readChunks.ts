import type { PrivateStorage } from '@/platform/privateStorage';
import type { ProgressListener } from './progress';

/** Bounds the memory of one native call, and the JavaScript work between two. */
export const CHUNK_SIZE = 2 ** 20;

/** Passes each base64 chunk of a private file to handleChunk, in order. */
export async function readChunks(
  privateStorage: PrivateStorage,
  privatePath: string,
  handleChunk: (base64Chunk: string, offset: number) => Promise<void> | void,
  onProgress: ProgressListener,
): Promise<void> {
  const fileSize = await privateStorage.getFileSize(privatePath);
  for (let offset = 0; offset < fileSize; offset += CHUNK_SIZE) {
    await handleChunk(
      await privateStorage.readChunk(privatePath, offset, CHUNK_SIZE),
      offset,
    );
    onProgress(Math.min(1, (offset + CHUNK_SIZE) / fileSize));
  }
}
