import { create } from 'zustand';
import type { PickedDocument } from '@/platform/documentPicker';

export interface ImportRequest {
  /** The destination to select initially. */
  libraryId?: string;
  /** Files that were already picked; the sheet then asks only for the destination. */
  documents?: PickedDocument[];
}

export const useImportSheetStore = create<{ request: ImportRequest | null }>(
  () => ({ request: null }),
);

/** Opens the sheet, which shows the current run if there is one. Callable outside React. */
export function openImportSheet(request: ImportRequest = {}): void {
  useImportSheetStore.setState({ request });
}

export function closeImportSheet(): void {
  useImportSheetStore.setState({ request: null });
}
