import type { ModelFormat } from '../contracts/records';
import { defineMethod } from '../contracts/rpc';
import type { Model } from './model';

// Methods between the page and its worker, whose messages are structured clones rather than JSON.

/** Resolves once the worker's script has run. */
export const PING_WORKER = defineMethod<null, null>('pingWorker');

/** Returns a copy of a loaded model, decimated if it has more than maxTriangleCount triangles. */
export const GET_PREVIEW_MODEL = defineMethod<
  { modelId: string; maxTriangleCount?: number },
  Model
>('getPreviewModel');

export const READ_MODEL_IN_PAGE = defineMethod<
  { format: ModelFormat; bytes: Uint8Array },
  Model
>('readModelInPage');
