// Serves the preview with hot reload, beside the sync server and the test issuer.
import { createServer } from 'vite';
import { PostgresUnavailableError } from './sync/postgres.ts';
import { startPreviewBackend } from './sync/previewBackend.ts';
import { openEnvironment } from './sync/serverEnvironment.ts';

async function startBackendIfReachable() {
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

const backend = await startBackendIfReachable();
const preview = await createServer({
  ...backend?.viteConfig,
  configFile: 'dev/vite.config.mts',
  clearScreen: false,
});
await preview.listen();
preview.printUrls();
