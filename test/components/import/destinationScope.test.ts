import { getDestinationScope } from '@/components/import/destinationScope';
import type { NewFile } from '@/importer/addItems';
import type { ImportSource } from '@/importer/planImport';

const PICKED_FILES: ImportSource = { kind: 'files', documents: [] };

function createRescan(libraryIds: (string | null)[]): ImportSource {
  const newFiles = libraryIds.map(libraryId => ({ libraryId }) as NewFile);
  return { kind: 'rescan', newFiles };
}

it('returns the chosen library', () => {
  expect(getDestinationScope(PICKED_FILES, 'parts')).toEqual({
    kind: 'library',
    libraryId: 'parts',
  });
});

it('returns Unfiled for an import without a library', () => {
  expect(getDestinationScope(PICKED_FILES, null)).toEqual({ kind: 'unfiled' });
});

it('returns the library that all rescanned files share', () => {
  expect(getDestinationScope(createRescan(['parts', 'parts']), null)).toEqual({
    kind: 'library',
    libraryId: 'parts',
  });
});

it('returns All items for rescanned files of several libraries', () => {
  expect(getDestinationScope(createRescan(['parts', null]), null)).toEqual({
    kind: 'all',
  });
});
