import {
  DataTexture,
  LinearFilter,
  RedFormat,
  RepeatWrapping,
  Texture,
  type InstancedBufferGeometry,
} from 'three';
import type { MeshTexture } from '../model';
import { computeContactShadow, CONTACT_SHADOW_SIZE } from './contactShadow';
import { decodeImage } from './decodeImage';
import type { Layout } from './layout';
import { createMeshGeometry } from './meshGeometry';

export interface ScenePart {
  primitive: 'triangles' | 'points';
  geometry: InstancedBufferGeometry;
  colorMap: Texture<ImageBitmap> | null;
}

/** The GPU resources of a layout. */
export interface ModelScene {
  layout: Layout;
  parts: ScenePart[];
  contactShadow: DataTexture;
}

/** Returns null for an image that the browser cannot decode; the mesh then keeps its plain color. */
async function decodeColorMap({
  imageBytes,
}: MeshTexture): Promise<Texture<ImageBitmap> | null> {
  const image = await decodeImage(imageBytes);
  if (!image) {
    return null;
  }
  const colorMap = new Texture(image);
  colorMap.wrapS = RepeatWrapping;
  colorMap.wrapT = RepeatWrapping;
  colorMap.needsUpdate = true;
  return colorMap;
}

export async function createModelScene(layout: Layout): Promise<ModelScene> {
  const parts = await Promise.all(
    layout.meshCopies.map(async copies => ({
      primitive: copies.mesh.primitive,
      geometry: createMeshGeometry(copies),
      colorMap: copies.mesh.texture
        ? await decodeColorMap(copies.mesh.texture)
        : null,
    })),
  );
  const contactShadow = new DataTexture(
    computeContactShadow(layout),
    CONTACT_SHADOW_SIZE,
    CONTACT_SHADOW_SIZE,
    RedFormat,
  );
  contactShadow.magFilter = LinearFilter;
  contactShadow.minFilter = LinearFilter;
  contactShadow.needsUpdate = true;
  return { layout, parts, contactShadow };
}

export function disposeModelScene({ parts, contactShadow }: ModelScene): void {
  for (const { geometry, colorMap } of parts) {
    geometry.dispose();
    colorMap?.dispose();
    colorMap?.image.close();
  }
  contactShadow.dispose();
}
