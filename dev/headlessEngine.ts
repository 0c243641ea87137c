import { open, stat } from 'node:fs/promises';
import { extname } from 'node:path';
import type { Browser, CDPSession, Page } from 'playwright-core';
import { MODEL_FORMATS } from '@contracts/records';
import type { EngineConnection } from '@/platform/engineConnection';
import type { FileAccess } from '@/platform/fileAccess';
import type { ModelSource } from '@/platform/modelEngine';
import { launchChromium } from './chromium';

const PAGE_URL = 'https://engine.invalid/';

/**
 * Starts Chromium for large files. DevTools delivers each message as a script, which V8 would keep
 * in its compilation cache, at 2.7 times the file's size in all.
 */
export function launchEngineChromium(): Promise<Browser> {
  return launchChromium(['--js-flags=--no-compilation-cache']);
}

/** Reads the computer's own files; a reference's bookmark is the file's path. */
export const diskFileAccess: Pick<FileAccess, 'readChunk'> = {
  async readChunk({ bookmark }, offset, byteCount) {
    const file = await open(bookmark);
    try {
      const { buffer, bytesRead } = await file.read(
        Buffer.allocUnsafe(byteCount),
        0,
        byteCount,
        offset,
      );
      return buffer.toString('base64', 0, bytesRead);
    } finally {
      await file.close();
    }
  },
};

/** Describes the file at path for diskFileAccess. */
export async function createDiskSource(path: string): Promise<ModelSource> {
  const extension = extname(path).slice(1).toLowerCase();
  const format = MODEL_FORMATS.find(name => name === extension);
  if (!format)
    throw new Error(`The extension must be one of ${MODEL_FORMATS.join(', ')}`);
  return {
    reference: { bookmark: path, relativePath: null },
    format,
    fileSize: (await stat(path)).size,
  };
}

/** Dispatches message in the page of session, as the WebView's bridge does. */
export async function deliverMessage(
  session: CDPSession,
  message: string,
): Promise<void> {
  const expression = `dispatchEvent(new MessageEvent('message', { data: ${JSON.stringify(message)} }))`;
  await session.send('Runtime.evaluate', { expression });
}

/** Hosts the engine page in a new Chromium page, as the WebView does on a phone. */
export async function mountHeadlessEngine(
  browser: Browser,
  html: string,
  connection: EngineConnection,
): Promise<Page> {
  const page = await browser.newPage();
  await page.exposeFunction('postToApp', connection.receiveMessage);
  await page.addInitScript(
    'window.ReactNativeWebView = { postMessage: message => void postToApp(message) }',
  );
  await page.route(PAGE_URL, route =>
    route.fulfill({ contentType: 'text/html', body: html }),
  );
  page.on('crash', connection.reportTermination);

  const session = await page.context().newCDPSession(page);
  connection.attachHost({
    postMessage(message) {
      // Delivery fails only once the page has crashed or closed, and a crash is reported above.
      deliverMessage(session, message).catch(() => undefined);
    },
  });
  await page.goto(PAGE_URL);
  return page;
}
