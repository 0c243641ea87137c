import { open } from '@op-engineering/op-sqlite';
import type { SqlDriver, SqlValue } from '../sqlDriver';

export function openSqlDriver(): SqlDriver {
  const database = open({ name: 'catalog.sqlite' });
  database.executeSync('PRAGMA journal_mode = WAL');
  // Android gives SQLite no temporary directory, so a large sort on disk would fail.
  database.executeSync('PRAGMA temp_store = MEMORY');
  return {
    async executeSql(sql, parameters, mode) {
      if (mode === 'write') {
        await database.execute(sql, parameters);
        return [];
      }
      const { rawRows } = await database.executeRaw(sql, parameters);
      return rawRows as SqlValue[][];
    },
  };
}
