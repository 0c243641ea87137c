import type { FileTransfer } from '@/platform/fileTransfer';
import type { VirtualPrivateStorage } from '../standIns/virtualPrivateStorage';

/** Transfers blobs with fetch, which reports no progress before the end. */
export function createFetchFileTransfer(
  privateStorage: VirtualPrivateStorage,
): FileTransfer {
  return {
    async uploadFile({ url, headers, privatePath, signal, onProgress }) {
      const body = privateStorage.getBlob(privatePath);
      const response = await fetch(url, {
        method: 'PUT',
        headers,
        body,
        signal,
      });
      await response.blob();
      onProgress(1);
      return response.status;
    },
    async downloadFile({ url, headers, privatePath, signal, onProgress }) {
      const response = await fetch(url, { headers, signal });
      const content = await response.blob();
      if (response.status === 200) {
        privateStorage.setBlob(privatePath, content);
        onProgress(1);
      }
      return response.status;
    },
  };
}
