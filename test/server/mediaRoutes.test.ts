import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { Readable } from 'node:stream';
import { json } from 'node:stream/consumers';
import { buildItem } from '../fakes/records';
import {
  PNG_BYTES,
  setUpTestServer,
  startTestServer,
  waitUntil,
} from './support/testServer';

const QUOTA_BYTES = 1000;

const server = setUpTestServer({ MEDIA_QUOTA_BYTES: String(QUOTA_BYTES) });
let client;
let itemId;

beforeEach(async () => {
  client = await server.createClient();
  itemId = randomUUID();
});

const putThumbnail = (bytes, contentType = 'image/png', query = '') =>
  client.send('PUT', `/media/${itemId}/thumbnail${query}`, bytes, contentType);

const listItemFiles = async () =>
  (await server.listMediaPaths()).filter(path => path.includes(itemId));

/** Sends only the headers of an upload, and returns the reply. */
async function declareCopy(byteCount: number) {
  const upload = request(`${server.url}/media/${itemId}/copy`, {
    method: 'PUT',
    headers: {
      Authorization: `Bearer ${client.token}`,
      'Content-Type': 'application/octet-stream',
      'Content-Length': byteCount,
    },
  });
  upload.flushHeaders();
  const [response] = await once(upload, 'response');
  const { message } = await json(response);
  upload.destroy();
  return { statusCode: response.statusCode, message };
}

describe('a thumbnail', () => {
  it.each([
    ['image/png', PNG_BYTES],
    ['image/jpeg', Buffer.from('ffd8ffe000', 'hex')],
    ['image/webp', Buffer.from('RIFF\0\0\0\0WEBPVP8 ')],
  ])('is served as %s', async (contentType, bytes) => {
    await putThumbnail(bytes, contentType);
    const response = await client.send('GET', `/media/${itemId}/thumbnail`);
    expect(response.headers.get('Content-Type')).toBe(contentType);
  });

  it.each(['text/html', 'application/octet-stream'])(
    'gets 415 as %s',
    async contentType => {
      const response = await putThumbnail(PNG_BYTES, contentType);
      expect(response.status).toBe(415);
      expect((await response.json()).message).toMatch(/^Content-Type/);
    },
  );

  it('gets 400 when its bytes are not an image', async () => {
    expect((await putThumbnail('<html>')).status).toBe(400);
  });

  it('gets 400 with a hash that is not a plain word', async () => {
    const response = await putThumbnail(PNG_BYTES, 'image/png', '?hash=a/b');
    expect((await response.json()).message).toMatch(/^hash/);
  });

  it('keeps its three latest versions', async () => {
    for (const hash of ['a', 'b', 'c', 'd']) {
      await putThumbnail(PNG_BYTES, 'image/png', `?hash=${hash}`);
    }
    const hashes = (await listItemFiles()).map(path => path.at(-1));
    expect(hashes.sort()).toEqual(['b', 'c', 'd']);
  });
});

describe('a copy', () => {
  it('gets 400 with an itemId that is not a UUID', async () => {
    const response = await client.putCopy('model.stl', 'content');
    expect((await response.json()).message).toMatch(/^itemId/);
  });

  it('gets 413 before its body when it declares over 1 GiB', async () => {
    expect(await declareCopy(2 ** 30 + 1)).toMatchObject({
      statusCode: 413,
      message: expect.stringContaining('limited to'),
    });
  });

  it('replaces the previous one only once complete', async () => {
    await client.putCopy(itemId, 'previous');
    const { body, response } = await server.startCopyUpload(client, itemId);
    expect(await (await client.getCopy(itemId)).text()).toBe('previous');
    body.end(', second half');
    await response;
    expect(await (await client.getCopy(itemId)).text()).toBe(
      'first half, second half',
    );
  });

  it('keeps the previous version when the commit of the next one fails', async () => {
    const putVersion = hash =>
      client.send(
        'PUT',
        `/media/${itemId}/copy?hash=${hash}`,
        hash,
        'application/octet-stream',
      );
    await server.query(`
      CREATE FUNCTION fail_commit() RETURNS trigger LANGUAGE plpgsql
        AS 'BEGIN RAISE EXCEPTION ''injected fault''; END';
      CREATE CONSTRAINT TRIGGER fail_commit AFTER INSERT ON media INITIALLY DEFERRED
        FOR EACH ROW WHEN (NEW.hash = 'uncommitted') EXECUTE FUNCTION fail_commit()`);
    await putVersion('previous');
    expect((await putVersion('uncommitted')).status).toBe(500);
    expect(await (await client.getCopy(itemId)).text()).toBe('previous');
  });

  it('leaves no file when the client disconnects', async () => {
    const { body, response } = await server.startCopyUpload(client, itemId);
    body.destroy(new Error('disconnected'));
    expect(await response).toBeNull();
    await waitUntil(async () => (await server.countIncomingFiles()) === 0);
    expect(await listItemFiles()).toEqual([]);
  });

  it('leaves no file when the user is deleted during the upload', async () => {
    const { body, response } = await server.startCopyUpload(client, itemId);
    await client.send('DELETE', '/user-data');
    body.end();
    expect((await response).status).toBe(401);
    expect(await listItemFiles()).toEqual([]);
  });

  it("is not replaced by another user's copy with the same itemId", async () => {
    await client.putCopy(itemId, 'mine');
    await (await server.createClient()).putCopy(itemId, 'theirs');
    expect(await (await client.getCopy(itemId)).text()).toBe('mine');
  });

  it.each([
    [29, 200],
    [31, 404],
  ])(
    'of an item deleted %d days ago gets %d after maintenance',
    async (dayCount, expectedStatus) => {
      await client.putCopy(itemId, 'content');
      await client.push([
        { type: 'item', ...buildItem({ id: itemId, deleted: true }) },
      ]);
      await server.query(
        'UPDATE records SET change_time_us = change_time_us - $2 WHERE id = $1',
        [itemId, dayCount * 86_400_000_000],
      );
      await (await startTestServer(server.environment)).stop();
      expect((await client.getCopy(itemId)).status).toBe(expectedStatus);
    },
  );
});

describe('the quota', () => {
  it('refuses an upload past it, and keeps the previous copy', async () => {
    await client.putCopy(itemId, 'previous');
    const body = Readable.from(Buffer.alloc(QUOTA_BYTES + 1));
    expect((await client.putCopy(itemId, body)).status).toBe(413);
    expect(await (await client.getCopy(itemId)).text()).toBe('previous');
  });

  it('refuses an upload before its body when Content-Length exceeds the rest', async () => {
    await client.putCopy(randomUUID(), Buffer.alloc(QUOTA_BYTES - 10));
    expect(await declareCopy(11)).toMatchObject({
      statusCode: 413,
      message: expect.stringContaining('quota'),
    });
  });

  it('refuses a chunked upload as soon as it exceeds the rest', async () => {
    const { body, response } = await server.startCopyUpload(client, itemId);
    body.write(Buffer.alloc(QUOTA_BYTES));
    expect((await response).status).toBe(413);
    body.end();
  });

  it('does not count a replaced copy', async () => {
    await client.putCopy(itemId, Buffer.alloc(QUOTA_BYTES));
    const response = await client.putCopy(itemId, Buffer.alloc(QUOTA_BYTES));
    expect(response.status).toBe(204);
  });

  it('holds against concurrent uploads', async () => {
    const responses = await Promise.all(
      Array.from({ length: 5 }, () =>
        client.putCopy(randomUUID(), Buffer.alloc(400)),
      ),
    );
    expect(responses.filter(response => response.ok)).toHaveLength(2);
  });
});

it("deletes the user's files with the user's data", async () => {
  await putThumbnail(PNG_BYTES);
  await client.putCopy(itemId, 'content');
  await client.send('DELETE', '/user-data');
  expect(await listItemFiles()).toEqual([]);
});
