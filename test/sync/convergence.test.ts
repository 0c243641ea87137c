import fc from 'fast-check';
import { MemorySyncServer } from '../../dev/sync/memorySyncServer';
import {
  buildItem,
  buildLibrary,
  buildPrint,
  buildTag,
} from '../fakes/records';
import { syncInOrder, TestDevice } from './support/testDevice';

// SYNC_RUN_COUNT=1000 npx jest test/sync/convergence
const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 20);
const DEVICE_COUNT = 3;

const item = buildItem();
/** Few records, so that devices conflict. An edit of an absent one creates it. */
const TARGETS = [
  { type: 'library', field: 'name', record: buildLibrary() },
  { type: 'tag', field: 'name', record: buildTag() },
  { type: 'item', field: 'notes', record: item },
  { type: 'item', field: 'notes', record: buildItem() },
  { type: 'print', field: 'note', record: buildPrint({ itemId: item.id }) },
];

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    ...['edit', 'edit', 'edit', 'delete', 'analyze', 'sync', 'sync', 'sync'],
    ...['editDuringPush', 'loseReply', 'crash', 'skewClock', 'wipeServer'],
  ),
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  targetIndex: fc.nat(TARGETS.length - 1),
  writeCount: fc.nat(12),
  skewMs: fc.constantFrom(-86_400_000, -1, 1, 1000, 86_400_000),
});

/** Applies steps to three devices, and remembers every edit that a user saved. */
class Simulation {
  readonly server = new MemorySyncServer();
  readonly devices: TestDevice[] = [];
  readonly edits = [];

  async openDevices() {
    this.server.pageSize = 2;
    while (this.devices.length < DEVICE_COUNT) {
      this.devices.push(await TestDevice.openSynced(this.server));
    }
  }

  async runStep({ action, deviceIndex, targetIndex, writeCount, skewMs }) {
    const device = this.devices[deviceIndex];
    const target = TARGETS[targetIndex];
    switch (action) {
      case 'edit':
      case 'delete':
        return this.editTarget(device, target, action === 'delete');
      case 'analyze':
        return (
          (await device.getRecord('item', item.id)) &&
          device.analyzeItem(item.id, 'thumbnail')
        );
      case 'sync':
        return device.sync();
      case 'editDuringPush':
        return this.interruptPush(device, () =>
          this.editTarget(device, target, false),
        );
      case 'loseReply':
        return this.interruptPush(device, () => {
          device.api.fault = 'lostReply';
        });
      case 'crash':
        device.remainingWriteCount = writeCount;
        await device.sync();
        return device.restart();
      case 'skewClock':
        return device.clock.advanceMs(skewMs);
      case 'wipeServer':
        return this.server.wipeDatasets();
    }
  }

  /** The edits that may survive: for each record, those with its latest updatedAt. */
  listLatestEdits(id: string) {
    const edits = this.edits.filter(edit => edit.id === id);
    const latest = edits
      .map(edit => edit.updatedAt)
      .sort()
      .at(-1);
    return edits.filter(edit => edit.updatedAt === latest);
  }

  private async editTarget(device, { type, field, record }, deleted) {
    const previous = (await device.getRecord(type, record.id)) ?? record;
    const changes = { [field]: `edit ${this.edits.length}`, deleted };
    this.edits.push(await device.saveRecord(type, { ...previous, ...changes }));
  }

  private async interruptPush(device, interrupt) {
    const push = jest.spyOn(device.api, 'push');
    push.mockImplementationOnce(async (...input) => {
      await interrupt();
      return device.api.push(...input);
    });
    await device.sync();
    push.mockRestore();
    device.api.fault = null;
  }
}

async function checkConvergence(steps) {
  const simulation = new Simulation();
  const { devices, server } = simulation;
  await simulation.openDevices();
  for (const step of steps) {
    await simulation.runStep(step);
  }
  await syncInOrder(...devices, ...devices);

  const records = await devices[0].listAllRecords();
  for (const device of devices) {
    expect(await device.listAllRecords()).toEqual(records);
    expect(device.state.status).toBe('upToDate');
  }
  for (const {
    field,
    record: { id },
  } of TARGETS) {
    const summarizeRecord = record => [record[field], record.deleted];
    const latestEdits = simulation.listLatestEdits(id).map(summarizeRecord);
    const survivors = records
      .filter(record => record.id === id)
      .map(summarizeRecord);
    expect(survivors).toHaveLength(Math.min(1, latestEdits.length));
    expect(latestEdits).toEqual(expect.arrayContaining(survivors));
  }
  const { identityToken } = await devices[0].getIdentity();
  for (const { id, thumbnailHash: hash, deleted } of records) {
    if (hash && !deleted) {
      const key = { itemId: id, kind: 'thumbnail', hash };
      expect(server.getMedia(identityToken, key)).toBeDefined();
    }
  }
}

it(
  'converges three devices on the latest edit of each record',
  () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(stepArbitrary, { maxLength: 60, size: 'max' }),
        checkConvergence,
      ),
      { seed: 1, numRuns: RUN_COUNT },
    ),
  RUN_COUNT * 6000,
);
