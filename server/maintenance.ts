import type { Pool } from 'pg';
import { deleteExpiredDeviceTokens } from './deviceTokens';
import type { MediaFiles } from './mediaFiles';
import type { MediaStore } from './mediaStore';

export const MAINTENANCE_INTERVAL_MS = 5 * 60_000;

/** A connection without traffic for this long is closed, which ends its upload. */
export const CONNECTION_IDLE_TIMEOUT_MS = 60_000;

/** Deletes what no request will read again. Several instances may run it at once. */
export async function runMaintenance(
  pool: Pool,
  mediaFiles: MediaFiles,
  mediaStore: MediaStore,
): Promise<void> {
  await mediaFiles.deleteAbandonedUploads(2 * CONNECTION_IDLE_TIMEOUT_MS);
  await deleteExpiredDeviceTokens(pool);
  await mediaStore.deleteCopiesOfDeletedItems();
}
