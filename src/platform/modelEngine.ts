import type { ModelAnalysis, Thumbnail } from '@contracts/analysis';
import type { ModelFormat } from '@contracts/records';
import type { FileReference } from './fileAccess';

export interface ModelSource {
  reference: FileReference;
  format: ModelFormat;
  fileSize: number;
}

export interface JobOptions {
  signal?: AbortSignal;
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** A model that stays in the engine's memory until releaseModel. */
export interface LoadedModel extends ModelAnalysis {
  modelId: string;
}

/** Rejects with ModelFormatError for bad content and FileAccessError for a failed read. */
export interface GeometryAnalyzer {
  loadModel(source: ModelSource, options?: JobOptions): Promise<LoadedModel>;
  releaseModel(modelId: string): Promise<void>;
  /** Returns the contentHash without parsing the file. */
  hashFile(source: ModelSource, options?: JobOptions): Promise<string>;
}

export interface ThumbnailRenderer {
  /** Returns null for a model that has neither geometry nor an embedded image. */
  renderThumbnail(modelId: string): Promise<Thumbnail | null>;
}

export interface DescriptionGenerator {
  /** Returns null when no description can be made on this device. */
  generateDescription(
    modelId: string,
    thumbnail: Thumbnail | null,
  ): Promise<string | null>;
}
