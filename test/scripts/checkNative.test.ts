import {
  cpSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  ANDROID_DIRECTORY,
  IOS_DIRECTORIES,
  SPECS_DIRECTORY,
} from '../../scripts/checkNative/projectFiles';
import { SOURCE_CHECKS } from '../../scripts/checkNative/sourceChecks';

const COPIED_PATHS = [
  ...IOS_DIRECTORIES,
  ANDROID_DIRECTORY,
  SPECS_DIRECTORY,
  'ios/Meshfolio.xcodeproj',
  'android/app/build.gradle',
  'package.json',
];
const SWIFT_MODULE = 'ios/Meshfolio/FileAccess/FileAccess.swift';
const OBJECTIVE_C_MODULE = 'ios/Meshfolio/FileAccess/FileAccessModule.mm';
const KOTLIN_MODULE = `${ANDROID_DIRECTORY}/java/app/meshfolio/files/FileAccessModule.kt`;
const KOTLIN_PACKAGE = `${ANDROID_DIRECTORY}/java/app/meshfolio/MeshfolioPackage.kt`;
const INFO_PLIST = 'ios/Meshfolio/Info.plist';
const MANIFEST = `${ANDROID_DIRECTORY}/AndroidManifest.xml`;
const PROJECT = 'ios/Meshfolio.xcodeproj/project.pbxproj';

/** Each row: the file, the text to replace, its replacement, and the expected problem. */
const FAULTS_BY_CHECK = {
  'Swift and Kotlin syntax': [
    [
      SWIFT_MODULE,
      'var stats:',
      'var = stats:',
      /FileAccess.swift:\d+: syntax/,
    ],
    [
      KOTLIN_MODULE,
      'executor.shutdown()',
      'executor.shutdown(',
      /FileAccessModule.kt:\d+: syntax/,
    ],
  ],
  'Well-formed XML': [
    [INFO_PLIST, '</array>', '', /Info.plist:\d+/],
    [MANIFEST, '</activity>', '', /AndroidManifest.xml:\d+/],
  ],
  'iOS configuration': [
    [
      INFO_PLIST,
      '.SceneDelegate',
      '.OtherDelegate',
      /no existing scene delegate/,
    ],
    [
      INFO_PLIST,
      'LSApplicationCategoryType',
      'NSCameraUsageDescription',
      /declares a permission/,
    ],
    [
      INFO_PLIST,
      'com.bambulab.3mf',
      'public.zip',
      /QLSupportedContentTypes differ/,
    ],
  ],
  'Android configuration': [
    [MANIFEST, 'VIBRATE', 'CAMERA', /does not use android.permission.CAMERA/],
    [
      MANIFEST,
      '".MainActivity',
      '".OtherActivity',
      /class .OtherActivity does not exist/,
    ],
    [MANIFEST, '@xml/shortcuts', '@xml/other', /@xml\/other does not exist/],
    [MANIFEST, '${usesCleartextTraffic}', 'true', /allows cleartext/],
    [
      'android/app/build.gradle',
      'signingConfigs.upload',
      'signingConfigs.debug',
      /debug key/,
    ],
  ],
  'Xcode project': [
    [
      PROJECT,
      'path = Intents.swift',
      'path = Other.swift',
      /Other.swift is referenced/,
    ],
    [
      PROJECT,
      /.*FileFeed.swift in Sources \*\/,/,
      '',
      /FileFeed.swift is not in target/,
    ],
    [
      PROJECT,
      /.*Intents.swift in Sources \*\/ =.*/,
      '',
      /object \w+ does not exist/,
    ],
    [PROJECT, /.*in Embed Foundation Extensions \*\/,/, '', /does not embed/],
  ],
  'Module specs': [
    [SWIFT_MODULE, 'func listFiles', 'func listOther', /Swift lacks listFiles/],
    [
      OBJECTIVE_C_MODULE,
      'offset:(double)',
      'start:(double)',
      /Objective-C lacks readChunk/,
    ],
    [
      KOTLIN_MODULE,
      'fun deleteFile',
      'fun deleteOther',
      /Kotlin lacks deleteFile/,
    ],
    [KOTLIN_PACKAGE, /.*::FileAccessModule,/, '', /does not register/],
  ],
};

let rootDirectory;

beforeEach(() => {
  rootDirectory = mkdtempSync(join(tmpdir(), 'meshfolio-native-'));
  for (const path of COPIED_PATHS) {
    cpSync(path, join(rootDirectory, path), { recursive: true });
  }
});

afterEach(() => rmSync(rootDirectory, { recursive: true }));

describe.each(Object.entries(SOURCE_CHECKS))('%s', (name, check) => {
  it('passes on the project', () => {
    expect(check(rootDirectory)).toEqual([]);
  });

  it.each(FAULTS_BY_CHECK[name])(
    'fails when %s has "%s" replaced',
    (path, text, replacement, expectedProblem) => {
      const faultyText = readFileSync(path, 'utf8').replace(text, replacement);
      writeFileSync(join(rootDirectory, path), faultyText);
      expect(check(rootDirectory)).toContainEqual(
        expect.stringMatching(expectedProblem),
      );
    },
  );
});
