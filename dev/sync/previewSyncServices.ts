import { createHttpSyncApi } from '@/sync/httpSyncApi';
import type { VirtualPrivateStorage } from '../standIns/virtualPrivateStorage';
import { createFetchFileTransfer } from './fetchFileTransfer';
import { MemorySyncApi } from './memorySyncApi';
import {
  createMemoryIdentityToken,
  MemorySyncServer,
} from './memorySyncServer';
import { SYNC_SERVER_PATH, TEST_ISSUER_PATH } from './proxyPaths';
import { TestIdentityProvider } from './testIdentityProvider';

async function fetchIdentityToken(subject: string): Promise<string> {
  const query = new URLSearchParams({ subject });
  const response = await fetch(`${TEST_ISSUER_PATH}/token?${query}`);
  if (!response.ok) {
    throw new Error(`the test issuer returned status ${response.status}`);
  }
  return response.text();
}

/** Uses the real server where the preview proxies to one. `?account=NAME` picks the account. */
export function createPreviewSyncServices(
  privateStorage: VirtualPrivateStorage,
) {
  const accountId =
    new URLSearchParams(location.search).get('account') ?? 'developer';
  if (import.meta.env.VITE_HAS_SYNC_SERVER) {
    return {
      syncApi: createHttpSyncApi(
        SYNC_SERVER_PATH,
        createFetchFileTransfer(privateStorage),
      ),
      identityProvider: new TestIdentityProvider(accountId, fetchIdentityToken),
    };
  }
  return {
    syncApi: new MemorySyncApi(new MemorySyncServer(), privateStorage),
    identityProvider: new TestIdentityProvider(
      accountId,
      createMemoryIdentityToken,
    ),
  };
}
