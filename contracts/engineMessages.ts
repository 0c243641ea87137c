import type { Measurements, ModelAnalysis, Thumbnail } from './analysis';
import type { ModelFormat } from './records';
import { defineMethod, type RpcMessage } from './rpc';

/** What the engine page posts, as JSON. The app posts only RpcMessage, and only after `ready`. */
export type EnginePageMessage =
  RpcMessage | { kind: 'ready' } | { kind: 'crashed'; reason: string };

/** A file that the app serves through READ_CHUNK for the duration of one call. */
export interface ServedFile {
  fileId: string;
  fileSize: number;
}

export interface LoadModelParams extends ServedFile {
  format: ModelFormat;
  /** Keeps every triangle of a large STL in memory, instead of a reduced mesh. */
  isFullDetail: boolean;
}

/** Reads and measures a file. The model stays in memory, with fileId as its modelId. */
export const LOAD_MODEL = defineMethod<LoadModelParams, ModelAnalysis>(
  'loadModel',
);

export const RELEASE_MODEL = defineMethod<{ modelId: string }, void>(
  'releaseModel',
);

/**
 * Transfers the whole file first, so that durationMs covers only reading and measuring it. With
 * runCount, it does so that many times, and durationMs is the median. With isMeshKept, it also
 * stores the triangles of an STL, as LOAD_MODEL does.
 */
export const MEASURE_FILE = defineMethod<
  ServedFile & { format: ModelFormat; runCount?: number; isMeshKept?: boolean },
  { measurements: Measurements; durationMs: number }
>('measureFile');

export const HASH_FILE = defineMethod<ServedFile, string>('hashFile');

export const RENDER_THUMBNAIL = defineMethod<
  { modelId: string },
  Thumbnail | null
>('renderThumbnail');

export const GENERATE_DESCRIPTION = defineMethod<
  { modelId: string; thumbnail: Thumbnail | null },
  string | null
>('generateDescription');

/**
 * The engine calls this on the app, which returns the bytes as base64. The engine asks for a
 * further chunk only when it has consumed one, so each request acknowledges an earlier chunk.
 */
export const READ_CHUNK = defineMethod<
  { fileId: string; offset: number; byteCount: number },
  string
>('readChunk');
