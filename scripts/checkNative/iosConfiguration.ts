import { existsSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import plist from '@expo/plist';
import {
  listPaths,
  listViolations,
  readText,
  type Check,
} from './projectFiles';

function findMissingImages(rootDirectory: string): string[] {
  return listPaths(rootDirectory, ['ios/Meshfolio'], /Contents\.json$/).flatMap(
    path => {
      const { images = [] }: { images?: { filename?: string }[] } = JSON.parse(
        readText(rootDirectory, path),
      );
      return images
        .flatMap(({ filename }) => filename ?? [])
        .filter(name => !existsSync(join(rootDirectory, dirname(path), name)))
        .map(name => `${path}: ${name} does not exist`);
    },
  );
}

export const checkIosConfiguration: Check = rootDirectory => {
  const readPlist = (path: string) =>
    plist.parse(readText(rootDirectory, `ios/${path}`));
  const hasFile = (path: string) =>
    existsSync(join(rootDirectory, 'ios', path));
  const hasClass = (directory: string, className = '') =>
    hasFile(`${directory}/${className.split('.').pop()}.swift`);

  const app = readPlist('Meshfolio/Info.plist');
  const extension = readPlist('QuickLook/Info.plist').NSExtension;
  const privacy = readPlist('Meshfolio/PrivacyInfo.xcprivacy');
  const scene =
    app.UIApplicationSceneManifest?.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication[0];

  return [
    ...findMissingImages(rootDirectory),
    ...listViolations([
      [
        hasClass('Meshfolio', scene?.UISceneDelegateClassName),
        'Info.plist names no existing scene delegate',
      ],
      [
        hasClass('QuickLook', extension.NSExtensionPrincipalClass),
        'NSExtensionPrincipalClass does not exist',
      ],
      [
        hasFile(`Meshfolio/${app.UILaunchStoryboardName}.storyboard`),
        'UILaunchStoryboardName does not exist',
      ],
      [
        isDeepStrictEqual(
          app.CFBundleDocumentTypes[0].LSItemContentTypes,
          extension.NSExtensionAttributes.QLSupportedContentTypes,
        ),
        'LSItemContentTypes and QLSupportedContentTypes differ',
      ],
      [
        !Object.keys(app).some(key => key.endsWith('UsageDescription')),
        'Info.plist declares a permission, but the app uses none',
      ],
      [
        !Object.values(app.NSAppTransportSecurity).some(Boolean),
        'NSAppTransportSecurity allows cleartext traffic',
      ],
      [privacy.NSPrivacyTracking === false, 'NSPrivacyTracking is not false'],
    ]),
  ];
};
