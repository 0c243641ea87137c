import { sql } from 'drizzle-orm';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { SqlDriver } from '@/platform/sqlDriver';
import type { Clock } from '@/platform/system';
import {
  createEmptyChange,
  isEmptyChange,
  type CatalogChange,
} from './changes';
import { migrateDatabase } from './migrate';
import { runTransaction } from './runTransaction';

/** Holds item_index at 50,000 items, so that a search reads nothing from storage. */
const PAGE_CACHE_KIB = 16_384;

export type Database = SqliteRemoteDatabase;

export interface Transaction {
  db: Database;
  /** The time at which the transaction began. */
  nowMs: number;
  /** Filled by the write functions and emitted after the commit. */
  change: CatalogChange;
}

/**
 * Reads and writes run one at a time, in call order, so each sees a consistent snapshot.
 * A callback that awaits another read or write deadlocks: pass its handle down instead.
 */
export interface Catalog {
  clock: Clock;
  read<Result>(query: (db: Database) => Promise<Result>): Promise<Result>;
  write<Result>(mutate: (tx: Transaction) => Promise<Result>): Promise<Result>;
  /** Calls listener after each commit; returns the unsubscribe function. */
  subscribe(listener: (change: CatalogChange) => void): () => void;
}

function connectDatabase(sqlDriver: SqlDriver): Database {
  return drizzle(async (statement, parameters, method) => {
    const mode = method === 'run' ? 'write' : 'read';
    const rows = await sqlDriver.executeSql(statement, parameters, mode);
    return { rows: method === 'get' ? rows[0] : rows };
  });
}

/** Migrates the database. Rejects with `newerDatabase` when a later release wrote it. */
export async function openCatalog({
  sqlDriver,
  clock,
}: {
  sqlDriver: SqlDriver;
  clock: Clock;
}): Promise<Catalog> {
  const db = connectDatabase(sqlDriver);
  await migrateDatabase(db);
  await db.run(sql.raw(`pragma cache_size = -${PAGE_CACHE_KIB}`));

  const listeners = new Set<(change: CatalogChange) => void>();
  let queueTail: Promise<unknown> = Promise.resolve();

  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(task);
    // The caller receives the rejection; later tasks only wait for it.
    queueTail = result.catch(() => undefined);
    return result;
  }

  return {
    clock,
    read: query => enqueueTask(() => query(db)),
    write: mutate =>
      enqueueTask(async () => {
        const change = createEmptyChange();
        const result = await runTransaction(db, () =>
          mutate({ db, nowMs: clock.getNowMs(), change }),
        );
        if (!isEmptyChange(change)) {
          listeners.forEach(listener => listener(change));
        }
        return result;
      }),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
