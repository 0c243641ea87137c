import { CameraController } from '@contracts/cameraController';

const INITIAL_POSE = {
  azimuth: 0,
  elevation: 0,
  distance: 5,
  target: [0, 0, 0],
};
const FRAME_DURATION_MS = 16;

function createController() {
  const frameCallbacks = [];
  const sentPoses = [];
  let timeMs = 0;
  const camera = new CameraController({
    initialPose: INITIAL_POSE,
    requestFrame: callback => frameCallbacks.push(callback),
    onPoseChange: pose => sentPoses.push(pose),
  });
  function runFrames(frameCount) {
    for (let index = 0; index < frameCount; index++) {
      timeMs += FRAME_DURATION_MS;
      frameCallbacks.splice(0).forEach(callback => callback(timeMs));
    }
  }
  return { camera, sentPoses, runFrames, frameCallbacks };
}

it('sends one pose a frame, however many gesture events arrive', () => {
  const { camera, sentPoses, runFrames } = createController();
  camera.rotateBy({ x: 5, y: 0 });
  camera.panBy({ x: 5, y: 0 }, { width: 400, height: 400 });
  camera.zoomBy(2, { x: 0, y: 0 }, { width: 400, height: 400 });
  runFrames(3);
  expect(sentPoses).toEqual([camera.getPose()]);
});

it('keeps rotating in the direction of the release', () => {
  const { camera, sentPoses, runFrames } = createController();
  camera.startInertia({ x: -800, y: 0 });
  runFrames(10);
  expect(sentPoses[9].azimuth).toBeGreaterThan(sentPoses[5].azimuth);
});

it('requests no frame once inertia has ended', () => {
  const { camera, runFrames, frameCallbacks } = createController();
  camera.startInertia({ x: -800, y: 0 });
  runFrames(200);
  expect(frameCallbacks).toEqual([]);
});

it('holds the pose when a touch interrupts inertia', () => {
  const { camera, runFrames } = createController();
  camera.startInertia({ x: -800, y: 0 });
  runFrames(5);
  const heldPose = camera.getPose();
  camera.stopAnimation();
  runFrames(5);
  expect(camera.getPose()).toEqual(heldPose);
});

it('ends a transition at the requested pose', () => {
  const { camera, sentPoses, runFrames } = createController();
  const topPose = { ...INITIAL_POSE, elevation: Math.PI / 2, distance: 4 };
  camera.animateTo(topPose);
  runFrames(60);
  expect(sentPoses.at(-1)).toEqual(topPose);
});
