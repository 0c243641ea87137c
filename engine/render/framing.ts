import { MathUtils } from 'three';
import {
  addScaled,
  getCameraAxes,
  HALF_FIELD_TANGENT,
  type CameraPose,
  type Orientation,
  type Vector,
  type ViewName,
} from '../../contracts/camera';
import { forEachVertex, type Layout } from './layout';

/** The share of the square tile that the model's outline spans. */
const FILL_RATIO = 0.8;
const MIN_FIT_DISTANCE = 1.5;

/** A three-quarter view that turns toward the large face of a flat part. */
function chooseHomeOrientation([x, y, z]: Vector): Orientation {
  const flatness =
    1 - MathUtils.smoothstep(z / Math.max(x, y, 1e-9), 0.05, 0.6);
  const isThinAlongX = x < 0.25 * Math.min(y, z);
  return {
    azimuth: MathUtils.degToRad(isThinAlongX ? 58 : 36),
    elevation: MathUtils.degToRad(MathUtils.lerp(26, 44, flatness)),
  };
}

/** Returns the pose at which the projected outline is centered and spans FILL_RATIO of the tile. */
function fitCamera(layout: Layout, orientation: Orientation): CameraPose {
  const { right, up, backward } = getCameraAxes(orientation);
  const slope = HALF_FIELD_TANGENT * FILL_RATIO;

  // Each of the four side planes of the view frustum moves inward until it touches a vertex.
  const planes = {
    left: -Infinity,
    right: -Infinity,
    bottom: -Infinity,
    top: -Infinity,
  };
  for (const copies of layout.meshCopies) {
    forEachVertex(copies, (x, y, z) => {
      const viewX = x * right[0] + y * right[1];
      const viewY = x * up[0] + y * up[1] + z * up[2];
      const margin =
        slope * (x * backward[0] + y * backward[1] + z * backward[2]);
      planes.left = Math.max(planes.left, margin - viewX);
      planes.right = Math.max(planes.right, margin + viewX);
      planes.bottom = Math.max(planes.bottom, margin - viewY);
      planes.top = Math.max(planes.top, margin + viewY);
    });
  }

  const span = Math.max(planes.left + planes.right, planes.bottom + planes.top);
  const centerX = (planes.right - planes.left) / 2;
  const centerY = (planes.top - planes.bottom) / 2;
  return {
    ...orientation,
    target: addScaled(addScaled([0, 0, 0], right, centerX), up, centerY),
    distance: Math.max(span / (2 * slope), MIN_FIT_DISTANCE),
  };
}

export function fitHomeView(layout: Layout): CameraPose {
  return fitCamera(layout, chooseHomeOrientation(layout.halfSize));
}

export function fitNamedViews(layout: Layout): Record<ViewName, CameraPose> {
  return {
    home: fitHomeView(layout),
    front: fitCamera(layout, { azimuth: 0, elevation: 0 }),
    side: fitCamera(layout, { azimuth: Math.PI / 2, elevation: 0 }),
    top: fitCamera(layout, { azimuth: 0, elevation: Math.PI / 2 }),
  };
}
