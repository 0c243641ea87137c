import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/** Returns one message for each problem in the project at rootDirectory. */
export type Check = (rootDirectory: string) => string[];

/** The directories of hand-written native files; Pods and build output lie elsewhere. */
export const IOS_DIRECTORIES = ['ios/Meshfolio', 'ios/QuickLook'];
export const ANDROID_DIRECTORY = 'android/app/src/main';
export const SPECS_DIRECTORY = 'src/platform/device/specs';

export function readText(rootDirectory: string, path: string): string {
  return readFileSync(join(rootDirectory, path), 'utf8');
}

/** Returns slash-separated paths, relative to rootDirectory, that match pathPattern. */
export function listPaths(
  rootDirectory: string,
  directories: string[],
  pathPattern: RegExp,
): string[] {
  return directories
    .flatMap(directory =>
      readdirSync(join(rootDirectory, directory), {
        recursive: true,
        encoding: 'utf8',
      }).map(path => `${directory}/${path.replaceAll('\\', '/')}`),
    )
    .filter(path => pathPattern.test(path));
}

/** Returns the messages whose condition is false. */
export function listViolations(rules: [boolean, string][]): string[] {
  return rules.filter(([isMet]) => !isMet).map(([, message]) => message);
}
