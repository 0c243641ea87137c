import { openCatalog } from '@/catalog/catalog';
import { listRecords } from '@/catalog/records';
import { saveEdits } from '@/catalog/writeRecords';
import { isStorageFullError } from '@/importer/errorMessages';
import { createTestSqlDriver } from '../fakes/catalog';
import { FakeClock } from '../fakes/clock';
import { buildItem, buildTag } from '../fakes/records';

let sqlDriver;

beforeEach(async () => {
  sqlDriver = await createTestSqlDriver();
});

const openStoredCatalog = () =>
  openCatalog({ sqlDriver, clock: new FakeClock() });
const runSql = sql => sqlDriver.executeSql(sql, [], 'read');
const listTags = catalog => catalog.read(db => listRecords(db, 'tag'));

it('keeps the records when opened again', async () => {
  await (
    await openStoredCatalog()
  ).write(tx => saveEdits(tx, 'tag', [buildTag()]));
  expect(await listTags(await openStoredCatalog())).toHaveLength(1);
});

it('refuses a newer database without changing it', async () => {
  await runSql('pragma user_version = 999');
  await expect(openStoredCatalog()).rejects.toMatchObject({
    code: 'newerDatabase',
  });
  expect(await runSql('select name from sqlite_schema')).toEqual([]);
});

it('rolls back a migration that fails midway', async () => {
  await runSql('create table tags (id)');
  await expect(openStoredCatalog()).rejects.toThrow();
  expect(await runSql('select name from sqlite_schema')).toEqual([['tags']]);
});

it('hides an uncommitted write from a simultaneous read', async () => {
  const catalog = await openStoredCatalog();
  const write = catalog.write(async tx => {
    await saveEdits(tx, 'tag', [buildTag()]);
    await new Promise(resolve => setImmediate(resolve));
    throw new Error('planted failure');
  });
  const [, tags] = await Promise.allSettled([write, listTags(catalog)]);
  expect(tags).toEqual({ status: 'fulfilled', value: [] });
});

it('reports a full disk as the cause of a failed write', async () => {
  const catalog = await openStoredCatalog();
  await runSql('pragma max_page_count = 1');
  const items = Array.from({ length: 100 }, () => buildItem());
  const error = await catalog
    .write(tx => saveEdits(tx, 'item', items))
    .catch(failure => failure);
  expect(isStorageFullError(error)).toBe(true);
});
