import type { RecordType } from '@contracts/records';
import { splitIntoBatches } from '@/catalog/bulkSql';
import type { Catalog, Transaction } from '@/catalog/catalog';
import { getItemFiles, linkFiles } from '@/catalog/itemFiles';
import { getRecords, indexById } from '@/catalog/records';
import type { RecordByType } from '@/catalog/types';
import { saveEdits, saveRestored } from '@/catalog/writeRecords';
import type { FileAccess, FileReference } from '@/platform/fileAccess';
import type { PrivateStorage } from '@/platform/privateStorage';
import type { Backup, BackupItem } from './backupFormat';
import { BackupError } from './errors';
import { locateBackupFiles, type BackupLinks } from './locateBackupFiles';
import { scaleProgress, type ProgressListener } from './progress';
import { readBackup } from './readBackup';
import { planRestore, type RestorePlan } from './restorePlan';

export interface RestoreDependencies {
  catalog: Catalog;
  fileAccess: FileAccess;
  privateStorage: PrivateStorage;
  /** Resolves at once when sync is off. */
  pullRecords(): Promise<void>;
}

export interface PreparedRestore {
  backup: Backup;
  links: BackupLinks;
  plan: RestorePlan;
}

/** Reads a backup and determines what it would add. Writes nothing of the backup. */
export async function prepareRestore(
  dependencies: RestoreDependencies,
  reference: FileReference,
  onProgress: ProgressListener,
): Promise<PreparedRestore> {
  const { catalog, fileAccess, pullRecords } = dependencies;
  const backup = await readBackup(
    dependencies,
    reference,
    scaleProgress(onProgress, 0, 0.5),
  );
  // Without the server's tombstones, a restored record could be deleted again by the next pull.
  await pullRecords().catch(error => {
    throw new BackupError('syncUnreachable', String(error));
  });
  const links = await locateBackupFiles(
    fileAccess,
    backup.items,
    scaleProgress(onProgress, 0.5, 0.9),
  );
  const plan = await catalog.read(db => planRestore(db, backup, links));
  return { backup, links, plan };
}

/**
 * A record that replaces a tombstone gets a new updatedAt, so that sync does not delete it again.
 * Any other keeps the backup's, so that it cannot overwrite a newer version on the server.
 */
async function insertRecords<Type extends RecordType>(
  tx: Transaction,
  type: Type,
  records: RecordByType[Type][],
): Promise<void> {
  const tombstoneById = indexById(
    await getRecords(
      tx.db,
      type,
      records.map(record => record.id),
    ),
  );
  await saveEdits(
    tx,
    type,
    records.filter(record => tombstoneById.has(record.id)),
  );
  await saveRestored(
    tx,
    type,
    records.filter(record => !tombstoneById.has(record.id)),
  );
}

/** A deleted item keeps its own link unless the backup's link resolves. */
async function insertItems(
  tx: Transaction,
  items: BackupItem[],
  links: BackupLinks,
): Promise<void> {
  await insertRecords(tx, 'item', items);
  const files = await getItemFiles(
    tx.db,
    items.map(item => item.id),
  );
  await linkFiles(
    tx,
    files.flatMap(({ itemId, reference }) => {
      const link = links.get(itemId);
      return link && (link.info || !reference) ? link : [];
    }),
  );
}

/** Adds the absent records in one transaction and returns what it added. */
export function applyRestore(
  catalog: Catalog,
  { backup, links }: PreparedRestore,
  onProgress: ProgressListener,
): Promise<RestorePlan> {
  return catalog.write(async tx => {
    // The catalog can change while the user reads the preview.
    const plan = await planRestore(tx.db, backup, links);
    await insertRecords(tx, 'library', plan.libraries);
    await insertRecords(tx, 'tag', plan.tags);
    const batches = splitIntoBatches(plan.items);
    for (const [index, batch] of batches.entries()) {
      await insertItems(tx, batch, links);
      onProgress((index + 1) / batches.length);
    }
    await insertRecords(tx, 'print', plan.prints);
    return plan;
  });
}
