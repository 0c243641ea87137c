import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { HttpError } from './httpError';

/** Replies with `{message}`. An unexpected error is logged, and its details stay private. */
export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  if (request.raw.readableAborted) {
    return reply.code(400).send({ message: 'body: the request was aborted' });
  }
  const statusCode = error.statusCode ?? 500;
  if (statusCode >= 500) {
    request.log.error({ err: error }, 'request failed');
  }
  if (statusCode === 401) {
    reply.header('WWW-Authenticate', 'Bearer');
  }
  const isPublic = statusCode < 500 || error instanceof HttpError;
  return reply
    .code(statusCode)
    .send({ message: isPublic ? error.message : 'internal server error' });
}
