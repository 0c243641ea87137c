import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { createStore, useStore } from 'zustand';
import type { SyncRecord } from '@contracts/records';
import type { CatalogItem } from '@/catalog/types';
import { readEntryRecords } from '@/sync/entryRecords';
import type { SyncClient } from '@/sync/syncClient';
import type { QueueEntry } from '@/sync/syncQueue';
import { INITIAL_SYNC_STATE, type SyncState } from '@/sync/syncState';
import { useAppRuntime } from './useAppRuntime';
import { useCatalogMutation, type Mutation } from './useCatalogMutation';

const storeWithoutServer = createStore(() => INITIAL_SYNC_STATE);

/** In a build without a server address, sync reads as off. */
export function useSyncState<Selected>(
  selector: (state: SyncState) => Selected,
): Selected {
  const { syncClient } = useAppRuntime();
  return useStore(syncClient?.store ?? storeWithoutServer, selector);
}

/** A user's sync action. A failure is shown to the user. */
export function useSyncMutation<Variables = void, Result = void>(
  runAction: (syncClient: SyncClient, variables: Variables) => Promise<Result>,
): Mutation<Variables, Result> {
  const { syncClient } = useAppRuntime();
  return useCatalogMutation((_catalog, variables: Variables) => {
    if (!syncClient) {
      throw new Error('a sync action ran in a build without syncApi');
    }
    return runAction(syncClient, variables);
  });
}

/** While mounted, fetches the item's thumbnail if another device made the current one. */
export function useThumbnailDownload(
  item: CatalogItem | null | undefined,
): void {
  const { syncClient } = useAppRuntime();
  const itemId = item?.id;
  const absentHash =
    item?.thumbnailHash === item?.file.thumbnailHash
      ? null
      : item?.thumbnailHash;
  useEffect(() => {
    if (itemId && absentHash) {
      return syncClient?.requestThumbnail(itemId, absentHash);
    }
  }, [absentHash, itemId, syncClient]);
}

/** Returns each entry's record, in order. */
export function useEntryRecords(
  entries: QueueEntry[],
): UseQueryResult<(SyncRecord | undefined)[]> {
  const { catalog } = useAppRuntime();
  return useQuery({
    queryKey: ['syncEntryRecords', entries],
    queryFn: () => catalog.read(db => readEntryRecords(db, entries)),
    gcTime: 0,
  });
}
