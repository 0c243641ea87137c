import { asc, gt } from 'drizzle-orm';
import type { RecordType } from '@contracts/records';
import type { Database } from './catalog';
import { localChanges } from './schema';

export interface LocalChange {
  /** Strictly increasing. A record's next change replaces its row with a greater sequence. */
  sequence: number;
  type: RecordType;
  id: string;
}

export function listLocalChanges(
  db: Database,
  afterSequence: number,
  limit: number,
): Promise<LocalChange[]> {
  return db
    .select()
    .from(localChanges)
    .where(gt(localChanges.sequence, afterSequence))
    .orderBy(asc(localChanges.sequence))
    .limit(limit);
}
