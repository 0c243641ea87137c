import {
  ModelFormatError,
  type ModelAnalysis,
  type ModelErrorCode,
  type Thumbnail,
} from '@contracts/analysis';
import { CameraController } from '@contracts/cameraController';
import {
  CAPTURE_THUMBNAIL,
  OPEN_VIEWER,
  REPORT_CONTEXT_LOSS,
  SET_CAMERA_POSE,
  SET_VIEWER_STYLE,
  SHOW_PLATE,
  type ThumbnailKind,
  type ViewerScene,
  type ViewerStyle,
} from '@contracts/viewerMessages';
import { createStore } from 'zustand/vanilla';
import { getDownloadedInfo } from '@/importer/foundFiles';
import type { EngineConnection } from '@/platform/engineConnection';
import { FileAccessError } from '@/platform/fileAccess';
import type { ModelSource } from '@/platform/modelEngine';
import type { Services } from '@/platform/services';

/** The size is read on opening, since it can change and is unknown until a cloud file is downloaded. */
export type ViewerSource = Omit<ModelSource, 'fileSize'>;

export type CaptureThumbnail = (kind: ThumbnailKind) => Promise<Thumbnail>;

export type ViewerFailure =
  | { reason: 'unreadable'; code: ModelErrorCode }
  | {
      reason:
        'missing' | 'readFailed' | 'noGeometry' | 'graphicsLost' | 'terminated';
    };

export type ViewerState =
  | { status: 'loading'; fraction: number }
  | { status: 'ready'; scene: ViewerScene; camera: CameraController }
  | { status: 'canceled' }
  | { status: 'failed'; failure: ViewerFailure };

/** analysis is set as soon as the file is measured, also when drawing then fails. */
export interface ViewerSnapshot {
  state: ViewerState;
  analysis: ModelAnalysis | null;
}

/** The share of the progress bar for reading the file; the rest is for preparing the scene. */
const READ_PROGRESS_SHARE = 0.9;

function classifyFailure(error: unknown): ViewerFailure {
  if (error instanceof FileAccessError) {
    const isMissing =
      error.code === 'notFound' || error.code === 'accessDenied';
    return { reason: isMissing ? 'missing' : 'readFailed' };
  }
  if (error instanceof ModelFormatError) {
    return error.code === 'engineCrashed'
      ? { reason: 'terminated' }
      : { reason: 'unreadable', code: error.code };
  }
  // Readers throw only ModelFormatError, so any other error comes from the renderer.
  return { reason: 'graphicsLost' };
}

/** One model in one engine page, from loading until it is closed or fails. To retry, create another. */
export class ViewerSession {
  readonly store = createStore<ViewerSnapshot>(() => ({
    state: { status: 'loading', fraction: 0 },
    analysis: null,
  }));
  readonly connection: EngineConnection;
  private readonly abortController = new AbortController();

  constructor(
    private readonly services: Pick<
      Services,
      'engineConnection' | 'geometryAnalyzer' | 'fileAccess'
    >,
    private style: ViewerStyle,
  ) {
    this.connection = services.engineConnection;
    this.connection.subscribeToRestarts(() =>
      this.fail({ reason: 'terminated' }),
    );
    this.connection.handle(REPORT_CONTEXT_LOSS, () =>
      this.fail({ reason: 'graphicsLost' }),
    );
  }

  /** Never rejects; a failure becomes the state. */
  async open(
    { reference, format }: ViewerSource,
    plateNumber?: number,
  ): Promise<void> {
    const { geometryAnalyzer, fileAccess } = this.services;
    const { signal } = this.abortController;
    try {
      const info = await getDownloadedInfo(fileAccess, reference);
      if (!info) return this.fail({ reason: 'missing' });
      const source = { reference, format, fileSize: info.fileSize };
      const { modelId, ...analysis } = await geometryAnalyzer.loadModel(
        source,
        {
          signal,
          onProgress: fraction =>
            this.setState({
              status: 'loading',
              fraction: fraction * READ_PROGRESS_SHARE,
            }),
        },
      );
      this.store.setState({ analysis });
      const params = { modelId, plateNumber, style: this.style };
      this.showScene(
        await this.connection.call(OPEN_VIEWER, params, { signal }),
      );
      // The page has its own copy by now.
      await geometryAnalyzer.releaseModel(modelId);
    } catch (error) {
      this.fail(classifyFailure(error));
    }
  }

  /** Shows one plate, or all when plateNumber is null. Never rejects. */
  async showPlate(plateNumber: number | null): Promise<void> {
    const { signal } = this.abortController;
    this.stopCamera();
    try {
      this.showScene(
        await this.connection.call(SHOW_PLATE, { plateNumber }, { signal }),
      );
    } catch (error) {
      this.fail(classifyFailure(error));
    }
  }

  setStyle(style: ViewerStyle): void {
    this.style = style;
    this.connection.notify(SET_VIEWER_STYLE, style);
  }

  captureThumbnail(kind: ThumbnailKind): Promise<Thumbnail> {
    return this.connection.call(
      CAPTURE_THUMBNAIL,
      { kind },
      {
        signal: this.abortController.signal,
      },
    );
  }

  cancel(): void {
    this.finish({ status: 'canceled' });
  }

  private showScene(scene: ViewerScene | null): void {
    if (!scene) {
      this.fail({ reason: 'noGeometry' });
      return;
    }
    const camera = new CameraController({
      initialPose: scene.views.home,
      requestFrame: callback => requestAnimationFrame(callback),
      onPoseChange: pose => this.connection.notify(SET_CAMERA_POSE, pose),
    });
    this.setState({ status: 'ready', scene, camera });
  }

  private stopCamera(): void {
    const { state } = this.store.getState();
    if (state.status === 'ready') state.camera.stopAnimation();
  }

  private fail(failure: ViewerFailure): void {
    this.finish({ status: 'failed', failure });
  }

  /** The first final state stays: the calls that this aborts reject, and must not replace it. */
  private finish(state: ViewerState): void {
    this.stopCamera();
    this.setState(state);
    this.abortController.abort();
  }

  private setState(state: ViewerState): void {
    if (!this.abortController.signal.aborted) this.store.setState({ state });
  }
}
