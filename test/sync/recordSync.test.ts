import { saveEdits } from '@/catalog/writeRecords';
import {
  buildItem,
  buildLibrary,
  buildPrint,
  buildTag,
} from '../fakes/records';
import { openDevicePair, syncInOrder, TestDevice } from './support/testDevice';

const DAY_MS = 86_400_000;

let server;
let phone: TestDevice;
let tablet: TestDevice;

beforeEach(async () => {
  ({ server, phone, tablet } = await openDevicePair());
});

async function addSharedRecord(type, record) {
  await phone.saveRecord(type, record);
  await syncInOrder(phone, tablet);
  return record;
}

const saveTags = (device, tagCount) =>
  device.catalog.write(tx =>
    saveEdits(
      tx,
      'tag',
      Array.from({ length: tagCount }, () => buildTag()),
    ),
  );

describe('conflicts', () => {
  it('keeps the later edit, whichever is pushed last', async () => {
    const { id } = await addSharedRecord('tag', buildTag());
    await phone.editRecord('tag', id, { name: 'earlier' });
    tablet.clock.advanceMs(1000);
    await tablet.editRecord('tag', id, { name: 'later' });
    await syncInOrder(tablet, phone, tablet);
    expect((await phone.getRecord('tag', id)).name).toBe('later');
    expect((await tablet.getRecord('tag', id)).name).toBe('later');
  });

  it('converges on two edits with one updatedAt', async () => {
    const { id } = await addSharedRecord('tag', buildTag());
    await phone.editRecord('tag', id, { name: 'phone' });
    await tablet.editRecord('tag', id, { name: 'tablet' });
    await syncInOrder(phone, tablet, phone);
    expect(await phone.listAllRecords()).toEqual(await tablet.listAllRecords());
  });

  it('lets an edit win over a record from a clock in the future', async () => {
    phone.clock.advanceMs(365 * DAY_MS);
    const { id } = await addSharedRecord('tag', buildTag());
    await tablet.editRecord('tag', id, { name: 'edited' });
    await syncInOrder(tablet, phone);
    expect((await phone.getRecord('tag', id)).name).toBe('edited');
  });

  it('does not let later analysis beat an edit', async () => {
    const { id } = await addSharedRecord('item', buildItem());
    await tablet.editRecord('item', id, { notes: 'edited' });
    phone.clock.advanceMs(DAY_MS);
    await phone.analyzeItem(id, 'hash');
    await syncInOrder(phone, tablet, phone);
    expect((await phone.getRecord('item', id)).notes).toBe('edited');
  });
});

describe('the queue', () => {
  it.each(['unavailable', 'lostReply', 'unauthorized'])(
    'keeps its entries in storage after a fault: %s',
    async fault => {
      const tag = await phone.saveRecord('tag', buildTag());
      phone.api.fault = fault;
      await phone.sync();
      expect([...phone.storedValues.keys()]).toContain(
        `sync.pending.tag.${tag.id}`,
      );
    },
  );

  it('sends an edit that is made while its push is in flight', async () => {
    const { id } = await phone.saveRecord('tag', buildTag());
    jest.spyOn(phone.api, 'push').mockImplementationOnce(async (...input) => {
      await phone.editRecord('tag', id, { name: 'in flight' });
      return phone.api.push(...input);
    });
    await syncInOrder(phone, phone, tablet);
    expect((await tablet.getRecord('tag', id)).name).toBe('in flight');
  });

  it.each([0, 1, 2, 3])(
    'loses no edit in a crash after %d writes of a cycle',
    async writeCount => {
      const item = await phone.saveRecord('item', buildItem());
      phone.remainingWriteCount = writeCount;
      await phone.sync();
      await phone.restart();
      await syncInOrder(phone, tablet);
      expect(await tablet.getRecord('item', item.id)).toEqual(item);
    },
  );

  it('does not push pulled records back', async () => {
    const push = jest.spyOn(tablet.api, 'push');
    await addSharedRecord('tag', buildTag());
    await tablet.sync();
    expect(push).not.toHaveBeenCalled();
  });

  it('splits a push of long records by size', async () => {
    const notes = 'n'.repeat(20_000);
    const items = Array.from({ length: 40 }, () => buildItem({ notes }));
    await phone.catalog.write(tx => saveEdits(tx, 'item', items));
    const push = jest.spyOn(phone.api, 'push');
    await phone.sync();
    expect(push.mock.calls.map(([, records]) => records.length)).toEqual([
      29, 11,
    ]);
  });

  it('halves the batch after a failed cycle', async () => {
    await saveTags(phone, 400);
    phone.api.fault = 'unavailable';
    await phone.sync();
    phone.api.fault = null;
    const push = jest.spyOn(phone.api, 'push');
    await phone.sync();
    expect(push.mock.calls.map(([, records]) => records.length)).toEqual([
      250, 150,
    ]);
  });

  it('reports the progress of a large upload', async () => {
    await saveTags(phone, 600);
    const descriptions = new Set();
    phone.client.store.subscribe(({ progress }) => {
      if (progress?.phase === 'record') {
        descriptions.add(`${progress.completedCount}/${progress.totalCount}`);
      }
    });
    await phone.sync();
    expect([...descriptions]).toEqual(['0/600', '500/600']);
  });

  it('reports no progress for a few edits', async () => {
    await saveTags(phone, 2);
    const progressValues = new Set();
    phone.client.store.subscribe(({ progress }) =>
      progressValues.add(progress),
    );
    await phone.sync();
    expect([...progressValues]).toEqual([null]);
  });
});

describe('a rejected record', () => {
  let refused;

  beforeEach(async () => {
    refused = await phone.saveRecord('tag', buildTag());
    server.refusedIds.add(refused.id);
  });

  it('blocks no other record', async () => {
    const library = await addSharedRecord('library', buildLibrary());
    expect(await tablet.listAllRecords()).toMatchObject([{ id: library.id }]);
    expect(phone.state.pendingCount).toBe(0);
  });

  it('is still reported after a restart', async () => {
    await phone.sync();
    await phone.restart();
    expect(phone.state.rejectedEntries).toEqual([
      { kind: 'tag', id: refused.id, message: expect.stringContaining('name') },
    ]);
  });

  it('is sent again on request', async () => {
    await phone.sync();
    server.refusedIds.clear();
    await phone.client.retryRejectedEntries();
    await tablet.sync();
    expect(await tablet.listAllRecords()).toEqual([refused]);
    expect(phone.state.rejectedEntries).toEqual([]);
  });
});

describe('a pull', () => {
  it('accepts a print before its item', async () => {
    const item = buildItem();
    await addSharedRecord('print', buildPrint({ itemId: item.id }));
    await addSharedRecord('item', item);
    expect(await tablet.listAllRecords()).toEqual(await phone.listAllRecords());
  });

  it('resumes after a crash between two pages', async () => {
    server.pageSize = 2;
    await saveTags(phone, 5);
    await phone.sync();
    tablet.remainingWriteCount = 1;
    await tablet.sync();
    await tablet.restart();
    expect(await tablet.listAllRecords()).toHaveLength(2);
    await tablet.sync();
    expect(await tablet.listAllRecords()).toHaveLength(5);
  });

  it('runs on request before a restore', async () => {
    const tag = await phone.saveRecord('tag', buildTag());
    await phone.sync();
    await tablet.client.pullIfEnabled();
    expect(await tablet.listAllRecords()).toEqual([tag]);
  });

  it('rejects on request when the server is unavailable', async () => {
    phone.api.fault = 'unavailable';
    await expect(phone.client.pullIfEnabled()).rejects.toMatchObject({
      code: 'unavailable',
    });
  });
});

it('refills a wiped server, also with records that it only pulled', async () => {
  await addSharedRecord('tag', buildTag());
  server.wipeDatasets();
  await tablet.sync();
  const newDevice = await TestDevice.openSynced(server);
  expect(await newDevice.listAllRecords()).toEqual(
    await phone.listAllRecords(),
  );
});
