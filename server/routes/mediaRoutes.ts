import { Readable } from 'node:stream';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import {
  MAX_MEDIA_BYTES,
  MEDIA_KINDS,
  mediaParametersSchema,
  mediaQuerySchema,
  type MediaKind,
} from '../../contracts/api';
import { HttpError, parseInput } from '../httpError';
import { detectImageType, IMAGE_TYPES } from '../imageType';
import type { MediaKey } from '../mediaFiles';
import type { MediaStore } from '../mediaStore';

const COPY_CONTENT_TYPE = 'application/octet-stream';

function parseMediaKey(request: FastifyRequest, kind: MediaKind): MediaKey {
  const { itemId } = parseInput(mediaParametersSchema, request.params);
  const { hash = '' } = parseInput(mediaQuerySchema, request.query);
  return { userId: request.user.id, itemId, kind, hash };
}

function createContentTypeError(expectedTypes: string[]): HttpError {
  return new HttpError(
    415,
    `Content-Type: expected ${expectedTypes.join(' or ')}`,
  );
}

export async function registerMediaRoutes(
  app: FastifyInstance,
  { mediaStore }: { mediaStore: MediaStore },
): Promise<void> {
  // A thumbnail arrives as a Buffer, a copy as a stream, and any other body as undefined.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(
    IMAGE_TYPES,
    { parseAs: 'buffer', bodyLimit: MAX_MEDIA_BYTES.thumbnail },
    (_request, bytes, done) => done(null, bytes),
  );
  app.addContentTypeParser(COPY_CONTENT_TYPE, (_request, stream, done) =>
    done(null, stream),
  );
  app.addContentTypeParser('*', (_request, _stream, done) => done(null));

  app.put('/media/:itemId/thumbnail', async (request, reply) => {
    const key = parseMediaKey(request, 'thumbnail');
    if (!Buffer.isBuffer(request.body)) {
      throw createContentTypeError(IMAGE_TYPES);
    }
    const contentType = detectImageType(request.body);
    if (!contentType) {
      throw new HttpError(400, 'body: expected a PNG, JPEG or WebP image');
    }
    await mediaStore.storeMedia(key, {
      contentType,
      declaredByteCount: request.body.length,
      chunks: Readable.from(request.body),
    });
    return reply.code(204).send();
  });

  app.put('/media/:itemId/copy', async (request, reply) => {
    const key = parseMediaKey(request, 'copy');
    if (!(request.body instanceof Readable)) {
      throw createContentTypeError([COPY_CONTENT_TYPE]);
    }
    try {
      await mediaStore.storeMedia(key, {
        contentType: COPY_CONTENT_TYPE,
        declaredByteCount: Number(request.headers['content-length'] ?? 0),
        // Destroying the stream would close the socket before a refusal is sent.
        chunks: request.body.iterator({ destroyOnReturn: false }),
      });
    } finally {
      request.body.resume();
    }
    return reply.code(204).send();
  });

  for (const kind of MEDIA_KINDS) {
    app.get(`/media/:itemId/${kind}`, async (request, reply) => {
      const key = parseMediaKey(request, kind);
      const media = await mediaStore.openMedia(key);
      if (!media) {
        throw new HttpError(404, `itemId ${key.itemId} has no such ${kind}`);
      }
      return reply
        .type(media.contentType)
        .header('Content-Length', media.byteCount)
        .send(media.stream);
    });
  }
}
