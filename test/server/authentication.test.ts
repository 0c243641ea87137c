import { randomUUID } from 'node:crypto';
import { SignJWT, UnsecuredJWT, decodeJwt } from 'jose';
import { startTestIssuer } from '../../dev/sync/testIssuer';
import {
  buildTagRecord,
  setUpTestServer,
  startTestServer,
  TestClient,
} from './support/testServer';

const server = setUpTestServer();

const issueToken = (subject, claims?) =>
  server.environment.issuer.issueToken(subject, claims);

async function getPullStatus(token, serverUrl = server.url) {
  return (await new TestClient(serverUrl, token).send('GET', '/sync/pull'))
    .status;
}

async function withServer(variables, runTest) {
  const { url, stop } = await startTestServer(server.environment, variables);
  await runTest(url).finally(stop);
}

it.each([
  ['POST', '/sync/push'],
  ['GET', '/sync/pull'],
  ['PUT', `/media/${randomUUID()}/thumbnail`],
  ['GET', `/media/${randomUUID()}/thumbnail`],
  ['PUT', `/media/${randomUUID()}/copy`],
  ['GET', `/media/${randomUUID()}/copy`],
  ['POST', '/device-token'],
  ['DELETE', '/device-token'],
  ['DELETE', '/user-data'],
])('requires a token for route %#', async (method, path) => {
  expect((await fetch(server.url + path, { method })).status).toBe(401);
});

describe('an identity token', () => {
  it.each([
    ['has expired', { exp: Math.floor(Date.now() / 1000) - 1 }],
    ['has no expiry', { exp: undefined }],
    ['has another audience', { aud: 'another-app' }],
    ['has another issuer', { iss: 'https://another.test' }],
    ['has no subject', { sub: undefined }],
  ])('gets 401 when it %s', async (_name, claims) => {
    expect(await getPullStatus(await issueToken('user', claims))).toBe(401);
  });

  it("gets 401 with another token's signature", async () => {
    const [header, , signature] = (await issueToken('first')).split('.');
    const [, payload] = (await issueToken('second')).split('.');
    expect(await getPullStatus(`${header}.${payload}.${signature}`)).toBe(401);
  });

  it('gets 401 when it is signed with an unpublished key', async () => {
    const otherIssuer = await startTestIssuer();
    await otherIssuer.stop();
    expect(await getPullStatus(await otherIssuer.issueToken('user'))).toBe(401);
  });

  it('gets 401 when it is unsigned', async () => {
    const claims = decodeJwt(await issueToken('user'));
    expect(await getPullStatus(new UnsecuredJWT(claims).encode())).toBe(401);
  });

  it('gets 401 when it is signed with a shared secret', async () => {
    const token = await new SignJWT(decodeJwt(await issueToken('user')))
      .setProtectedHeader({ alg: 'HS256' })
      .sign(new Uint8Array(32));
    expect(await getPullStatus(token)).toBe(401);
  });

  it('gets 503 while the JWKS is unavailable', async () => {
    const { provider, url: issuerUrl } = server.environment.issuer;
    const providers = [{ ...provider, jwksUrl: `${issuerUrl}/absent` }];
    await withServer(
      { IDENTITY_PROVIDERS: JSON.stringify(providers) },
      async url =>
        expect(await getPullStatus(await issueToken('user'), url)).toBe(503),
    );
  });

  it.each([
    ['shares data between spellings of one issuer', [['a', 'b']], 1],
    ['separates one subject under two issuers', ['a', 'b'], 0],
  ])('%s', async (_name, issuers, expectedCount) => {
    const { provider } = server.environment.issuer;
    const providers = issuers.map(issuer => ({ ...provider, issuer }));
    const subject = randomUUID();
    await withServer(
      { IDENTITY_PROVIDERS: JSON.stringify(providers) },
      async url => {
        const connectAsIssuer = async iss =>
          new TestClient(url, await issueToken(subject, { iss }));
        await (await connectAsIssuer('a')).push([buildTagRecord()]);
        const { records } = await (await connectAsIssuer('b')).pull();
        expect(records).toHaveLength(expectedCount);
      },
    );
  });
});

describe('a device token', () => {
  it('lasts 180 days', async () => {
    const client = await server.createClient();
    const response = await client.send('POST', '/device-token');
    const lifetimeMs =
      Date.parse((await response.json()).expiresAt) - Date.now();
    expect(lifetimeMs / 86_400_000).toBeCloseTo(180, 0);
  });

  it('gets 401 after its expiry', async () => {
    const device = await (await server.createClient()).exchangeToken();
    await server.query('UPDATE device_tokens SET expires_at = now()');
    expect(await getPullStatus(device.token)).toBe(401);
  });

  it('cannot be exchanged for another', async () => {
    const device = await (await server.createClient()).exchangeToken();
    expect((await device.send('POST', '/device-token')).status).toBe(403);
  });
});

it('stores no subject or token in clear', async () => {
  const token = await issueToken('maker@example.test');
  const device = await new TestClient(server.url, token).exchangeToken();
  const rows = await server.query(
    `SELECT encode(identity_hash || token_hash, 'escape') AS hashes, *
     FROM users JOIN device_tokens ON user_id = users.id`,
  );
  expect(JSON.stringify(rows)).not.toContain('maker@example.test');
  expect(JSON.stringify(rows)).not.toContain(device.token);
});

it('limits the request rate of each user separately', async () => {
  await withServer({ REQUESTS_PER_MINUTE: '2' }, async url => {
    const [first, second] = [await issueToken('a'), await issueToken('b')];
    const statusCodes = [];
    for (const token of [first, first, first, second]) {
      statusCodes.push(await getPullStatus(token, url));
    }
    expect(statusCodes).toEqual([200, 200, 429, 200]);
  });
});
