import { create } from 'zustand';
import type { LibrarySummary } from '@/catalog/types';

interface LibraryActionRequest {
  kind: 'menu' | 'deletion';
  library: LibrarySummary;
}

export const useLibraryActions = create<{
  request: LibraryActionRequest | null;
}>(() => ({ request: null }));

export function openLibraryMenu(library: LibrarySummary): void {
  useLibraryActions.setState({ request: { kind: 'menu', library } });
}

export function requestLibraryDeletion(library: LibrarySummary): void {
  useLibraryActions.setState({ request: { kind: 'deletion', library } });
}

export function closeLibraryActions(): void {
  useLibraryActions.setState({ request: null });
}
