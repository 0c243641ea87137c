import { eq } from 'drizzle-orm';
import { insertRows } from './bulkSql';
import type { Database, Transaction } from './catalog';
import { stateValues } from './schema';

export async function getStateValue(
  db: Database,
  key: string,
): Promise<string | null> {
  const [row] = await db
    .select()
    .from(stateValues)
    .where(eq(stateValues.key, key));
  return row?.value ?? null;
}

/** A null value deletes the key. */
export async function setStateValue(
  { db }: Transaction,
  key: string,
  value: string | null,
): Promise<void> {
  if (value === null) {
    await db.delete(stateValues).where(eq(stateValues.key, key));
  } else {
    await insertRows(db, stateValues, [{ key, value }], 'update');
  }
}
