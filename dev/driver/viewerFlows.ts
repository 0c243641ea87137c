import type { Frame, Locator } from 'playwright-core';
import type { AppDriver } from './appDriver';

/** Returns the surface that takes the camera gestures; it exists only while the model is live. */
export function getLiveModel(app: AppDriver): Locator {
  return app.page.getByRole('img', { name: '3D model' });
}

export function getViewerIframe(app: AppDriver): Locator {
  return app.page.getByTestId('viewer-engine').locator('iframe');
}

export async function getViewerFrame(app: AppDriver): Promise<Frame> {
  const iframe = await getViewerIframe(app).elementHandle();
  return (await iframe!.contentFrame())!;
}

/** Opens the viewer from an item's detail and waits for the live model. */
export async function openLivePreview(app: AppDriver): Promise<void> {
  await app.getButton('Open preview').click();
  await getLiveModel(app).waitFor();
}

export async function loseViewerContext(app: AppDriver): Promise<void> {
  const frame = await getViewerFrame(app);
  await frame.evaluate(() =>
    document
      .querySelector('canvas')!
      .getContext('webgl2')!
      .getExtension('WEBGL_lose_context')!
      .loseContext(),
  );
}

/** Makes every further read of a user's file wait until the returned function is called. */
export async function holdFileReads(
  app: AppDriver,
): Promise<() => Promise<void>> {
  const hold = await app.page.evaluateHandle(() => {
    const { fileAccess } = window.device.services;
    const readChunk = fileAccess.readChunk.bind(fileAccess);
    const controller = new AbortController();
    const released = new Promise(resolve =>
      controller.signal.addEventListener('abort', resolve),
    );
    fileAccess.readChunk = async (...args) => {
      await released;
      return readChunk(...args);
    };
    return controller;
  });
  return () => hold.evaluate(controller => controller.abort());
}
