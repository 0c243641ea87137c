import type { SyncRecord } from '@contracts/records';
import {
  SyncApiError,
  type MediaTransfer,
  type SyncApi,
  type SyncCall,
  type SyncErrorCode,
} from '@/platform/syncApi';
import type { VirtualPrivateStorage } from '../standIns/virtualPrivateStorage';
import type { MemorySyncServer } from './memorySyncServer';

/** One device's connection to a MemorySyncServer. It can delay, fail and return 401. */
export class MemorySyncApi implements SyncApi {
  delayMs = 0;
  /** Fails every call with this code; `lostReply` fails it after the server has acted. */
  fault: SyncErrorCode | 'lostReply' | null = null;

  constructor(
    readonly server: MemorySyncServer,
    private readonly privateStorage: VirtualPrivateStorage,
  ) {}

  push(call: SyncCall, records: SyncRecord[]) {
    return this.sendRequest(call, token => this.server.push(token, records));
  }

  pull(call: SyncCall, since: string | null) {
    return this.sendRequest(call, token => this.server.pull(token, since));
  }

  async putMedia(call: SyncCall, transfer: MediaTransfer) {
    const content = this.privateStorage.getBlob(transfer.privatePath);
    transfer.onProgress?.(0.5);
    await this.sendRequest(call, token =>
      this.server.putMedia(token, transfer, content),
    );
    transfer.onProgress?.(1);
  }

  async getMedia(call: SyncCall, transfer: MediaTransfer) {
    transfer.onProgress?.(0.5);
    const content = await this.sendRequest(call, token =>
      this.server.getMedia(token, transfer),
    );
    if (content) {
      this.privateStorage.setBlob(transfer.privatePath, content);
      transfer.onProgress?.(1);
    }
    return content !== undefined;
  }

  createDeviceToken(call: SyncCall) {
    return this.sendRequest(call, token =>
      this.server.createDeviceToken(token),
    );
  }

  revokeDeviceToken(call: SyncCall) {
    return this.sendRequest(call, token =>
      this.server.revokeDeviceToken(token),
    );
  }

  deleteUserData(call: SyncCall) {
    return this.sendRequest(call, token => this.server.deleteUserData(token));
  }

  private async sendRequest<Reply>(
    { token, signal }: SyncCall,
    handleRequest: (token: string) => Reply,
  ): Promise<Reply> {
    if (this.delayMs > 0) {
      await new Promise(resolve => setTimeout(resolve, this.delayMs));
    }
    if (signal?.aborted) {
      throw new SyncApiError('unavailable', 'the call was aborted');
    }
    if (this.fault === 'lostReply') {
      handleRequest(token);
      throw new SyncApiError('unavailable', 'injected fault: lostReply');
    }
    if (this.fault !== null) {
      throw new SyncApiError(this.fault, `injected fault: ${this.fault}`);
    }
    return handleRequest(token);
  }
}
