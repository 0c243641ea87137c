import { launchTestDevice, type TestDevice } from '../fakes/device';

let device: TestDevice;

beforeEach(async () => {
  device = await launchTestDevice();
});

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

  it('marks a file missing that was deleted while it waited', async () => {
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
