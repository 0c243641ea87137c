import { BACKUP } from './chapters/backup';
import { GETTING_STARTED } from './chapters/gettingStarted';
import { IMPORTING } from './chapters/importing';
import { LARGE_COLLECTIONS } from './chapters/largeCollections';
import { LIBRARIES_AND_TAGS } from './chapters/librariesAndTags';
import { MEASUREMENTS } from './chapters/measurements';
import { MISSING_FILES } from './chapters/missingFiles';
import { PRINT_LOG } from './chapters/printLog';
import { PRIVACY } from './chapters/privacy';
import { SHORTCUTS } from './chapters/shortcuts';
import { SYNC } from './chapters/sync';
import { VIEWER } from './chapters/viewer';
import type { Chapter } from './types';

/** In reading order. */
export const CHAPTERS: Chapter[] = [
  GETTING_STARTED,
  IMPORTING,
  LIBRARIES_AND_TAGS,
  VIEWER,
  MEASUREMENTS,
  PRINT_LOG,
  MISSING_FILES,
  LARGE_COLLECTIONS,
  SYNC,
  BACKUP,
  SHORTCUTS,
  PRIVACY,
];
