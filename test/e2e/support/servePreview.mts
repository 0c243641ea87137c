import { startPreviewServer } from '../../../dev/driver/previewServer.mts';
import { startPreviewBackend } from '../../../dev/sync/previewBackend.ts';
import { openTemporaryEnvironment } from '../../../dev/sync/serverEnvironment.ts';

const backend = await startPreviewBackend(await openTemporaryEnvironment());
const stopAndExit = () => backend.stop().finally(() => process.exit());
process.once('disconnect', stopAndExit);
process.once('SIGINT', stopAndExit);
try {
  const { url } = await startPreviewServer('production', backend.viteConfig);
  process.send(url);
} catch (error) {
  await backend.stop();
  throw error;
}
