import type { MediaKind } from '@contracts/api';
import type { RecordType } from '@contracts/records';
import { splitIntoBatches } from '@/catalog/bulkSql';
import type { KeyValueStorage } from '@/platform/keyValueStorage';

const PENDING_PREFIX = 'sync.pending.';
const REJECTED_PREFIX = 'sync.rejected.';
const STORAGE_BATCH_SIZE = 500;

/** Identifies a record, or an item's media. Its content is read when it is sent. */
export interface QueueEntry {
  kind: RecordType | MediaKind;
  id: string;
}

export interface RejectedEntry extends QueueEntry {
  /** A sentence for the user. */
  message: string;
}

export type EntryCategory = 'record' | MediaKind;

function getCategory({ kind }: QueueEntry): EntryCategory {
  return kind === 'thumbnail' || kind === 'copy' ? kind : 'record';
}

function formatKey({ kind, id }: QueueEntry): string {
  return `${kind}.${id}`;
}

function parseKey(key: string): QueueEntry {
  const [kind, id] = key.split('.');
  return { kind: kind as QueueEntry['kind'], id };
}

/** What remains to upload, and what the server refused. Each entry has one storage key. */
export class SyncQueue {
  private readonly pending: Record<EntryCategory, Map<string, QueueEntry>> = {
    record: new Map(),
    thumbnail: new Map(),
    copy: new Map(),
  };
  private readonly rejected = new Map<string, RejectedEntry>();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly onChange: () => void,
  ) {}

  async loadEntries(): Promise<void> {
    const storageKeys = await this.storage.getAllKeys();
    const listKeys = (prefix: string): string[] =>
      storageKeys.filter(storageKey => storageKey.startsWith(prefix));

    for (const storageKey of listKeys(PENDING_PREFIX)) {
      const entry = parseKey(storageKey.slice(PENDING_PREFIX.length));
      this.pending[getCategory(entry)].set(formatKey(entry), entry);
    }
    const rejectedKeys = listKeys(REJECTED_PREFIX);
    for (const batch of splitIntoBatches(rejectedKeys, STORAGE_BATCH_SIZE)) {
      const messages = await this.storage.getMany(batch);
      for (const storageKey of batch) {
        const key = storageKey.slice(REJECTED_PREFIX.length);
        const message = messages[storageKey] ?? '';
        this.rejected.set(key, { ...parseKey(key), message });
      }
    }
    this.onChange();
  }

  countPending(category: EntryCategory): number {
    return this.pending[category].size;
  }

  /** Returns the first entries, without removing them. */
  listPending(category: EntryCategory, limit = Infinity): QueueEntry[] {
    const entries: QueueEntry[] = [];
    for (const entry of this.pending[category].values()) {
      if (entries.length === limit) {
        break;
      }
      entries.push(entry);
    }
    return entries;
  }

  listRejected(): RejectedEntry[] {
    return [...this.rejected.values()];
  }

  /** Queuing a rejected entry again clears its rejection. */
  async addEntries(entries: QueueEntry[]): Promise<void> {
    for (const batch of splitIntoBatches(entries, STORAGE_BATCH_SIZE)) {
      await this.storage.setMany(
        Object.fromEntries(
          batch.map(entry => [PENDING_PREFIX + formatKey(entry), '1']),
        ),
      );
      for (const entry of batch) {
        this.pending[getCategory(entry)].set(formatKey(entry), entry);
      }
      await this.clearRejections(batch);
    }
  }

  async removeEntries(entries: QueueEntry[]): Promise<void> {
    await this.removeStorageKeys(PENDING_PREFIX, entries);
    for (const entry of entries) {
      this.pending[getCategory(entry)].delete(formatKey(entry));
    }
    await this.clearRejections(entries);
  }

  /** Moves a pending entry aside, so that it blocks no other. */
  async rejectEntry(entry: QueueEntry, message: string): Promise<void> {
    const key = formatKey(entry);
    await this.storage.setItem(REJECTED_PREFIX + key, message);
    await this.storage.removeItem(PENDING_PREFIX + key);
    this.rejected.set(key, { ...entry, message });
    this.pending[getCategory(entry)].delete(key);
    this.onChange();
  }

  async clearRejections(entries: QueueEntry[]): Promise<void> {
    const rejected = entries.filter(entry =>
      this.rejected.has(formatKey(entry)),
    );
    await this.removeStorageKeys(REJECTED_PREFIX, rejected);
    rejected.forEach(entry => this.rejected.delete(formatKey(entry)));
    this.onChange();
  }

  private async removeStorageKeys(
    prefix: string,
    entries: QueueEntry[],
  ): Promise<void> {
    for (const batch of splitIntoBatches(entries, STORAGE_BATCH_SIZE)) {
      await this.storage.removeMany(
        batch.map(entry => prefix + formatKey(entry)),
      );
    }
  }
}
