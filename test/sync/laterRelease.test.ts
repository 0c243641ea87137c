import { z } from 'zod';
import { syncRecordSchema } from '@contracts/records';
import { updateCheckpoint } from '@/sync/checkpoint';
import { MemorySyncServer } from '../../dev/sync/memorySyncServer';
import { buildTag } from '../fakes/records';
import { TestDevice } from './support/testDevice';

const knownTag = buildTag();
const laterTag = buildTag({ name: 'From a later release' });
let server: MemorySyncServer;
let device: TestDevice;

async function pushTags(...tags) {
  const { identityToken } = await device.getIdentity();
  server.push(
    identityToken,
    tags.map(tag => ({ type: 'tag', ...tag })),
  );
}

beforeEach(async () => {
  server = new MemorySyncServer();
  server.recordSchema = z.any();
  device = await TestDevice.openSynced(server);
});

afterEach(() => jest.restoreAllMocks());

describe('a pulled record that this release cannot parse', () => {
  beforeEach(() => pushTags({ ...laterTag, color: 'ultraviolet' }, knownTag));

  it.each([1, 500])(
    'blocks no other record with pageSize %d',
    async pageSize => {
      server.pageSize = pageSize;
      await device.sync();
      expect(await device.listAllRecords()).toEqual([knownTag]);
    },
  );

  it('blocks no push', async () => {
    await device.saveRecord('tag', buildTag());
    await device.sync();
    expect(device.state).toMatchObject({ status: 'upToDate', pendingCount: 0 });
  });

  it('is still reported after a restart', async () => {
    await device.sync();
    await device.restart();
    await device.sync();
    expect(device.state.hasSkippedRecords).toBe(true);
  });

  it('is not pulled again by the same release', async () => {
    await device.sync();
    await device.restart();
    const pull = jest.spyOn(server, 'pull');
    await device.sync();
    expect(pull).not.toHaveBeenCalledWith(expect.anything(), null);
  });
});

describe('a record that the previous release skipped', () => {
  beforeEach(async () => {
    await pushTags(laterTag, knownTag);
    // The previous release's schema refuses the first record.
    jest
      .spyOn(syncRecordSchema, 'safeParse')
      .mockReturnValueOnce(z.never().safeParse(laterTag));
    await device.sync();
    await device.catalog.write(tx =>
      updateCheckpoint(tx, { schemaFingerprint: 'previous' }),
    );
    await device.restart();
  });

  it('arrives with the first sync after the upgrade', async () => {
    expect(await device.getRecord('tag', laterTag.id)).toBeUndefined();
    await device.sync();
    expect(await device.getRecord('tag', laterTag.id)).toEqual(laterTag);
  });

  it('is no longer reported', async () => {
    await device.sync();
    expect(device.state.hasSkippedRecords).toBe(false);
  });
});
