import type { ConversionFormat } from './analysis';
import { defineMethod } from './rpc';

/** A USDZ file of more triangles would be larger than the engine can read back. */
export const MAX_USDZ_TRIANGLE_COUNT = 2_500_000;

export interface ConversionResult {
  fileSize: number;
  /** True when the source has negative parts, which only a slicer can subtract. */
  hasNegativeParts: boolean;
}

/** Writes a model that was loaded with isFullDetail, through WRITE_CHUNK. */
export const CONVERT_MODEL = defineMethod<
  { modelId: string; format: ConversionFormat },
  ConversionResult
>('convertModel');

/** The engine calls this on the app with the next bytes of the output, and waits until they are stored. */
export const WRITE_CHUNK = defineMethod<
  { modelId: string; base64: string },
  void
>('writeChunk');
