import { existsSync } from 'node:fs';
import { join } from 'node:path';
import {
  ANDROID_DIRECTORY,
  listPaths,
  listViolations,
  readText,
  type Check,
} from './projectFiles';
import { readXmlElements } from './xml';

const MANIFEST_PATH = `${ANDROID_DIRECTORY}/AndroidManifest.xml`;
const USED_PERMISSIONS = ['ACCESS_NETWORK_STATE', 'INTERNET', 'VIBRATE'];

/** Returns the app's resources as references, e.g. "@string/app_name". */
function listResources(rootDirectory: string): string[] {
  const paths = listPaths(rootDirectory, [`${ANDROID_DIRECTORY}/res`], /\./);
  return paths.flatMap(path => {
    const [, type, name] = /res\/([a-z]+)[^/]*\/(\w+)/.exec(path) ?? [];
    if (type !== 'values') {
      return [`@${type}/${name}`];
    }
    return readXmlElements(rootDirectory, path).map(
      element =>
        `@${element.name.replace('string-', '')}/${element.attributes.name}`,
    );
  });
}

function findUnknownResources(rootDirectory: string): string[] {
  const resources = listResources(rootDirectory);
  return listPaths(rootDirectory, [ANDROID_DIRECTORY], /\.xml$/).flatMap(path =>
    (readText(rootDirectory, path).match(/@[a-z]+\/\w+/g) ?? [])
      // AppCompat defines the abc_ resources.
      .filter(name => !resources.includes(name) && !name.includes('/abc_'))
      .map(name => `${path}: ${name} does not exist`),
  );
}

function checkManifest(rootDirectory: string): string[] {
  const elements = readXmlElements(rootDirectory, MANIFEST_PATH);
  return elements.flatMap(({ name: tagName, attributes }) => {
    const name = attributes['android:name'] ?? '';
    const classPath = `${ANDROID_DIRECTORY}/java/app/meshfolio${name.replaceAll('.', '/')}.kt`;
    return listViolations([
      [
        !name.startsWith('.') || existsSync(join(rootDirectory, classPath)),
        `AndroidManifest.xml: class ${name} does not exist`,
      ],
      [
        tagName !== 'uses-permission' ||
          attributes['tools:node'] === 'remove' ||
          USED_PERMISSIONS.includes(name.replace('android.permission.', '')),
        `AndroidManifest.xml: the app does not use ${name}`,
      ],
      [
        attributes['android:usesCleartextTraffic'] !== 'true',
        'AndroidManifest.xml allows cleartext traffic',
      ],
    ]);
  });
}

export const checkAndroidConfiguration: Check = rootDirectory => {
  const gradleScript = readText(rootDirectory, 'android/app/build.gradle');
  return [
    ...checkManifest(rootDirectory),
    ...findUnknownResources(rootDirectory),
    ...listViolations([
      [
        !/release \{[^]*signingConfigs\.debug/.test(gradleScript),
        'build.gradle signs the release build with the debug key',
      ],
    ]),
  ];
};
