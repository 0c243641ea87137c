import { TEXT_LIMITS } from '@contracts/records';
import type { Catalog } from '@/catalog/catalog';
import {
  createLibrary,
  deleteLibrary,
  listLibraries,
} from '@/catalog/libraries';
import { DEFAULT_LIBRARY_ICON_NAME } from '@/components/libraries/libraryIcons';
import { useCatalogMutation } from '@/hooks/useCatalogMutation';
import { useImporter } from '@/hooks/useImport';
import type { ImportSource } from '@/importer/planImport';
import { setImportDestination, showImportRun } from '@/store/importSheet';
import { useSettings } from '@/store/settings';
import { getDestinationScope } from './destinationScope';

/** A null libraryId is Unfiled. A blank name stands for the picked directory's name. */
export type Destination =
  | { kind: 'existing'; libraryId: string | null }
  | { kind: 'new'; name: string };

interface ImportChoice {
  source: ImportSource;
  destination: Destination;
}

const DEFAULT_LIBRARY_NAME = 'My models';

/** A library is provisional when the user neither chose nor named it. */
async function resolveLibrary(
  catalog: Catalog,
  { source, destination }: ImportChoice,
): Promise<{ libraryId: string | null; isProvisional: boolean }> {
  if (destination.kind === 'existing') {
    return { libraryId: destination.libraryId, isProvisional: false };
  }
  const typedName = destination.name.trim();
  const directoryName =
    source.kind === 'directory' ? source.document.name.trim() : '';
  const name = (typedName || directoryName || DEFAULT_LIBRARY_NAME).slice(
    0,
    TEXT_LIMITS.libraryName,
  );

  const sameNameLibrary = (await listLibraries(catalog)).find(
    library => library.name === name,
  );
  const { id } =
    sameNameLibrary ??
    (await createLibrary(catalog, { name, icon: DEFAULT_LIBRARY_ICON_NAME }));
  return { libraryId: id, isProvisional: !sameNameLibrary && typedName === '' };
}

/**
 * Returns a function that starts a run and shows it. A new library is created only then, so a
 * canceled picker leaves none behind.
 */
export function useStartImport(): (choice: ImportChoice) => void {
  const importer = useImporter();
  const densityGcm3 = useSettings(settings => settings.defaultDensity);

  return useCatalogMutation(async (catalog, choice: ImportChoice) => {
    const { libraryId, isProvisional } = await resolveLibrary(catalog, choice);
    const run = importer.startImport({
      source: choice.source,
      libraryId,
      densityGcm3,
    });
    setImportDestination(getDestinationScope(choice.source, libraryId));
    showImportRun();
    await run;
    const { addedCount, remainingCount } = importer.state.getState();
    if (libraryId && isProvisional && addedCount + remainingCount === 0) {
      await deleteLibrary(catalog, libraryId, { keepItems: true });
    }
  }).mutate;
}
