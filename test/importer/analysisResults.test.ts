import { requestDescription } from '@/catalog/analysisState';
import { editItem } from '@/catalog/items';
import { saveChosenThumbnail } from '@/catalog/thumbnails';
import { applyRemoteRecords } from '@/catalog/writeRecords';
import { launchTestDevice, type TestDevice } from '../fakes/device';
import { getGear, importGear, rewriteGear } from './gearFile';

let device: TestDevice;

beforeEach(async () => {
  device = await launchTestDevice();
});

describe('results', () => {
  it('stores measurements, a thumbnail and a description', async () => {
    const gear = await importGear(device);
    expect(gear).toMatchObject({
      status: 'ok',
      isAnalysisPending: false,
      dimZ: 30,
      volume: 4,
      description: 'A gear.',
      descriptionState: 'done',
      analysisRevision: 1,
    });
    expect(
      await device.privateStorage.readFile(gear.file.thumbnailPath!, 'utf8'),
    ).toBe('image of gear');
  });

  it('releases every model', async () => {
    await importGear(device);
    expect(device.engine.textByOpenModelId.size).toBe(0);
  });

  it('marks a damaged file unreadable, with the reason', async () => {
    expect(await importGear(device, 'damaged')).toMatchObject({
      status: 'unreadable',
      descriptionState: 'none',
      file: { errorCode: 'damagedFile', isQueued: false },
    });
  });

  it('keeps an edit made during the analysis', async () => {
    device.engine.onLoad = async () =>
      editItem(device.catalog, (await getGear(device)).id, { rating: 5 });
    expect(await importGear(device)).toMatchObject({ rating: 5, volume: 4 });
  });

  it('downloads a cloud file before using its size', async () => {
    const { statFiles } = device.fileAccess;
    device.fileAccess.statFiles = async references =>
      (await statFiles(references)).map(stat =>
        stat.isPresent && !stat.isDownloaded ? { ...stat, fileSize: 0 } : stat,
      );
    device.writeFiles({ '/Models/gear.stl': 'gear' });
    device.fileSystem.evictPath('/Models');
    await device.importFiles('/Models/gear.stl');
    expect(await getGear(device)).toMatchObject({ fileSize: 4, volume: 4 });
  });

  it('analyzes again when a pulled edit lacks the results', async () => {
    const gear = await importGear(device);
    const pulledItem = {
      ...gear,
      type: 'item' as const,
      updatedAt: '2030-01-01T00:00:00.000Z',
      contentHash: null,
      volume: null,
    };
    await device.catalog.write(tx => applyRemoteRecords(tx, [pulledItem]));
    await device.waitUntilIdle();
    expect((await getGear(device)).volume).toBe(4);
  });
});

describe('changed files', () => {
  it('measures new content without changing updatedAt', async () => {
    const { updatedAt } = await importGear(device);
    expect(await rewriteGear(device, 'larger gear')).toMatchObject({
      volume: 11,
      fileSize: 11,
      description: 'A larger gear.',
      updatedAt,
    });
  });

  it('deletes the replaced thumbnail', async () => {
    await importGear(device);
    const { file } = await rewriteGear(device, 'larger gear');
    expect([...device.privateStorage.blobs.keys()]).toEqual([
      file.thumbnailPath,
    ]);
  });

  it('only hashes a file whose content is unchanged', async () => {
    const { file: _file, ...record } = await importGear(device);
    expect(await rewriteGear(device, 'gear')).toMatchObject(record);
    expect(device.engine.loadedTexts).toEqual(['gear']);
  });

  it('recovers an unreadable item when its file is replaced', async () => {
    await importGear(device, 'damaged');
    expect((await rewriteGear(device, 'gear')).status).toBe('ok');
  });

  it('keeps a custom thumbnail', async () => {
    const { id } = await importGear(device);
    const thumbnail = { pngBase64: 'AAAA', thumbnailHash: 'custom' };
    await saveChosenThumbnail(
      device.catalog,
      device.privateStorage,
      id,
      thumbnail,
      'custom',
    );
    expect(await rewriteGear(device, 'larger gear')).toMatchObject({
      thumbnailHash: 'custom',
      file: { thumbnailHash: 'custom' },
    });
  });

  it('replaces a thumbnail that was made automatic again', async () => {
    const { id } = await importGear(device);
    for (const kind of ['custom', 'automatic'] as const) {
      const thumbnail = { pngBase64: 'AAAA', thumbnailHash: kind };
      await saveChosenThumbnail(
        device.catalog,
        device.privateStorage,
        id,
        thumbnail,
        kind,
      );
    }
    expect((await rewriteGear(device, 'larger gear')).thumbnailHash).not.toBe(
      'automatic',
    );
  });
});

describe('descriptions', () => {
  it('keeps an edited description when the file changes', async () => {
    const { id } = await importGear(device);
    await editItem(device.catalog, id, { description: 'Mine' });
    expect((await rewriteGear(device, 'larger gear')).description).toBe('Mine');
  });

  it('keeps a description typed during the analysis', async () => {
    device.engine.onLoad = async () =>
      editItem(device.catalog, (await getGear(device)).id, {
        description: 'Mine',
      });
    expect((await importGear(device)).description).toBe('Mine');
  });

  it('replaces an edited description on request', async () => {
    const { id } = await importGear(device);
    await editItem(device.catalog, id, { description: 'Mine' });
    await requestDescription(device.catalog, id);
    await device.waitUntilIdle();
    expect(await getGear(device)).toMatchObject({
      description: 'A gear.',
      isDescriptionEdited: false,
    });
  });

  it('fails the description alone when none can be made', async () => {
    device.engine.canDescribe = false;
    expect(await importGear(device)).toMatchObject({
      status: 'ok',
      descriptionState: 'failed',
    });
  });

  it('keeps the previous text when regenerating fails', async () => {
    const { id } = await importGear(device);
    device.engine.canDescribe = false;
    await requestDescription(device.catalog, id);
    await device.waitUntilIdle();
    expect((await getGear(device)).description).toBe('A gear.');
  });
});
