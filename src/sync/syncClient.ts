import { createStore } from 'zustand/vanilla';
import type { Catalog } from '@/catalog/catalog';
import type { CloudIdentity } from '@/platform/identityProvider';
import {
  CopyDownloader,
  type CopyDownload,
  type DownloadOutcome,
} from './copyDownloader';
import { CopyUploader } from './copyUploader';
import { pullRecords } from './pullRecords';
import type { SyncContext, SyncServices } from './syncContext';
import { SyncQueue } from './syncQueue';
import { SyncRunner } from './syncRunner';
import { SyncScheduler, type CycleOutcome } from './syncScheduler';
import { SyncSession } from './syncSession';
import { INITIAL_SYNC_STATE, type SyncStore } from './syncState';
import { ThumbnailDownloader } from './thumbnailDownloader';

/** Everything that the app asks of sync. docs/sync.md describes the protocol. */
export class SyncClient {
  readonly store: SyncStore = createStore(() => INITIAL_SYNC_STATE);
  private readonly context: SyncContext;
  private readonly session: SyncSession;
  private readonly runner: SyncRunner;
  private readonly scheduler: SyncScheduler;
  private readonly thumbnailDownloader: ThumbnailDownloader;
  private readonly copyUploader: CopyUploader;
  private readonly copyDownloader: CopyDownloader;

  private constructor(catalog: Catalog, services: SyncServices) {
    const queue = new SyncQueue(services.keyValueStorage, () =>
      this.publishQueue(),
    );
    this.context = { ...services, catalog, queue };
    this.session = new SyncSession(services, this.store);
    this.runner = new SyncRunner(this.context, this.session, this.store);
    this.copyUploader = new CopyUploader(this.context, this.runner, this.store);
    this.copyDownloader = new CopyDownloader(
      this.context,
      this.runner,
      this.store,
    );
    this.scheduler = new SyncScheduler({
      runCycle: failureCount => this.runCycle(failureCount),
      queueEdits: () => this.runner.queueEdits(),
    });
    this.thumbnailDownloader = new ThumbnailDownloader(this.context, transfer =>
      this.runner
        .runWithCall(transfer)
        .catch(error => this.runner.reportFailure(error)),
    );
  }

  static async open(
    catalog: Catalog,
    services: SyncServices,
  ): Promise<SyncClient> {
    const client = new SyncClient(catalog, services);
    await client.session.loadSettings();
    await client.context.queue.loadEntries();
    return client;
  }

  /** Syncs now, after edits, on reconnect and periodically; returns the stop function. */
  start(): () => void {
    const { catalog, connectivity } = this.context;
    const unsubscribeCatalog = catalog.subscribe(change => {
      if (change.hasLocalChanges && this.store.getState().isEnabled) {
        this.scheduler.handleEdit();
      }
    });
    const unsubscribeConnectivity = connectivity.subscribe(isOnline => {
      if (isOnline !== this.store.getState().isOnline) {
        this.store.setState({ isOnline });
        this.scheduler.requestCycle();
      }
    });
    this.scheduler.start();
    return () => {
      unsubscribeCatalog();
      unsubscribeConnectivity();
      this.scheduler.stop();
      this.session.abortCalls();
    };
  }

  setForeground(isForeground: boolean): void {
    if (isForeground) {
      this.runner.requireAccountCheck();
    }
    this.scheduler.setForeground(isForeground);
  }

  /** True when this catalog was synced with a different account: ask before enableSync. */
  isOtherAccount(identity: CloudIdentity): boolean {
    return this.session.isOtherAccount(identity);
  }

  /** Turns sync on, or resumes it when paused. */
  async enableSync(identity: CloudIdentity): Promise<void> {
    await this.session.startSession(identity);
    this.store.setState({ failureMessage: null });
    this.scheduler.requestCycle();
  }

  /** Keeps the catalog, the queue and the server's data. */
  disableSync(): Promise<void> {
    return this.session.endSession();
  }

  /** Never rejects: a failure shows in the store. */
  syncNow(): Promise<void> {
    this.copyUploader.resetBackoff();
    return this.scheduler.runCycle();
  }

  /** Rejects with SyncApiError when sync is on but paused, offline or failing. */
  async pullIfEnabled(): Promise<void> {
    if (this.store.getState().isEnabled) {
      await this.runner.runExclusively(() =>
        this.runner.runWithCall(call => pullRecords(this.context, call)),
      );
    }
  }

  /** Deletes the server's data and turns sync off. While off or paused, it needs an identity. */
  async deleteSyncedData(identity?: CloudIdentity): Promise<void> {
    const { context, runner, session } = this;
    session.abortCalls();
    try {
      await runner.runExclusively(async () => {
        await (identity
          ? context.syncApi.deleteUserData({ token: identity.identityToken })
          : runner.runWithCall(call => context.syncApi.deleteUserData(call)));
        await session.updateSettings({
          isEnabled: false,
          lastSyncAtMs: null,
          hasServerData: false,
        });
        await session.discardToken();
        await context.queue.removeEntries(context.queue.listPending('copy'));
      });
    } finally {
      // After a failure, this restarts the cycle that abortCalls ended.
      this.scheduler.requestCycle();
    }
  }

  async retryRejectedEntries(): Promise<void> {
    const { queue } = this.context;
    await queue.addEntries(queue.listRejected());
    await this.syncNow();
  }

  /** Discards the rejected entries. A record is sent again after its next edit. */
  dismissRejectedEntries(): Promise<void> {
    const { queue } = this.context;
    return queue.clearRejections(queue.listRejected());
  }

  /** Returns the function that withdraws the request. */
  requestThumbnail(itemId: string, thumbnailHash: string): () => void {
    return this.thumbnailDownloader.requestThumbnail(itemId, thumbnailHash);
  }

  /** Resolves once the copy is queued. Its progress and outcome show in the store. */
  queueCopyUpload(itemId: string): Promise<void> {
    return this.copyUploader.queueUpload(itemId);
  }

  cancelCopyUpload(itemId: string): Promise<void> {
    return this.copyUploader.cancelUpload(itemId);
  }

  /** Its progress shows in the store. */
  downloadCopy(download: CopyDownload): Promise<DownloadOutcome> {
    return this.copyDownloader.downloadCopy(download);
  }

  cancelCopyDownload(itemId: string): void {
    this.copyDownloader.cancelDownload(itemId);
  }

  private async runCycle(failureCount: number): Promise<CycleOutcome> {
    const outcome = await this.runner.runCycle(failureCount);
    if (outcome === 'complete' || outcome === 'incomplete') {
      this.thumbnailDownloader.retryRequests();
      this.copyUploader.startPendingUploads();
    }
    return outcome;
  }

  private publishQueue(): void {
    const { queue } = this.context;
    this.store.setState({
      pendingCount:
        queue.countPending('record') +
        queue.countPending('thumbnail') +
        queue.countPending('copy'),
      pendingCopyIds: queue.listPending('copy').map(entry => entry.id),
      rejectedEntries: queue.listRejected(),
    });
    this.runner.publishProgress();
  }
}
