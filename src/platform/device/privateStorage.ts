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
import type { PrivateStorage, TextEncoding } from '../privateStorage';
import { runFileOperation } from './fileErrors';
import {
  getPrivateUri,
  preparePrivatePath,
  resolvePrivatePath,
} from './privatePaths';

/** The library's own UTF-8 encoder is a JavaScript loop, which blocks the UI on an export. */
function toBase64(content: string, encoding: TextEncoding): string {
  return encoding === 'utf8' ? encodeUtf8Base64(content) : content;
}

export const privateStorage: PrivateStorage = {
  writeFile: (privatePath, content, encoding) =>
    runFileOperation(async () =>
      writeFile(
        await preparePrivatePath(privatePath),
        toBase64(content, encoding),
        'base64',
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
