import { getFileName } from '@/catalog/paths';
import type { IncomingRequest, IncomingRequests } from '@/platform/automation';
import type { VirtualFileSystem } from './virtualFileSystem';

export interface IncomingFileOptions {
  /** The sender grants lasting access, as the iOS file browser does. */
  isPersistable?: boolean;
  name?: string | null;
  mimeType?: string | null;
}

const TEMPORARY_BOOKMARK_PREFIX = 'temporary:';

/** Plays the part of other apps, Siri and the launcher. */
export class VirtualIncomingRequests implements IncomingRequests {
  private readonly requests: IncomingRequest[] = [];
  private readonly listeners = new Set<() => void>();

  constructor(private readonly fileSystem: VirtualFileSystem) {}

  async dequeueRequests(): Promise<IncomingRequest[]> {
    return this.requests.splice(0);
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async persistAccess(bookmark: string): Promise<boolean> {
    return !bookmark.startsWith(TEMPORARY_BOOKMARK_PREFIX);
  }

  sendRequest(request: IncomingRequest): void {
    this.requests.push(request);
    this.listeners.forEach(listener => listener());
  }

  sendFile(
    path: string,
    {
      isPersistable = false,
      name = getFileName(path),
      mimeType = null,
    }: IncomingFileOptions = {},
  ): void {
    const bookmark = isPersistable
      ? this.fileSystem.grantAccess(path).bookmark
      : TEMPORARY_BOOKMARK_PREFIX + path;
    this.fileSystem.grantedPaths.set(bookmark, path);
    this.sendRequest({ kind: 'file', file: { bookmark, name, mimeType } });
  }
}
