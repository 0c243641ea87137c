import type { Catalog } from '@/catalog/catalog';
import type { Services } from '@/platform/services';
import type { SyncApi } from '@/platform/syncApi';
import type { SyncQueue } from './syncQueue';

export type SyncServices = Pick<
  Services,
  | 'clock'
  | 'connectivity'
  | 'fileAccess'
  | 'identityProvider'
  | 'keyValueStorage'
  | 'privateStorage'
  | 'secureStorage'
> & { syncApi: SyncApi };

/** What every step of a sync works with. */
export interface SyncContext extends SyncServices {
  catalog: Catalog;
  queue: SyncQueue;
}
