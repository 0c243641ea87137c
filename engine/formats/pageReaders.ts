import type { ModelFormat } from '../../contracts/records';
import type { ModelReader } from './modelReader';

/** The readers that need a DOM, which a worker lacks. */
export const PAGE_READERS: Partial<Record<ModelFormat, ModelReader>> = {};
