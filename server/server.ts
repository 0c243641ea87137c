import rateLimit from '@fastify/rate-limit';
import fastify, { type FastifyInstance } from 'fastify';
import { authenticateToken, getBearerToken } from './authentication';
import type { ServerConfig } from './config';
import { createPool } from './database';
import { handleError } from './errorHandler';
import { HttpError } from './httpError';
import { createIdentityVerifier } from './identityVerifier';
import {
  CONNECTION_IDLE_TIMEOUT_MS,
  MAINTENANCE_INTERVAL_MS,
  runMaintenance,
} from './maintenance';
import { MediaFiles } from './mediaFiles';
import { MediaStore } from './mediaStore';
import { applyMigrations } from './migrate';
import { registerMediaRoutes } from './routes/mediaRoutes';
import { registerSyncRoutes } from './routes/syncRoutes';
import { registerUserRoutes } from './routes/userRoutes';

const SHUTDOWN_TIMEOUT_MS = 20_000;
const IDLE_CONNECTION_POLL_MS = 100;

export interface RunningServer {
  url: string;
  /** Lets running requests finish for up to SHUTDOWN_TIMEOUT_MS, then releases everything. */
  stop(): Promise<void>;
}

function createApp(config: ServerConfig): FastifyInstance {
  const app = fastify({
    connectionTimeout: CONNECTION_IDLE_TIMEOUT_MS,
    // zod drops unknown keys; refusing them here would fail a whole batch for one record.
    onProtoPoisoning: 'ignore',
    onConstructorPoisoning: 'ignore',
    logger: {
      level: config.LOG_LEVEL,
      serializers: {
        // The route's pattern: no header, address, ID or query string is logged.
        req: ({ method, routeOptions }) => ({ method, url: routeOptions.url }),
      },
    },
  });
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw new HttpError(404, 'no such route');
  });
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('Cache-Control', 'no-store');
    reply.header('X-Content-Type-Options', 'nosniff');
  });
  return app;
}

async function closeGracefully(app: FastifyInstance): Promise<void> {
  // A keep-alive connection that becomes idle after close() would delay it until its timeout.
  const poll = setInterval(
    () => app.server.closeIdleConnections(),
    IDLE_CONNECTION_POLL_MS,
  );
  const deadline = setTimeout(
    () => app.server.closeAllConnections(),
    SHUTDOWN_TIMEOUT_MS,
  );
  await app.close();
  clearInterval(poll);
  clearTimeout(deadline);
}

/** Migrates the database, then listens. */
export async function startServer(
  config: ServerConfig,
): Promise<RunningServer> {
  const app = createApp(config);
  const pool = createPool(config, error =>
    app.log.warn(`database connection lost: ${error.message}`),
  );
  const verifyIdentity = createIdentityVerifier(config.IDENTITY_PROVIDERS);
  const mediaFiles = new MediaFiles(config.MEDIA_DIRECTORY);
  const mediaStore = new MediaStore(pool, mediaFiles, config.MEDIA_QUOTA_BYTES);

  app.get('/health', async () => {
    try {
      await pool.query('SELECT 1');
    } catch (cause) {
      throw new HttpError(503, 'the database is unavailable', { cause });
    }
    return { status: 'ok' };
  });

  app.register(async authenticated => {
    authenticated.decorateRequest('user');
    authenticated.addHook('onRequest', async request => {
      const token = getBearerToken(request);
      request.user = await authenticateToken(pool, verifyIdentity, token);
    });
    await authenticated.register(rateLimit, {
      max: config.REQUESTS_PER_MINUTE,
      timeWindow: '1 minute',
      keyGenerator: request => request.user.id,
    });
    authenticated.register(registerSyncRoutes, { pool });
    authenticated.register(registerMediaRoutes, { mediaStore });
    authenticated.register(registerUserRoutes, { pool, mediaFiles });
  });

  const maintainStorage = (): Promise<void> =>
    runMaintenance(pool, mediaFiles, mediaStore).catch(error =>
      app.log.error({ err: error }, 'maintenance failed'),
    );
  const maintenanceTimer = setInterval(
    maintainStorage,
    MAINTENANCE_INTERVAL_MS,
  );

  async function stop(): Promise<void> {
    clearInterval(maintenanceTimer);
    await closeGracefully(app);
    await pool.end();
  }

  try {
    await mediaFiles.createDirectories();
    await applyMigrations(pool);
    await maintainStorage();
    const url = await app.listen({ host: config.HOST, port: config.PORT });
    return { url, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
