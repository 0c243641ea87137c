import {
  appendFile,
  exists,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type { PrivateStorage } from '../privateStorage';
import { runFileOperation } from './fileErrors';
import {
  getPrivateUri,
  preparePrivatePath,
  resolvePrivatePath,
} from './privatePaths';

export const privateStorage: PrivateStorage = {
  writeFile: (privatePath, content, encoding) =>
    runFileOperation(async () =>
      writeFile(await preparePrivatePath(privatePath), content, encoding),
    ),

  appendFile: (privatePath, content, encoding) =>
    runFileOperation(async () =>
      appendFile(await preparePrivatePath(privatePath), content, encoding),
    ),

  readFile: (privatePath, encoding) =>
    runFileOperation(() => readFile(resolvePrivatePath(privatePath), encoding)),

  deletePath: privatePath =>
    runFileOperation(async () => {
      const path = resolvePrivatePath(privatePath);
      if (await exists(path)) {
        await unlink(path);
      }
    }),

  getUri: getPrivateUri,
};
