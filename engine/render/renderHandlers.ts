import { RENDER_THUMBNAIL } from '../../contracts/engineMessages';
import type { RpcEndpoint } from '../../contracts/rpc';
import {
  CAPTURE_VIEW,
  CLOSE_VIEWER,
  OPEN_VIEWER,
  REPORT_CONTEXT_LOSS,
  SET_CAMERA_POSE,
  SET_VIEWER_STYLE,
  SHOW_PLATE,
} from '../../contracts/viewerMessages';
import { GET_PREVIEW_MODEL } from '../internalMessages';
import { getDefaultPlateNumber } from './layout';
import { LiveViewer } from './liveViewer';
import { renderThumbnail } from './thumbnail';

/** Answers the app's thumbnail and viewer requests with models from the worker. */
export function registerRenderHandlers(
  app: RpcEndpoint,
  worker: RpcEndpoint,
): void {
  let viewer: LiveViewer | null = null;

  function getViewer(): LiveViewer {
    if (!viewer) throw new Error('The viewer is not open');
    return viewer;
  }

  function closeViewer(): void {
    viewer?.dispose();
    viewer = null;
  }

  app.handle(RENDER_THUMBNAIL, async ({ modelId }) =>
    renderThumbnail(await worker.call(GET_PREVIEW_MODEL, { modelId })),
  );

  app.handle(OPEN_VIEWER, async ({ modelId, style }, { signal }) => {
    const model = await worker.call(GET_PREVIEW_MODEL, { modelId }, { signal });
    closeViewer();
    viewer = new LiveViewer({
      container: document.body,
      model,
      style,
      onContextLost: () => app.notify(REPORT_CONTEXT_LOSS, null),
    });
    return viewer.showPlate(getDefaultPlateNumber(model));
  });

  app.handle(SHOW_PLATE, ({ plateNumber }) =>
    getViewer().showPlate(plateNumber),
  );
  app.handle(SET_CAMERA_POSE, pose => viewer?.setPose(pose));
  app.handle(SET_VIEWER_STYLE, style => viewer?.setStyle(style));
  app.handle(CAPTURE_VIEW, () => getViewer().captureView());
  app.handle(CLOSE_VIEWER, closeViewer);
}
