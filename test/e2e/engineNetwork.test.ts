import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import enginePage from '@/engineClient/generated/enginePage.json';
import { launchChromium } from '../../dev/chromium';

const CHANNELS = [
  'fetch',
  'xhr',
  'websocket',
  'eventsource',
  'image',
  'script',
  'stylesheet',
  'worker',
];

/** Runs in the page: tries each channel against the page's own server, and waits for every outcome. */
const ATTEMPT_REQUESTS = `(async () => {
  const waitForEnd = target => new Promise(resolve =>
    ['load', 'error', 'message'].forEach(type => target.addEventListener(type, resolve)));
  const appendElement = (tagName, properties) =>
    document.body.appendChild(Object.assign(document.createElement(tagName), properties));
  const xhr = new XMLHttpRequest();
  xhr.open('GET', '/probe/xhr');
  xhr.send();
  const workerSource = 'fetch("' + origin + '/probe/worker").catch(String).then(() => postMessage(0))';
  await Promise.allSettled([
    fetch('/probe/fetch'),
    ...[
      xhr,
      new WebSocket('ws://' + location.host + '/probe/websocket'),
      new EventSource('/probe/eventsource'),
      appendElement('img', { src: '/probe/image' }),
      appendElement('script', { src: '/probe/script' }),
      appendElement('link', { rel: 'stylesheet', href: '/probe/stylesheet' }),
      new Worker(URL.createObjectURL(new Blob([workerSource]))),
    ].map(waitForEnd),
  ]);
})()`;

let browser;

beforeAll(async () => {
  browser = await launchChromium();
});
afterAll(() => browser.close());

/** Serves html from a local server, and returns the channels whose requests reached that server. */
async function listOpenChannels(html) {
  const reachedPaths = new Set();
  const server = createServer((request, response) => {
    reachedPaths.add(request.url);
    response.writeHead(request.url === '/' ? 200 : 404, {
      'Content-Type': 'text/html',
    });
    response.end(request.url === '/' ? html : '');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const page = await browser.newPage();
  try {
    await page.goto(`http://127.0.0.1:${server.address().port}/`);
    await page.evaluate(ATTEMPT_REQUESTS);
  } finally {
    await page.close();
    server.close().closeAllConnections();
  }
  return CHANNELS.filter(channel => reachedPaths.has(`/probe/${channel}`));
}

it('detects every channel in a page without a content security policy', async () => {
  expect(await listOpenChannels('<body></body>')).toEqual(CHANNELS);
});

it('lets the engine page make no network request', async () => {
  expect(await listOpenChannels(enginePage.html)).toEqual([]);
});

it('lets the Quick Look page make no network request', async () => {
  expect(
    await listOpenChannels(readFileSync('engine/generated/quickLook.html')),
  ).toEqual([]);
});
