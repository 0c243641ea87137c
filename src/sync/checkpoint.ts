import { z } from 'zod';
import type { Database, Transaction } from '@/catalog/catalog';
import { getStateValue, setStateValue } from '@/catalog/stateValues';

const STATE_KEY = 'syncCheckpoint';

const checkpointSchema = z.object({
  /** The server dataset that cursor refers to; null before the first pull. */
  datasetId: z.string().nullable().default(null),
  cursor: z.string().nullable().default(null),
  /** The record schema that parsed the pages up to cursor. */
  schemaFingerprint: z.string().nullable().default(null),
  /** That schema refused a record on one of those pages. */
  hasSkippedRecords: z.boolean().default(false),
  /** Every local change up to this sequence has been added to the queue. */
  queuedSequence: z.int().default(0),
  /** The dataset is new, and not every record has been added to the queue yet. */
  isFullUploadDue: z.boolean().default(false),
});

/** The sync state that is stored in SQLite, so that it commits together with records. */
export type Checkpoint = z.infer<typeof checkpointSchema>;

export async function getCheckpoint(db: Database): Promise<Checkpoint> {
  const json = await getStateValue(db, STATE_KEY);
  return checkpointSchema.parse(JSON.parse(json ?? '{}'));
}

export async function updateCheckpoint(
  tx: Transaction,
  changes: Partial<Checkpoint>,
): Promise<void> {
  const checkpoint = { ...(await getCheckpoint(tx.db)), ...changes };
  await setStateValue(tx, STATE_KEY, JSON.stringify(checkpoint));
}
