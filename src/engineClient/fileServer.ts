import { READ_CHUNK, type ServedFile } from '@contracts/engineMessages';
import type { RpcEndpoint } from '@contracts/rpc';
import type { FileAccess, FileReference } from '@/platform/fileAccess';
import type { ModelSource } from '@/platform/modelEngine';

interface OpenFile {
  reference: FileReference;
  readError?: unknown;
}

/** Answers the engine's chunk requests. The engine sees a fileId, never a bookmark or a path. */
export class FileServer {
  private readonly openFiles = new Map<string, OpenFile>();
  private nextFileId = 1;

  constructor(
    connection: RpcEndpoint,
    fileAccess: Pick<FileAccess, 'readChunk'>,
  ) {
    connection.handle(READ_CHUNK, async ({ fileId, offset, byteCount }) => {
      const file = this.openFiles.get(fileId);
      if (!file) throw new Error(`fileId ${fileId} is not open`);
      try {
        return await fileAccess.readChunk(file.reference, offset, byteCount);
      } catch (error) {
        file.readError ??= error;
        throw error;
      }
    });
  }

  /** Serves source while runJob is pending. After a failed read, rejects with that read's error. */
  async serveFile<Result>(
    { reference, fileSize }: ModelSource,
    runJob: (file: ServedFile) => Promise<Result>,
  ): Promise<Result> {
    const fileId = String(this.nextFileId++);
    const file: OpenFile = { reference };
    this.openFiles.set(fileId, file);
    try {
      return await runJob({ fileId, fileSize });
    } catch (error) {
      throw file.readError ?? error;
    } finally {
      this.openFiles.delete(fileId);
    }
  }
}
