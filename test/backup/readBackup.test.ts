import fc from 'fast-check';
import { MAX_BACKUP_SIZE } from '@/backup/backupFormat';
import { parseBackup } from '@/backup/parseBackup';
import { buildItem, buildLibrary } from '../fakes/records';
import { createBackupDevice, ignoreProgress } from './backupDevice';

const backup = {
  version: 1,
  exportedAt: '2026-06-15T12:00:00.000Z',
  libraries: [buildLibrary({ name: 'Pièces' })],
  items: [buildItem()],
  tags: [],
  prints: [],
};
const cleanText = JSON.stringify(backup);
const parseText = text => parseBackup(text, ignoreProgress);

it.each([
  ['a byte order mark', `\uFEFF${cleanText}`],
  [
    'indentation and CRLF',
    JSON.stringify(backup, null, 2).replaceAll('\n', '\r\n'),
  ],
  ['escaped accents', cleanText.replace('è', '\\u00e8')],
  [
    'timestamps with an offset',
    cleanText.replaceAll('T00:00:00.000Z', 'T05:30:00+05:30'),
  ],
  ['unknown keys', JSON.stringify({ comment: 'mine', ...backup })],
])('reads a file with %s like a clean one', async (_variant, text) => {
  expect(await parseText(text)).toEqual(await parseText(cleanText));
});

it.each([
  ['notJson', 'Name,Library\r\ncube,Parts'],
  ['foreignJson', '[1, 2]'],
  ['foreignJson', '{"version": 3, "models": []}'],
  ['foreignJson', JSON.stringify({ ...backup, items: undefined })],
  [
    'newerVersion',
    JSON.stringify({ version: 2, exportedAt: backup.exportedAt }),
  ],
])('reports %s for %s', async (code, text) => {
  await expect(parseText(text)).rejects.toMatchObject({ code });
});

it('reports truncatedFile wherever the file is cut', async () => {
  await fc.assert(
    fc.asyncProperty(fc.nat(cleanText.length - 1), async length => {
      await expect(parseText(cleanText.slice(0, length))).rejects.toMatchObject(
        { code: 'truncatedFile' },
      );
    }),
    { seed: 1 },
  );
});

it('names the entry and field of an invalid value', async () => {
  const text = JSON.stringify({
    ...backup,
    items: [buildItem(), buildItem({ rating: 9 })],
  });

  await expect(parseText(text)).rejects.toThrow('items, entry 2, “rating”');
});

it('refuses a file past the size limit', async () => {
  const device = await createBackupDevice();
  device.fileAccess.statFiles = async () => [
    { isPresent: true, fileSize: MAX_BACKUP_SIZE + 1 },
  ];

  await expect(device.prepareText(cleanText)).rejects.toMatchObject({
    code: 'fileTooLarge',
  });
});

it('refuses an oversized cloud file that reported no size', async () => {
  const device = await createBackupDevice();
  device.privateStorage.getFileSize = async () => MAX_BACKUP_SIZE + 1;

  await expect(device.prepareText(cleanText)).rejects.toMatchObject({
    code: 'fileTooLarge',
  });
});

it.each([
  ['Windows-1252', Buffer.from(cleanText, 'latin1')],
  ['UTF-16', Buffer.from(`\uFEFF${cleanText}`, 'utf16le')],
])(
  'refuses a file in %s instead of damaging its accents',
  async (_encoding, bytes) => {
    const device = await createBackupDevice();

    await expect(device.prepareText(bytes)).rejects.toMatchObject({
      code: 'notJson',
    });
  },
);

it('reports truncatedFile for a file that is cut inside a character', async () => {
  const device = await createBackupDevice();
  const bytes = Buffer.from(cleanText);

  await expect(
    device.prepareText(bytes.subarray(0, bytes.indexOf('è') + 1)),
  ).rejects.toMatchObject({ code: 'truncatedFile' });
});

it('reads a file of several chunks', async () => {
  const device = await createBackupDevice();
  const items = Array.from({ length: 80 }, () =>
    buildItem({ notes: '齿'.repeat(10_000) }),
  );

  const prepared = await device.prepareText(
    JSON.stringify({ ...backup, items }),
  );

  expect(prepared.backup.items).toMatchObject(items);
});
