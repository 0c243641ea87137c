import { inspectIncomingFile } from '@/automation/incomingFiles';
import { createVirtualFileAccess } from '../../dev/standIns/virtualFileAccess';
import { VirtualFileSystem } from '../../dev/standIns/virtualFileSystem';
import { VirtualPrivateStorage } from '../../dev/standIns/virtualPrivateStorage';
import { openTestCatalog } from '../fakes/catalog';

const ZIP_CONTENT = 'PK\x03\x04';

async function inspectFile({
  name = null,
  mimeType = null,
  content = 'solid',
  isRevoked = false,
}) {
  const fileSystem = new VirtualFileSystem();
  fileSystem.writeFile('/Mail/attachment', content);
  const { bookmark } = fileSystem.grantAccess('/Mail/attachment');
  if (isRevoked) {
    fileSystem.revokeAccess('/Mail/attachment');
  }
  const fileAccess = createVirtualFileAccess(
    fileSystem,
    new VirtualPrivateStorage(fileSystem),
  );
  return inspectIncomingFile(await openTestCatalog(), fileAccess, {
    bookmark,
    name,
    mimeType,
  });
}

it.each([
  [{ name: 'Hook.STL' }, 'Hook.STL', 'stl'],
  [{ name: null }, 'Shared model.stl', 'stl'],
  [{ name: null, content: ZIP_CONTENT }, 'Shared model.3mf', '3mf'],
  [{ name: 'Hook v1.2' }, 'Hook v1.2.stl', 'stl'],
  [{ name: 'file.bin', mimeType: 'model/stl' }, 'file.bin.stl', 'stl'],
  [{ name: '../../Hook.stl' }, 'Hook.stl', 'stl'],
])('names the file %j as %s', async (file, fileName, format) => {
  expect(await inspectFile(file)).toMatchObject({
    fileName,
    source: { format },
  });
});

it('reports a file with another extension as unsupported', async () => {
  const file = { name: 'models.zip', mimeType: 'application/octet-stream' };
  expect(await inspectFile(file)).toEqual({ status: 'unsupported' });
});

it('reports a file whose grant has ended as unavailable', async () => {
  expect(await inspectFile({ name: 'Hook.stl', isRevoked: true })).toEqual({
    status: 'unavailable',
  });
});
