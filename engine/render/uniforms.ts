import {
  Color,
  LinearSRGBColorSpace,
  Matrix4,
  Vector2,
  Vector3,
  type IUniform,
  type Texture,
} from 'three';
import { CONTACT_SHADOW_EXTENT } from './contactShadow';
import type { Frame } from './frame';
import { chooseGridSpacingMm, GRID_EXTENT } from './groundGrid';
import type { ModelScene } from './modelScene';

/** In view space, so that the model is lit alike from every side. */
export const KEY_DIRECTION = new Vector3(-0.52, 0.62, 0.59).normalize();

/** In scene units. It shrinks on zooming in past HOME_DISTANCE, to keep its size on the screen. */
const OCCLUSION_RADIUS = 0.2;
const HOME_DISTANCE = 5;
/** A point's diameter is POINT_COVERAGE / √pointCount, which about closes a scanned surface. */
const POINT_COVERAGE = 2.2;
const MAX_POINT_DIAMETER = 0.1;

/** The uniforms of all shaders; each shader declares the ones that it uses. */
export type Uniforms = Record<string, IUniform>;

export function createUniforms(
  shadowMap: Texture,
  depthMap: Texture,
): Uniforms {
  return {
    keyDirection: { value: KEY_DIRECTION },
    viewToShadow: { value: new Matrix4() },
    shadowMap: { value: shadowMap },
    depthMap: { value: depthMap },
    depthRange: { value: new Vector2() },
    fieldTangents: { value: new Vector2() },
    occlusionRadius: { value: 0 },
    colorMap: { value: null },
    pointDiameter: { value: 0 },
    viewportHeight: { value: 0 },
    pixelRatio: { value: 1 },
    edgeColor: { value: new Color() },
    fillColor: { value: new Color() },
    gridColor: { value: new Color() },
    gridOrigin: { value: new Vector2() },
    gridSpacing: { value: 0 },
    gridExtent: { value: GRID_EXTENT },
    contactShadow: { value: null },
    contactShadowExtent: { value: CONTACT_SHADOW_EXTENT },
  };
}

export function updateUniforms(
  uniforms: Uniforms,
  { layout, parts, contactShadow }: ModelScene,
  frame: Frame,
): void {
  const { halfSize, millimetersPerUnit } = layout;
  uniforms.contactShadow.value = contactShadow;
  uniforms.occlusionRadius.value =
    OCCLUSION_RADIUS * Math.min(1, frame.pose.distance / HOME_DISTANCE);
  uniforms.pixelRatio.value = frame.pixelRatio;
  uniforms.viewportHeight.value = frame.height;
  uniforms.gridOrigin.value.set(-halfSize[0], -halfSize[1]);
  uniforms.gridSpacing.value =
    chooseGridSpacingMm(millimetersPerUnit) / millimetersPerUnit;

  const pointCount = parts
    .filter(part => part.primitive === 'points')
    .reduce((sum, { geometry }) => sum + geometry.attributes.position.count, 0);
  uniforms.pointDiameter.value = Math.min(
    MAX_POINT_DIAMETER,
    POINT_COVERAGE / Math.sqrt(pointCount),
  );

  if (frame.style) {
    // The shaders write these colors unchanged, so three must not convert them.
    uniforms.edgeColor.value.setStyle(
      frame.style.edgeColor,
      LinearSRGBColorSpace,
    );
    uniforms.fillColor.value.setStyle(
      frame.style.fillColor,
      LinearSRGBColorSpace,
    );
    uniforms.gridColor.value.setStyle(
      frame.style.gridColor,
      LinearSRGBColorSpace,
    );
  }
}
