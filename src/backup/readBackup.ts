import {
  FileAccessError,
  type FileAccess,
  type FileReference,
} from '@/platform/fileAccess';
import type { PrivateStorage } from '@/platform/privateStorage';
import { createUtf8Decoder } from '@/utils/utf8';
import { MAX_BACKUP_SIZE, type Backup } from './backupFormat';
import { BackupError } from './errors';
import { parseBackup } from './parseBackup';
import { scaleProgress, type ProgressListener } from './progress';
import { readChunks } from './readChunks';

function checkFileSize(fileSize: number): void {
  if (fileSize > MAX_BACKUP_SIZE) {
    throw new BackupError(
      'fileTooLarge',
      `fileSize ${fileSize} exceeds ${MAX_BACKUP_SIZE}`,
    );
  }
}

async function readText(
  privateStorage: PrivateStorage,
  privatePath: string,
  onProgress: ProgressListener,
): Promise<string> {
  const decodeChunk = createUtf8Decoder();
  const texts: string[] = [];
  function appendChunk(base64Chunk: string): void {
    try {
      texts.push(decodeChunk(base64Chunk));
    } catch (error) {
      throw new BackupError('notJson', String(error));
    }
  }
  await readChunks(privateStorage, privatePath, appendChunk, onProgress);
  return texts.join('');
}

export async function readBackup(
  {
    fileAccess,
    privateStorage,
  }: { fileAccess: FileAccess; privateStorage: PrivateStorage },
  reference: FileReference,
  onProgress: ProgressListener,
): Promise<Backup> {
  const [stat] = await fileAccess.statFiles([reference]);
  if (!stat.isPresent) {
    throw new FileAccessError('notFound', 'the picked backup file is absent');
  }
  checkFileSize(stat.fileSize);
  const privatePath = await fileAccess.copyToCache(reference, 'backup.json');
  try {
    // A cloud file may report a fileSize of 0 until it is downloaded.
    checkFileSize(await privateStorage.getFileSize(privatePath));
    return await parseBackup(
      await readText(
        privateStorage,
        privatePath,
        scaleProgress(onProgress, 0, 0.3),
      ),
      scaleProgress(onProgress, 0.3, 1),
    );
  } finally {
    await privateStorage.deletePath(privatePath);
  }
}
