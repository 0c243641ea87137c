import type {
  ConversionFormat,
  ModelAnalysis,
  Thumbnail,
} from '@contracts/analysis';
import type { ConversionResult } from '@contracts/conversionMessages';
import type { ModelFormat } from '@contracts/records';
import type { CallOptions } from '@contracts/rpc';
import type { FileReference } from './fileAccess';

export interface ModelSource {
  reference: FileReference;
  format: ModelFormat;
  fileSize: number;
}

/** A job whose signal is aborted rejects with AbortError. */
export type JobOptions = CallOptions;

export interface LoadOptions extends JobOptions {
  /** Keeps every triangle of a large STL in memory, instead of a reduced mesh. */
  isFullDetail?: boolean;
}

/** A model that stays in the engine's memory until releaseModel. */
export interface LoadedModel extends ModelAnalysis {
  modelId: string;
}

/** Rejects with ModelFormatError for bad content and FileAccessError for a failed read. */
export interface GeometryAnalyzer {
  loadModel(source: ModelSource, options?: LoadOptions): Promise<LoadedModel>;
  releaseModel(modelId: string): Promise<void>;
  /** Returns the contentHash without parsing the file. */
  hashFile(source: ModelSource, options?: JobOptions): Promise<string>;
}

export interface ThumbnailRenderer {
  /** Returns null for a model that has neither geometry nor an embedded image. */
  renderThumbnail(modelId: string): Promise<Thumbnail | null>;
}

export interface ModelConverter {
  /**
   * Passes the output to writeChunk in order. The model must be loaded with isFullDetail. No write
   * is pending when the promise settles, and a failed write rejects it with that write's error.
   */
  convertModel(
    modelId: string,
    format: ConversionFormat,
    writeChunk: (base64: string) => Promise<void>,
    options?: JobOptions,
  ): Promise<ConversionResult>;
}

export interface DescriptionGenerator {
  /** Returns null when no description can be made on this device. */
  generateDescription(
    modelId: string,
    thumbnail: Thumbnail | null,
  ): Promise<string | null>;
}
