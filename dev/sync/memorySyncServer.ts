import { v4 as createUuid } from 'uuid';
import type { z } from 'zod';
import {
  MAX_BATCH_RECORD_COUNT,
  MAX_MEDIA_BYTES,
  type DeviceTokenReply,
  type PullReply,
  type PushReply,
} from '@contracts/api';
import { compareVersions, parseRecordBatch } from '@contracts/recordBatch';
import { syncRecordSchema, type SyncRecord } from '@contracts/records';
import { SyncApiError, type MediaTransfer } from '@/platform/syncApi';

const IDENTITY_PREFIX = 'identity:';
const TOKEN_LIFETIME_MS = 180 * 24 * 60 * 60_000;

interface Dataset {
  id: string;
  lastChangeTimeMs: number;
  /** In order of changeTimeMs. */
  records: Map<string, { record: SyncRecord; changeTimeMs: number }>;
  media: Map<string, Blob>;
}

interface TypedPullReply extends PullReply {
  records: SyncRecord[];
}

type MediaKey = Pick<MediaTransfer, 'itemId' | 'kind' | 'hash'>;

function formatMediaKey({ itemId, kind, hash = '' }: MediaKey): string {
  return `${itemId}/${kind}/${hash}`;
}

export function createMemoryIdentityToken(accountId: string): string {
  return IDENTITY_PREFIX + accountId;
}

/** The server's behavior without HTTP or PostgreSQL. Several devices can share one. */
export class MemorySyncServer {
  pageSize = MAX_BATCH_RECORD_COUNT;
  /** A looser schema simulates a server of a later release. */
  recordSchema: z.ZodType<SyncRecord> = syncRecordSchema;
  /** Records with these IDs are rejected, as by a server with stricter rules. */
  readonly refusedIds = new Set<string>();
  private readonly datasets = new Map<string, Dataset>();
  private readonly accountIdsByToken = new Map<string, string>();

  push(token: string, candidates: SyncRecord[]): PushReply {
    const dataset = this.getDataset(token);
    if (candidates.length > MAX_BATCH_RECORD_COUNT) {
      throw new SyncApiError('invalidRequest', 'too many records');
    }
    const { records, rejected } = parseRecordBatch(
      this.recordSchema,
      candidates,
    );
    for (const record of records) {
      const { type, id } = record;
      const stored = dataset.records.get(type + id);
      if (this.refusedIds.has(id)) {
        rejected.push({ type, id, reason: 'name: too long' });
      } else if (!stored || compareVersions(record, stored.record) > 0) {
        const changeTimeMs = Math.max(Date.now(), dataset.lastChangeTimeMs + 1);
        dataset.lastChangeTimeMs = changeTimeMs;
        dataset.records.delete(type + id);
        dataset.records.set(type + id, { record, changeTimeMs });
      }
    }
    return { rejected };
  }

  pull(token: string, since: string | null): TypedPullReply {
    const dataset = this.getDataset(token);
    const sinceMs = since === null ? 0 : Date.parse(since);
    const changes = [...dataset.records.values()].filter(
      ({ changeTimeMs }) => changeTimeMs > sinceMs,
    );
    const page = changes.slice(0, this.pageSize);
    return {
      records: page.map(({ record }) => structuredClone(record)),
      cursor: new Date(page.at(-1)?.changeTimeMs ?? sinceMs).toISOString(),
      hasMore: changes.length > page.length,
      datasetId: dataset.id,
    };
  }

  putMedia(token: string, key: MediaKey, content: Blob): void {
    const { media } = this.getDataset(token);
    if (content.size > MAX_MEDIA_BYTES[key.kind]) {
      throw new SyncApiError('tooLarge', `${key.kind} exceeds its size limit`);
    }
    media.set(formatMediaKey(key), content);
    media.set(formatMediaKey({ ...key, hash: '' }), content);
  }

  getMedia(token: string, key: MediaKey): Blob | undefined {
    return this.getDataset(token).media.get(formatMediaKey(key));
  }

  createDeviceToken(token: string): DeviceTokenReply {
    const deviceToken = createUuid();
    this.accountIdsByToken.set(deviceToken, this.getAccountId(token));
    const expiresAt = new Date(Date.now() + TOKEN_LIFETIME_MS).toISOString();
    return { deviceToken, expiresAt };
  }

  revokeDeviceToken(token: string): void {
    this.getAccountId(token);
    this.accountIdsByToken.delete(token);
  }

  deleteUserData(token: string): void {
    const accountId = this.getAccountId(token);
    this.datasets.delete(accountId);
    for (const [deviceToken, ownerId] of this.accountIdsByToken) {
      if (ownerId === accountId) {
        this.accountIdsByToken.delete(deviceToken);
      }
    }
  }

  /** Loses every record and file. Device tokens stay valid, so only datasetId tells. */
  wipeDatasets(): void {
    this.datasets.clear();
  }

  private getAccountId(token: string): string {
    const accountId = token.startsWith(IDENTITY_PREFIX)
      ? token.slice(IDENTITY_PREFIX.length)
      : this.accountIdsByToken.get(token);
    if (accountId === undefined) {
      throw new SyncApiError('unauthorized', 'unknown token');
    }
    return accountId;
  }

  private getDataset(token: string): Dataset {
    const accountId = this.getAccountId(token);
    const dataset = this.datasets.get(accountId) ?? {
      id: createUuid(),
      lastChangeTimeMs: 0,
      records: new Map(),
      media: new Map(),
    };
    this.datasets.set(accountId, dataset);
    return dataset;
  }
}
