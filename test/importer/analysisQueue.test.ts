import { requestDescription, requeueItem } from '@/catalog/analysisState';
import { editItem } from '@/catalog/items';
import { saveChosenThumbnail } from '@/catalog/thumbnails';
import { applyRemoteRecords } from '@/catalog/writeRecords';
import { MAXIMUM_ATTEMPT_COUNT } from '@/importer/analyzeItem';
import { createFileMonitor } from '@/importer/fileMonitor';
import { FileAccessError } from '@/platform/fileAccess';
import { launchTestDevice, type TestDevice } from '../fakes/device';

let device: TestDevice;

beforeEach(async () => {
  device = await launchTestDevice();
});

const getGear = () => device.getItemByName('gear');

async function importGear(text = 'gear') {
  device.writeFiles({ '/Models/gear.stl': text });
  await device.importDirectory('/Models');
  return getGear();
}

async function returnToForeground() {
  await createFileMonitor(device).requestCheck();
  await device.waitUntilIdle();
}

async function rewriteGear(text) {
  device.writeFiles({ '/Models/gear.stl': text });
  await returnToForeground();
  return getGear();
}

/** Adds a, b and c without analyzing them. */
async function queueThreeItems() {
  device.stopAnalysis();
  device.writeFiles({
    '/Models/c.stl': 'c',
    '/Models/a.stl': 'a',
    '/Models/b.stl': 'b',
  });
  await device.importDirectory('/Models');
}

describe('results', () => {
  it('stores measurements, a thumbnail and a description', async () => {
    const gear = await importGear();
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
    await importGear();
    expect(device.engine.textByOpenModelId.size).toBe(0);
  });

  it('marks a damaged file unreadable, with the reason', async () => {
    expect(await importGear('damaged')).toMatchObject({
      status: 'unreadable',
      descriptionState: 'none',
      file: { errorCode: 'damagedFile', isQueued: false },
    });
  });

  it('keeps an edit made during the analysis', async () => {
    device.engine.onLoad = async () =>
      editItem(device.catalog, (await getGear()).id, { rating: 5 });
    expect(await importGear()).toMatchObject({ rating: 5, volume: 4 });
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
    expect(await getGear()).toMatchObject({ fileSize: 4, volume: 4 });
  });

  it('analyzes again when a pulled edit lacks the results', async () => {
    const gear = await importGear();
    const pulledItem = {
      ...gear,
      type: 'item' as const,
      updatedAt: '2030-01-01T00:00:00.000Z',
      contentHash: null,
      volume: null,
    };
    await device.catalog.write(tx => applyRemoteRecords(tx, [pulledItem]));
    await device.waitUntilIdle();
    expect((await getGear()).volume).toBe(4);
  });
});

describe('order', () => {
  beforeEach(queueThreeItems);

  it('resumes after a restart, in grid order', async () => {
    await (await launchTestDevice(device.services)).waitUntilIdle();
    expect(device.engine.loadedTexts).toEqual(['a', 'b', 'c']);
  });

  it('analyzes visible items first', async () => {
    device.analysisQueue.prioritizeItems([
      (await device.getItemByName('c')).id,
    ]);
    device.analysisQueue.start();
    await device.waitUntilIdle();
    expect(device.engine.loadedTexts).toEqual(['c', 'a', 'b']);
  });

  it('analyzes only visible items while stopped', async () => {
    device.analysisQueue.pause();
    device.analysisQueue.start();
    device.analysisQueue.prioritizeItems([
      (await device.getItemByName('b')).id,
    ]);
    await device.waitUntilIdle();
    expect(device.engine.loadedTexts).toEqual(['b']);
  });

  it('marks a file missing that vanished while it waited', async () => {
    device.fileSystem.deletePath('/Models/a.stl');
    device.analysisQueue.start();
    await device.waitUntilIdle();
    expect((await device.listAllItems()).map(item => item.status)).toEqual([
      'missing',
      'ok',
      'ok',
    ]);
  });
});

describe('changed files', () => {
  it('measures new content without changing updatedAt', async () => {
    const { updatedAt } = await importGear();
    expect(await rewriteGear('larger gear')).toMatchObject({
      volume: 11,
      fileSize: 11,
      description: 'A larger gear.',
      updatedAt,
    });
  });

  it('deletes the replaced thumbnail', async () => {
    await importGear();
    const { file } = await rewriteGear('larger gear');
    expect([...device.privateStorage.blobs.keys()]).toEqual([
      file.thumbnailPath,
    ]);
  });

  it('only hashes a file whose content is unchanged', async () => {
    const { file: _file, ...record } = await importGear();
    expect(await rewriteGear('gear')).toMatchObject(record);
    expect(device.engine.loadedTexts).toEqual(['gear']);
  });

  it('recovers an unreadable item when its file is replaced', async () => {
    await importGear('damaged');
    expect((await rewriteGear('gear')).status).toBe('ok');
  });

  it('keeps a custom thumbnail', async () => {
    const { id } = await importGear();
    const thumbnail = { pngBase64: 'AAAA', thumbnailHash: 'custom' };
    await saveChosenThumbnail(
      device.catalog,
      device.privateStorage,
      id,
      thumbnail,
      'custom',
    );
    expect(await rewriteGear('larger gear')).toMatchObject({
      thumbnailHash: 'custom',
      file: { thumbnailHash: 'custom' },
    });
  });

  it('replaces a thumbnail that was made automatic again', async () => {
    const { id } = await importGear();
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
    expect((await rewriteGear('larger gear')).thumbnailHash).not.toBe(
      'automatic',
    );
  });
});

describe('descriptions', () => {
  it('keeps an edited description when the file changes', async () => {
    const { id } = await importGear();
    await editItem(device.catalog, id, { description: 'Mine' });
    expect((await rewriteGear('larger gear')).description).toBe('Mine');
  });

  it('keeps a description typed during the analysis', async () => {
    device.engine.onLoad = async () =>
      editItem(device.catalog, (await getGear()).id, { description: 'Mine' });
    expect((await importGear()).description).toBe('Mine');
  });

  it('replaces an edited description on request', async () => {
    const { id } = await importGear();
    await editItem(device.catalog, id, { description: 'Mine' });
    await requestDescription(device.catalog, id);
    await device.waitUntilIdle();
    expect(await getGear()).toMatchObject({
      description: 'A gear.',
      isDescriptionEdited: false,
    });
  });

  it('fails the description alone when none can be made', async () => {
    device.engine.canDescribe = false;
    expect(await importGear()).toMatchObject({
      status: 'ok',
      descriptionState: 'failed',
    });
  });

  it('keeps the previous text when regenerating fails', async () => {
    const { id } = await importGear();
    device.engine.canDescribe = false;
    await requestDescription(device.catalog, id);
    await device.waitUntilIdle();
    expect((await getGear()).description).toBe('A gear.');
  });
});

describe('failures', () => {
  it('caps the attempts at a file that crashes the engine', async () => {
    expect((await importGear('crash')).file.errorCode).toBe('engineCrashed');
    expect(device.engine.loadedTexts).toHaveLength(MAXIMUM_ATTEMPT_COUNT);
  });

  it('caps the attempts at a file that ends the app', async () => {
    device.stopAnalysis();
    await importGear();
    for (let launch = 0; launch < MAXIMUM_ATTEMPT_COUNT; launch++) {
      await new Promise<void>(resolve => {
        device.engine.onLoad = () => new Promise(() => resolve());
        launchTestDevice(device.services);
      });
    }
    await (await launchTestDevice(device.services)).waitUntilIdle();
    expect((await getGear()).file.errorCode).toBe('engineCrashed');
  });

  it('keeps the measurements of a model that cannot be drawn', async () => {
    jest
      .spyOn(device.engine, 'renderThumbnail')
      .mockRejectedValue(new Error('the WebGL context was lost'));
    expect(await importGear()).toMatchObject({
      status: 'ok',
      volume: 4,
      thumbnailHash: null,
    });
  });

  it('tries an unreadable item again on request', async () => {
    const { id } = await importGear('damaged');
    await requeueItem(device.catalog, id);
    await device.waitUntilIdle();
    expect(device.engine.loadedTexts).toHaveLength(2);
  });

  it('retries a failed read at the next foreground', async () => {
    jest
      .spyOn(device.fileAccess, 'readChunk')
      .mockRejectedValueOnce(new FileAccessError('ioFailure', 'offline'));
    expect((await importGear()).file.errorCode).toBe('readFailed');
    await returnToForeground();
    expect((await getGear()).status).toBe('ok');
  });

  it('pauses, and does not blame the file, when the thumbnail cannot be saved', async () => {
    jest
      .spyOn(device.privateStorage, 'writeFile')
      .mockRejectedValue(new FileAccessError('ioFailure', 'write failed'));
    const { file } = await importGear();
    expect([file, device.analysisQueue.state.getState()]).toMatchObject([
      { errorCode: null, isQueued: true, attemptCount: 0 },
      { pauseReason: 'failed' },
    ]);
  });

  describe('with full storage', () => {
    beforeEach(async () => {
      device.fileSystem.isStorageFull = true;
      await importGear();
    });

    it('pauses and reports the cause', () => {
      expect(device.analysisQueue.state.getState().pauseReason).toBe(
        'storageFull',
      );
      expect(device.reportedErrors).toMatchObject([{ code: 'storageFull' }]);
    });

    it('finishes once space is free, however often it failed', async () => {
      for (let retry = 0; retry <= MAXIMUM_ATTEMPT_COUNT; retry++) {
        device.fileSystem.isStorageFull = retry < MAXIMUM_ATTEMPT_COUNT;
        device.analysisQueue.resume();
        await device.waitUntilIdle();
      }
      expect(await getGear()).toMatchObject({ status: 'ok', volume: 4 });
    });
  });
});
