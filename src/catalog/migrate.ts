import { sql } from 'drizzle-orm';
import type { Database } from './catalog';
import { CatalogError } from './errors';
import migrations from './migrations/statements.json';
import { runTransaction } from './runTransaction';

/** Applies each pending migration in its own transaction; user_version counts the applied ones. */
export async function migrateDatabase(db: Database): Promise<void> {
  const [[userVersion]] = await db.values<[number]>(sql`pragma user_version`);
  if (userVersion > migrations.length) {
    throw new CatalogError(
      'newerDatabase',
      `user_version ${userVersion} exceeds the supported version ${migrations.length}`,
    );
  }
  for (let index = userVersion; index < migrations.length; index++) {
    await runTransaction(db, async () => {
      for (const statement of migrations[index]) {
        await db.run(sql.raw(statement));
      }
      await db.run(sql.raw(`pragma user_version = ${index + 1}`));
    });
  }
}
