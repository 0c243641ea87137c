import { differenceInHours } from 'date-fns/differenceInHours';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { updateSettings, useSettings } from '@/store/settings';
import { BackupError } from './errors';
import { getBackupErrorText } from './errorText';
import { writeBackup, type BackupDependencies } from './writeBackup';

const BACKUP_INTERVAL_HOURS = 24;

export type BackupOutcome =
  'written' | 'emptyCatalog' | 'failed' | 'notStarted';

export interface BackupScheduler {
  /** `fraction` is null while no backup runs. */
  progressStore: StoreApi<{ fraction: number | null }>;
  /** The outcome is also recorded in the settings `lastBackupAt` and `backupFailure`. */
  runBackup(): Promise<BackupOutcome>;
  /** Runs a backup when the last one, or the last failed attempt, is 24 hours old. */
  runBackupIfDue(): Promise<BackupOutcome>;
}

export function createBackupScheduler(
  dependencies: BackupDependencies,
): BackupScheduler {
  const { clock } = dependencies.catalog;
  const progressStore = createStore<{ fraction: number | null }>(() => ({
    fraction: null,
  }));
  const getTimestamp = (): string => new Date(clock.getNowMs()).toISOString();

  async function runBackup(): Promise<BackupOutcome> {
    const { backupDirectoryBookmark } = useSettings.getState();
    if (
      backupDirectoryBookmark === null ||
      progressStore.getState().fraction !== null
    ) {
      return 'notStarted';
    }
    progressStore.setState({ fraction: 0 });
    try {
      await writeBackup(dependencies, backupDirectoryBookmark, fraction =>
        progressStore.setState({ fraction }),
      );
      updateSettings({ lastBackupAt: getTimestamp(), backupFailure: null });
      return 'written';
    } catch (error) {
      if (error instanceof BackupError && error.code === 'emptyCatalog') {
        return 'emptyCatalog';
      }
      updateSettings({
        backupFailure: {
          failedAt: getTimestamp(),
          message: getBackupErrorText(error, 'write'),
        },
      });
      return 'failed';
    } finally {
      progressStore.setState({ fraction: null });
    }
  }

  function isBackupDue(): boolean {
    const { lastBackupAt, backupFailure } = useSettings.getState();
    const lastAttemptAt = backupFailure?.failedAt ?? lastBackupAt;
    // The absolute value covers an attempt that was made while the clock was set to the future.
    return (
      lastAttemptAt === null ||
      Math.abs(differenceInHours(clock.getNowMs(), lastAttemptAt)) >=
        BACKUP_INTERVAL_HOURS
    );
  }

  return {
    progressStore,
    runBackup,
    runBackupIfDue: async () => (isBackupDue() ? runBackup() : 'notStarted'),
  };
}
