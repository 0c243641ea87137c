import { formatCount, formatInteger } from '@contracts/formatting';
import type { SyncProgress, SyncStatus } from '@/sync/syncState';

export const STATUS_TITLES: Record<SyncStatus, string> = {
  off: 'Sync is off',
  paused: 'Sign in to your cloud account to sync',
  offline: 'Sync pending',
  failed: 'Sync pending',
  syncing: 'Syncing…',
  upToDate: 'Up to date',
};

export function describeProgress(progress: SyncProgress): string {
  if (progress.phase === 'download') {
    return `${formatCount(progress.completedCount, 'change')} received`;
  }
  const noun = progress.phase === 'record' ? 'change' : 'thumbnail';
  return `${formatInteger(progress.completedCount)} of ${formatCount(progress.totalCount, noun)} uploaded`;
}

export function describePendingCount(pendingCount: number): string {
  return `${formatCount(pendingCount, 'change')} waiting.`;
}

export function describeRejectedCount(rejectedCount: number): string {
  return `${formatCount(rejectedCount, 'change')} didn’t sync`;
}
