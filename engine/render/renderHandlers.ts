import { RENDER_THUMBNAIL } from '../../contracts/engineMessages';
import type { RpcEndpoint } from '../../contracts/rpc';
import {
  CAPTURE_THUMBNAIL,
  OPEN_VIEWER,
  REPORT_CONTEXT_LOSS,
  SET_CAMERA_POSE,
  SET_VIEWER_STYLE,
  SHOW_PLATE,
} from '../../contracts/viewerMessages';
import { GET_PREVIEW_MODEL } from '../internalMessages';
import { DECIMATED_TRIANGLE_COUNT } from '../limits';
import { choosePlateNumber } from './layout';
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

  app.handle(RENDER_THUMBNAIL, async ({ modelId }) =>
    renderThumbnail(
      await worker.call(GET_PREVIEW_MODEL, {
        modelId,
        maxTriangleCount: DECIMATED_TRIANGLE_COUNT,
      }),
    ),
  );

  app.handle(
    OPEN_VIEWER,
    async ({ modelId, style, plateNumber }, { signal }) => {
      const model = await worker.call(
        GET_PREVIEW_MODEL,
        { modelId },
        { signal },
      );
      viewer = new LiveViewer({
        container: document.body,
        model,
        style,
        onContextLost: () => app.notify(REPORT_CONTEXT_LOSS, null),
      });
      return viewer.showPlate(choosePlateNumber(model, plateNumber));
    },
  );

  app.handle(SHOW_PLATE, ({ plateNumber }) =>
    getViewer().showPlate(plateNumber),
  );
  app.handle(SET_CAMERA_POSE, pose => viewer?.setPose(pose));
  app.handle(SET_VIEWER_STYLE, style => viewer?.setStyle(style));
  app.handle(CAPTURE_THUMBNAIL, ({ kind }) =>
    kind === 'custom'
      ? getViewer().captureView()
      : getViewer().renderAutomaticThumbnail(),
  );
}
