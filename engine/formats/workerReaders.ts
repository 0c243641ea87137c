import type { ModelFormat } from '../../contracts/records';
import type { ModelReader } from './modelReader';

/** The readers that run in the worker. Every other format is read in the page. */
export const WORKER_READERS: Partial<Record<ModelFormat, ModelReader>> = {};
