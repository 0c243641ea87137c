import { differenceInHours } from 'date-fns/differenceInHours';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PickedDocument } from '@/platform/documentPicker';
import { updateSettings, useSettings } from '@/store/settings';
import { releaseUnusedDirectory } from './directoryGrants';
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
  /** Waits for a running backup, then switches to the directory and runs one into it. */
  changeDirectory(directory: PickedDocument): Promise<BackupOutcome>;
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
      const currentBookmark = await writeBackup(
        dependencies,
        backupDirectoryBookmark,
        fraction => progressStore.setState({ fraction }),
      );
      updateSettings({
        backupDirectoryBookmark: currentBookmark,
        lastBackupAt: getTimestamp(),
        backupFailure: null,
      });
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

  function waitUntilIdle(): Promise<void> {
    return new Promise(resolve => {
      const unsubscribe = progressStore.subscribe(({ fraction }) => {
        if (fraction === null) {
          unsubscribe();
          resolve();
        }
      });
    });
  }

  async function changeDirectory({
    bookmark,
    name,
  }: PickedDocument): Promise<BackupOutcome> {
    // Closing the picker foregrounds the app, which can start a backup into the previous directory.
    if (progressStore.getState().fraction !== null) {
      await waitUntilIdle();
    }
    const previousBookmark = useSettings.getState().backupDirectoryBookmark;
    updateSettings({
      backupDirectoryBookmark: bookmark,
      backupDirectoryName: name,
      backupFailure: null,
    });
    const outcome = await runBackup();
    if (previousBookmark !== null) {
      await releaseUnusedDirectory(dependencies, previousBookmark);
    }
    return outcome;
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
    changeDirectory,
    runBackupIfDue: async () => (isBackupDue() ? runBackup() : 'notStarted'),
  };
}
