import type { CameraPose } from '../../contracts/camera';
import type { ViewerStyle } from '../../contracts/viewerMessages';

export interface Frame {
  pose: CameraPose;
  /** The drawing buffer's size in device pixels. */
  width: number;
  height: number;
  /** The side, in device pixels, of the centered square that the pose frames. */
  tileSize: number;
  pixelRatio: number;
  /** Null draws a thumbnail: shaded, without the grid. */
  style: ViewerStyle | null;
}
