import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium, type Browser } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Each of these starts a process or a network request with every browser context. */
const UNUSED_FEATURES = [
  'MediaRouter',
  'OptimizationHints',
  'Translate',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
];

/** Software WebGL, so that no GPU is needed. */
export const CHROMIUM_ARGUMENTS = [
  '--use-angle=swiftshader',
  '--enable-unsafe-swiftshader',
  // Without a GPU, Chromium's own 2D renderer is several times cheaper than emulated GL.
  '--disable-gpu-compositing',
  '--disable-gpu-rasterization',
  `--disable-features=${UNUSED_FEATURES.join(',')}`,
  '--disable-quic',
];

export function findChromiumPath(): string {
  const candidatePaths = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap(directory => EXECUTABLE_NAMES.map(name => join(directory, name)));
  const executablePath =
    process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
  }
  return executablePath;
}

/** Starts the system's Chromium headless. */
export function launchChromium(
  extraArguments: string[] = [],
): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromiumPath(),
    args: [...CHROMIUM_ARGUMENTS, ...extraArguments],
  });
}
