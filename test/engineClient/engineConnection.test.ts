import { defineMethod } from '@contracts/rpc';
import {
  createEngineConnection,
  ENGINE_TIMEOUT_MS,
} from '@/engineClient/engineConnection';

const JOB = defineMethod('job');
const READ = defineMethod('read');

function startJob() {
  const connection = createEngineConnection();
  const postMessage = jest.fn();
  connection.attachHost({ postMessage });
  const outcome = connection.call(JOB, null).catch(error => error);
  const sendFromPage = message =>
    connection.receiveMessage(JSON.stringify(message));
  return { connection, postMessage, outcome, sendFromPage };
}

function startJobOnReadyPage() {
  const job = startJob();
  job.sendFromPage({ kind: 'ready' });
  return job;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('holds a call until the page is ready', () => {
  const { postMessage, sendFromPage } = startJob();
  expect(postMessage).not.toHaveBeenCalled();
  sendFromPage({ kind: 'ready' });
  expect(postMessage).toHaveBeenCalledTimes(1);
});

it('fails the running job when the page terminates', async () => {
  const { connection, outcome } = startJobOnReadyPage();
  connection.reportTermination();
  expect(await outcome).toMatchObject({ code: 'engineCrashed' });
});

it('fails the running job when the page reloads by itself', async () => {
  const { outcome, sendFromPage } = startJobOnReadyPage();
  sendFromPage({ kind: 'ready' });
  expect(await outcome).toMatchObject({ code: 'engineCrashed' });
});

it('holds a call until a remounted page is ready', () => {
  const { connection, sendFromPage } = startJobOnReadyPage();
  const postMessage = jest.fn();
  connection.attachHost(null);
  connection.attachHost({ postMessage });
  connection.call(JOB, null);
  expect(postMessage).not.toHaveBeenCalled();
  sendFromPage({ kind: 'ready' });
  expect(postMessage).toHaveBeenCalledTimes(1);
});

it('restarts the page when its worker fails', () => {
  const { connection, sendFromPage } = startJobOnReadyPage();
  sendFromPage({ kind: 'crashed', reason: 'The worker failed' });
  expect(connection.getRestartCount()).toBe(1);
});

it('does not restart in a loop a page that fails while starting', () => {
  const { connection, sendFromPage } = startJob();
  sendFromPage({ kind: 'crashed', reason: 'The worker failed' });
  expect(connection.getRestartCount()).toBe(0);
});

it('fails a job and restarts the page after the timeout', async () => {
  const { connection, outcome } = startJobOnReadyPage();
  jest.advanceTimersByTime(ENGINE_TIMEOUT_MS);
  expect(await outcome).toMatchObject({ code: 'engineCrashed' });
  expect(connection.getRestartCount()).toBe(1);
});

it('restarts the timeout on progress', () => {
  const { connection, sendFromPage } = startJobOnReadyPage();
  jest.advanceTimersByTime(ENGINE_TIMEOUT_MS - 1000);
  sendFromPage({ kind: 'progress', requestId: 1, fraction: 0.5 });
  jest.advanceTimersByTime(ENGINE_TIMEOUT_MS - 1000);
  expect(connection.getRestartCount()).toBe(0);
});

it('does not time out while the page waits for a slow file read', () => {
  const { connection, sendFromPage } = startJobOnReadyPage();
  connection.handle(READ, () => new Promise(() => {}));
  sendFromPage({ kind: 'request', requestId: 1, method: 'read' });
  jest.advanceTimersByTime(2 * ENGINE_TIMEOUT_MS);
  expect(connection.getRestartCount()).toBe(0);
});

it('leaves no timer running after the job', async () => {
  const { outcome, sendFromPage } = startJobOnReadyPage();
  sendFromPage({ kind: 'result', requestId: 1, result: null });
  await outcome;
  expect(jest.getTimerCount()).toBe(0);
});
