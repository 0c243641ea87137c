import type { ModelMetadata } from './records';

/** Values are null where the file has no such quantity, e.g. the volume of a point cloud. */
export interface Measurements {
  dimensionsMm: [number, number, number] | null;
  surfaceAreaMm2: number | null;
  volumeCm3: number | null;
  isClosed: boolean | null;
  isVolumeApproximate: boolean;
  partCount: number;
  triangleCount: number;
}

export interface ModelAnalysis {
  /** 128-bit XXH3 of the file's bytes, in hexadecimal. */
  contentHash: string;
  measurements: Measurements;
  metadata: ModelMetadata | null;
}

export interface Thumbnail {
  pngBase64: string;
  /** 128-bit XXH3 of the PNG's bytes, in hexadecimal. */
  thumbnailHash: string;
}

export type ConversionFormat = 'stl' | 'usdz';

/** Why a model could not be read. The app maps each code to a sentence for the user. */
export type ModelErrorCode =
  | 'emptyFile'
  | 'truncatedFile'
  | 'wrongFormat'
  | 'damagedFile'
  | 'noGeometry'
  | 'unsupportedVariant'
  | 'componentCycle'
  | 'fileTooLarge'
  | 'tooManyTriangles'
  | 'inflatedTooLarge'
  | 'nestingTooDeep'
  | 'engineCrashed';

export class ModelFormatError extends Error {
  constructor(
    readonly code: ModelErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'ModelFormatError';
  }
}
