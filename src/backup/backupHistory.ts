import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import type { KeyValueStorage } from '@/platform/keyValueStorage';

const STORAGE_KEY = 'backupHistory';
export const RETAINED_DATE_COUNT = 7;

const writtenBackupSchema = z.object({
  date: z.iso.date(),
  bookmark: z.string(),
  relativePath: z.string(),
  locationKey: z.string().optional(),
});
export type WrittenBackup = z.infer<typeof writtenBackupSchema>;

const historySchema = z.object({
  /** Part of every file name, so that two devices that share a directory never use the same one. */
  installationId: z.string().default(() => createUuid().slice(0, 6)),
  /** The files that this installation wrote and has not deleted, oldest first. */
  backups: z.array(writtenBackupSchema).default([]),
});
export type BackupHistory = z.infer<typeof historySchema>;

export async function loadBackupHistory(
  storage: KeyValueStorage,
): Promise<BackupHistory> {
  return historySchema.parse(
    JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '{}'),
  );
}

export function saveBackupHistory(
  storage: KeyValueStorage,
  history: BackupHistory,
): Promise<void> {
  return storage.setItem(STORAGE_KEY, JSON.stringify(history));
}

/** Returns all but the last backup of each of the most recently written dates. */
export function findExpiredBackups(backups: WrittenBackup[]): WrittenBackup[] {
  const lastBackupByDate = new Map(
    backups.map(backup => [backup.date, backup]),
  );
  const retainedBackups = backups
    .filter(backup => lastBackupByDate.get(backup.date) === backup)
    .slice(-RETAINED_DATE_COUNT);
  return backups.filter(backup => !retainedBackups.includes(backup));
}
