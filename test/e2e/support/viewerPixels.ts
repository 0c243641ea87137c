import { findRegions, isClay } from './pixels';

/** The part of the phone's viewer screen that no control covers. */
export const MODEL_AREA = { x: 0, y: 180, width: 390, height: 480 };

/** Returns a screenshot of the model once two in a row are equal, that is, once it is at rest. */
export async function captureModelArea({ page }, area = MODEL_AREA) {
  let previousPng = null;
  for (;;) {
    // A change takes one frame in the app and one in the engine page.
    for (const frame of page.frames()) {
      await frame.evaluate(
        'new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve)))',
      );
    }
    const png = await page.screenshot({ clip: area });
    if (previousPng?.equals(png)) return png;
    previousPng = png;
  }
}

/** Waits until a model is drawn and at rest, and returns its regions. */
export async function findModelRegions(app, area = MODEL_AREA) {
  for (;;) {
    const regions = findRegions(await captureModelArea(app, area), isClay);
    if (regions.length > 0) return regions;
  }
}
