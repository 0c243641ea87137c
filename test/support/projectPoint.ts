import { PerspectiveCamera, Vector3 } from 'three';
import { HALF_FIELD_TANGENT } from '@contracts/camera';

/** Returns the screen position of a scene point, computed by three rather than by the app's camera math. */
export function projectPoint(
  point,
  { azimuth, elevation, distance, target },
  { width, height },
) {
  const verticalTangent =
    (HALF_FIELD_TANGENT * height) / Math.min(width, height);
  const camera = new PerspectiveCamera(
    (2 * Math.atan(verticalTangent) * 180) / Math.PI,
    width / height,
  );
  camera.rotation.set(Math.PI / 2 - elevation, 0, azimuth, 'ZYX');
  camera.position.fromArray(target);
  camera.translateZ(distance).updateMatrixWorld();
  const { x, y } = new Vector3(...point).project(camera);
  return { x: ((1 + x) * width) / 2, y: ((1 - y) * height) / 2 };
}
