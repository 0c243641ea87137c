import type { ModelFormat } from '../../contracts/records';
import type { ModelReader } from './modelReader';
import { readStl } from './stl/readStl';
import { readThreeMf } from './threeMf/readThreeMf';

/** The readers that run in the worker. Every other format is read in the page. */
export const WORKER_READERS: Partial<Record<ModelFormat, ModelReader>> = {
  stl: readStl,
  '3mf': readThreeMf,
};
