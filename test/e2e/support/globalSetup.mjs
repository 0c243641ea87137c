import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Serves one build of the preview to every end-to-end test. */
export default async function startPreview() {
  const server = spawn(
    process.execPath,
    ['--import', 'tsx', 'test/e2e/support/servePreview.mts'],
    {
      stdio: ['inherit', 'inherit', 'inherit', 'ipc'],
    },
  );
  const [url] = await Promise.race([
    once(server, 'message'),
    once(server, 'exit'),
  ]);
  if (typeof url !== 'string') {
    throw new Error(`the preview build failed with exitCode ${url}`);
  }
  process.env.PREVIEW_URL = url;
  server.unref();
  server.channel.unref();
}
