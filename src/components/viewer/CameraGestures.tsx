import type { Viewport } from '@contracts/camera';
import type { CameraController } from '@contracts/cameraController';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

interface CameraGesturesProps {
  camera: CameraController;
  viewport: Viewport;
  hasInertia: boolean;
  /** Must be stable, since a change replaces the gestures. */
  onReset(): void;
}

const MIN_DRAG_POINTS = 2;
const MAX_TAP_TRAVEL_POINTS = 16;

function createGesture({
  camera,
  viewport,
  hasInertia,
  onReset,
}: CameraGesturesProps) {
  // Fingers never lift together, so the last one of a pinch must not rotate the model.
  // An object, because the worklets plugin gives each callback its own copy of a variable.
  const touch = { hadSecondFinger: false };

  const drag = Gesture.Pan()
    .withTestId('camera-drag')
    .runOnJS(true)
    .minDistance(MIN_DRAG_POINTS)
    .averageTouches(true)
    .onBegin(() => {
      touch.hadSecondFinger = false;
      camera.stopAnimation();
    })
    .onChange(({ changeX: x, changeY: y, numberOfPointers }) => {
      touch.hadSecondFinger ||= numberOfPointers > 1;
      if (numberOfPointers > 1) {
        camera.panBy({ x, y }, viewport);
      } else if (!touch.hadSecondFinger) {
        camera.rotateBy({ x, y });
      }
    })
    .onEnd(({ velocityX: x, velocityY: y }, isCompleted) => {
      if (isCompleted && hasInertia && !touch.hadSecondFinger)
        camera.startInertia({ x, y });
    });

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX: x, focalY: y }) => {
      touch.hadSecondFinger = true;
      camera.zoomBy(scaleChange, { x, y }, viewport);
    });

  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_TRAVEL_POINTS)
    .onStart(onReset);

  return Gesture.Simultaneous(drag, pinch, doubleTap);
}

/** Covers the stage: one finger rotates, two pan and zoom, and a double tap resets. */
export function CameraGestures({
  camera,
  viewport,
  hasInertia,
  onReset,
}: CameraGesturesProps) {
  const gesture = useMemo(
    () => createGesture({ camera, viewport, hasInertia, onReset }),
    [camera, viewport, hasInertia, onReset],
  );
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label="3D model"
        accessibilityHint="Drag to rotate, pinch to zoom, and drag with two fingers to move."
        collapsable={false}
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
}
