import { useStore } from 'zustand';
import type { Importer } from '@/importer/importer';
import type { ImportState } from '@/importer/importState';
import { useAppRuntime } from './useAppRuntime';

export function useImporter(): Importer {
  return useAppRuntime().importer;
}

/** Re-renders for every analyzed file. */
export function useImportState(): ImportState {
  return useStore(useImporter().state);
}
