import { render } from '@testing-library/react-native';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { CameraGestures } from '@/components/viewer/CameraGestures';

/** Drags through one event per entry of fingerCounts, and releases at 900 points a second. */
function performFlick(fingerCounts, { hasInertia = true } = {}) {
  const camera = {
    rotateBy: jest.fn(),
    panBy: jest.fn(),
    startInertia: jest.fn(),
    stopAnimation: jest.fn(),
  };
  render(
    <GestureHandlerRootView>
      <CameraGestures
        camera={camera}
        viewport={{ width: 390, height: 700 }}
        hasInertia={hasInertia}
        onReset={jest.fn()}
      />
    </GestureHandlerRootView>,
  );
  fireGestureHandler(getByGestureTestId('camera-drag'), [
    { state: State.BEGAN },
    { state: State.ACTIVE },
    ...fingerCounts.map((numberOfPointers, index) => ({
      numberOfPointers,
      translationX: 10 * (index + 1),
    })),
    { state: State.END, velocityX: 900, velocityY: 0 },
  ]);
  return camera;
}

it('keeps rotating after a one-finger flick', () => {
  expect(performFlick([1, 1]).startInertia).toHaveBeenCalledWith({
    x: 900,
    y: 0,
  });
});

it('has no inertia when motion is reduced', () => {
  expect(
    performFlick([1, 1], { hasInertia: false }).startInertia,
  ).not.toHaveBeenCalled();
});

it('has no inertia after a two-finger drag', () => {
  expect(performFlick([2, 2]).startInertia).not.toHaveBeenCalled();
});

it('does not rotate with the finger that lifts last', () => {
  expect(performFlick([2, 2, 1]).rotateBy).not.toHaveBeenCalled();
});
