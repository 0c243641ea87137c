import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { Client } from 'pg';
import { setUpTestServer, startTestServer } from './support/testServer';

const server = setUpTestServer();

/** Relays connections to the test database, until they are cut. */
async function startDatabaseRelay(databaseUrl: string) {
  const { host, port } = new Client(databaseUrl);
  const sockets: Socket[] = [];
  const relay = createServer(socket => {
    sockets.push(socket);
    pipeline(socket, connect(port, host), socket, () => undefined);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${relay.address().port}`;
  return {
    url: url.href,
    refuseConnections() {
      relay.removeAllListeners('connection');
      relay.on('connection', socket => socket.destroy());
      sockets.forEach(socket => socket.destroy());
    },
    close: () => relay.close(),
  };
}

it('answers /health without a token', async () => {
  expect((await fetch(`${server.url}/health`)).status).toBe(200);
});

describe('while the database is unavailable', () => {
  let relay;
  let instance;
  let device;

  beforeAll(async () => {
    relay = await startDatabaseRelay(server.environment.variables.DATABASE_URL);
    instance = await startTestServer(server.environment, {
      DATABASE_URL: relay.url,
    });
    device = await (await server.createClient(instance.url)).exchangeToken();
    relay.refuseConnections();
  });

  afterAll(async () => {
    await instance.stop();
    relay.close();
  });

  it('answers /health with 503', async () => {
    expect((await fetch(`${instance.url}/health`)).status).toBe(503);
  });

  it('answers a valid device token with 500, so that the app does not pause', async () => {
    const response = await device.push([]);
    expect([response.status, await response.json()]).toEqual([
      500,
      { message: 'internal server error' },
    ]);
  });
});
