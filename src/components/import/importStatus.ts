import { formatCount, formatInteger } from '@contracts/formatting';
import type { AnalysisState } from '@/importer/analysisQueue';
import type { Progress } from '@/importer/context';
import type { ImportState } from '@/importer/importState';

export function isRunning({ phase }: ImportState): boolean {
  return phase === 'listing' || phase === 'adding' || phase === 'analyzing';
}

/** Returns null while the number of files is unknown, and after the run. */
export function getRunProgress(state: ImportState): Progress | null {
  if (!isRunning(state)) {
    return null;
  }
  return state.phase === 'listing'
    ? state.linkProgress
    : { completedCount: state.analyzedCount, totalCount: state.totalCount };
}

export function getFraction(progress: Progress | null): number {
  return progress?.totalCount
    ? progress.completedCount / progress.totalCount
    : 0;
}

export function formatProgress({
  completedCount,
  totalCount,
}: Progress): string {
  return `${formatInteger(completedCount)} of ${formatInteger(totalCount)}`;
}

export function getRunTitle({
  phase,
  addedCount,
  linkedCount,
  linkProgress,
}: ImportState): string {
  switch (phase) {
    case 'idle':
    case 'listing':
      return linkProgress ? 'Matching missing files' : 'Looking for models…';
    case 'adding':
    case 'analyzing':
      return 'Importing';
    case 'stopped':
      return 'Import stopped';
    case 'failed':
      return 'Couldn’t import';
    case 'done':
      if (addedCount > 0) {
        return `${formatCount(addedCount, 'model')} imported`;
      }
      return linkedCount > 0
        ? `${formatCount(linkedCount, 'model')} relinked`
        : 'Nothing new to import';
  }
}

export function describePause(
  pauseReason: NonNullable<AnalysisState['pauseReason']>,
): string {
  switch (pauseReason) {
    case 'stopped':
      return 'Each one is measured when you look at it.';
    case 'storageFull':
      return 'This device is out of storage.';
    case 'failed':
      return 'Measuring was interrupted.';
  }
}
