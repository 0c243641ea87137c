import { randomUUID } from 'node:crypto';
import { utimes } from 'node:fs/promises';
import { join } from 'node:path';
import { openTemporaryEnvironment } from '../../dev/sync/serverEnvironment';
import { spawnServer } from '../../dev/sync/serverProcess';
import {
  buildTagRecord,
  setUpTestServer,
  startTestServer,
  TestClient,
  waitUntil,
} from './support/testServer';

const BATCH_SIZE = 50;

const server = setUpTestServer();
const processes = [];

afterEach(() =>
  Promise.all(processes.splice(0).map(({ stop }) => stop('SIGKILL'))),
);

async function spawnSecondServer(onLogLine?) {
  const second = await spawnServer(server.environment.variables, onLogLine);
  processes.push(second);
  return second;
}

/** Pushes from concurrent loops until stop(), and records the IDs that got a 200. */
function startPushing(clients: TestClient[]) {
  const acknowledgedIds: string[] = [];
  let isStopped = false;
  const loops = clients.map(async client => {
    while (!isStopped) {
      const tags = Array.from({ length: BATCH_SIZE }, () => buildTagRecord());
      const response = await client.push(tags).catch(() => null);
      if (response?.ok) {
        acknowledgedIds.push(...tags.map(tag => tag.id));
      }
    }
  });
  return {
    acknowledgedIds,
    waitForBatches(batchCount: number) {
      const expectedCount = acknowledgedIds.length + batchCount * BATCH_SIZE;
      return waitUntil(() => acknowledgedIds.length >= expectedCount);
    },
    async stop() {
      isStopped = true;
      await Promise.all(loops);
    },
  };
}

function listMissingIds(expectedIds: string[], records: { id: string }[]) {
  const storedIds = new Set(records.map(record => record.id));
  return expectedIds.filter(id => !storedIds.has(id));
}

it('loses no acknowledged record when killed during pushes', async () => {
  const second = await spawnSecondServer();
  const client = await server.createClient(second.url);
  const pushes = startPushing([client, client, client]);
  await pushes.waitForBatches(6);
  await Promise.all([second.stop('SIGKILL'), pushes.stop()]);

  const { records } = await new TestClient(server.url, client.token).pullAll();
  expect(listMissingIds(pushes.acknowledgedIds, records)).toEqual([]);
  expect(records.length % BATCH_SIZE).toBe(0);
});

it('leaves no partial media when killed during an upload', async () => {
  const second = await spawnSecondServer();
  const client = await server.createClient(second.url);
  const itemId = randomUUID();
  await client.putCopy(itemId, 'acknowledged');
  const { body } = await server.startCopyUpload(client, itemId);
  await second.stop('SIGKILL');
  body.end();

  const reader = new TestClient(server.url, client.token);
  expect(await (await reader.getCopy(itemId)).text()).toBe('acknowledged');
  // Maintenance, which also runs at start, deletes a temporary file once it is old.
  for (const path of await server.listMediaPaths()) {
    await utimes(
      join(server.environment.variables.MEDIA_DIRECTORY, path),
      0,
      0,
    );
  }
  await (await startTestServer(server.environment)).stop();
  expect(await server.countIncomingFiles()).toBe(0);
});

it("keeps another instance's running upload at start", async () => {
  const client = await server.createClient();
  const { body, response } = await server.startCopyUpload(client, randomUUID());
  await (await startTestServer(server.environment)).stop();
  body.end();
  expect((await response).status).toBe(204);
});

it('finishes a running upload on SIGTERM, then exits', async () => {
  const second = await spawnSecondServer();
  const client = await server.createClient(second.url);
  const { body, response } = await server.startCopyUpload(client, randomUUID());
  const exitCode = second.stop('SIGTERM');
  await waitUntil(() =>
    fetch(`${second.url}/health`).then(
      health => !health.ok,
      () => true,
    ),
  );
  body.end();
  expect([(await response).status, await exitCode]).toEqual([204, 0]);
});

it('loses no acknowledged record when its database connections drop', async () => {
  const client = await server.createClient();
  const pushes = startPushing([client, client, client]);
  for (let dropCount = 0; dropCount < 3; dropCount += 1) {
    await server.query(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE application_name = current_schema() AND pid <> pg_backend_pid()`,
    );
    await pushes.waitForBatches(4);
  }
  await pushes.stop();

  const { records } = await client.pullAll();
  expect(listMissingIds(pushes.acknowledgedIds, records)).toEqual([]);
});

it('skips no record while two instances take concurrent pushes', async () => {
  const second = await spawnSecondServer();
  const first = await server.createClient();
  const clients = [first, new TestClient(second.url, first.token)];
  const pushes = startPushing([...clients, ...clients]);
  const pulledRecords = [];
  let cursor;
  const pullFrom = async (client: TestClient) => {
    const page = await client.pull(cursor);
    pulledRecords.push(...page.records);
    cursor = page.cursor;
  };
  while (pushes.acknowledgedIds.length < 60 * BATCH_SIZE) {
    await pullFrom(clients[0]);
    await pullFrom(clients[1]);
  }
  await pushes.stop();
  pulledRecords.push(...(await first.pullAll(cursor)).records);

  expect(listMissingIds(pushes.acknowledgedIds, pulledRecords)).toEqual([]);
});

it('migrates an empty database once when instances start together', async () => {
  const environment = await openTemporaryEnvironment();
  const instances = await Promise.allSettled(
    Array.from({ length: 3 }, () => startTestServer(environment)),
  );
  await Promise.all(instances.map(instance => instance.value?.stop()));
  await environment.close();
  expect(instances.filter(({ status }) => status === 'rejected')).toEqual([]);
});

it('logs JSON lines without a token, subject or email', async () => {
  const lines = [];
  const second = await spawnSecondServer(line => lines.push(line));
  const { issueToken } = server.environment.issuer;
  const claims = { email: 'maker@example.test' };
  const token = await issueToken('maker-subject', claims);
  const expiredToken = await issueToken('maker-subject', { ...claims, exp: 1 });
  const device = await new TestClient(second.url, token).exchangeToken();
  await new TestClient(second.url, expiredToken).pull();
  await device.pull();
  await second.stop();

  expect(lines.map(line => JSON.parse(line).req?.url)).toContain('/sync/pull');
  for (const secret of [token, expiredToken, device.token, 'maker']) {
    expect(lines.join('\n')).not.toContain(secret);
  }
});
