import { userInfo } from 'node:os';
import { Client, type QueryResult } from 'pg';

const BASE_URL =
  process.env.DATABASE_URL ||
  `postgres://${userInfo().username}@127.0.0.1:5432/postgres`;

export class PostgresUnavailableError extends Error {}

/** Runs sql on a connection of its own. */
export async function queryDatabase(
  databaseUrl: string,
  sql: string,
  values?: unknown[],
): Promise<QueryResult> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
  } catch (error) {
    throw new PostgresUnavailableError(
      `PostgreSQL is not reachable at ${client.host}:${client.port} (${String(error)}); start it or set DATABASE_URL`,
    );
  }
  try {
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
}

/** Returns a DATABASE_URL with schemaName as its search_path and application_name. */
export async function openSchema(schemaName: string): Promise<string> {
  await queryDatabase(BASE_URL, `CREATE SCHEMA IF NOT EXISTS ${schemaName}`);
  const url = new URL(BASE_URL);
  url.searchParams.set('options', `-csearch_path=${schemaName}`);
  url.searchParams.set('application_name', schemaName);
  return url.href;
}

export async function dropSchema(schemaName: string): Promise<void> {
  await queryDatabase(BASE_URL, `DROP SCHEMA ${schemaName} CASCADE`);
}
