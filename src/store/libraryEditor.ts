import type { Library } from '@contracts/records';
import { create } from 'zustand';

export interface LibraryEditorRequest {
  /** The library to edit; absent for a new one. */
  library?: Library;
  initialName?: string;
}

export const useLibraryEditor = create<{
  request: LibraryEditorRequest | null;
}>(() => ({ request: null }));

export function openLibraryEditor(request: LibraryEditorRequest = {}): void {
  useLibraryEditor.setState({ request });
}

export function closeLibraryEditor(): void {
  useLibraryEditor.setState({ request: null });
}
