import { checkAndroidConfiguration } from './androidConfiguration';
import { checkIosConfiguration } from './iosConfiguration';
import { checkModuleSpecs } from './moduleSpecs';
import type { Check } from './projectFiles';
import { checkSyntax } from './syntax';
import { checkXcodeProject } from './xcodeProject';
import { checkXml } from './xml';

/** The checks that only read ios/ and android/. */
export const SOURCE_CHECKS: Record<string, Check> = {
  'Swift and Kotlin syntax': checkSyntax,
  'Well-formed XML': checkXml,
  'iOS configuration': checkIosConfiguration,
  'Android configuration': checkAndroidConfiguration,
  'Xcode project': checkXcodeProject,
  'Module specs': checkModuleSpecs,
};
