import type { ItemErrorCode } from '@/catalog/types';
import type { Progress } from './context';
import type { SkippedFile } from './foundFiles';
import type { ItemPath } from './planImport';

export type ImportPhase =
  'idle' | 'listing' | 'adding' | 'analyzing' | 'done' | 'stopped' | 'failed';

export interface UnreadableFile extends ItemPath {
  errorCode: ItemErrorCode;
}

export interface ImportState {
  phase: ImportPhase;
  /** The name of the picked directory or of a single picked file; otherwise null. */
  sourceName: string | null;
  libraryId: string | null;
  /** While listing: the files compared with missing items so far; null when there are none. */
  linkProgress: Progress | null;
  /** The number of items that this import adds, including those of importRest. */
  totalCount: number;
  addedCount: number;
  analyzedCount: number;
  /** The number of missing items that were linked to their files. */
  linkedCount: number;
  /** The number of new files that importRest would add. */
  remainingCount: number;
  /** The last items that got a thumbnail, newest first. */
  recentItemIds: string[];
  skippedFiles: SkippedFile[];
  duplicateFiles: ItemPath[];
  linkedFiles: ItemPath[];
  unreadableFiles: UnreadableFile[];
  /** The sentence for the user when the phase is `failed`. */
  errorMessage: string | null;
}

export const IDLE_IMPORT_STATE: ImportState = {
  phase: 'idle',
  sourceName: null,
  libraryId: null,
  linkProgress: null,
  totalCount: 0,
  addedCount: 0,
  analyzedCount: 0,
  linkedCount: 0,
  remainingCount: 0,
  recentItemIds: [],
  skippedFiles: [],
  duplicateFiles: [],
  linkedFiles: [],
  unreadableFiles: [],
  errorMessage: null,
};
