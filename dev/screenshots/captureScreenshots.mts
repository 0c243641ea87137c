// Usage: npm run screenshots -- [SCENE_PATTERN [VARIANT_PATTERN]]
import { readdirSync } from 'node:fs';
import { launchChromium } from '../chromium.ts';
import { AppDriver } from '../driver/appDriver.ts';
import { startPreviewServer } from '../driver/previewServer.mts';
import type { Scene } from './scene.ts';
import { scaleText, VARIANTS, type Variant } from './variants.ts';

const ANIMATION_DURATION_MS = 700;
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
const context = await browser.newContext({
  deviceScaleFactor: 2,
  hasTouch: true,
});

async function importSampleCatalog(): Promise<void> {
  const app = new AppDriver(await context.newPage());
  await app.openUrl(`${server.url}?device=sample&catalog=sample`);
  await app.waitForAnalysis();
  await app.page.evaluate(() => window.device.saveState());
  await app.page.close();
}

async function captureScene(
  scene: Scene,
  pictureName: string,
  variant: Variant,
): Promise<void> {
  const app = new AppDriver(await context.newPage());
  await app.page.setViewportSize(variant.viewport);
  await app.page.emulateMedia({ colorScheme: variant.colorScheme });
  const copyQuery = scene.catalog === 'sample' ? '&copyOf=sample' : '';
  try {
    await app.openUrl(
      `${server.url}?device=${pictureName}&fontScale=${variant.fontScale}${copyQuery}`,
    );
    await scene.show(app, { isTablet: variant.viewport.width > 700 });
  } catch (error) {
    app.problems.push({ level: 'failure', text: String(error) });
    process.exitCode = 1;
  }
  if (variant.fontScale !== 1) {
    await app.page.waitForTimeout(ANIMATION_DURATION_MS);
    await scaleText(app.page, variant.fontScale);
  }
  await app.page.waitForTimeout(ANIMATION_DURATION_MS);
  await app.page.screenshot({ path: `screenshots/${pictureName}.png` });
  console.log(`screenshots/${pictureName}.png`);
  new Set(
    app.problems.map(({ level, text }) => `  ${level}: ${text.slice(0, 400)}`),
  ).forEach(line => console.log(line));
  await app.setOffline(false);
  await app.page.close();
}

if (scenes.some(({ catalog }) => catalog === 'sample')) {
  await importSampleCatalog();
}
for (const scene of scenes) {
  for (const [variantName, variant] of variants) {
    await captureScene(scene, `${scene.name}.${variantName}`, variant);
  }
}
await browser.close();
await server.close();
