import type { FastifyInstance } from 'fastify';
import type { Pool } from 'pg';
import { z } from 'zod';
import {
  pullQuerySchema,
  pushRequestSchema,
  type PushReply,
} from '../../contracts/api';
import { parseRecordBatch } from '../../contracts/recordBatch';
import { syncRecordSchema } from '../../contracts/records';
import { formatCursor, parseCursor } from '../cursor';
import { parseInput } from '../httpError';
import { readRecordPage, upsertRecords } from '../records';

const MAX_PUSH_BYTES = 32 * 2 ** 20;

/** Validates several times faster. The app cannot share it, since it is generated code. */
const compiledRecordSchema = z.compile(syncRecordSchema, { strict: true });

export async function registerSyncRoutes(
  app: FastifyInstance,
  { pool }: { pool: Pool },
): Promise<void> {
  app.post(
    '/sync/push',
    { bodyLimit: MAX_PUSH_BYTES },
    async (request): Promise<PushReply> => {
      const body = parseInput(pushRequestSchema, request.body ?? {});
      const { records, rejected } = parseRecordBatch(
        compiledRecordSchema,
        body.records,
      );
      await upsertRecords(pool, request.user.id, records);
      return { rejected };
    },
  );

  app.get('/sync/pull', async (request, reply) => {
    const { since = formatCursor(0n) } = parseInput(
      pullQuerySchema,
      request.query,
    );
    const { bodies, lastChangeTimeUs, hasMore } = await readRecordPage(
      pool,
      request.user.id,
      parseCursor(since),
    );
    const cursor =
      lastChangeTimeUs === null ? since : formatCursor(lastChangeTimeUs);
    // The bodies are JSON already, so they are joined without being parsed.
    reply.type('application/json; charset=utf-8');
    return `{"records":[${bodies.join(',')}],"cursor":"${cursor}","hasMore":${hasMore},"datasetId":"${request.user.datasetId}"}`;
  });
}
