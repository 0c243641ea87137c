import { createRejection, nativeModules } from './support/nativeModules';
import { purgeCache, resolvePrivatePath } from '@/platform/device/privatePaths';
import { privateStorage } from '@/platform/device/privateStorage';

const native = nativeModules.ReactNativeFs;

it('creates the parent directory of a written file', async () => {
  await privateStorage.writeFile('thumbnails/ab/1.png', 'AA==', 'base64');
  expect(native.mkdir).toHaveBeenCalledWith('/app/files/thumbnails/ab', {});
});

it('hands text to the native module as base64 of UTF-8', async () => {
  await privateStorage.appendFile('a.csv', 'Pièce', 'utf8');
  expect(native.appendFile).toHaveBeenCalledWith(
    '/app/files/a.csv',
    Buffer.from('Pièce').toString('base64'),
  );
});

it("reads a chunk with the library's order of length and position", async () => {
  await privateStorage.readChunk('a.json', 100, 20);
  expect(native.read).toHaveBeenCalledWith('/app/files/a.json', 20, 100);
});

it('escapes a URI', () => {
  expect(privateStorage.getUri('Gear #1 100%.stl')).toBe(
    'file:///app/files/Gear%20%231%20100%25.stl',
  );
});

it('does not unlink an absent path, which the library would reject', async () => {
  native.exists.mockResolvedValue(false);
  await privateStorage.deletePath('thumbnails/1.png');
  expect(native.unlink).not.toHaveBeenCalled();
});

it.each([
  ['NSCocoaErrorDomain:640', 'The volume is out of space.', 'storageFull'],
  ['RNFS', 'write failed: ENOSPC (No space left on device)', 'storageFull'],
  ['ENOENT', 'ENOENT: no such file or directory', 'notFound'],
  ['EISDIR', 'EISDIR: illegal operation on a directory', 'ioFailure'],
])('maps the rejection %s', async (nativeCode, message, code) => {
  native.appendFile.mockRejectedValue(createRejection(nativeCode, message));
  await expect(
    privateStorage.appendFile('a.csv', 'text', 'utf8'),
  ).rejects.toMatchObject({ name: 'FileAccessError', code });
});

it('reports full storage when iOS cannot create a file', async () => {
  native.writeFile.mockRejectedValue(createRejection('ENOENT'));
  await expect(
    privateStorage.writeFile('thumbnails/1.png', 'AA==', 'base64'),
  ).rejects.toMatchObject({ code: 'storageFull' });
});

it('purges only the caches of earlier launches', async () => {
  const currentLaunchId = resolvePrivatePath('cache').split('/').pop();
  native.exists.mockResolvedValue(true);
  native.readDir.mockResolvedValue([
    { name: 'earlier' },
    { name: currentLaunchId },
  ]);
  await purgeCache();
  expect(native.unlink.mock.calls).toEqual([['/app/cache/launches/earlier']]);
});
