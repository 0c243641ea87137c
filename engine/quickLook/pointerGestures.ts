import type { CameraPose } from '../../contracts/camera';
import type { CameraController } from '../../contracts/cameraController';
import type { ScreenVector } from '../../contracts/cameraMotion';

function getDistance(first: ScreenVector, second: ScreenVector): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** One finger rotates, two pan and zoom, and a double tap returns to homePose. */
export function attachPointerGestures(
  element: HTMLElement,
  camera: CameraController,
  homePose: CameraPose,
): void {
  const positionsById = new Map<number, ScreenVector>();

  function movePointer({ pointerId, offsetX, offsetY }: PointerEvent): void {
    const previous = positionsById.get(pointerId);
    if (!previous) return;
    const current = { x: offsetX, y: offsetY };
    const drag = { x: current.x - previous.x, y: current.y - previous.y };
    positionsById.set(pointerId, current);

    const other = [...positionsById.values()].find(
      position => position !== current,
    );
    if (!other) {
      camera.rotateBy(drag);
      return;
    }
    const viewport = {
      width: element.clientWidth,
      height: element.clientHeight,
    };
    const focus = {
      x: (current.x + other.x) / 2,
      y: (current.y + other.y) / 2,
    };
    camera.panBy({ x: drag.x / 2, y: drag.y / 2 }, viewport);
    camera.zoomBy(
      getDistance(current, other) / getDistance(previous, other) || 1,
      focus,
      viewport,
    );
  }

  element.addEventListener('pointerdown', ({ pointerId, offsetX, offsetY }) => {
    element.setPointerCapture(pointerId);
    positionsById.set(pointerId, { x: offsetX, y: offsetY });
  });
  element.addEventListener('pointermove', movePointer);
  element.addEventListener('pointerup', event =>
    positionsById.delete(event.pointerId),
  );
  element.addEventListener('pointercancel', event =>
    positionsById.delete(event.pointerId),
  );
  element.addEventListener('dblclick', () => camera.animateTo(homePose));
}
