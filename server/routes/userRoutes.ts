import type { FastifyInstance } from 'fastify';
import type { Pool } from 'pg';
import { getBearerToken } from '../authentication';
import { runTransaction } from '../database';
import {
  createDeviceToken,
  isDeviceToken,
  revokeDeviceToken,
} from '../deviceTokens';
import { HttpError } from '../httpError';
import type { MediaFiles } from '../mediaFiles';
import { deleteUser } from '../users';

export async function registerUserRoutes(
  app: FastifyInstance,
  { pool, mediaFiles }: { pool: Pool; mediaFiles: MediaFiles },
): Promise<void> {
  // These routes take no body, so they ignore one, whatever its declared type.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (_request, _stream, done) => done(null));

  app.post('/device-token', async request => {
    // A device token that could renew itself would outlive its expiry and its revocation.
    if (isDeviceToken(getBearerToken(request))) {
      throw new HttpError(403, 'Authorization: expected an identity token');
    }
    return createDeviceToken(pool, request.user.id);
  });

  app.delete('/device-token', async (request, reply) => {
    const token = getBearerToken(request);
    if (!isDeviceToken(token)) {
      throw new HttpError(400, 'Authorization: expected a device token');
    }
    await revokeDeviceToken(pool, token);
    return reply.code(204).send();
  });

  app.delete('/user-data', async (request, reply) => {
    // The files go before the commit: after a crash the token still works for a retry.
    await runTransaction(pool, async client => {
      await deleteUser(client, request.user.id);
      await mediaFiles.deleteUserDirectory(request.user.id);
    });
    return reply.code(204).send();
  });
}
