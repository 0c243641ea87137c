import { create } from 'zustand';
import type { RescanResult } from '@/importer/rescan';

interface RescanState {
  /** Shared, so that the grid's refresh indicator also shows a rescan that its menu started. */
  isRescanning: boolean;
  /** The result that the open sheet offers. */
  result: RescanResult | null;
}

export const useRescanStore = create<RescanState>(() => ({
  isRescanning: false,
  result: null,
}));

export function closeRescanSheet(): void {
  useRescanStore.setState({ result: null });
}
