import { locateBackupFiles } from '@/backup/locateBackupFiles';
import { buildItem } from '../fakes/records';
import { createBackupDevice, ignoreProgress } from './backupDevice';

it('stats the files of one directory in succession', async () => {
  const { fileAccess } = await createBackupDevice();
  const statFiles = jest.spyOn(fileAccess, 'statFiles');
  const items = ['a/1.stl', 'b/1.stl', 'a/2.stl'].map(relativePath => ({
    ...buildItem(),
    fileBookmark: JSON.stringify({
      bookmark: 'models',
      relativePath,
      locationKey: null,
    }),
  }));

  await locateBackupFiles(fileAccess, items, ignoreProgress);

  const [references] = statFiles.mock.calls[0];
  expect(references.map(reference => reference.relativePath)).toEqual([
    'a/1.stl',
    'a/2.stl',
    'b/1.stl',
  ]);
});
