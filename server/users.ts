import { createHash } from 'node:crypto';
import type { Pool, PoolClient } from 'pg';
import { HttpError } from './httpError';
import type { Identity } from './identityVerifier';

export interface User {
  id: string;
  datasetId: string;
}

/** For a request that was authenticated just before DELETE /user-data committed. */
export function createDeletedUserError(): HttpError {
  return new HttpError(401, 'Authorization: the user was deleted');
}

export async function findOrCreateUser(
  pool: Pool,
  { issuer, subject }: Identity,
): Promise<User> {
  const identityHash = createHash('sha256')
    .update(JSON.stringify([issuer, subject]))
    .digest();
  const existing = await pool.query<User>(
    'SELECT id, dataset_id AS "datasetId" FROM users WHERE identity_hash = $1',
    [identityHash],
  );
  if (existing.rows.length > 0) {
    return existing.rows[0];
  }
  // DO UPDATE, unlike DO NOTHING, returns the row that a concurrent request inserted.
  const created = await pool.query<User>(
    `INSERT INTO users (identity_hash) VALUES ($1)
     ON CONFLICT (identity_hash) DO UPDATE SET identity_hash = $1
     RETURNING id, dataset_id AS "datasetId"`,
    [identityHash],
  );
  return created.rows[0];
}

/** Serializes the transaction with the user's other writes, on every instance. */
export async function lockUser(
  client: PoolClient,
  userId: string,
): Promise<void> {
  const { rowCount } = await client.query(
    'SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE',
    [userId],
  );
  if (rowCount === 0) {
    throw createDeletedUserError();
  }
}

/** Deletes the user's records, and by cascade the media rows and device tokens. */
export async function deleteUser(
  client: PoolClient,
  userId: string,
): Promise<void> {
  await client.query('DELETE FROM users WHERE id = $1', [userId]);
  await client.query('DELETE FROM records WHERE user_id = $1', [userId]);
}
