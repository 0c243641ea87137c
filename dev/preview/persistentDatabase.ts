import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type { SqlDriver } from '@/platform/sqlDriver';
import { createSqlJsDriver } from '../standIns/sqlJsDriver';

const SAVE_INTERVAL_MS = 500;
const SNAPSHOT_KEY = 'catalog';

function waitForNextTask(): Promise<unknown> {
  return new Promise(resolve => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = resolve;
    port2.postMessage(null);
  });
}

/** An in-memory SQLite database whose committed state is saved as a snapshot after writes. */
export class PersistentDatabase implements SqlDriver {
  /** Makes every write fail, as a full or damaged disk does. */
  isFailingWrites = false;
  /** While false, no snapshot is saved periodically. */
  isAutosaving = true;

  /** Runs each statement synchronously; the interface benchmark times it. */
  readonly driver: SqlDriver;

  private isInTransaction = false;
  private hasUnsavedWrites = false;

  static async open(
    snapshots: Map<string, Uint8Array>,
  ): Promise<PersistentDatabase> {
    const { Database } = await initSqlJs({ locateFile: () => wasmUrl });
    return new PersistentDatabase(
      new Database(snapshots.get(SNAPSHOT_KEY)),
      snapshots,
    );
  }

  private constructor(
    private readonly database: initSqlJs.Database,
    private readonly snapshots: Map<string, Uint8Array>,
  ) {
    this.driver = createSqlJsDriver(database);
    setInterval(
      () => this.isAutosaving && this.saveSnapshot(),
      SAVE_INTERVAL_MS,
    );
    addEventListener('pagehide', () => this.saveSnapshot());
  }

  executeSql: SqlDriver['executeSql'] = async (sql, parameters, mode) => {
    // The phone's driver answers from another thread, so the UI can draw between statements.
    await waitForNextTask();
    const isMutation = /^\s*(insert|update|delete|create|alter|drop)\b/i.test(
      sql,
    );
    if (isMutation && this.isFailingWrites) {
      throw new Error('database or disk is full');
    }
    if (/^\s*(begin|commit|rollback(?! to))\b/i.test(sql)) {
      this.isInTransaction = /^\s*begin/i.test(sql);
    }
    this.hasUnsavedWrites ||= isMutation;
    return this.driver.executeSql(sql, parameters, mode);
  };

  async saveCommittedState(): Promise<void> {
    while (this.isInTransaction) {
      await waitForNextTask();
    }
    this.saveSnapshot();
  }

  /** export() reopens the database, which would abort an open transaction. */
  private saveSnapshot(): void {
    if (this.hasUnsavedWrites && !this.isInTransaction) {
      this.hasUnsavedWrites = false;
      this.snapshots.set(SNAPSHOT_KEY, this.database.export());
    }
  }
}
