import { createBackupScheduler } from '@/backup/backupScheduler';
import { saveImportedDirectory, saveOutputDirectory } from '@/catalog/grants';
import { editItems } from '@/catalog/items';
import { updateSettings, useSettings } from '@/store/settings';
import { buildItem, buildLibrary } from '../fakes/records';
import { createBackupDevice } from './backupDevice';

const HOUR_MS = 3_600_000;
const item = buildItem();

let device;
let scheduler;

beforeEach(async () => {
  device = await createBackupDevice();
  await device.addRecords('item', [item]);
  scheduler = createBackupScheduler(device);
  updateSettings({
    backupDirectoryBookmark: device.fileSystem.grantAccess('/Backups').bookmark,
    lastBackupAt: null,
    backupFailure: null,
  });
});

const listBackups = () => device.fileSystem.listPaths('/Backups');
const listBackupDates = () =>
  listBackups().map(path => path.match(/\d{4}-\d\d-\d\d/)[0]);

async function runDailyBackups(dayCount) {
  for (let day = 0; day < dayCount; day++) {
    device.clock.advanceMs(24 * HOUR_MS);
    await scheduler.runBackupIfDue();
  }
}

it('does not run without a directory', async () => {
  updateSettings({ backupDirectoryBookmark: null });

  expect(await scheduler.runBackupIfDue()).toBe('notStarted');
});

it.each([
  [23.9, 'notStarted'],
  [24, 'written'],
  [-48, 'written'],
])('%d hours after a backup, the outcome is %s', async (hourCount, outcome) => {
  await scheduler.runBackup();
  device.clock.advanceMs(hourCount * HOUR_MS);

  expect(await scheduler.runBackupIfDue()).toBe(outcome);
});

it('keeps the last 7 dates', async () => {
  await runDailyBackups(2);
  const oldestDates = listBackupDates();

  await runDailyBackups(7);

  expect(
    listBackupDates().filter(date => !oldestDates.includes(date)),
  ).toHaveLength(7);
  expect(listBackups()).toHaveLength(7);
});

it('keeps earlier days after many backups on one day', async () => {
  await runDailyBackups(7);
  const dates = listBackupDates();

  for (let index = 0; index < 10; index++) {
    await scheduler.runBackup();
  }

  expect(listBackupDates()).toEqual(dates);
});

it("keeps another device's backup in a shared directory", async () => {
  const otherDevice = await createBackupDevice(device.fileSystem);
  await otherDevice.addRecords('item', [buildItem()]);
  await createBackupScheduler(otherDevice).runBackup();
  const [otherPath] = listBackups();

  await scheduler.runBackup();
  await runDailyBackups(9);

  expect(listBackups()).toContain(otherPath);
});

it('keeps the backups in a previous directory', async () => {
  await runDailyBackups(2);
  updateSettings({
    backupDirectoryBookmark: device.fileSystem.grantAccess('/Other').bookmark,
  });

  await runDailyBackups(9);

  expect(listBackups()).toHaveLength(2);
});

it('keeps rotating when the same directory is picked under another bookmark', async () => {
  await runDailyBackups(3);
  device.fileSystem.grantedPaths.set('second bookmark', '/Backups');
  await scheduler.changeDirectory({
    bookmark: 'second bookmark',
    name: 'Backups',
  });

  await runDailyBackups(9);

  expect(listBackups()).toHaveLength(7);
});

it("keeps the user's copy of a backup in a newly picked directory", async () => {
  await scheduler.runBackup();
  const copyPath = listBackups()[0].replace('/Backups', '/Other');
  device.fileSystem.writeFile(copyPath, '{}');
  device.clock.advanceMs(HOUR_MS);
  await scheduler.changeDirectory(device.fileSystem.grantAccess('/Other'));

  await runDailyBackups(9);

  expect(device.fileSystem.listPaths('/Other')).toContain(copyPath);
});

it('replaces a stale bookmark', async () => {
  const { statFiles } = device.fileAccess;
  device.fileAccess.statFiles = async references =>
    (await statFiles(references)).map(stat => ({
      ...stat,
      refreshedBookmark: 'refreshed',
    }));

  await scheduler.runBackup();

  expect(useSettings.getState().backupDirectoryBookmark).toBe('refreshed');
});

it('fails when the written file is absent', async () => {
  device.fileAccess.statFiles = async () => [{ isPresent: false }];

  expect(await scheduler.runBackup()).toBe('failed');
});

it('backs up into a directory that is picked during a backup', async () => {
  const runningBackup = scheduler.runBackup();

  await scheduler.changeDirectory(device.fileSystem.grantAccess('/Other'));
  await runningBackup;

  expect(device.fileSystem.listPaths('/Other')).toHaveLength(1);
});

describe("the previous directory's grant", () => {
  const listGrantedPaths = () => [...device.fileSystem.grantedPaths.values()];
  const pickDirectory = path =>
    scheduler.changeDirectory(device.fileSystem.grantAccess(path));

  it('is released', async () => {
    await pickDirectory('/Other');

    expect(listGrantedPaths()).toEqual(['/Other']);
  });

  it('is kept when the same directory is picked', async () => {
    await pickDirectory('/Backups');

    expect(listGrantedPaths()).toEqual(['/Backups']);
  });

  it('is kept when the directory was also imported', async () => {
    const { bookmark } = device.fileSystem.grantAccess('/Backups');
    await device.catalog.write(tx => saveImportedDirectory(tx, bookmark, null));

    await pickDirectory('/Other');

    expect(listGrantedPaths()).toContain('/Backups');
  });

  it('is kept when the directory also received a model file', async () => {
    const { bookmark } = device.fileSystem.grantAccess('/Backups');
    await device.catalog.write(tx => saveOutputDirectory(tx, bookmark));

    await pickDirectory('/Other');

    expect(listGrantedPaths()).toContain('/Backups');
  });
});

it('keeps every backup while the catalog has no items', async () => {
  await device.addRecords('library', [buildLibrary()]);
  await runDailyBackups(3);
  const paths = listBackups();
  await editItems(device.catalog, [item.id], { kind: 'delete' });

  await runDailyBackups(9);

  expect(listBackups()).toEqual(paths);
});

it('keeps every backup when the new file does not read back the same', async () => {
  await runDailyBackups(7);
  const paths = listBackups();
  device.fileAccess.readChunk = async () => '';

  await runDailyBackups(1);

  expect(listBackups()).toEqual(paths);
});

it('verifies a backup of several chunks', async () => {
  await device.addRecords(
    'item',
    Array.from({ length: 200 }, () => buildItem({ notes: 'é'.repeat(10_000) })),
  );

  expect(await scheduler.runBackup()).toBe('written');
});

it('reports a full device', async () => {
  device.fileSystem.isStorageFull = true;

  await scheduler.runBackup();

  expect(useSettings.getState().backupFailure.message).toMatch(/free space/);
});

describe('after the directory was unreachable', () => {
  beforeEach(async () => {
    device.fileSystem.revokeAccess('/Backups');
    await scheduler.runBackupIfDue();
    device.fileSystem.grantAccess('/Backups');
  });

  it('holds a warning', () => {
    expect(useSettings.getState().backupFailure.message).toMatch(
      /can’t reach the folder/,
    );
  });

  it('does not retry the same day', async () => {
    device.clock.advanceMs(HOUR_MS);

    expect(await scheduler.runBackupIfDue()).toBe('notStarted');
  });

  it('clears the warning the next day', async () => {
    await runDailyBackups(1);

    expect(useSettings.getState().backupFailure).toBeNull();
  });
});
