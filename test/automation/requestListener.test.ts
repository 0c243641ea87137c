import { listenForRequests } from '@/automation/requestListener';
import { saveEdits } from '@/catalog/writeRecords';
import { VirtualFileSystem } from '../../dev/standIns/virtualFileSystem';
import { VirtualIncomingRequests } from '../../dev/standIns/virtualIncomingRequests';
import { openTestCatalog } from '../fakes/catalog';
import { FakeClock } from '../fakes/clock';
import { buildItem } from '../fakes/records';

let incomingRequests;
let context;

function sendLink(path) {
  incomingRequests.sendRequest({ kind: 'link', url: `meshfolio://${path}` });
}

/** Starts listening; resolves with the search texts and error messages once there are eventCount. */
function collectEvents(eventCount) {
  const events = [];
  return new Promise(resolve => {
    const addEvent = event =>
      events.push(event) === eventCount && resolve(events);
    listenForRequests(incomingRequests, context, {
      onResult: result => addEvent(result.searchText),
      onError: addEvent,
    });
  });
}

beforeEach(async () => {
  incomingRequests = new VirtualIncomingRequests(new VirtualFileSystem());
  context = { catalog: await openTestCatalog(), clock: new FakeClock() };
});

it('runs a request that arrived before the app was ready', async () => {
  sendLink('search?query=gear');
  expect(await collectEvents(1)).toEqual(['gear']);
});

it('keeps the order of a slow and a fast request', async () => {
  const events = collectEvents(2);
  sendLink('open?item=first');
  sendLink('search?query=second');
  expect(await events).toEqual(['first', 'second']);
});

it('continues after an invalid request', async () => {
  sendLink('explode');
  sendLink('search?query=gear');
  expect(await collectEvents(2)).toEqual([
    'Meshfolio doesn’t have that action.',
    'gear',
  ]);
});

it('names full storage as the cause of a failed intent', async () => {
  context.catalog.write = () =>
    Promise.reject(new Error('database or disk is full'));
  incomingRequests.sendRequest({
    kind: 'intent',
    action: { type: 'createLibrary', name: 'Gifts' },
  });
  expect(await collectEvents(1)).toEqual([
    expect.stringContaining('out of storage'),
  ]);
});

it('says that a print was not saved', async () => {
  const item = buildItem({ name: 'Hook' });
  await context.catalog.write(tx => saveEdits(tx, 'item', [item]));
  context.catalog.write = () => Promise.reject(new Error('disk I/O error'));
  const values = { printer: 'P1', filament: 'PLA', quality: 4 };
  incomingRequests.sendRequest({
    kind: 'intent',
    action: { type: 'logPrint', item: 'Hook', ...values },
  });
  expect(await collectEvents(2)).toContain(
    'The print wasn’t saved. Tap Save to try again.',
  );
});
