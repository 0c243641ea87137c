import { createEngineConnection } from '@/engineClient/engineConnection';
import type { Services } from '@/platform/services';
import {
  createMapKeyValueStorage,
  createMapSecureStorage,
} from '../../dev/standIns/mapStorage';
import { VirtualIncomingRequests } from '../../dev/standIns/virtualIncomingRequests';
import { createTestSqlDriver } from './catalog';
import { createStorageServices } from './device';

const cancelPrompt = async () => ({ outcome: 'canceled' }) as const;

/** Returns every service of an empty device that is online and has no sync server. */
export async function createTestServices() {
  const storageServices = createStorageServices(await createTestSqlDriver());
  const systemServices = {
    keyValueStorage: createMapKeyValueStorage(),
    secureStorage: createMapSecureStorage(),
    documentPicker: {
      pickFiles: cancelPrompt,
      pickFile: cancelPrompt,
      pickDirectory: cancelPrompt,
    },
    shareSheet: { shareFile: jest.fn() },
    engineConnection: createEngineConnection(),
    syncApi: null,
    identityProvider: {
      requestIdentity: cancelPrompt,
      isSignedOut: async () => false,
    },
    incomingRequests: new VirtualIncomingRequests(storageServices.fileSystem),
    entityIndex: null,
    connectivity: {
      subscribe(listener) {
        listener(true);
        return () => undefined;
      },
    },
    haptics: { triggerFeedback: jest.fn() },
    splashScreen: { hideSplash: async () => undefined },
    WebHost: () => null,
    DatePicker: () => null,
  } satisfies Partial<Services>;
  return { ...storageServices, ...systemServices } satisfies Services;
}
