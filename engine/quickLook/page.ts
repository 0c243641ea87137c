import { ModelFormatError } from '../../contracts/analysis';
import { CameraController } from '../../contracts/cameraController';
import {
  LOAD_MODEL,
  READ_CHUNK,
  RELEASE_MODEL,
} from '../../contracts/engineMessages';
import { getModelErrorText } from '../../contracts/modelErrorText';
import type { ViewerStyle } from '../../contracts/viewerMessages';
import { GET_PREVIEW_MODEL } from '../internalMessages';
import { DECIMATED_TRIANGLE_COUNT } from '../limits';
import type { Model } from '../model';
import { startWorker } from '../pageConnections';
import { LiveViewer } from '../render/liveViewer';
import { renderThumbnail } from '../render/thumbnail';
import { getFileInfo, readFileChunk } from './fileFeed';
import { PageView } from './pageView';
import { attachPointerGestures } from './pointerGestures';

const MODEL_ID = 'previewedFile';
const GENERAL_FAILURE_TEXT =
  'This model can’t be shown here. Open it in Meshfolio.';
const READ_FAILURE_TEXT =
  'This file couldn’t be read. If it’s in a cloud drive, check your connection.';
/** A gray that shows on both themes. The page has no wireframe mode. */
const GRAY = '#8b8b94';
const STYLE: ViewerStyle = {
  isWireframe: false,
  edgeColor: GRAY,
  fillColor: GRAY,
  gridColor: GRAY,
};

const view = new PageView();

/** Reads and measures the file, shows its figures, and returns its preview mesh. */
async function loadModel(): Promise<Model> {
  const worker = startWorker(() => view.showMessage(GENERAL_FAILURE_TEXT));
  worker.handle(READ_CHUNK, async ({ offset, byteCount }) => {
    try {
      return await readFileChunk(offset, byteCount);
    } catch (error) {
      // The reader would report the failed read as a damaged file.
      view.showMessage(READ_FAILURE_TEXT);
      throw error;
    }
  });

  const { name, fileSize } = await getFileInfo();
  const format = name.toLowerCase().endsWith('.3mf') ? '3mf' : 'stl';
  const { measurements } = await worker.call(
    LOAD_MODEL,
    { fileId: MODEL_ID, fileSize, format, isFullDetail: false },
    { onProgress: fraction => view.showProgress(fraction) },
  );
  view.showFigures(measurements);

  // An extension has far less memory than the app, so the mesh is decimated sooner.
  const model = await worker.call(GET_PREVIEW_MODEL, {
    modelId: MODEL_ID,
    maxTriangleCount: DECIMATED_TRIANGLE_COUNT,
  });
  worker.notify(RELEASE_MODEL, { modelId: MODEL_ID });
  return model;
}

/** Shows all plates, since the figures describe the whole file. */
async function showLiveModel(model: Model): Promise<void> {
  const viewer = new LiveViewer({
    container: view.stage,
    model,
    style: STYLE,
    onContextLost: () => view.showMessage(GENERAL_FAILURE_TEXT),
  });
  const scene = await viewer.showPlate(null);
  if (!scene)
    throw new ModelFormatError('noGeometry', 'The model has no vertex');
  const camera = new CameraController({
    initialPose: scene.views.home,
    requestFrame: callback => requestAnimationFrame(callback),
    onPoseChange: pose => viewer.setPose(pose),
  });
  attachPointerGestures(view.stage, camera, scene.views.home);
}

async function showEmbeddedImage(model: Model): Promise<void> {
  const thumbnail = await renderThumbnail(model);
  if (!thumbnail)
    throw new ModelFormatError(
      'noGeometry',
      'The model has no mesh and no image',
    );
  view.showImage(thumbnail.pngBase64);
}

async function showFile(): Promise<void> {
  try {
    const model = await loadModel();
    await (model.instances.length > 0
      ? showLiveModel(model)
      : showEmbeddedImage(model));
    view.hideProgress();
  } catch (error) {
    view.showMessage(
      error instanceof ModelFormatError
        ? getModelErrorText(error.code)
        : GENERAL_FAILURE_TEXT,
    );
  }
}

showFile();
