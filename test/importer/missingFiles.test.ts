import { listLocalChanges } from '@/catalog/localChanges';
import { checkAllFiles, checkFiles, checkItemFile } from '@/importer/fileCheck';
import { createFileMonitor } from '@/importer/fileMonitor';
import { locateFile } from '@/importer/locateFile';
import { launchTestDevice, type TestDevice } from '../fakes/device';

let device: TestDevice;
let gear;

beforeEach(async () => {
  device = await launchTestDevice();
  device.writeFiles({ '/Models/gear.stl': 'gear', '/Models/hook.stl': 'hook' });
  await device.importDirectory('/Models');
  gear = await device.getItemByName('gear');
});

const getGear = () => device.getItemByName('gear');
const listChanges = () =>
  device.catalog.read(db => listLocalChanges(db, 0, 100));

async function getStatusesAfterCheck() {
  await checkAllFiles(device);
  return (await device.listAllItems()).map(item => item.status);
}

function locateGear(path, acceptDifferentContent = false) {
  const document = device.fileSystem.grantAccess(path);
  return locateFile(device, {
    itemId: gear.id,
    document,
    acceptDifferentContent,
  });
}

describe('check', () => {
  it('marks a deleted file missing', async () => {
    device.fileSystem.deletePath('/Models/gear.stl');
    expect(await getStatusesAfterCheck()).toEqual(['missing', 'ok']);
  });

  it('stats the files of one grant and directory in succession', async () => {
    const paths = ['a/1.stl', 'a/2.stl', 'a/3.stl', 'b/1.stl', 'b/2.stl'];
    device.writeFiles(
      Object.fromEntries(paths.map(path => [`/More/${path}`, path])),
    );
    await device.importDirectory('/More');
    const statFiles = jest.spyOn(device.fileAccess, 'statFiles');
    await checkAllFiles(device);
    const [references] = statFiles.mock.calls[0];
    expect(references.map(reference => reference.relativePath)).toEqual([
      'gear.stl',
      'hook.stl',
      ...paths,
    ]);
  });

  it('marks the files of a revoked grant missing', async () => {
    device.fileSystem.revokeAccess('/Models');
    expect(await getStatusesAfterCheck()).toEqual(['missing', 'missing']);
  });

  it('returns a recovered file to ok', async () => {
    device.fileSystem.movePath('/Models', '/Elsewhere');
    await checkAllFiles(device);
    device.fileSystem.movePath('/Elsewhere', '/Models');
    expect(await getStatusesAfterCheck()).toEqual(['ok', 'ok']);
  });

  it('leaves a cloud file present and not downloaded', async () => {
    device.fileSystem.evictPath('/Models');
    expect(await getStatusesAfterCheck()).toEqual(['ok', 'ok']);
    await device.waitUntilIdle();
    expect(device.fileSystem.getFile('/Models/gear.stl').isDownloaded).toBe(
      false,
    );
  });

  it('checks one item alone', async () => {
    device.fileSystem.deletePath('/Models');
    await checkItemFile(device, gear.id);
    expect((await device.listAllItems()).map(item => item.status)).toEqual([
      'missing',
      'ok',
    ]);
  });

  it('emits no change when nothing changed', async () => {
    const listener = jest.fn();
    device.catalog.subscribe(listener);
    await createFileMonitor(device).requestCheck();
    expect(listener).not.toHaveBeenCalled();
  });

  it('shares one check among simultaneous requests', async () => {
    const statFiles = jest.spyOn(device.fileAccess, 'statFiles');
    const monitor = createFileMonitor(device);
    await Promise.all([monitor.requestCheck(), monitor.requestCheck()]);
    expect(statFiles).toHaveBeenCalledTimes(1);
  });

  it('stores a refreshed bookmark and the path that it followed', async () => {
    jest.spyOn(device.fileAccess, 'statFiles').mockResolvedValue([
      {
        isPresent: true,
        isDownloaded: true,
        refreshedBookmark: 'refreshed',
        locationKey: '/Moved/gear.stl',
        displayPath: '/Moved/gear.stl',
        fileSize: gear.file.observedSize,
        modifiedAtMs: gear.file.observedModifiedAtMs,
      },
    ]);
    await checkItemFile(device, gear.id);
    expect((await getGear()).file).toMatchObject({
      displayPath: '/Moved/gear.stl',
      reference: { bookmark: 'refreshed', relativePath: 'gear.stl' },
    });
  });

  it('discards a finding about a file that was relinked meanwhile', async () => {
    device.fileSystem.movePath('/Models/gear.stl', '/Other/gear.stl');
    await locateGear('/Other/gear.stl');
    await checkFiles(device, [gear.file]);
    expect((await getGear()).status).toBe('ok');
  });
});

describe('locateFile', () => {
  beforeEach(async () => {
    device.fileSystem.movePath('/Models/gear.stl', '/Other/renamed.stl');
    device.writeFiles({ '/Other/new.stl': 'new gear', '/Other/a.obj': 'gear' });
    await checkAllFiles(device);
  });

  it('links the moved file', async () => {
    expect(await locateGear('/Other/renamed.stl')).toEqual({
      outcome: 'linked',
    });
    expect(await getGear()).toMatchObject({
      status: 'ok',
      file: { displayPath: '/Other/renamed.stl' },
    });
  });

  it('changes no synced record', async () => {
    const changesBefore = await listChanges();
    await locateGear('/Other/renamed.stl');
    await device.waitUntilIdle();
    expect(await listChanges()).toEqual(changesBefore);
  });

  it.each([
    ['differentContent', '/Other/new.stl'],
    ['wrongFormat', '/Other/a.obj'],
    ['alreadyCataloged', '/Models/hook.stl'],
  ])('leaves the item missing on %s', async (outcome, path) => {
    expect(await locateGear(path)).toEqual({ outcome });
    expect((await getGear()).status).toBe('missing');
  });

  it('measures different content once it is accepted', async () => {
    await locateGear('/Other/new.stl', true);
    await device.waitUntilIdle();
    expect(await getGear()).toMatchObject({ status: 'ok', volume: 8 });
  });
});
