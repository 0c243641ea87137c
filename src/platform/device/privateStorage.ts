import {
  appendFile,
  exists,
  read,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { encodeUtf8Base64 } from '@/utils/utf8';
import { FileAccessError } from '../fileAccess';
import type { PrivateStorage, TextEncoding } from '../privateStorage';
import { runFileOperation } from './fileErrors';
import {
  getPrivateUri,
  preparePrivatePath,
  resolvePrivatePath,
} from './privatePaths';
import { getRejectionCode } from './rejections';

/** The library's own UTF-8 encoder is a JavaScript loop, which blocks the UI on an export. */
function toBase64(content: string, encoding: TextEncoding): string {
  return encoding === 'utf8' ? encodeUtf8Base64(content) : content;
}

async function writeBase64(path: string, base64: string): Promise<void> {
  try {
    await writeFile(path, base64, 'base64');
  } catch (error) {
    // On iOS, the library reports every failed write as ENOENT. The parent exists, so space ran out.
    throw getRejectionCode(error) === 'ENOENT'
      ? new FileAccessError('storageFull', `path "${path}" was not created`)
      : error;
  }
}

export const privateStorage: PrivateStorage = {
  writeFile: (privatePath, content, encoding) =>
    runFileOperation(async () =>
      writeBase64(
        await preparePrivatePath(privatePath),
        toBase64(content, encoding),
      ),
    ),

  appendFile: (privatePath, content, encoding) =>
    runFileOperation(async () =>
      appendFile(
        await preparePrivatePath(privatePath),
        toBase64(content, encoding),
        'base64',
      ),
    ),

  readFile: (privatePath, encoding) =>
    runFileOperation(() => readFile(resolvePrivatePath(privatePath), encoding)),

  getFileSize: privatePath =>
    runFileOperation(
      async () => (await stat(resolvePrivatePath(privatePath))).size,
    ),

  readChunk: (privatePath, offset, byteCount) =>
    runFileOperation(() =>
      read(resolvePrivatePath(privatePath), byteCount, offset, 'base64'),
    ),

  deletePath: privatePath =>
    runFileOperation(async () => {
      const path = resolvePrivatePath(privatePath);
      if (await exists(path)) {
        await unlink(path);
      }
    }),

  getUri: getPrivateUri,
};
