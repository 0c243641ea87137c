import { z } from 'zod';
import { splitIntoBatches } from '@/catalog/bulkSql';
import { waitForNextTask } from '@/utils/tasks';
import {
  BACKUP_RECORD_SCHEMAS,
  BACKUP_VERSION,
  backupTimestampSchema,
  type Backup,
} from './backupFormat';
import { BackupError } from './errors';
import { parseBackupJson } from './parseBackupJson';
import type { ProgressListener } from './progress';

const listSchema = z.custom<unknown[]>(Array.isArray);
const identitySchema = z.object({
  version: z.int().positive(),
  exportedAt: z.string(),
});
const listsSchema = z.object({
  libraries: listSchema,
  items: listSchema,
  tags: listSchema,
  prints: listSchema,
});

async function parseRecords<Shape extends { deleted: boolean }>(
  key: string,
  schema: z.ZodType<Shape>,
  values: unknown[],
  onProgress?: ProgressListener,
): Promise<Shape[]> {
  const records: Shape[] = [];
  for (const batch of splitIntoBatches(values)) {
    for (const value of batch) {
      const { data, error } = schema.safeParse(value);
      if (error) {
        const field = error.issues[0].path.join('.') || 'record';
        throw new BackupError(
          'invalidRecord',
          `${key}, entry ${records.length + 1}, “${field}”`,
        );
      }
      records.push(data);
    }
    onProgress?.(records.length / values.length);
    await waitForNextTask();
  }
  return records.filter(record => !record.deleted);
}

/** Rejects with a BackupError whose code names the cause. */
export async function parseBackup(
  text: string,
  onProgress: ProgressListener,
): Promise<Backup> {
  const root = await parseBackupJson(text);
  const { data: identity } = identitySchema.safeParse(root);
  if (identity && identity.version > BACKUP_VERSION) {
    throw new BackupError(
      'newerVersion',
      `version ${identity.version} exceeds ${BACKUP_VERSION}`,
    );
  }
  const { data: lists } = listsSchema.safeParse(root);
  if (!identity || !lists) {
    throw new BackupError(
      'foreignJson',
      'the root object lacks the keys of a backup',
    );
  }
  const { data: exportedAt } = backupTimestampSchema.safeParse(
    identity.exportedAt,
  );
  if (!exportedAt) {
    throw new BackupError('invalidRecord', '“exportedAt”');
  }
  const schemas = BACKUP_RECORD_SCHEMAS;
  return {
    exportedAt,
    libraries: await parseRecords(
      'libraries',
      schemas.libraries,
      lists.libraries,
    ),
    tags: await parseRecords('tags', schemas.tags, lists.tags),
    prints: await parseRecords('prints', schemas.prints, lists.prints),
    items: await parseRecords('items', schemas.items, lists.items, onProgress),
  };
}
