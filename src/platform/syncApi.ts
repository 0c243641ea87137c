import type {
  DeviceTokenReply,
  MediaKind,
  PullReply,
  PushReply,
} from '@contracts/api';
import type { SyncRecord } from '@contracts/records';

export type SyncErrorCode =
  /** 401: the token is invalid, expired or revoked. */
  | 'unauthorized'
  /** 413: the media exceeds its size limit or the user's quota. */
  | 'tooLarge'
  /** 400 or 415: repeating the request cannot succeed. */
  | 'invalidRequest'
  /** No reply, a timeout, a malformed reply or any other status; retry later. */
  | 'unavailable';

export class SyncApiError extends Error {
  constructor(
    readonly code: SyncErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'SyncApiError';
  }
}

/** True when repeating the request would get the same refusal. */
export function isPermanentRefusal(error: unknown): boolean {
  return (
    error instanceof SyncApiError &&
    (error.code === 'tooLarge' || error.code === 'invalidRequest')
  );
}

export interface SyncCall {
  /** An identity token or a device token. */
  token: string;
  signal?: AbortSignal;
}

export interface MediaTransfer {
  itemId: string;
  kind: MediaKind;
  /** Selects one version. Without it, getMedia returns the latest upload. */
  hash?: string;
  /** The source or destination in PrivateStorage. */
  privatePath: string;
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** The sync server. Rejects with SyncApiError, or FileAccessError for a private file. */
export interface SyncApi {
  push(call: SyncCall, records: SyncRecord[]): Promise<PushReply>;
  /** since is the cursor of the previous reply, or null for everything. */
  pull(call: SyncCall, since: string | null): Promise<PullReply>;
  putMedia(call: SyncCall, transfer: MediaTransfer): Promise<void>;
  /** Returns false, and writes no file, when the server does not have the media. */
  getMedia(call: SyncCall, transfer: MediaTransfer): Promise<boolean>;
  createDeviceToken(call: SyncCall): Promise<DeviceTokenReply>;
  revokeDeviceToken(call: SyncCall): Promise<void>;
  deleteUserData(call: SyncCall): Promise<void>;
}
