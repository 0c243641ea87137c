import type { Pool } from 'pg';
import { MAX_BATCH_RECORD_COUNT } from '../contracts/api';
import { getAnalysisRevision } from '../contracts/recordBatch';
import type { SyncRecord } from '../contracts/records';
import { createDeletedUserError } from './users';

/** Keeps a page of long notes within the client's timeout on a slow connection. */
const MAX_PAGE_BYTES = 2 ** 20;

// The UPDATE reserves one change time for each record, and holds the lock on the user's row
// until the commit. A user's change times therefore become visible in increasing order.
// The bodies travel as one line each, which spares escaping them as array elements.
const UPSERT_RECORDS = `
  WITH reservation AS (
    UPDATE users
    SET last_change_time_us = cardinality($2::uuid[]) + greatest(
      last_change_time_us,
      (extract(epoch FROM clock_timestamp()) * 1000000)::bigint
    )
    WHERE id = $1
    RETURNING last_change_time_us - cardinality($2::uuid[]) AS base_time_us
  ), upsert AS (
    INSERT INTO records (
      user_id, id, type, updated_at_ms, analysis_revision, deleted, body, change_time_us
    )
    SELECT $1, id, type, updated_at_ms, analysis_revision, deleted, body, base_time_us + ordinal
    FROM reservation, unnest(
      $2::uuid[], $3::text[], $4::bigint[], $5::bigint[], $6::boolean[],
      string_to_array($7, E'\\n')
    ) WITH ORDINALITY AS batch (id, type, updated_at_ms, analysis_revision, deleted, body, ordinal)
    ON CONFLICT (user_id, id, type) DO UPDATE SET
      updated_at_ms = excluded.updated_at_ms,
      analysis_revision = excluded.analysis_revision,
      deleted = excluded.deleted,
      body = excluded.body,
      change_time_us = excluded.change_time_us
    WHERE (excluded.updated_at_ms, excluded.analysis_revision)
      > (records.updated_at_ms, records.analysis_revision)
  )
  SELECT FROM reservation`;

// A row past the byte limit is returned without its body, to tell that more rows follow.
const SELECT_PAGE = `
  SELECT change_time_us, CASE
    WHEN sum(octet_length(body)) OVER (ORDER BY change_time_us) - octet_length(body) < $4
    THEN body
  END AS body
  FROM (
    SELECT change_time_us, body FROM records
    WHERE user_id = $1 AND change_time_us > $2
    ORDER BY change_time_us LIMIT $3
  ) AS page
  ORDER BY change_time_us`;

export interface RecordPage {
  /** Each record's JSON text. */
  bodies: string[];
  /** Null for an empty page. */
  lastChangeTimeUs: bigint | null;
  hasMore: boolean;
}

/** Stores each record whose version is greater than the stored one. Keys must be distinct. */
export async function upsertRecords(
  pool: Pool,
  userId: string,
  records: SyncRecord[],
): Promise<void> {
  const { rowCount } = await pool.query(UPSERT_RECORDS, [
    userId,
    records.map(record => record.id),
    records.map(record => record.type),
    records.map(record => Date.parse(record.updatedAt)),
    records.map(getAnalysisRevision),
    records.map(record => record.deleted),
    records.map(record => JSON.stringify(record)).join('\n'),
  ]);
  if (rowCount === 0) {
    throw createDeletedUserError();
  }
}

export async function readRecordPage(
  pool: Pool,
  userId: string,
  sinceUs: bigint,
): Promise<RecordPage> {
  const { rows } = await pool.query<{
    change_time_us: string;
    body: string | null;
  }>(SELECT_PAGE, [
    userId,
    sinceUs,
    MAX_BATCH_RECORD_COUNT + 1,
    MAX_PAGE_BYTES,
  ]);
  const bodies = rows
    .slice(0, MAX_BATCH_RECORD_COUNT)
    .flatMap(row => row.body ?? []);
  return {
    bodies,
    lastChangeTimeUs:
      bodies.length > 0 ? BigInt(rows[bodies.length - 1].change_time_us) : null,
    hasMore: rows.length > bodies.length,
  };
}
