import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import { build } from 'esbuild';

const PROJECT_DIRECTORY = resolve(__dirname, '..');
const OUTPUT_PATH = resolve(
  PROJECT_DIRECTORY,
  'src/engineClient/generated/enginePage.json',
);

const QUICK_LOOK_OUTPUT_PATH = resolve(
  PROJECT_DIRECTORY,
  'engine/generated/quickLook.html',
);

const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "script-src 'unsafe-inline' 'wasm-unsafe-eval'",
  "style-src 'unsafe-inline'",
  'worker-src blob:',
  'img-src blob: data:',
  'connect-src blob: data:',
  "base-uri 'none'",
  "form-action 'none'",
].join('; ');

/** Bundles entryPath, relative to the project, into one script for the oldest supported WebView. */
export async function bundleScript(
  entryPath: string,
  define: Record<string, string> = {},
): Promise<string> {
  const { outputFiles } = await build({
    absWorkingDir: PROJECT_DIRECTORY,
    entryPoints: [entryPath],
    bundle: true,
    format: 'iife',
    target: ['safari16.4', 'chrome103'],
    minify: true,
    write: false,
    define,
  });
  return outputFiles[0].text;
}

/** Returns one offline HTML document that runs entryPath and can start the engine's worker. */
export async function buildPageHtml(
  entryPath = 'engine/page.ts',
): Promise<string> {
  const workerSource = await bundleScript('engine/worker.ts');
  const pageSource = await bundleScript(entryPath, {
    WORKER_SOURCE: JSON.stringify(workerSource),
  });
  // esbuild escapes `</script`, but `<!--` would also change how the HTML parser finds the script's end.
  const inlineSource = pageSource.replaceAll('<!--', '\\x3C!--');
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
<title>Meshfolio engine</title>
<style>html, body { margin: 0; height: 100%; overflow: hidden; background: transparent; }</style>
</head>
<body><script>${inlineSource}</script></body>
</html>`;
}

/** Writes the engine page where the app imports it, and the Quick Look page where Xcode copies it from. */
export async function buildEngine(): Promise<void> {
  const html = await buildPageHtml();
  await mkdir(dirname(OUTPUT_PATH), { recursive: true });
  await writeFile(OUTPUT_PATH, JSON.stringify({ html }));
  await mkdir(dirname(QUICK_LOOK_OUTPUT_PATH), { recursive: true });
  await writeFile(
    QUICK_LOOK_OUTPUT_PATH,
    await buildPageHtml('engine/quickLook/page.ts'),
  );
}

if (require.main === module) buildEngine();
