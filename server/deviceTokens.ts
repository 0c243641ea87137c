import { createHash, randomBytes } from 'node:crypto';
import type { Pool } from 'pg';
import type { DeviceTokenReply } from '../contracts/api';
import { createDeletedUserError, type User } from './users';

const TOKEN_PREFIX = 'device_';
const TOKEN_LIFETIME_DAYS = 180;

function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

export function isDeviceToken(token: string): boolean {
  return token.startsWith(TOKEN_PREFIX);
}

export async function createDeviceToken(
  pool: Pool,
  userId: string,
): Promise<DeviceTokenReply> {
  const deviceToken = TOKEN_PREFIX + randomBytes(32).toString('base64url');
  const { rows } = await pool.query<{ expires_at: Date }>(
    `INSERT INTO device_tokens (token_hash, user_id, expires_at)
     SELECT $1, id, now() + make_interval(days => $3)
     FROM users WHERE id = $2 FOR KEY SHARE
     RETURNING expires_at`,
    [hashToken(deviceToken), userId, TOKEN_LIFETIME_DAYS],
  );
  if (rows.length === 0) {
    throw createDeletedUserError();
  }
  return { deviceToken, expiresAt: rows[0].expires_at.toISOString() };
}

export async function findUserByDeviceToken(
  pool: Pool,
  token: string,
): Promise<User | undefined> {
  const { rows } = await pool.query<User>(
    `SELECT users.id, dataset_id AS "datasetId"
     FROM device_tokens JOIN users ON users.id = user_id
     WHERE token_hash = $1 AND expires_at > now()`,
    [hashToken(token)],
  );
  return rows[0];
}

export async function revokeDeviceToken(
  pool: Pool,
  token: string,
): Promise<void> {
  await pool.query('DELETE FROM device_tokens WHERE token_hash = $1', [
    hashToken(token),
  ]);
}

export async function deleteExpiredDeviceTokens(pool: Pool): Promise<void> {
  await pool.query('DELETE FROM device_tokens WHERE expires_at <= now()');
}
