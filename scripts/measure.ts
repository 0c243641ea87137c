// Usage: npm run measure -- FILE...
// Runs the engine page in headless Chromium and prints one JSON line per file.
import { resolve } from 'node:path';
import { ModelFormatError } from '@contracts/analysis';
import { MEASURE_FILE } from '@contracts/engineMessages';
import { createEngineConnection } from '@/engineClient/engineConnection';
import { FileServer } from '@/engineClient/fileServer';
import {
  createDiskSource,
  diskFileAccess,
  launchEngineChromium,
  mountHeadlessEngine,
} from '../dev/headlessEngine';
import { buildPageHtml } from './buildEngine';

const connection = createEngineConnection();
const fileServer = new FileServer(connection, diskFileAccess);

async function measureFile(file: string): Promise<object> {
  const source = await createDiskSource(
    resolve(process.env.INIT_CWD ?? '.', file),
  );
  const { measurements, durationMs } = await fileServer.serveFile(
    source,
    servedFile =>
      connection.call(MEASURE_FILE, { ...servedFile, format: source.format }),
  );
  return { file, ...measurements, durationMs: Number(durationMs.toFixed(1)) };
}

function describeFailure(file: string, error: Error): object {
  const code = error instanceof ModelFormatError ? error.code : undefined;
  return { file, error: error.message, code };
}

async function printMeasurements(files: string[]): Promise<void> {
  const [html, browser] = await Promise.all([
    buildPageHtml(),
    launchEngineChromium(),
  ]);
  try {
    let page = await mountHeadlessEngine(browser, html, connection);
    for (const file of files) {
      const restartCount = connection.getRestartCount();
      const line = await measureFile(file).catch(error =>
        describeFailure(file, error),
      );
      console.log(JSON.stringify(line));
      if (connection.getRestartCount() !== restartCount) {
        await page.close();
        page = await mountHeadlessEngine(browser, html, connection);
      }
    }
  } finally {
    await browser.close();
  }
}

const files = process.argv.slice(2);
if (files.length > 0) {
  printMeasurements(files);
} else {
  console.error('Usage: npm run measure -- FILE...');
  process.exitCode = 2;
}
