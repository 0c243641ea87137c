import initSqlJs from 'sql.js';
import { openCatalog } from '@/catalog/catalog';
import type { Clock } from '@/platform/system';
import { createSqlJsDriver } from '../../dev/standIns/sqlJsDriver';
import { FakeClock } from './clock';

/** Returns a driver on a new in-memory SQLite database. */
export async function createTestSqlDriver() {
  const { Database } = await initSqlJs();
  return createSqlJsDriver(new Database());
}

export async function openTestCatalog(clock: Clock = new FakeClock()) {
  return openCatalog({ sqlDriver: await createTestSqlDriver(), clock });
}
