import type { Thumbnail } from '../../contracts/analysis';
import {
  addScaled,
  getTileSize,
  type CameraPose,
} from '../../contracts/camera';
import type { ViewerScene, ViewerStyle } from '../../contracts/viewerMessages';
import { getInstancedTriangleCount, type Model } from '../model';
import { fitNamedViews } from './framing';
import { chooseGridSpacingMm } from './groundGrid';
import { createLayout, listPlateNumbers } from './layout';
import {
  createModelScene,
  disposeModelScene,
  type ModelScene,
} from './modelScene';
import { SceneRenderer } from './sceneRenderer';
import { captureThumbnail, renderThumbnail } from './thumbnail';

/** With multisampling, a higher ratio costs fill rate and looks the same. */
const MAX_PIXEL_RATIO = 2;

interface LiveViewerOptions {
  container: HTMLElement;
  model: Model;
  style: ViewerStyle;
  onContextLost(): void;
}

/** Shows one model in a canvas that fills container, and draws only after a change. */
export class LiveViewer {
  private readonly renderer = new SceneRenderer();
  private view: { scene: ModelScene; pose: CameraPose } | null = null;
  private style: ViewerStyle;
  private isDrawRequested = false;

  constructor(private readonly options: LiveViewerOptions) {
    const { canvas } = this.renderer;
    this.style = options.style;
    canvas.style.cssText =
      'position: absolute; inset: 0; width: 100%; height: 100%';
    canvas.addEventListener('webglcontextlost', options.onContextLost);
    options.container.append(canvas);
    new ResizeObserver(() => this.drawView()).observe(canvas);
  }

  /** Draws a plate, or all when plateNumber is null, from its home view. Returns null without geometry. */
  async showPlate(plateNumber: number | null): Promise<ViewerScene | null> {
    const { model } = this.options;
    const layout = createLayout(model, plateNumber);
    if (!layout) return null;

    const views = fitNamedViews(layout);
    const scene = await createModelScene(layout);
    if (this.view) disposeModelScene(this.view.scene);
    this.view = { scene, pose: views.home };
    this.drawView();
    return {
      plateNumber,
      plateNumbers: listPlateNumbers(model),
      dimensionsMm: addScaled(
        [0, 0, 0],
        layout.halfSize,
        2 * layout.millimetersPerUnit,
      ),
      gridSpacingMm: chooseGridSpacingMm(layout.millimetersPerUnit),
      previewTriangleCount: getInstancedTriangleCount(model),
      views,
    };
  }

  setPose(pose: CameraPose): void {
    if (!this.view) return;
    this.view.pose = pose;
    this.requestDraw();
  }

  setStyle(style: ViewerStyle): void {
    this.style = style;
    this.requestDraw();
  }

  captureView(): Promise<Thumbnail> {
    if (!this.view) throw new Error('captureView needs a shown model');
    const thumbnail = captureThumbnail(
      this.renderer,
      this.view.scene,
      this.view.pose,
    );
    // The canvas is restored in the same task, so the thumbnail never reaches the screen.
    this.drawView();
    return thumbnail;
  }

  async renderAutomaticThumbnail(): Promise<Thumbnail> {
    const thumbnail = await renderThumbnail(this.options.model);
    if (!thumbnail)
      throw new Error('renderAutomaticThumbnail needs a model with geometry');
    return thumbnail;
  }

  private requestDraw(): void {
    if (this.isDrawRequested) return;
    this.isDrawRequested = true;
    requestAnimationFrame(() => {
      this.isDrawRequested = false;
      this.drawView();
    });
  }

  private drawView(): void {
    const { clientWidth, clientHeight } = this.renderer.canvas;
    if (!this.view || clientWidth === 0 || clientHeight === 0) return;
    const pixelRatio = Math.min(window.devicePixelRatio, MAX_PIXEL_RATIO);
    const size = {
      width: Math.round(clientWidth * pixelRatio),
      height: Math.round(clientHeight * pixelRatio),
    };
    this.renderer.drawFrame(this.view.scene, {
      pose: this.view.pose,
      ...size,
      tileSize: getTileSize(size),
      pixelRatio,
      style: this.style,
    });
  }
}
