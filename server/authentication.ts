import type { FastifyRequest } from 'fastify';
import type { Pool } from 'pg';
import { findUserByDeviceToken, isDeviceToken } from './deviceTokens';
import { HttpError } from './httpError';
import type { IdentityVerifier } from './identityVerifier';
import { findOrCreateUser, type User } from './users';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set before the body is read, on every route but /health. */
    user: User;
  }
}

export function getBearerToken(request: FastifyRequest): string {
  const match = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '');
  if (!match) {
    throw new HttpError(401, 'Authorization: expected "Bearer TOKEN"');
  }
  return match[1];
}

/** Accepts an identity token or a device token. */
export async function authenticateToken(
  pool: Pool,
  verifyIdentity: IdentityVerifier,
  token: string,
): Promise<User> {
  if (!isDeviceToken(token)) {
    return findOrCreateUser(pool, await verifyIdentity(token));
  }
  const user = await findUserByDeviceToken(pool, token);
  if (!user) {
    throw new HttpError(
      401,
      'Authorization: the device token is unknown, expired or revoked',
    );
  }
  return user;
}
