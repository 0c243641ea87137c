import type { ConversionFormat } from '@contracts/analysis';
import { create } from 'zustand';

export interface ConvertRequest {
  itemId: string;
  /** The format to select initially. */
  format?: ConversionFormat;
}

export const useConvertSheetStore = create<{ request: ConvertRequest | null }>(
  () => ({ request: null }),
);

export function openConvertSheet(request: ConvertRequest): void {
  useConvertSheetStore.setState({ request });
}

export function closeConvertSheet(): void {
  useConvertSheetStore.setState({ request: null });
}
