import { create } from 'zustand';
import type { ItemScope } from '@/catalog/types';
import type { PickedDocument } from '@/platform/documentPicker';

export interface ImportSheetOptions {
  /** The destination to select initially. */
  libraryId?: string;
  /** Files that were already picked; the sheet then asks only for the destination. */
  documents?: PickedDocument[];
}

type ImportSheetView =
  { kind: 'setup'; options: ImportSheetOptions } | { kind: 'run' };

interface ImportSheetState {
  view: ImportSheetView | null;
  /** The list that holds the items of the latest run. */
  destinationScope: ItemScope;
}

export const useImportSheetStore = create<ImportSheetState>(() => ({
  view: null,
  destinationScope: { kind: 'all' },
}));

export function setImportDestination(destinationScope: ItemScope): void {
  useImportSheetStore.setState({ destinationScope });
}

/** Opens the sheet to start an import. Callable outside React. */
export function openImportSheet(options: ImportSheetOptions = {}): void {
  useImportSheetStore.setState({ view: { kind: 'setup', options } });
}

/** Opens the sheet on the progress or the result of the latest run. */
export function showImportRun(): void {
  useImportSheetStore.setState({ view: { kind: 'run' } });
}

export function closeImportSheet(): void {
  useImportSheetStore.setState({ view: null });
}
