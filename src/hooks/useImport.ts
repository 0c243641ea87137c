import { useStore } from 'zustand';
import type { Importer } from '@/importer/importer';
import type { ImportState } from '@/importer/importState';
import { useAppRuntime } from './useAppRuntime';

export function useImporter(): Importer {
  return useAppRuntime().importer;
}

/** Re-renders for every analyzed file; a large component should use useImportField. */
export function useImportState(): ImportState {
  return useStore(useImporter().state);
}

export function useImportField<Field extends keyof ImportState>(
  field: Field,
): ImportState[Field] {
  return useStore(useImporter().state, state => state[field]);
}
