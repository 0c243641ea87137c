import { create } from 'zustand';
import type { PickedDocument } from '@/platform/documentPicker';

/** The directory that the open sheet searches for missing files. */
export const useRelinkSheetStore = create<{ directory: PickedDocument | null }>(
  () => ({ directory: null }),
);

export function openRelinkSheet(directory: PickedDocument): void {
  useRelinkSheetStore.setState({ directory });
}

export function closeRelinkSheet(): void {
  useRelinkSheetStore.setState({ directory: null });
}
