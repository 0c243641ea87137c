import type { Thumbnail } from './analysis';
import type { CameraPose, Vector, ViewName } from './camera';
import { defineMethod } from './rpc';

/** Colors are CSS hexadecimal strings. */
export interface ViewerStyle {
  isWireframe: boolean;
  edgeColor: string;
  fillColor: string;
  gridColor: string;
}

/** What the viewer shows: the whole model or one of its plates. */
export interface ViewerScene {
  /** Null when all plates are shown. */
  plateNumber: number | null;
  /** The plates that hold geometry. */
  plateNumbers: number[];
  dimensionsMm: Vector;
  gridSpacingMm: number;
  /** The triangles of the whole preview; fewer than measured when it is decimated. */
  previewTriangleCount: number;
  views: Record<ViewName, CameraPose>;
}

/**
 * Draws a loaded model as its thumbnail shows it, unless plateNumber names another plate. Returns
 * null for a model without geometry. A page shows one model, and frees it by being unloaded.
 */
export const OPEN_VIEWER = defineMethod<
  { modelId: string; style: ViewerStyle; plateNumber?: number },
  ViewerScene | null
>('openViewer');

/** Draws one plate from its home view, or all plates when plateNumber is null. */
export const SHOW_PLATE = defineMethod<
  { plateNumber: number | null },
  ViewerScene | null
>('showPlate');

export const SET_CAMERA_POSE = defineMethod<CameraPose, void>('setCameraPose');

export const SET_VIEWER_STYLE = defineMethod<ViewerStyle, void>(
  'setViewerStyle',
);

/** `custom` is the centered square of the current view; `automatic` is what an import draws. */
export type ThumbnailKind = 'custom' | 'automatic';

export const CAPTURE_THUMBNAIL = defineMethod<
  { kind: ThumbnailKind },
  Thumbnail
>('captureThumbnail');

/** The engine calls this on the app when the system takes the WebGL context away. */
export const REPORT_CONTEXT_LOSS = defineMethod<null, void>(
  'reportContextLoss',
);
