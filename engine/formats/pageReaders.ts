import type { ModelFormat } from '../../contracts/records';
import { readDae } from './dae/readDae';
import { createBufferedReader, type ModelReader } from './modelReader';

/** The readers that need a DOM, which a worker lacks. */
export const PAGE_READERS: Partial<Record<ModelFormat, ModelReader>> = {
  dae: createBufferedReader(readDae),
};
