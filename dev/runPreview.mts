// Serves the preview with hot reload, beside the sync server and the test issuer.
import { createServer } from 'vite';
import { startDevelopmentBackend } from './sync/previewBackend.ts';

const backend = await startDevelopmentBackend();
const preview = await createServer({
  ...backend?.viteConfig,
  configFile: 'dev/vite.config.mts',
  clearScreen: false,
});
await preview.listen();
preview.printUrls();
