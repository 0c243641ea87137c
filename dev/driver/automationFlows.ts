import type { IncomingRequest } from '@/platform/automation';
import type { IncomingFileOptions } from '../standIns/virtualIncomingRequests';
import type { AppDriver } from './appDriver';

function sendRequest(app: AppDriver, request: IncomingRequest): Promise<void> {
  return app.page.evaluate(
    value => window.device.services.incomingRequests.sendRequest(value),
    request,
  );
}

export function openLink(app: AppDriver, url: string): Promise<void> {
  return sendRequest(app, { kind: 'link', url });
}

/** Queues action as an App Intent does. */
export function runIntent(app: AppDriver, action: object): Promise<void> {
  return sendRequest(app, { kind: 'intent', action });
}

/** Closes the app, and starts it with url already waiting in the queue. */
export async function launchWithLink(
  app: AppDriver,
  url: string,
): Promise<void> {
  await app.page.evaluate(() => window.device.saveState());
  const previewUrl = new URL(app.page.url());
  previewUrl.searchParams.set('link', url);
  await app.openUrl(previewUrl.href);
}

/** Hands the file at path to the app, as "Open with" and the share sheet do. */
export function openFileWithApp(
  app: AppDriver,
  path: string,
  options: IncomingFileOptions = {},
): Promise<void> {
  return app.page.evaluate(
    file =>
      window.device.services.incomingRequests.sendFile(file.path, file.options),
    { path, options },
  );
}
