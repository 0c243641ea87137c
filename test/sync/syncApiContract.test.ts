import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { createHttpSyncApi } from '@/sync/httpSyncApi';
import { VirtualFileSystem } from '../../dev/standIns/virtualFileSystem';
import { VirtualPrivateStorage } from '../../dev/standIns/virtualPrivateStorage';
import { createFetchFileTransfer } from '../../dev/sync/fetchFileTransfer';
import { MemorySyncApi } from '../../dev/sync/memorySyncApi';
import {
  createMemoryIdentityToken,
  MemorySyncServer,
} from '../../dev/sync/memorySyncServer';
import { buildItem, buildLibrary, buildPrint } from '../fakes/records';
import {
  buildTagRecord,
  PNG_BYTES,
  setUpTestServer,
} from '../server/support/testServer';

const EARLIER = '2026-03-01T10:00:00.000Z';
const LATER = '2026-03-01T10:05:00.000Z';

const server = setUpTestServer();
const storage = new VirtualPrivateStorage(new VirtualFileSystem());

const IMPLEMENTATIONS = [
  {
    name: 'the in-memory SyncApi',
    createApi: () => new MemorySyncApi(new MemorySyncServer(), storage),
    issueToken: async () => createMemoryIdentityToken(randomUUID()),
  },
  {
    name: 'the HTTP SyncApi on the real server',
    createApi: () =>
      createHttpSyncApi(server.url, createFetchFileTransfer(storage)),
    issueToken: () => server.environment.issuer.issueToken(randomUUID()),
  },
];

describe.each(IMPLEMENTATIONS)('$name', ({ createApi, issueToken }) => {
  let api;
  let call;

  beforeEach(async () => {
    api = createApi();
    call = { token: await issueToken() };
  });

  const pullRecords = async (pullCall = call, since = null) =>
    (await api.pull(pullCall, since)).records;
  const createDeviceCall = async () => ({
    token: (await api.createDeviceToken(call)).deviceToken,
  });

  function putMedia(key, content) {
    storage.setBlob('source', new Blob([content]));
    return api.putMedia(call, { ...key, privatePath: 'source' });
  }

  async function getMedia(key, getCall = call) {
    const privatePath = randomUUID();
    return (await api.getMedia(getCall, { ...key, privatePath }))
      ? Buffer.from(await storage.getBlob(privatePath).arrayBuffer())
      : null;
  }

  describe('records', () => {
    it('returns every record type as it was pushed', async () => {
      const records = [
        { type: 'library', ...buildLibrary() },
        { type: 'item', ...buildItem() },
        buildTagRecord(),
        { type: 'print', ...buildPrint({ itemId: randomUUID() }) },
      ];
      expect(await api.push(call, records)).toEqual({ rejected: [] });
      expect(await pullRecords()).toEqual(records);
    });

    it('delivers an old edit that is pushed after the last pull', async () => {
      await api.push(call, [buildTagRecord({ updatedAt: LATER })]);
      const { cursor } = await api.pull(call, null);
      const offlineEdit = buildTagRecord({ updatedAt: EARLIER });
      await api.push(call, [offlineEdit]);
      expect(await pullRecords(call, cursor)).toEqual([offlineEdit]);
    });

    it('keeps the cursor when nothing changed', async () => {
      await api.push(call, [buildTagRecord()]);
      const { cursor } = await api.pull(call, null);
      expect(await api.pull(call, cursor)).toMatchObject({
        records: [],
        cursor,
        hasMore: false,
      });
    });

    it('makes no change when a push is repeated', async () => {
      const tag = buildTagRecord();
      await api.push(call, [tag]);
      const { cursor } = await api.pull(call, null);
      await api.push(call, [tag]);
      expect(await pullRecords(call, cursor)).toEqual([]);
    });

    it.each([
      ['a later updatedAt', [EARLIER, 5], [LATER, 0], 'second'],
      ['an earlier updatedAt', [LATER, 0], [EARLIER, 5], 'first'],
      ['a greater analysisRevision', [LATER, 1], [LATER, 2], 'second'],
      ['a smaller analysisRevision', [LATER, 2], [LATER, 1], 'first'],
      ['an equal version', [LATER, 1], [LATER, 1], 'first'],
      [
        'an earlier updatedAt that sorts later as text',
        ['2026-03-01T10:00:00.500Z', 0],
        ['2026-03-01T10:00:00Z', 0],
        'first',
      ],
    ])('resolves %s by version', async (_name, first, second, expectedName) => {
      const id = randomUUID();
      const pushVersion = (name, [updatedAt, analysisRevision]) =>
        api.push(call, [
          {
            type: 'item',
            ...buildItem({ id, name, updatedAt, analysisRevision }),
          },
        ]);
      await pushVersion('first', first);
      await pushVersion('second', second);
      expect(await pullRecords()).toMatchObject([{ name: expectedName }]);
    });

    it('keeps the greatest version of a record repeated in one push', async () => {
      const tag = buildTagRecord({ updatedAt: LATER });
      await api.push(call, [tag, { ...tag, updatedAt: EARLIER }]);
      expect(await pullRecords()).toEqual([tag]);
    });

    it('delivers a deletion as a tombstone', async () => {
      const tag = buildTagRecord({ updatedAt: EARLIER });
      const tombstone = { ...tag, updatedAt: LATER, deleted: true };
      await api.push(call, [tag]);
      await api.push(call, [tombstone]);
      expect(await pullRecords()).toEqual([tombstone]);
    });

    it('rejects an invalid record alone and names its field', async () => {
      const valid = buildTagRecord();
      const invalid = buildTagRecord({ color: 'mauve' });
      const { rejected } = await api.push(call, [invalid, valid]);
      expect(rejected).toEqual([
        {
          type: 'tag',
          id: invalid.id,
          reason: expect.stringMatching(/^color/),
        },
      ]);
      expect(await pullRecords()).toEqual([valid]);
    });

    it('pages by 500 records without a gap', async () => {
      const tags = Array.from({ length: 501 }, () => buildTagRecord());
      await api.push(call, tags.slice(0, 300));
      await api.push(call, tags.slice(300));
      const first = await api.pull(call, null);
      const second = await api.pull(call, first.cursor);
      expect(first).toMatchObject({
        records: tags.slice(0, 500),
        hasMore: true,
      });
      expect(second).toMatchObject({
        records: tags.slice(500),
        hasMore: false,
      });
    });

    it('refuses a push of 501 records', async () => {
      const tags = Array.from({ length: 501 }, () => buildTagRecord());
      await expect(api.push(call, tags)).rejects.toMatchObject({
        code: 'invalidRequest',
      });
    });

    it('round-trips any text', async () => {
      const codeUnit = fc.oneof(
        fc.constantFrom(...'\0\n\r\\"\'{},%\u2028'),
        fc.nat(0xffff).map(code => String.fromCharCode(code)),
      );
      const items = fc
        .sample(fc.string({ unit: codeUnit }), { seed: 1, numRuns: 200 })
        .map(notes => ({ type: 'item', ...buildItem({ notes }) }));
      await api.push(call, items);
      expect(await pullRecords()).toEqual(items);
    });

    it('keeps the records of two users apart, even with one ID', async () => {
      const otherCall = { token: await issueToken() };
      const tag = buildTagRecord({ updatedAt: EARLIER });
      await api.push(call, [tag]);
      await api.push(otherCall, [{ ...tag, name: 'other', updatedAt: LATER }]);
      expect(await pullRecords()).toEqual([tag]);
    });
  });

  describe('media', () => {
    const itemId = randomUUID();
    const thumbnail = { itemId, kind: 'thumbnail' };
    const copy = { itemId, kind: 'copy' };

    it.each([thumbnail, copy])('round-trips a $kind', async key => {
      await putMedia(key, PNG_BYTES);
      expect(await getMedia(key)).toEqual(PNG_BYTES);
    });

    it('reports absent media', async () => {
      expect(await getMedia(copy)).toBeNull();
    });

    it('does not answer a hash with another version', async () => {
      await putMedia({ ...thumbnail, hash: 'old' }, PNG_BYTES);
      expect(await getMedia({ ...thumbnail, hash: 'new' })).toBeNull();
    });

    it('still serves a version after a concurrent upload of another', async () => {
      const otherBytes = Buffer.concat([PNG_BYTES, PNG_BYTES]);
      await putMedia({ ...thumbnail, hash: 'first' }, PNG_BYTES);
      await putMedia({ ...thumbnail, hash: 'second' }, otherBytes);
      expect(await getMedia({ ...thumbnail, hash: 'first' })).toEqual(
        PNG_BYTES,
      );
      expect(await getMedia(thumbnail)).toEqual(otherBytes);
    });

    it('refuses a thumbnail over 1 MiB', async () => {
      const bytes = Buffer.concat([PNG_BYTES], 2 ** 20 + 1);
      await expect(putMedia(thumbnail, bytes)).rejects.toMatchObject({
        code: 'tooLarge',
      });
    });

    it('hides media from another user', async () => {
      await putMedia(copy, PNG_BYTES);
      expect(await getMedia(copy, { token: await issueToken() })).toBeNull();
    });
  });

  describe('tokens and deletion', () => {
    const UNAUTHORIZED = { code: 'unauthorized' };

    it('refuses an unknown token', async () => {
      await expect(pullRecords({ token: 'unknown' })).rejects.toMatchObject(
        UNAUTHORIZED,
      );
    });

    it('gives a device token the data of its identity', async () => {
      const tag = buildTagRecord();
      await api.push(call, [tag]);
      expect(await pullRecords(await createDeviceCall())).toEqual([tag]);
    });

    it('revokes only the calling device token', async () => {
      const revokedCall = await createDeviceCall();
      const otherCall = await createDeviceCall();
      await api.revokeDeviceToken(revokedCall);
      await expect(pullRecords(revokedCall)).rejects.toMatchObject(
        UNAUTHORIZED,
      );
      expect(await pullRecords(otherCall)).toEqual([]);
    });

    it('refuses other devices after the data is deleted', async () => {
      const otherCall = await createDeviceCall();
      await api.deleteUserData(await createDeviceCall());
      await expect(pullRecords(otherCall)).rejects.toMatchObject(UNAUTHORIZED);
    });

    it('starts an empty, new dataset after the data is deleted', async () => {
      const copy = { itemId: randomUUID(), kind: 'copy' };
      await api.push(call, [buildTagRecord()]);
      await putMedia(copy, PNG_BYTES);
      const before = await api.pull(call, null);
      await api.deleteUserData(call);
      const after = await api.pull(call, null);
      expect(after.records).toEqual([]);
      expect(after.datasetId).not.toBe(before.datasetId);
      expect(await getMedia(copy)).toBeNull();
    });
  });
});
