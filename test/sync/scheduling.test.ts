import { SyncApiError } from '@/platform/syncApi';
import { computeBackoffMs } from '@/sync/syncScheduler';
import { buildTag } from '../fakes/records';
import { TestDevice } from './support/testDevice';

let device: TestDevice;
let stopClient;
let pull;

beforeEach(async () => {
  device = await TestDevice.openSynced();
  jest.useFakeTimers();
  stopClient = device.client.start();
  await jest.advanceTimersByTimeAsync(0);
  pull = jest.spyOn(device.api, 'pull');
});

afterEach(() => {
  stopClient();
  jest.useRealTimers();
});

it('pushes a burst of edits together after a second', async () => {
  const push = jest.spyOn(device.api, 'push');
  await device.saveRecord('tag', buildTag());
  await device.saveRecord('tag', buildTag());
  await jest.advanceTimersByTimeAsync(1000);
  expect(push.mock.calls.map(([, records]) => records.length)).toEqual([2]);
});

it('pulls every 30 s in the foreground', async () => {
  await jest.advanceTimersByTimeAsync(90_000);
  expect(pull).toHaveBeenCalledTimes(3);
});

it('does not poll in the background', async () => {
  device.client.setForeground(false);
  await jest.advanceTimersByTimeAsync(90_000);
  expect(pull).not.toHaveBeenCalled();
});

it('pushes a new edit at once when the app leaves the foreground', async () => {
  const push = jest.spyOn(device.api, 'push');
  await device.saveRecord('tag', buildTag());
  device.client.setForeground(false);
  await jest.advanceTimersByTimeAsync(0);
  expect(push).toHaveBeenCalledTimes(1);
});

it('syncs on foreground', async () => {
  device.client.setForeground(true);
  await jest.advanceTimersByTimeAsync(0);
  expect(pull).toHaveBeenCalledTimes(1);
});

it('queues an offline edit without a request', async () => {
  device.setOnline(false);
  await device.saveRecord('tag', buildTag());
  await jest.advanceTimersByTimeAsync(90_000);
  expect(device.state).toMatchObject({ status: 'offline', pendingCount: 1 });
  expect(pull).not.toHaveBeenCalled();
});

it('syncs on reconnect', async () => {
  device.setOnline(false);
  await device.saveRecord('tag', buildTag());
  await jest.advanceTimersByTimeAsync(5000);
  device.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);
  expect(device.state.status).toBe('upToDate');
});

it('backs off while the server fails, however often the user edits', async () => {
  device.api.fault = 'unavailable';
  for (let second = 0; second < 120; second += 1) {
    await device.saveRecord('tag', buildTag());
    await jest.advanceTimersByTimeAsync(1000);
  }
  expect(pull.mock.calls.length).toBeLessThanOrEqual(7);
  expect(device.state.pendingCount).toBe(120);
});

it('recovers by itself after the server does', async () => {
  device.api.fault = 'unavailable';
  await device.saveRecord('tag', buildTag());
  await jest.advanceTimersByTimeAsync(1000);
  device.api.fault = null;
  await jest.advanceTimersByTimeAsync(2000);
  expect(device.state.status).toBe('upToDate');
});

it('backs off a failing copy upload while the cycles succeed', async () => {
  const putMedia = jest
    .spyOn(device.api, 'putMedia')
    .mockRejectedValue(new SyncApiError('unavailable', 'timeout'));
  const item = await device.addLinkedItem('/cube.stl', 'solid cube');
  jest.spyOn(device.clock, 'getNowMs').mockImplementation(() => Date.now());
  await device.client.queueCopyUpload(item.id);
  for (let second = 0; second < 60; second += 1) {
    await device.saveRecord('tag', buildTag());
    await jest.advanceTimersByTimeAsync(1000);
  }
  expect(putMedia.mock.calls.length).toBeGreaterThan(1);
  expect(putMedia.mock.calls.length).toBeLessThanOrEqual(7);
});

it.each([
  [1, 0, 1000],
  [1, 1, 2000],
  [4, 1, 16_000],
  [2000, 1, 300_000],
])(
  'after %d failures with jitter %d waits %d ms',
  (failureCount, jitter, expectedMs) => {
    expect(computeBackoffMs(failureCount, jitter)).toBe(expectedMs);
  },
);
