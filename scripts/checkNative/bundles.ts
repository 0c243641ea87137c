import { execFile } from 'node:child_process';
import { mkdir, readFile } from 'node:fs/promises';
import { relative } from 'node:path';
import { promisify } from 'node:util';
import { findBundleProblems, type BundledModule } from './bundleContents';

export type PhonePlatform = 'ios' | 'android';

const OUTPUT_DIRECTORY = '.cache/native';
const CLI_PATH = 'node_modules/react-native/cli.js';
const HERMES_COMPILERS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Rejects with the program's stderr when it exits with a nonzero code. */
function runProgram(path: string, programArguments: string[]) {
  return promisify(execFile)(path, programArguments, { maxBuffer: Infinity });
}

function runCli(command: string, options: Record<string, string>) {
  const flags = Object.entries(options).flatMap(([name, value]) => [
    `--${name}`,
    value,
  ]);
  return runProgram(process.execPath, [CLI_PATH, command, ...flags]);
}

function getBundlePath(platform: PhonePlatform): string {
  return `${OUTPUT_DIRECTORY}/${platform}.js`;
}

async function readModules(sourceMapPath: string): Promise<BundledModule[]> {
  const { sources, sourcesContent } = JSON.parse(
    await readFile(sourceMapPath, 'utf8'),
  );
  return sources.map((path: string, index: number) => ({
    path: relative('.', path).replaceAll('\\', '/'),
    source: sourcesContent[index],
  }));
}

/** Generates the native interfaces of the app's and the libraries' specs. */
export async function checkCodegen(): Promise<string[]> {
  await runCli('codegen', {
    platform: 'all',
    outputPath: `${OUTPUT_DIRECTORY}/codegen`,
  });
  return [];
}

/** Bundles as a release build does, where Hermes rather than Metro minifies. */
export async function checkBundle(platform: PhonePlatform): Promise<string[]> {
  const bundlePath = getBundlePath(platform);
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await runCli('bundle', {
    platform,
    dev: 'false',
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': `${bundlePath}.map`,
  });
  return findBundleProblems(await readModules(`${bundlePath}.map`));
}

export async function checkBytecode(
  platform: PhonePlatform,
): Promise<string[]> {
  const bundlePath = getBundlePath(platform);
  await runProgram(
    `node_modules/hermes-compiler/hermesc/${HERMES_COMPILERS[process.platform]}`,
    ['-emit-binary', '-O', '-w', '-out', `${bundlePath}.hbc`, bundlePath],
  );
  return [];
}
