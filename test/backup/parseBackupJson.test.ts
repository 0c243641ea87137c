import { parseBackupJson } from '@/backup/parseBackupJson';
import { BATCH_SIZE } from '@/catalog/bulkSql';
import { buildItem } from '../fakes/records';
import { createBackupDevice } from './backupDevice';

let exportedText: string;

beforeAll(async () => {
  const device = await createBackupDevice();
  const notes = 'Looks like the layout:\n"items":[\n{},\n{}\n]';
  await device.addRecords(
    'item',
    Array.from({ length: BATCH_SIZE + 1 }, () => buildItem({ notes })),
  );
  exportedText = await device.exportText();
});

afterEach(() => jest.restoreAllMocks());

it('reads an export as JSON.parse does', async () => {
  expect(await parseBackupJson(exportedText)).toEqual(JSON.parse(exportedText));
});

it('parses at most one item of an export in a call', async () => {
  const parse = jest.spyOn(JSON, 'parse');
  await parseBackupJson(exportedText);
  const itemCounts = parse.mock.calls.map(
    ([json]) => json.split('"fileBookmark"').length - 1,
  );
  expect(Math.max(...itemCounts)).toBe(1);
});

it.each([
  ['no item', '{\n"items":[\n],\n"tags":[\n{}\n]}'],
  ['an item on two lines', '{\n"items":[\n{"a":1,\n"b":2}\n]}'],
  ['a list inside an item', '{\n"items":[\n{"a":[\n1\n]}\n]}'],
  ['a nested key of the same name', '{"a":{\n"items":[\n1\n]},"items":[2]}'],
])('reads a file with %s as JSON.parse does', async (_layout, text) => {
  expect(await parseBackupJson(text)).toEqual(JSON.parse(text));
});

it('reports truncatedFile for an export that ends after its items', async () => {
  const text = exportedText.slice(0, exportedText.indexOf('"tags"'));
  await expect(parseBackupJson(text)).rejects.toMatchObject({
    code: 'truncatedFile',
  });
});
