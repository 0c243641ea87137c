import { saveOutputDirectory } from '@/catalog/grants';
import { linkFiles } from '@/catalog/itemFiles';
import { getFileName } from '@/catalog/paths';
import type { CatalogItem } from '@/catalog/types';
import type { PickedDocument } from '@/platform/documentPicker';
import type { SyncCall } from '@/platform/syncApi';
import { runCancelableTransfer } from './cancelableTransfer';
import type { SyncContext } from './syncContext';
import type { SyncRunner } from './syncRunner';
import type { SyncStore } from './syncState';

export interface CopyDownload {
  item: CatalogItem;
  directory: PickedDocument;
}

/** `absent`: the server has no copy of the item. */
export type DownloadOutcome = 'saved' | 'absent' | 'canceled';

interface RunningDownload {
  controller: AbortController;
  outcome: Promise<DownloadOutcome>;
  fraction: number;
}

/** Downloads uploaded copies. A download outlives the screen that started it. */
export class CopyDownloader {
  private readonly downloads = new Map<string, RunningDownload>();

  constructor(
    private readonly context: SyncContext,
    private readonly runner: SyncRunner,
    private readonly store: SyncStore,
  ) {}

  /** Joins the item's running download, since two would write to one cache file. */
  downloadCopy(request: CopyDownload): Promise<DownloadOutcome> {
    const download =
      this.downloads.get(request.item.id) ?? this.startDownload(request);
    return download.outcome;
  }

  cancelDownload(itemId: string): void {
    this.downloads.get(itemId)?.controller.abort();
  }

  private startDownload(request: CopyDownload): RunningDownload {
    const controller = new AbortController();
    const outcome = this.runner
      .runWithCall(sessionCall =>
        runCancelableTransfer(sessionCall, controller.signal, call =>
          this.saveCopy(call, request, fraction => {
            download.fraction = fraction;
            this.publishFractions();
          }),
        ),
      )
      .finally(() => {
        this.downloads.delete(request.item.id);
        this.publishFractions();
      });
    const download: RunningDownload = { controller, outcome, fraction: 0 };
    this.downloads.set(request.item.id, download);
    this.publishFractions();
    return download;
  }

  /** Saves the copy as a new file and links the item to it. */
  private async saveCopy(
    call: SyncCall,
    { item, directory: { bookmark } }: CopyDownload,
    onProgress: (fraction: number) => void,
  ): Promise<DownloadOutcome> {
    const { catalog, fileAccess, privateStorage, syncApi } = this.context;
    const itemId = item.id;
    const privatePath = `cache/copies/${itemId}`;
    try {
      const transfer = {
        itemId,
        kind: 'copy',
        privatePath,
        onProgress,
      } as const;
      if (!(await syncApi.getMedia(call, transfer))) {
        return 'absent';
      }
      const info = await fileAccess.copyIntoDirectory(
        privatePath,
        bookmark,
        getFileName(item.file.displayPath),
      );
      const reference = { bookmark, relativePath: info.relativePath };
      await catalog.write(async tx => {
        await saveOutputDirectory(tx, bookmark);
        await linkFiles(tx, [{ itemId, reference, info }]);
      });
      return 'saved';
    } finally {
      await privateStorage.deletePath(privatePath);
    }
  }

  private publishFractions(): void {
    this.store.setState({
      copyDownloadFractions: new Map(
        [...this.downloads].map(([itemId, { fraction }]) => [itemId, fraction]),
      ),
    });
  }
}
