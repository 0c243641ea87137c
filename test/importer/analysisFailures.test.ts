import { requeueItem } from '@/catalog/analysisState';
import { MAX_ATTEMPT_COUNT } from '@/importer/analyzeItem';
import { FileAccessError } from '@/platform/fileAccess';
import { launchTestDevice, type TestDevice } from '../fakes/device';
import { getGear, importGear, returnToForeground } from './gearFile';

let device: TestDevice;

beforeEach(async () => {
  device = await launchTestDevice();
});

describe('failures', () => {
  it('caps the attempts at a file that crashes the engine', async () => {
    expect((await importGear(device, 'crash')).file.errorCode).toBe(
      'engineCrashed',
    );
    expect(device.engine.loadedTexts).toHaveLength(MAX_ATTEMPT_COUNT);
  });

  it('caps the attempts at a file that ends the app', async () => {
    device.stopAnalysis();
    await importGear(device);
    for (let launch = 0; launch < MAX_ATTEMPT_COUNT; launch++) {
      await new Promise<void>(resolve => {
        device.engine.onLoad = () => new Promise(() => resolve());
        launchTestDevice(device.services);
      });
    }
    await (await launchTestDevice(device.services)).waitUntilIdle();
    expect((await getGear(device)).file.errorCode).toBe('engineCrashed');
  });

  it('keeps the measurements of a model that cannot be drawn', async () => {
    jest
      .spyOn(device.engine, 'renderThumbnail')
      .mockRejectedValue(new Error('the WebGL context was lost'));
    expect(await importGear(device)).toMatchObject({
      status: 'ok',
      volume: 4,
      thumbnailHash: null,
    });
  });

  it('tries an unreadable item again on request', async () => {
    const { id } = await importGear(device, 'damaged');
    await requeueItem(device.catalog, id);
    await device.waitUntilIdle();
    expect(device.engine.loadedTexts).toHaveLength(2);
  });

  it('retries a failed read at the next foreground', async () => {
    jest
      .spyOn(device.fileAccess, 'readChunk')
      .mockRejectedValueOnce(new FileAccessError('ioFailure', 'offline'));
    expect((await importGear(device)).file.errorCode).toBe('readFailed');
    await returnToForeground(device);
    expect((await getGear(device)).status).toBe('ok');
  });

  it('pauses, and records no errorCode, when the thumbnail cannot be saved', async () => {
    jest
      .spyOn(device.privateStorage, 'writeFile')
      .mockRejectedValue(new FileAccessError('ioFailure', 'write failed'));
    const { file } = await importGear(device);
    expect([file, device.analysisQueue.state.getState()]).toMatchObject([
      { errorCode: null, isQueued: true, attemptCount: 0 },
      { pauseReason: 'failed' },
    ]);
  });

  describe('with full storage', () => {
    beforeEach(async () => {
      device.fileSystem.isStorageFull = true;
      await importGear(device);
    });

    it('pauses and reports the cause', () => {
      expect(device.analysisQueue.state.getState().pauseReason).toBe(
        'storageFull',
      );
      expect(device.reportedErrors).toMatchObject([{ code: 'storageFull' }]);
    });

    it('finishes once space is free, however often it failed', async () => {
      for (let retry = 0; retry <= MAX_ATTEMPT_COUNT; retry++) {
        device.fileSystem.isStorageFull = retry < MAX_ATTEMPT_COUNT;
        device.analysisQueue.resume();
        await device.waitUntilIdle();
      }
      expect(await getGear(device)).toMatchObject({ status: 'ok', volume: 4 });
    });
  });
});
