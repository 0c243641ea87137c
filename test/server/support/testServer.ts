import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { PassThrough } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import { queryDatabase } from '../../../dev/sync/postgres';
import {
  openTemporaryEnvironment,
  type ServerEnvironment,
} from '../../../dev/sync/serverEnvironment';
import { parseConfig } from '../../../server/config';
import { startServer } from '../../../server/server';
import { buildTag } from '../../fakes/records';

export const PNG_BYTES = Buffer.from('89504e470d0a1a0a00010203', 'hex');

export function buildTagRecord(fields = {}) {
  return { type: 'tag' as const, ...buildTag(fields) };
}

export async function waitUntil(isSatisfied: () => Promise<boolean> | boolean) {
  while (!(await isSatisfied())) {
    await sleep(10);
  }
}

/** Speaks raw HTTP to one server, with one token. */
export class TestClient {
  constructor(
    readonly serverUrl: string,
    readonly token: string,
  ) {}

  send(method: string, path: string, body?, contentType?: string) {
    return fetch(this.serverUrl + path, {
      method,
      body,
      duplex: 'half',
      headers: {
        Authorization: `Bearer ${this.token}`,
        ...(contentType && { 'Content-Type': contentType }),
      },
    });
  }

  push(records: unknown) {
    const body = JSON.stringify({ records });
    return this.send('POST', '/sync/push', body, 'application/json');
  }

  async pull(since?: string) {
    const query = since ? `?${new URLSearchParams({ since })}` : '';
    return (await this.send('GET', `/sync/pull${query}`)).json();
  }

  async pullAll(since?: string) {
    const records = [];
    let page = { cursor: since, hasMore: true, records: [] };
    while (page.hasMore) {
      page = await this.pull(page.cursor);
      records.push(...page.records);
    }
    return { records, cursor: page.cursor };
  }

  putCopy(itemId: string, body) {
    const path = `/media/${itemId}/copy`;
    return this.send('PUT', path, body, 'application/octet-stream');
  }

  getCopy(itemId: string) {
    return this.send('GET', `/media/${itemId}/copy`);
  }

  async exchangeToken() {
    const reply = await (await this.send('POST', '/device-token')).json();
    return new TestClient(this.serverUrl, reply.deviceToken);
  }
}

export function startTestServer(
  environment: ServerEnvironment,
  variables = {},
) {
  return startServer(
    parseConfig({
      ...environment.variables,
      LOG_LEVEL: 'silent',
      ...variables,
    }),
  );
}

/** Runs a server on a schema of its own for the tests of one file. */
export function setUpTestServer(variables = {}) {
  let server;
  const fixture = {
    url: '',
    environment: undefined as ServerEnvironment,

    /** Returns a client of a new user. */
    async createClient(serverUrl: string = fixture.url) {
      const token = await fixture.environment.issuer.issueToken(randomUUID());
      return new TestClient(serverUrl, token);
    },
    async query(sql: string, values?: unknown[]) {
      const databaseUrl = fixture.environment.variables.DATABASE_URL;
      return (await queryDatabase(databaseUrl, sql, values)).rows;
    },
    listMediaPaths() {
      const mediaDirectory = fixture.environment.variables.MEDIA_DIRECTORY;
      return readdir(mediaDirectory, { recursive: true });
    },
    async countIncomingFiles() {
      const paths = await fixture.listMediaPaths();
      return paths.filter(path => path.startsWith('incoming/')).length;
    },
    /** Resolves once the server writes the chunked upload to disk. A failed request responds null. */
    async startCopyUpload(client: TestClient, itemId: string) {
      const body = new PassThrough();
      body.write('first half');
      const response = client.putCopy(itemId, body).catch(() => null);
      await waitUntil(async () => (await fixture.countIncomingFiles()) > 0);
      return { body, response };
    },
  };
  beforeAll(async () => {
    fixture.environment = await openTemporaryEnvironment();
    server = await startTestServer(fixture.environment, variables);
    fixture.url = server.url;
  });
  afterAll(async () => {
    await server?.stop();
    await fixture.environment?.close();
  });
  return fixture;
}
