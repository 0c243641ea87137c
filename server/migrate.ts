import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Pool } from 'pg';
import { runTransaction } from './database';

const MIGRATIONS_DIRECTORY = join(__dirname, 'migrations');

/** Applies the pending migrations in one transaction. Concurrent instances wait for the lock. */
export async function applyMigrations(pool: Pool): Promise<void> {
  const fileNames = (await readdir(MIGRATIONS_DIRECTORY))
    .filter(fileName => fileName.endsWith('.sql'))
    .sort();
  await runTransaction(pool, async client => {
    await client.query(
      `SELECT pg_advisory_xact_lock(hashtext('meshfolio migrations'))`,
    );
    await client.query(
      'CREATE TABLE IF NOT EXISTS migrations (file_name text PRIMARY KEY)',
    );
    for (const fileName of fileNames) {
      const insertion = await client.query(
        'INSERT INTO migrations VALUES ($1) ON CONFLICT DO NOTHING',
        [fileName],
      );
      if (insertion.rowCount === 1) {
        await client.query(
          await readFile(join(MIGRATIONS_DIRECTORY, fileName), 'utf8'),
        );
      }
    }
  });
}
