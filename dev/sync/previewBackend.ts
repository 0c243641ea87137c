import type { InlineConfig, ProxyOptions } from 'vite';
import { parseConfig } from '../../server/config';
import { startServer } from '../../server/server';
import { SYNC_SERVER_PATH, TEST_ISSUER_PATH } from './proxyPaths';
import type { ServerEnvironment } from './serverEnvironment';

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
