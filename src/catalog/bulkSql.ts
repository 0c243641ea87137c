import { getTableColumns, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Database } from './catalog';

// These helpers bind a whole list as one JSON parameter. That avoids SQLite's parameter limit,
// and the query builder's cost per value, which dominates a bulk write without a JIT.

/** The number of rows per statement; bounds the JavaScript work between two awaits. */
export const BATCH_SIZE = 250;

export function splitIntoBatches<Value>(
  values: readonly Value[],
  batchSize: number = BATCH_SIZE,
): Value[][] {
  const batches: Value[][] = [];
  for (let start = 0; start < values.length; start += batchSize) {
    batches.push(values.slice(start, start + batchSize));
  }
  return batches;
}

/** Runs loadBatch on each batch of keys in turn and concatenates the rows. */
export async function loadInBatches<Key, Row>(
  keys: readonly Key[],
  loadBatch: (batch: Key[]) => Promise<Row[]>,
): Promise<Row[]> {
  const rows: Row[] = [];
  for (const batch of splitIntoBatches(keys)) {
    rows.push(...(await loadBatch(batch)));
  }
  return rows;
}

export function isInList(
  column: SQLWrapper,
  values: readonly (string | number)[],
): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

/** On a key conflict: set the given columns, keep the existing row, or insert a new row. */
type ConflictAction = 'update' | 'ignore' | 'replace';

/** Inserts rows, which must all have the same keys. Column names equal the schema's keys. */
export async function insertRows<Table extends SQLiteTable>(
  db: Database,
  table: Table,
  rows: Table['$inferInsert'][],
  conflictAction: ConflictAction,
): Promise<void> {
  if (rows.length === 0) {
    return;
  }
  const columns = getTableColumns(table);
  const names = Object.keys(rows[0]);
  const targets = names.map(name => `"${name}"`).join(', ');
  const sources = names.map(name => `value ->> '${name}'`).join(', ');
  const assignments = names
    .filter(name => !columns[name].primary)
    .map(name => `"${name}" = excluded."${name}"`)
    .join(', ');
  const verb =
    conflictAction === 'update' ? 'insert' : `insert or ${conflictAction}`;
  // Without a WHERE clause, SQLite parses ON CONFLICT as a join constraint.
  const upsertClause =
    conflictAction === 'update'
      ? `where true on conflict do update set ${assignments}`
      : '';
  for (const batch of splitIntoBatches(rows)) {
    await db.run(
      sql`${sql.raw(verb)} into ${table} (${sql.raw(targets)})
        select ${sql.raw(sources)} from jsonb_each(${JSON.stringify(batch)})
        ${sql.raw(upsertClause)}`,
    );
  }
}
