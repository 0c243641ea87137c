import { buildItem } from '../fakes/records';
import { buildTagRecord, setUpTestServer } from './support/testServer';

const server = setUpTestServer();
let client;

beforeEach(async () => {
  client = await server.createClient();
});

async function expectRefusal(request, statusCode, messagePattern) {
  const response = await request;
  expect([response.status, await response.json()]).toEqual([
    statusCode,
    { message: expect.stringMatching(messagePattern) },
  ]);
}

it.each([undefined, null, 'text', {}])('names records when it is %j', records =>
  expectRefusal(client.push(records), 400, /^records/),
);

it('refuses malformed JSON', () =>
  expectRefusal(
    client.send('POST', '/sync/push', '{"records":[', 'application/json'),
    400,
    /JSON/,
  ));

it('names the body when it is not an object', () =>
  expectRefusal(
    client.send('POST', '/sync/push', '7', 'application/json'),
    400,
    /^body/,
  ));

it('rejects a timestamp with more than nine fraction digits', async () => {
  const updatedAt = '2026-01-01T00:00:00.0123456789Z';
  const response = await client.push([buildTagRecord({ updatedAt })]);
  expect((await response.json()).rejected[0].reason).toMatch(/^updatedAt/);
});

it('stores nothing of a push with too many records', async () => {
  const tags = Array.from({ length: 501 }, () => buildTagRecord());
  await expectRefusal(client.push(tags), 400, /^records/);
  expect((await client.pull()).records).toEqual([]);
});

it('accepts an empty push', async () => {
  expect(await (await client.push([])).json()).toEqual({ rejected: [] });
});

it('rejects values that are not records, one by one', async () => {
  const tag = buildTagRecord();
  const response = await client.push([null, 7, [], { type: 'user' }, tag]);
  expect((await response.json()).rejected).toHaveLength(4);
  expect((await client.pull()).records).toEqual([tag]);
});

it('does not store fields outside the contract', async () => {
  const item = { type: 'item', ...buildItem() };
  await client.push([{ ...item, fileBookmark: 'device-local' }]);
  expect((await client.pull()).records).toEqual([item]);
});

it("deletes the user's rows with the user's data", async () => {
  const tag = buildTagRecord();
  await client.push([tag]);
  await client.send('DELETE', '/user-data');
  expect(
    await server.query('SELECT FROM records WHERE id = $1', [tag.id]),
  ).toEqual([]);
});

it('treats an ID in two letter cases as one record', async () => {
  const tag = buildTagRecord();
  await client.push([tag, { ...tag, id: tag.id.toUpperCase() }]);
  expect((await client.pull()).records).toEqual([tag]);
});

it.each(['', 'yesterday', '2026-02-30T00:00:00Z', '2026-01-01'])(
  'names since when it is "%s"',
  since =>
    expectRefusal(
      client.send('GET', `/sync/pull?since=${since}`),
      400,
      /^since/,
    ),
);

it.each([
  ['0000-01-01T00:00:00Z', 1],
  ['2020-01-01T00:00:00+02:00', 1],
  ['9999-12-31T23:59:59.999999999Z', 0],
])('compares since %s with the change time', async (since, expectedCount) => {
  await client.push([buildTagRecord({ updatedAt: '2001-01-01T00:00:00Z' })]);
  expect((await client.pull(since)).records).toHaveLength(expectedCount);
});

it('keeps change times increasing when the clock goes back', async () => {
  await client.push([buildTagRecord()]);
  await server.query(`
    UPDATE users SET last_change_time_us = last_change_time_us + 1e10;
    UPDATE records SET change_time_us = change_time_us + 1e10`);
  const { cursor } = await client.pull();
  const tag = buildTagRecord();
  await client.push([tag]);
  expect((await client.pull(cursor)).records).toEqual([tag]);
});

it('shortens a page of long records, and skips none', async () => {
  const items = Array.from({ length: 80 }, () => ({
    type: 'item',
    ...buildItem({ notes: 'n'.repeat(20_000) }),
  }));
  await client.push(items);
  expect((await client.pull()).records.length).toBeLessThan(items.length);
  expect((await client.pullAll()).records).toEqual(items);
});
