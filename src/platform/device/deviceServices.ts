import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { createEngineClient } from '@/engineClient/engineClient';
import { createHttpSyncApi } from '@/sync/httpSyncApi';
import type { Services } from '../services';
import { appleIdentity } from './appleIdentity';
import { createEntityIndex, incomingRequests } from './automation';
import { createConnectivity } from './connectivity';
import { DatePicker } from './DatePicker';
import { createDescriptionGenerator } from './descriptionGenerator';
import { documentPicker } from './documentPicker';
import { fileAccess } from './fileAccess';
import { fileTransfer } from './fileTransfer';
import { createGoogleIdentity } from './googleIdentity';
import { haptics } from './haptics';
import { privateStorage } from './privateStorage';
import { secureStorage } from './secureStorage';
import { shareSheet } from './shareSheet';
import { openSqlDriver } from './sqlDriver';
import { WebHost } from './WebHost';

/** The values in app.json. */
export interface BuildConfiguration {
  syncServerUrl: string | null;
  googleWebClientId: string | null;
}

export function createDeviceServices({
  syncServerUrl,
  googleWebClientId,
}: BuildConfiguration): Services {
  const engineClient = createEngineClient(fileAccess);
  return {
    sqlDriver: openSqlDriver(),
    keyValueStorage: createAsyncStorage('meshfolio'),
    secureStorage,
    privateStorage,

    fileAccess,
    documentPicker,
    shareSheet,

    ...engineClient,
    descriptionGenerator: createDescriptionGenerator(
      engineClient.descriptionGenerator,
    ),

    syncApi: syncServerUrl
      ? createHttpSyncApi(syncServerUrl, fileTransfer)
      : null,
    identityProvider:
      Platform.OS === 'ios'
        ? appleIdentity
        : createGoogleIdentity(googleWebClientId),

    incomingRequests,
    entityIndex: createEntityIndex(),

    clock: { getNowMs: Date.now },
    connectivity: createConnectivity(),
    haptics,
    splashScreen: { hideSplash: () => BootSplash.hide({ fade: true }) },

    WebHost,
    DatePicker,
  };
}
