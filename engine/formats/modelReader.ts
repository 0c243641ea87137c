import { readBytes, type ByteSource } from '../io/byteSource';
import type { Model } from '../model';

export interface ReadOptions {
  /** Of more triangles than this, a streaming reader may keep a reduced mesh; see Model.measurements. */
  maxKeptCount: number;
}

/** Rejects with ModelFormatError; any other exception is reported as damagedFile. */
export type ModelReader = (
  source: ByteSource,
  options: ReadOptions,
) => Promise<Model>;

/** Adapts a reader that needs the whole file in memory. */
export function createBufferedReader(
  readModel: (bytes: Uint8Array) => Model,
): ModelReader {
  return async source => readModel(await readBytes(source));
}
