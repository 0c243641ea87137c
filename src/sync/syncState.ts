import type { StoreApi } from 'zustand/vanilla';
import type { RejectedEntry } from './syncQueue';

export type SyncProgress =
  | { phase: 'download'; completedCount: number }
  | {
      phase: 'record' | 'thumbnail';
      completedCount: number;
      totalCount: number;
    };

export interface SyncState {
  isEnabled: boolean;
  /** Sync is on, but the device token was refused or the cloud account is signed out. */
  isPaused: boolean;
  isOnline: boolean;
  isSyncing: boolean;
  /** Why the last attempt failed, for the user; null after a success. */
  failureMessage: string | null;
  lastSyncAtMs: number | null;
  /** The server may hold data from this device, even if no sync has finished. */
  hasServerData: boolean;
  /** The server has records that only a later release can parse. */
  hasSkippedRecords: boolean;
  pendingCount: number;
  progress: SyncProgress | null;
  rejectedEntries: RejectedEntry[];
  pendingCopyIds: string[];
  runningCopyUpload: { itemId: string; fraction: number } | null;
  /** The progress of each running download, by item ID. */
  copyDownloadFractions: ReadonlyMap<string, number>;
}

export type SyncStore = StoreApi<SyncState>;

export const INITIAL_SYNC_STATE: SyncState = {
  isEnabled: false,
  isPaused: false,
  isOnline: true,
  isSyncing: false,
  failureMessage: null,
  lastSyncAtMs: null,
  hasServerData: false,
  hasSkippedRecords: false,
  pendingCount: 0,
  progress: null,
  rejectedEntries: [],
  pendingCopyIds: [],
  runningCopyUpload: null,
  copyDownloadFractions: new Map(),
};

export type SyncStatus =
  'off' | 'paused' | 'offline' | 'failed' | 'syncing' | 'upToDate';

export function getSyncStatus(state: SyncState): SyncStatus {
  if (!state.isEnabled) {
    return 'off';
  }
  if (state.isPaused) {
    return 'paused';
  }
  if (!state.isOnline) {
    return 'offline';
  }
  if (state.failureMessage !== null && state.progress === null) {
    return 'failed';
  }
  return state.isSyncing || state.pendingCount > 0 ? 'syncing' : 'upToDate';
}
