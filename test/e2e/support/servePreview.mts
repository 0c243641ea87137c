import { startPreviewServer } from '../../../dev/driver/previewServer.ts';

const { url } = await startPreviewServer('production');
process.on('disconnect', () => process.exit());
process.send(url);
