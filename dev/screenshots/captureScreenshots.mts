// Usage: npm run screenshots -- [SCENE_PATTERN [VARIANT_PATTERN]]
import { readdirSync } from 'node:fs';
import type { BrowserContext } from 'playwright-core';
import { launchChromium } from '../chromium.ts';
import { AppDriver } from '../driver/appDriver.ts';
import { startPreviewServer } from '../driver/previewServer.mts';
import { isPreviewOnlyProblem } from './previewOnlyProblems.ts';
import type { Scene } from './scene.ts';
import {
  applyDisplay,
  applyFontScale,
  applyVariant,
  isTabletVariant,
  VARIANTS,
  type Variant,
} from './variants.ts';

/** Variants that are captured from one page, after one navigation to the scene. */
interface Capture {
  scene: Scene;
  namedVariants: [name: string, variant: Variant][];
}

const WORKER_COUNT = 2;
const [scenePattern = '', variantPattern = ''] = process.argv.slice(2);

async function loadScenes(): Promise<Scene[]> {
  const directoryUrl = new URL('scenes/', import.meta.url);
  const modules = await Promise.all(
    readdirSync(directoryUrl).map(
      fileName => import(new URL(fileName, directoryUrl).href),
    ),
  );
  return modules.flatMap(module => module.scenes);
}

const scenes = (await loadScenes()).filter(({ name }) =>
  name.match(scenePattern),
);
const variants = Object.entries(VARIANTS).filter(([name]) =>
  name.match(variantPattern),
);
const server = await startPreviewServer('development');
const browser = await launchChromium();

async function importSampleCatalog(context: BrowserContext): Promise<void> {
  const app = new AppDriver(await context.newPage());
  await app.openUrl(`${server.url}?device=sample&catalog=sample`);
  await app.waitForAnalysis();
  await app.page.evaluate(() => window.device.saveState());
  await app.page.close();
}

function listCaptures(scene: Scene): Capture[] {
  const groups = scene.isTransient
    ? variants.map(namedVariant => [namedVariant])
    : [false, true].map(isTablet =>
        variants.filter(([, variant]) => isTabletVariant(variant) === isTablet),
      );
  return groups
    .filter(group => group.length > 0)
    .map(namedVariants => ({ scene, namedVariants }));
}

function reportProblems(app: AppDriver, scene: Scene, label: string): void {
  const lines = app.problems
    .filter(({ text }) => !isPreviewOnlyProblem(text))
    .filter(({ text }) => !scene.expectedProblem?.test(text))
    .map(({ level, text }) => `  ${label} ${level}: ${text.slice(0, 400)}`);
  for (const line of new Set(lines)) {
    console.log(line);
    process.exitCode = 1;
  }
}

async function runCapture(
  context: BrowserContext,
  { scene, namedVariants }: Capture,
): Promise<void> {
  const [[firstVariantName, firstVariant]] = namedVariants;
  const deviceName = `${scene.name}.${firstVariantName}`;
  const copyQuery = scene.catalog === 'sample' ? '&copyOf=sample' : '';
  const app = new AppDriver(await context.newPage());
  await applyDisplay(app.page, firstVariant);
  try {
    await app.openUrl(`${server.url}?device=${deviceName}${copyQuery}`);
    await applyFontScale(app.page, firstVariant);
    await scene.show(app, { isTablet: isTabletVariant(firstVariant) });
  } catch (error) {
    app.problems.push({ level: 'failure', text: String(error) });
  }
  for (const [variantName, variant] of namedVariants) {
    const path = `screenshots/${scene.name}.${variantName}.png`;
    await applyVariant(app.page, variant);
    await app.page.screenshot({ path });
    console.log(path);
  }
  reportProblems(app, scene, deviceName);
  await app.setOffline(false);
  await app.page.close();
}

/** Pages of one context share a window, so each worker has a context of its own. */
async function runWorker(pendingCaptures: Iterable<Capture>): Promise<void> {
  const context = await browser.newContext({
    deviceScaleFactor: 2,
    hasTouch: true,
  });
  if (scenes.some(({ catalog }) => catalog === 'sample')) {
    await importSampleCatalog(context);
  }
  for (const capture of pendingCaptures) {
    await runCapture(context, capture);
  }
}

const sharedIterator = scenes.flatMap(listCaptures).values();
await Promise.all(
  Array.from({ length: WORKER_COUNT }, () => runWorker(sharedIterator)),
);
await browser.close();
await server.close();
