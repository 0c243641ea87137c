import type { InlineConfig, ProxyOptions } from 'vite';
import { parseConfig } from '../../server/config';
import { startServer } from '../../server/server';
import { PostgresUnavailableError } from './postgres';
import { SYNC_SERVER_PATH, TEST_ISSUER_PATH } from './proxyPaths';
import { openEnvironment, type ServerEnvironment } from './serverEnvironment';

export interface PreviewBackend {
  serverUrl: string;
  /** Makes the preview use this backend in place of the in-memory SyncApi. */
  viteConfig: InlineConfig;
  stop(): Promise<void>;
}

function proxyPath(path: string, target: string): Record<string, ProxyOptions> {
  return { [path]: { target, rewrite: url => url.slice(path.length) } };
}

/** Starts the production server in environment, and closes both on stop. */
export async function startPreviewBackend(
  environment: ServerEnvironment,
): Promise<PreviewBackend> {
  const server = await startServer(
    parseConfig({ ...environment.variables, LOG_LEVEL: 'warn' }),
  );
  return {
    serverUrl: server.url,
    viteConfig: {
      define: { 'import.meta.env.VITE_HAS_SYNC_SERVER': true },
      server: {
        proxy: {
          ...proxyPath(SYNC_SERVER_PATH, server.url),
          ...proxyPath(TEST_ISSUER_PATH, environment.issuer.url),
        },
      },
    },
    async stop() {
      await server.stop();
      await environment.close();
    },
  };
}

/** Keeps its data between runs. Without PostgreSQL, says so and returns null. */
export async function startDevelopmentBackend(): Promise<PreviewBackend | null> {
  try {
    const environment = await openEnvironment('meshfolio_dev', '.cache/media');
    const backend = await startPreviewBackend(environment);
    console.log(`Sync server: ${backend.serverUrl}`);
    console.log(`Test issuer: ${environment.issuer.url}`);
    return backend;
  } catch (error) {
    if (!(error instanceof PostgresUnavailableError)) {
      throw error;
    }
    console.log(`${error.message}. The preview uses the in-memory SyncApi.`);
    return null;
  }
}
