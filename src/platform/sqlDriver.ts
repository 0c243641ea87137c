export type SqlValue = string | number | null;

/** One SQLite connection. Callers serialize statements and transactions. */
export interface SqlDriver {
  /** Runs one statement and returns its rows as arrays of column values. */
  executeSql(
    sql: string,
    parameters: SqlValue[],
    mode: 'read' | 'write',
  ): Promise<SqlValue[][]>;
}
