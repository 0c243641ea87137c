import type { Database } from 'sql.js';
import type { SqlDriver, SqlValue } from '@/platform/sqlDriver';

/** Runs the catalog's SQL on SQLite compiled to WebAssembly. */
export function createSqlJsDriver(database: Database): SqlDriver {
  return {
    async executeSql(sql, parameters) {
      const statement = database.prepare(sql);
      try {
        statement.bind(parameters);
        const rows: SqlValue[][] = [];
        while (statement.step()) {
          rows.push(statement.get() as SqlValue[]);
        }
        return rows;
      } finally {
        statement.free();
      }
    },
  };
}
