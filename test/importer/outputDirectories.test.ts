import { rescanDirectories } from '@/importer/rescan';
import type { TestDevice } from '../fakes/device';
import { launchDeviceWithParts, relinkPath } from './partsDevice';

let device: TestDevice;

beforeEach(async () => {
  ({ device } = await launchDeviceWithParts());
});

/** Imports one file through its directory's grant, as "Add to catalog" does after a conversion. */
async function importOutputFile(directoryPath: string) {
  device.writeFiles({ [`${directoryPath}/output.stl`]: 'output' });
  const { bookmark } = device.fileSystem.grantAccess(directoryPath);
  const document = { bookmark, name: 'output.stl', relativePath: 'output.stl' };
  await device.importSource({ kind: 'files', documents: [document] }, null);
}

/** Adds vase.stl to the directory, and returns the paths that a rescan then offers. */
async function rescanWithNewFile(directoryPath: string) {
  device.writeFiles({ [`${directoryPath}/vase.stl`]: 'vase' });
  const { newFiles } = await rescanDirectories(device);
  return newFiles.map(file => file.info.displayPath);
}

describe('a directory that received an output file', () => {
  it('is not rescanned', async () => {
    await importOutputFile('/Downloads');
    expect(await rescanWithNewFile('/Downloads')).toEqual([]);
  });

  it('is still rescanned when it was imported before', async () => {
    await importOutputFile('/Models');
    expect(await rescanWithNewFile('/Models')).toEqual(['/Models/vase.stl']);
  });

  it('is rescanned once it is imported', async () => {
    await importOutputFile('/Downloads');
    await device.importDirectory('/Downloads');
    expect(await rescanWithNewFile('/Downloads')).toEqual([
      '/Downloads/vase.stl',
    ]);
  });

  it('is rescanned once missing items are linked in it', async () => {
    await importOutputFile('/Downloads');
    device.fileSystem.movePath('/Models/gear.stl', '/Downloads/gear.stl');
    await relinkPath(device, '/Downloads');
    expect(await rescanWithNewFile('/Downloads')).toEqual([
      '/Downloads/vase.stl',
    ]);
  });
});
