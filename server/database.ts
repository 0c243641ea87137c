import { Pool, type PoolClient } from 'pg';
import type { ServerConfig } from './config';

const CONNECTION_TIMEOUT_MS = 10_000;

/** A lost connection fails its query, is reported once, and is replaced on demand. */
export function createPool(
  config: ServerConfig,
  reportError: (error: Error) => void,
): Pool {
  const pool = new Pool({
    connectionString: config.DATABASE_URL,
    max: config.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  });
  // An 'error' event without a listener ends the process. The pool listens only to idle
  // clients, and re-emits the errors that the client's listener has reported.
  pool.on('connect', client => client.on('error', reportError));
  pool.on('error', () => undefined);
  return pool;
}

export async function runTransaction<Result>(
  pool: Pool,
  runStatements: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const result = await runStatements(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // A connection that cannot take a ROLLBACK is closed, which rolls back too.
    await client.query('ROLLBACK').then(
      () => client.release(),
      () => client.release(true),
    );
    throw error;
  }
}
