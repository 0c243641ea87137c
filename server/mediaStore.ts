import type { Readable } from 'node:stream';
import type { Pool, PoolClient } from 'pg';
import { MAX_MEDIA_BYTES, type MediaKind } from '../contracts/api';
import { runTransaction } from './database';
import { HttpError } from './httpError';
import type { MediaFiles, MediaKey } from './mediaFiles';
import { lockUser } from './users';

/** After concurrent edits, the winning record may name a thumbnail older than the last upload. */
const RETAINED_VERSION_COUNTS: Record<MediaKind, number> = {
  thumbnail: 3,
  copy: 1,
};

const DELETED_ITEM_COPY_RETENTION_DAYS = 30;

export interface MediaUpload {
  contentType: string;
  /** The Content-Length header, or 0 for a chunked body. */
  declaredByteCount: number;
  chunks: AsyncIterable<Buffer>;
}

export interface StoredMedia {
  contentType: string;
  byteCount: number;
  stream: Readable;
}

function assertWithinSizeLimit(kind: MediaKind, byteCount: number): void {
  if (byteCount > MAX_MEDIA_BYTES[kind]) {
    throw new HttpError(
      413,
      `body: a ${kind} is limited to ${MAX_MEDIA_BYTES[kind]} bytes`,
    );
  }
}

function createQuotaError(byteCount: number, quotaBytes: number): HttpError {
  return new HttpError(
    413,
    `body: ${byteCount} bytes exceed the media quota of ${quotaBytes} bytes`,
  );
}

async function* limitChunks(
  chunks: AsyncIterable<Buffer>,
  assertWithinLimits: (byteCount: number) => void,
): AsyncIterable<Buffer> {
  let byteCount = 0;
  for await (const chunk of chunks) {
    byteCount += chunk.length;
    assertWithinLimits(byteCount);
    yield chunk;
  }
}

/** Deletes the rows of key's version and of all but the newest otherVersionCount others. */
async function deleteVersionRows(
  client: PoolClient,
  key: MediaKey,
  otherVersionCount: number,
): Promise<{ hashes: string[]; byteCount: number }> {
  const { rows } = await client.query<{ hash: string; byte_count: string }>(
    `DELETE FROM media
     WHERE (user_id, item_id, kind) = ($1, $2, $3) AND hash NOT IN (
       SELECT hash FROM media
       WHERE (user_id, item_id, kind) = ($1, $2, $3) AND hash <> $4
       ORDER BY uploaded_at DESC LIMIT $5
     )
     RETURNING hash, byte_count`,
    [key.userId, key.itemId, key.kind, key.hash, otherVersionCount],
  );
  return {
    hashes: rows.map(row => row.hash),
    byteCount: rows.reduce((sum, row) => sum + Number(row.byte_count), 0),
  };
}

/** Returns the user's new total. */
async function addMediaBytes(
  client: PoolClient,
  userId: string,
  byteCount: number,
): Promise<number> {
  const { rows } = await client.query<{ media_byte_count: string }>(
    `UPDATE users SET media_byte_count = media_byte_count + $2
     WHERE id = $1 RETURNING media_byte_count`,
    [userId, byteCount],
  );
  return Number(rows[0].media_byte_count);
}

/** Keeps the media table, the files and each user's quota in step. */
export class MediaStore {
  constructor(
    private readonly pool: Pool,
    private readonly files: MediaFiles,
    private readonly quotaBytes: number,
  ) {}

  async storeMedia(key: MediaKey, upload: MediaUpload): Promise<void> {
    const availableBytes = await this.getAvailableBytes(key);
    const assertWithinLimits = (byteCount: number): void => {
      assertWithinSizeLimit(key.kind, byteCount);
      if (byteCount > availableBytes) {
        throw createQuotaError(byteCount, this.quotaBytes);
      }
    };
    assertWithinLimits(upload.declaredByteCount);
    await this.files.receiveFile(
      limitChunks(upload.chunks, assertWithinLimits),
      async (temporaryPath, byteCount) => {
        const replacedHashes = await runTransaction(this.pool, async client => {
          const hashes = await this.insertVersion(
            client,
            key,
            upload.contentType,
            byteCount,
          );
          await this.files.publishFile(temporaryPath, key);
          return hashes;
        });
        // Only after the commit: a failed one leaves rows that name these files.
        for (const hash of replacedHashes) {
          await this.deleteUnreferencedFile({ ...key, hash });
        }
      },
    );
  }

  /** With an empty key.hash, opens the latest version. */
  async openMedia(key: MediaKey): Promise<StoredMedia | null> {
    const { rows } = await this.pool.query<{
      hash: string;
      content_type: string;
    }>(
      `SELECT hash, content_type FROM media
       WHERE (user_id, item_id, kind) = ($1, $2, $3) AND $4 IN ('', hash)
       ORDER BY uploaded_at DESC LIMIT 1`,
      [key.userId, key.itemId, key.kind, key.hash],
    );
    const [row] = rows;
    const file = row && (await this.files.openFile({ ...key, hash: row.hash }));
    if (!file) {
      return null;
    }
    return {
      contentType: row.content_type,
      byteCount: (await file.stat()).size,
      stream: file.createReadStream(),
    };
  }

  /** Frees the quota of copies whose item was deleted long enough ago for no Undo to follow. */
  async deleteCopiesOfDeletedItems(): Promise<void> {
    const { rows } = await this.pool.query<MediaKey>(
      `SELECT media.user_id AS "userId", item_id AS "itemId", kind, hash
       FROM media JOIN records
         ON (records.user_id, id, type) = (media.user_id, item_id, 'item')
       WHERE kind = 'copy' AND deleted
         AND to_timestamp(change_time_us / 1000000) < now() - make_interval(days => $1)`,
      [DELETED_ITEM_COPY_RETENTION_DAYS],
    );
    for (const key of rows) {
      await runTransaction(this.pool, async client => {
        await lockUser(client, key.userId);
        const deleted = await deleteVersionRows(client, key, 0);
        await addMediaBytes(client, key.userId, -deleted.byteCount);
        for (const hash of deleted.hashes) {
          await this.files.deleteFile({ ...key, hash });
        }
      });
    }
  }

  /**
   * Returns an upper bound of what the quota leaves for key, as if the upload replaced every version.
   * It takes no lock: insertVersion makes the exact check.
   */
  private async getAvailableBytes(key: MediaKey): Promise<number> {
    const { rows } = await this.pool.query<{ other_byte_count: string }>(
      `SELECT media_byte_count - (
         SELECT coalesce(sum(byte_count), 0) FROM media
         WHERE (user_id, item_id, kind) = ($1, $2, $3)
       ) AS other_byte_count
       FROM users WHERE id = $1`,
      [key.userId, key.itemId, key.kind],
    );
    return this.quotaBytes - Number(rows[0]?.other_byte_count ?? 0);
  }

  /** Locks the user and enforces the quota. Returns the other hashes whose rows it deleted. */
  private async insertVersion(
    client: PoolClient,
    key: MediaKey,
    contentType: string,
    byteCount: number,
  ): Promise<string[]> {
    await lockUser(client, key.userId);
    const replaced = await deleteVersionRows(
      client,
      key,
      RETAINED_VERSION_COUNTS[key.kind] - 1,
    );
    const totalBytes = await addMediaBytes(
      client,
      key.userId,
      byteCount - replaced.byteCount,
    );
    if (totalBytes > this.quotaBytes) {
      throw createQuotaError(byteCount, this.quotaBytes);
    }
    await client.query(
      `INSERT INTO media (user_id, item_id, kind, hash, content_type, byte_count)
       VALUES ($1, $2, $3, $4, $5, $6)`,
      [key.userId, key.itemId, key.kind, key.hash, contentType, byteCount],
    );
    return replaced.hashes.filter(hash => hash !== key.hash);
  }

  /** Keeps the file if a concurrent upload has stored its version again. */
  private deleteUnreferencedFile(key: MediaKey): Promise<void> {
    return runTransaction(this.pool, async client => {
      await lockUser(client, key.userId);
      const { rowCount } = await client.query(
        'SELECT FROM media WHERE (user_id, item_id, kind, hash) = ($1, $2, $3, $4)',
        [key.userId, key.itemId, key.kind, key.hash],
      );
      if (rowCount === 0) {
        await this.files.deleteFile(key);
      }
    });
  }
}
