import { randomUUID } from 'node:crypto';
import {
  mkdir,
  open,
  readdir,
  rename,
  rm,
  stat,
  type FileHandle,
} from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { MediaKind } from '../contracts/api';

export interface MediaKey {
  userId: string;
  itemId: string;
  kind: MediaKind;
  hash: string;
}

/** Returns null when the operation fails because its path does not exist. */
async function ignoreAbsence<Result>(
  operation: Promise<Result>,
): Promise<Result | null> {
  try {
    return await operation;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') {
      return null;
    }
    throw error;
  }
}

async function flushDirectory(path: string): Promise<void> {
  const directory = await open(path, 'r');
  try {
    await directory.sync();
  } finally {
    await directory.close();
  }
}

/** The media directory: `incoming/` for uploads in progress, and one directory a user. */
export class MediaFiles {
  private readonly incomingDirectory: string;

  constructor(private readonly rootDirectory: string) {
    this.incomingDirectory = join(rootDirectory, 'incoming');
  }

  async createDirectories(): Promise<void> {
    await mkdir(this.incomingDirectory, { recursive: true, mode: 0o700 });
  }

  /** Writes chunks to a temporary file, which is deleted unless onReceived publishes it. */
  async receiveFile(
    chunks: AsyncIterable<Buffer>,
    onReceived: (temporaryPath: string, byteCount: number) => Promise<void>,
  ): Promise<void> {
    const temporaryPath = join(this.incomingDirectory, randomUUID());
    const file = await open(temporaryPath, 'wx', 0o600);
    try {
      for await (const chunk of chunks) {
        await file.appendFile(chunk);
      }
      await file.sync();
      await onReceived(temporaryPath, (await file.stat()).size);
    } finally {
      await file.close();
      await rm(temporaryPath, { force: true });
    }
  }

  /** Makes a complete file visible, atomically and durably. */
  async publishFile(temporaryPath: string, key: MediaKey): Promise<void> {
    const path = this.getPath(key);
    if (await mkdir(dirname(path), { recursive: true, mode: 0o700 })) {
      await flushDirectory(this.rootDirectory);
    }
    await rename(temporaryPath, path);
    await flushDirectory(dirname(path));
  }

  openFile(key: MediaKey): Promise<FileHandle | null> {
    return ignoreAbsence(open(this.getPath(key), 'r'));
  }

  async deleteFile(key: MediaKey): Promise<void> {
    await rm(this.getPath(key), { force: true });
  }

  async deleteUserDirectory(userId: string): Promise<void> {
    await rm(join(this.rootDirectory, userId), {
      recursive: true,
      force: true,
    });
  }

  /** Deletes what a killed instance left. A newer file may be another instance's upload. */
  async deleteAbandonedUploads(minimumAgeMs: number): Promise<void> {
    for (const fileName of await readdir(this.incomingDirectory)) {
      const path = join(this.incomingDirectory, fileName);
      const status = await ignoreAbsence(stat(path));
      if (status && Date.now() - status.mtimeMs >= minimumAgeMs) {
        await rm(path, { force: true });
      }
    }
  }

  private getPath({ userId, itemId, kind, hash }: MediaKey): string {
    const fileName = `${itemId.toLowerCase()}.${kind}${hash && `.${hash}`}`;
    return join(this.rootDirectory, userId, fileName);
  }
}
