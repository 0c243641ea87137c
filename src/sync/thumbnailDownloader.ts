import { saveDownloadedThumbnail } from '@/catalog/thumbnails';
import type { SyncCall } from '@/platform/syncApi';
import type { SyncContext } from './syncContext';
import { markThumbnailSynced } from './syncedThumbnails';

const CONCURRENT_DOWNLOAD_COUNT = 4;

interface ThumbnailRequest {
  itemId: string;
  thumbnailHash: string;
  subscriberCount: number;
  /** An attempted request waits for retryRequests. */
  state: 'waiting' | 'running' | 'attempted';
}

/** Fetches other devices' thumbnails while a card on screen needs them. */
export class ThumbnailDownloader {
  private readonly requests = new Map<string, ThumbnailRequest>();
  private runningCount = 0;

  constructor(
    private readonly context: SyncContext,
    /** Runs a download if sync is active, and reports its failure. Never rejects. */
    private readonly runTransfer: (
      transfer: (call: SyncCall) => Promise<void>,
    ) => Promise<void>,
  ) {}

  /** Returns the function that withdraws the request. */
  requestThumbnail(itemId: string, thumbnailHash: string): () => void {
    const key = `${itemId}-${thumbnailHash}`;
    const request = this.requests.get(key) ?? {
      itemId,
      thumbnailHash,
      subscriberCount: 0,
      state: 'waiting',
    };
    request.subscriberCount += 1;
    this.requests.set(key, request);
    this.startDownloads();
    return () => {
      request.subscriberCount -= 1;
      this.deleteIfUnused(request);
    };
  }

  /** A record arrives before its thumbnail, so an absent thumbnail may exist by now. */
  retryRequests(): void {
    for (const request of this.requests.values()) {
      if (request.state === 'attempted') {
        request.state = 'waiting';
      }
    }
    this.startDownloads();
  }

  private deleteIfUnused(request: ThumbnailRequest): void {
    if (request.subscriberCount === 0 && request.state !== 'running') {
      this.requests.delete(`${request.itemId}-${request.thumbnailHash}`);
    }
  }

  private startDownloads(): void {
    for (const request of this.requests.values()) {
      if (this.runningCount === CONCURRENT_DOWNLOAD_COUNT) {
        return;
      }
      if (request.state === 'waiting') {
        void this.runRequest(request);
      }
    }
  }

  private async runRequest(request: ThumbnailRequest): Promise<void> {
    request.state = 'running';
    this.runningCount += 1;
    await this.runTransfer(call => this.downloadThumbnail(call, request));
    request.state = 'attempted';
    this.runningCount -= 1;
    this.deleteIfUnused(request);
    this.startDownloads();
  }

  private async downloadThumbnail(
    call: SyncCall,
    { itemId, thumbnailHash }: ThumbnailRequest,
  ): Promise<void> {
    const { catalog, privateStorage, syncApi } = this.context;
    const privatePath = `cache/thumbnails/${itemId}-${thumbnailHash}`;
    const isFound = await syncApi.getMedia(call, {
      itemId,
      kind: 'thumbnail',
      hash: thumbnailHash,
      privatePath,
    });
    if (!isFound) {
      return;
    }
    const pngBase64 = await privateStorage.readFile(privatePath, 'base64');
    await privateStorage.deletePath(privatePath);
    await catalog.write(tx => markThumbnailSynced(tx, itemId, thumbnailHash));
    await saveDownloadedThumbnail(catalog, privateStorage, itemId, {
      pngBase64,
      thumbnailHash,
    });
  }
}
