import { once } from 'node:events';
import { createServer } from 'node:http';
import { createHttpSyncApi } from '@/sync/httpSyncApi';

const CALL = { token: 'token' };
const TRANSFER = { itemId: 'id', kind: 'copy', privatePath: 'path' };

let handleRequest;
let api;
let transferRequest;
const server = createServer((_request, response) => handleRequest(response));

/** Never completes; the test reports progress through transferRequest. */
const stalledFileTransfer = {
  uploadFile: request =>
    new Promise((_resolve, reject) => {
      transferRequest = request;
      request.signal.addEventListener('abort', () => reject(new Error()));
    }),
};

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const serverUrl = `http://127.0.0.1:${server.address().port}`;
  api = createHttpSyncApi(serverUrl, stalledFileTransfer);
});

afterEach(() => jest.useRealTimers());

afterAll(() => {
  server.closeAllConnections();
  server.close();
});

it.each([
  [401, 'unauthorized'],
  [404, 'unavailable'],
  [429, 'unavailable'],
  [500, 'unavailable'],
  [503, 'unavailable'],
])('maps status %d to %s', async (statusCode, code) => {
  handleRequest = response => response.writeHead(statusCode).end();
  await expect(api.push(CALL, [])).rejects.toMatchObject({ code });
});

it("does not take a captive portal's page for an acknowledgment", async () => {
  handleRequest = response => response.end('<html>Sign in to Wi-Fi</html>');
  await expect(api.push(CALL, [])).rejects.toMatchObject({
    code: 'unavailable',
  });
});

it('returns a pulled page that holds a record of an unknown type', async () => {
  const page = {
    records: [{ type: 'spool' }],
    cursor: 'cursor',
    hasMore: false,
    datasetId: 'dataset',
  };
  handleRequest = response => response.end(JSON.stringify(page));
  expect(await api.pull(CALL, null)).toEqual(page);
});

it('times out a call after 15 s', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const received = new Promise(resolve => (handleRequest = resolve));
  const reply = api.pull(CALL, null);
  await received;
  jest.advanceTimersByTime(15_000);
  await expect(reply).rejects.toMatchObject({ code: 'unavailable' });
});

it('times out a transfer only after 15 s without progress', async () => {
  jest.useFakeTimers();
  const upload = api.putMedia(CALL, TRANSFER);
  jest.advanceTimersByTime(14_000);
  transferRequest.onProgress(0.1);
  jest.advanceTimersByTime(14_000);
  expect(transferRequest.signal.aborted).toBe(false);
  jest.advanceTimersByTime(1000);
  await expect(upload).rejects.toMatchObject({ code: 'unavailable' });
});

it("stops a transfer with the caller's signal", async () => {
  const controller = new AbortController();
  const upload = api.putMedia({ ...CALL, signal: controller.signal }, TRANSFER);
  controller.abort();
  await expect(upload).rejects.toMatchObject({ code: 'unavailable' });
});
