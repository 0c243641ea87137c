import { BackHandler, Dimensions, TextInput } from 'react-native';

const LONG_PRESS_MS = 350;
const TAP_TOLERANCE = 16;

/** Makes the Escape key act as Android's back action. */
function emulateBackHandler(): void {
  const handlers: (() => unknown)[] = [];
  Object.assign(BackHandler, {
    addEventListener(_eventName: string, handler: () => unknown) {
      handlers.unshift(handler);
      return { remove: () => handlers.splice(handlers.indexOf(handler), 1) };
    },
  });
  addEventListener('keyup', event => {
    if (event.key === 'Escape') {
      handlers.some(handler => handler());
    }
  });
}

/** A browser scrolls a clipped view to reveal a focused input, which displaces an opening sheet. */
function pinClippedViews(): void {
  addEventListener(
    'scroll',
    ({ target }) => {
      if (
        target instanceof HTMLDivElement &&
        getComputedStyle(target).overflowY === 'hidden'
      ) {
        target.scrollTop = 0;
      }
    },
    { capture: true },
  );
}

/** A touch that rested first drags what is under it, as on a phone, and does not scroll. */
function preventScrollAfterLongPress(): void {
  let touchStartMs = 0;
  let firstMoveMs: number | null = null;
  addEventListener('touchstart', event => {
    touchStartMs = event.timeStamp;
    firstMoveMs = null;
  });
  addEventListener(
    'touchmove',
    event => {
      firstMoveMs ??= event.timeStamp;
      if (firstMoveMs - touchStartMs > LONG_PRESS_MS && event.cancelable) {
        event.preventDefault();
      }
    },
    { passive: false },
  );
}

/** A browser ends a mouse drag with a click; on a phone, a swipe cancels the press. */
function preventClickAfterDrag(): void {
  let start = { x: 0, y: 0 };
  addEventListener('pointerdown', ({ x, y }) => (start = { x, y }), {
    capture: true,
  });
  addEventListener(
    'click',
    event => {
      const isFromPointer = event.detail > 0;
      if (
        isFromPointer &&
        Math.hypot(event.x - start.x, event.y - start.y) > TAP_TOLERANCE
      ) {
        event.stopPropagation();
      }
    },
    { capture: true },
  );
}

/** react-native-web reports a fontScale of 1; this takes it from `data-font-scale` on every resize. */
function emulateFontScale(): void {
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = Number(document.body.dataset.fontScale ?? 1);
  });
}

/** Fills the gaps of react-native-web that the app's libraries meet in a browser. */
export function adaptRenderer(): void {
  // BottomSheetTextInput calls this on blur.
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => document.activeElement,
  });
  emulateFontScale();
  emulateBackHandler();
  pinClippedViews();
  preventScrollAfterLongPress();
  preventClickAfterDrag();
}
