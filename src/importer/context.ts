import type { Catalog } from '@/catalog/catalog';
import type { Services } from '@/platform/services';

export interface ImporterContext extends Pick<
  Services,
  | 'fileAccess'
  | 'privateStorage'
  | 'geometryAnalyzer'
  | 'thumbnailRenderer'
  | 'descriptionGenerator'
> {
  catalog: Catalog;
}

export interface Progress {
  completedCount: number;
  totalCount: number;
}

export interface RunOptions {
  /** Ends the run early; the work done so far is kept. */
  signal?: AbortSignal;
  onProgress?: (progress: Progress) => void;
}
