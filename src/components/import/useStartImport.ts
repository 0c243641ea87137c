import { TEXT_LIMITS } from '@contracts/records';
import { DEFAULT_LIBRARY_ICON_NAME } from '@/components/libraries/libraryIcons';
import { useImporter } from '@/hooks/useImport';
import { useCreateLibrary, useLibraries } from '@/hooks/useLibraries';
import type { ImportSource } from '@/importer/planImport';
import { showImportRun } from '@/store/importSheet';
import { useSettings } from '@/store/settings';

/** A null libraryId is Unfiled. */
export type Destination =
  | { kind: 'existing'; libraryId: string | null }
  | { kind: 'new'; name: string };

const DEFAULT_LIBRARY_NAME = 'My models';

function getLibraryName(typedName: string, source: ImportSource): string {
  const directoryName = source.kind === 'directory' ? source.document.name : '';
  const name = typedName.trim() || directoryName.trim() || DEFAULT_LIBRARY_NAME;
  return name.slice(0, TEXT_LIMITS.libraryName);
}

/**
 * Returns a function that starts a run. It creates a new library only then, so a canceled picker
 * leaves none behind, and it reuses a library of the same name.
 */
export function useStartImport(): (
  source: ImportSource,
  destination: Destination,
) => void {
  const importer = useImporter();
  const { data: libraries = [] } = useLibraries();
  const createLibrary = useCreateLibrary();
  const densityGcm3 = useSettings(settings => settings.defaultDensity);

  return (source, destination) => {
    function startRun(libraryId: string | null) {
      importer.startImport({ source, libraryId, densityGcm3 });
      showImportRun();
    }

    if (destination.kind === 'existing') {
      startRun(destination.libraryId);
      return;
    }
    const name = getLibraryName(destination.name, source);
    const existingLibrary = libraries.find(library => library.name === name);
    if (existingLibrary) {
      startRun(existingLibrary.id);
    } else {
      createLibrary.mutate(
        { name, icon: DEFAULT_LIBRARY_ICON_NAME },
        { onSuccess: library => startRun(library.id) },
      );
    }
  };
}
