import { xxhash128 } from 'hash-wasm';
import type { Thumbnail } from '../../contracts/analysis';
import type { CameraPose } from '../../contracts/camera';
import { decodeBase64 } from '../io/base64';
import type { Model } from '../model';
import { decodeImage } from './decodeImage';
import { fitHomeView } from './framing';
import { createLayout, choosePlateNumber } from './layout';
import {
  createModelScene,
  disposeModelScene,
  type ModelScene,
} from './modelScene';
import { SceneRenderer } from './sceneRenderer';

const THUMBNAIL_SIZE = 512;

let sharedRenderer: SceneRenderer | null = null;

function getSharedRenderer(): SceneRenderer {
  if (!sharedRenderer || sharedRenderer.isContextLost()) {
    sharedRenderer = new SceneRenderer();
  }
  return sharedRenderer;
}

/** Reads the canvas before the first await, while a WebGL drawing buffer is still valid. */
async function encodeThumbnail(canvas: HTMLCanvasElement): Promise<Thumbnail> {
  const pngBase64 = canvas.toDataURL('image/png').split(',')[1];
  return { pngBase64, thumbnailHash: await xxhash128(decodeBase64(pngBase64)) };
}

/** Draws the scene from pose as a thumbnail. The renderer's canvas is left at the thumbnail's size. */
export async function captureThumbnail(
  renderer: SceneRenderer,
  scene: ModelScene,
  pose: CameraPose,
): Promise<Thumbnail> {
  renderer.drawFrame(scene, {
    pose,
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    tileSize: THUMBNAIL_SIZE,
    pixelRatio: 1,
    style: null,
  });
  const thumbnail = await encodeThumbnail(renderer.canvas);
  if (renderer.isContextLost()) {
    throw new Error('The WebGL context was lost while drawing the thumbnail');
  }
  return thumbnail;
}

async function resizeEmbeddedImage(
  imageBytes: Uint8Array,
): Promise<Thumbnail | null> {
  const image = await decodeImage(imageBytes);
  if (!image) {
    return null;
  }
  const canvas = document.createElement('canvas');
  canvas.width = THUMBNAIL_SIZE;
  canvas.height = THUMBNAIL_SIZE;
  const scale = THUMBNAIL_SIZE / Math.max(image.width, image.height);
  const width = image.width * scale;
  const height = image.height * scale;
  const context = canvas.getContext('2d', { willReadFrequently: true })!;
  context.imageSmoothingQuality = 'high';
  context.drawImage(
    image,
    (THUMBNAIL_SIZE - width) / 2,
    (THUMBNAIL_SIZE - height) / 2,
    width,
    height,
  );
  image.close();
  return encodeThumbnail(canvas);
}

/** Returns null for a model that has neither geometry nor a readable embedded image. */
export async function renderThumbnail(model: Model): Promise<Thumbnail | null> {
  const layout = createLayout(model, choosePlateNumber(model));
  if (!layout) {
    return model.embeddedImage && resizeEmbeddedImage(model.embeddedImage);
  }
  const scene = await createModelScene(layout);
  try {
    return await captureThumbnail(
      getSharedRenderer(),
      scene,
      fitHomeView(layout),
    );
  } finally {
    disposeModelScene(scene);
  }
}
