import fc from 'fast-check';
import { getCameraAxes } from '@contracts/camera';
import {
  getInertiaDrag,
  getInertiaDurationMs,
  interpolatePose,
  MAX_DISTANCE,
  MAX_TARGET_OFFSET,
  MIN_DISTANCE,
  panPose,
  rotatePose,
  zoomPose,
} from '@contracts/cameraMotion';
import { projectPoint } from '../support/projectPoint';

const VIEWPORT = { width: 390, height: 700 };
const CENTER = { x: 195, y: 350 };
const POSE = { azimuth: 0.6, elevation: 0.4, distance: 5, target: [0, 0, 0] };
const FRONT_POSE = { ...POSE, azimuth: 0, elevation: 0 };

describe('rotatePose', () => {
  it('moves the near side of the model with the finger', () => {
    const nearPoint = [0, -1, 0];
    const { x, y } = projectPoint(
      nearPoint,
      rotatePose(FRONT_POSE, { x: 20, y: 20 }),
      VIEWPORT,
    );
    expect([x > CENTER.x, y > CENTER.y]).toEqual([true, true]);
  });

  it.each([
    [5000, Math.PI / 2],
    [-5000, -Math.PI / 2],
  ])('stops a vertical drag of %d points at the pole', (y, elevation) => {
    expect(rotatePose(POSE, { x: 0, y }).elevation).toBe(elevation);
  });
});

describe('panPose', () => {
  it('moves the target on the screen by exactly the drag', () => {
    const pose = panPose(POSE, { x: 30, y: -45 }, VIEWPORT);
    expect(projectPoint(POSE.target, pose, VIEWPORT)).toEqual({
      x: expect.closeTo(225),
      y: expect.closeTo(305),
    });
  });

  it('keeps the target near the model', () => {
    const { target } = panPose(POSE, { x: 1e5, y: 1e5 }, VIEWPORT);
    expect(Math.hypot(...target)).toBeCloseTo(MAX_TARGET_OFFSET);
  });
});

describe('zoomPose', () => {
  it('keeps the point under the fingers there', () => {
    const { right, up } = getCameraAxes(POSE);
    const offset = fc.double({ min: -0.4, max: 0.4, noNaN: true });
    const scale = fc.double({ min: 0.5, max: 40, noNaN: true });
    fc.assert(
      fc.property(offset, offset, scale, (rightOffset, upOffset, zoomScale) => {
        const point = right.map(
          (value, axis) => value * rightOffset + up[axis] * upOffset,
        );
        const focus = projectPoint(point, POSE, VIEWPORT);
        const pose = zoomPose(POSE, zoomScale, focus, VIEWPORT);
        expect(projectPoint(point, pose, VIEWPORT)).toEqual({
          x: expect.closeTo(focus.x),
          y: expect.closeTo(focus.y),
        });
      }),
      { seed: 1 },
    );
  });

  it.each([
    [2, 2.5],
    [1e6, MIN_DISTANCE],
    [1e-6, MAX_DISTANCE],
  ])('turns scale %d into distance %d', (scale, distance) => {
    expect(zoomPose(POSE, scale, CENTER, VIEWPORT).distance).toBe(distance);
  });
});

describe('inertia', () => {
  it('starts at the release velocity', () => {
    expect(getInertiaDrag({ x: 1000, y: 0 }, 1).x).toBeCloseTo(1, 1);
  });

  it('has all but stopped when it ends', () => {
    const velocity = { x: 3000, y: 0 };
    const durationMs = getInertiaDurationMs(velocity);
    const lastFrameDrag =
      getInertiaDrag(velocity, durationMs).x -
      getInertiaDrag(velocity, durationMs - 16).x;
    expect(lastFrameDrag).toBeLessThan(0.25);
  });

  it('does not follow a release at rest', () => {
    expect(getInertiaDurationMs({ x: 0, y: 0 })).toBe(0);
  });
});

describe('interpolatePose', () => {
  it('ends exactly at the end pose', () => {
    const end = {
      azimuth: 2,
      elevation: -1,
      distance: 2,
      target: [1, 0.5, 0.25],
    };
    expect(interpolatePose(POSE, end, 1)).toEqual(end);
  });

  it('does not unwind full turns', () => {
    const start = { ...FRONT_POSE, azimuth: 6 * Math.PI + 0.2 };
    expect(interpolatePose(start, FRONT_POSE, 0.5).azimuth).toBeCloseTo(0.1);
  });
});
