import { getFileName } from '@/catalog/paths';
import {
  createMapKeyValueStorage,
  createMapSecureStorage,
} from '../standIns/mapStorage';
import { createVirtualFileAccess } from '../standIns/virtualFileAccess';
import { VirtualFileSystem } from '../standIns/virtualFileSystem';
import { VirtualIncomingRequests } from '../standIns/virtualIncomingRequests';
import { VirtualPrivateStorage } from '../standIns/virtualPrivateStorage';
import { createPreviewSyncServices } from '../sync/previewSyncServices';
import { PersistentDatabase } from './persistentDatabase';
import { openPersistentMap, waitForPendingWrites } from './persistentMap';
import { VirtualPicker } from './virtualPicker';

export type PreviewDevice = Awaited<ReturnType<typeof openPreviewDevice>>;

declare global {
  interface Window {
    /** Lets the end-to-end tests act as the operating system. */
    device: PreviewDevice;
  }
}

function downloadBlob(blob: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
}

function subscribeToConnectivity(
  listener: (isOnline: boolean) => void,
): () => void {
  const controller = new AbortController();
  const reportState = () => listener(navigator.onLine);
  addEventListener('online', reportState, controller);
  addEventListener('offline', reportState, controller);
  reportState();
  return () => controller.abort();
}

/** Opens the storage and system stand-ins of one device; its data survives a reload. */
export async function openPreviewDevice(
  deviceName: string,
  templateDeviceName: string | null,
) {
  const openMap = <Value>(mapName: string) =>
    openPersistentMap<Value>(mapName, deviceName, templateDeviceName);
  const fileSystem = new VirtualFileSystem(
    await openMap('files'),
    await openMap('grants'),
  );
  const privateStorage = new VirtualPrivateStorage(
    fileSystem,
    await openMap('private'),
  );
  const sqlDriver = await PersistentDatabase.open(await openMap('database'));
  const clock = {
    offsetMs: 0,
    getNowMs: (): number => Date.now() + clock.offsetMs,
  };

  return {
    fileSystem,
    async saveState(): Promise<void> {
      await sqlDriver.saveCommittedState();
      await waitForPendingWrites();
    },
    services: {
      sqlDriver,
      privateStorage,
      clock,
      keyValueStorage: createMapKeyValueStorage(await openMap('values')),
      secureStorage: createMapSecureStorage(await openMap('secrets')),
      fileAccess: createVirtualFileAccess(fileSystem, privateStorage),
      documentPicker: new VirtualPicker(fileSystem),
      incomingRequests: new VirtualIncomingRequests(fileSystem),
      entityIndex: null,
      shareSheet: {
        shareFile: async (privatePath: string) =>
          downloadBlob(
            privateStorage.getBlob(privatePath),
            getFileName(privatePath),
          ),
      },
      ...createPreviewSyncServices(privateStorage),
      connectivity: { subscribe: subscribeToConnectivity },
      haptics: { triggerFeedback: () => {} },
      splashScreen: { hideSplash: async () => {} },
    },
  };
}
