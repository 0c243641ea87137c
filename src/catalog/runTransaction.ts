import { sql } from 'drizzle-orm';
import type { Database } from './catalog';

/**
 * Replaces drizzle's transaction(), which reports a failed ROLLBACK in place of the cause.
 * SQLite rolls back by itself on a full disk or an I/O error, and ROLLBACK then fails.
 */
export async function runTransaction<Result>(
  db: Database,
  runStatements: () => Promise<Result>,
): Promise<Result> {
  await db.run(sql`begin immediate`);
  try {
    const result = await runStatements();
    await db.run(sql`commit`);
    return result;
  } catch (error) {
    await db.run(sql`rollback`).catch(() => undefined);
    throw error;
  }
}
