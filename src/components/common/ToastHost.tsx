import { useEffect } from 'react';
import {
  AccessibilityInfo,
  Keyboard,
  StyleSheet,
  View,
  type ViewProps,
} from 'react-native';
import { Notifier, NotifierRoot } from 'react-native-notifier';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { useLayout } from '@/hooks/useLayout';
import { SIZE, SPACE } from '@/theme';
import { Toast, type ToastProps } from './Toast';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 8000;
/** Clears the tab bar and the floating button or selection bar above it. */
const PHONE_CLEARANCE = 144;
/** Clears the selection bar or a screen's footer. */
const TABLET_CLEARANCE = 88;

const useCurrentToast = create<{ toast: ToastProps | null }>(() => ({
  toast: null,
}));

const useToastOffset = create<number>(() => 0);

/** Raises toasts by `offset` points while a bar of that height sits above the tab bar. */
export function setToastOffset(offset: number): void {
  useToastOffset.setState(offset, true);
}

/** Shows a brief message in place of the current one. Callable outside React. */
export function showToast(toast: ToastProps): void {
  useCurrentToast.setState({ toast });
}

function clearToast(toast: ToastProps): void {
  if (useCurrentToast.getState().toast === toast) {
    useCurrentToast.setState({ toast: null });
  }
}

function getDurationMs({ action, tone }: ToastProps): number {
  return action || tone === 'error' || tone === 'warning'
    ? LONG_DURATION_MS
    : SHORT_DURATION_MS;
}

function runAction(toast: ToastProps): void {
  clearToast(toast);
  toast.action?.onPress();
}

/** The notifier makes the toast one accessibility element, so activating it runs the action. */
function getAccessibilityProps(toast: ToastProps): ViewProps {
  return {
    accessible: true,
    accessibilityActions: [{ name: 'activate', label: toast.action?.label }],
    onAccessibilityAction: () => runAction(toast),
  };
}

/** The notifier keeps its component mounted off screen, so the content comes from the store. */
function CurrentToast() {
  const toast = useCurrentToast(state => state.toast);
  if (!toast) {
    return null;
  }
  const { action } = toast;
  const dismissingAction = action && {
    label: action.label,
    onPress: () => runAction(toast),
  };
  return <Toast {...toast} action={dismissingAction} />;
}

export function ToastHost() {
  const toast = useCurrentToast(state => state.toast);
  const bottomInset = useSafeAreaInsets().bottom;
  const clearance = useLayout() === 'tabs' ? PHONE_CLEARANCE : TABLET_CLEARANCE;
  const offset = useToastOffset();

  useEffect(() => {
    if (!toast) {
      return;
    }
    const keyboardHeight = Keyboard.isVisible()
      ? (Keyboard.metrics()?.height ?? 0)
      : 0;
    // On Android, keyboardHeight excludes the navigation bar below the keyboard.
    const bottom = bottomInset + Math.max(keyboardHeight + SPACE.sm, clearance);
    AccessibilityInfo.announceForAccessibility(toast.message);
    Notifier.showNotification({
      Component: CurrentToast,
      duration: getDurationMs(toast),
      showAnimationDuration: 220,
      hideAnimationDuration: 120,
      swipeEnabled: false,
      containerStyle: translateY => [
        styles.container,
        {
          bottom,
          // A toast that slid in would cross the tab bar and take a tap meant for it.
          transform: [{ translateY: 0 }],
          opacity: translateY.interpolate({
            inputRange: [-SIZE.touchTarget, 0],
            outputRange: [0, 1],
            extrapolate: 'clamp',
          }),
        },
      ],
      containerProps: getAccessibilityProps(toast),
      onHidden: () => clearToast(toast),
    });
  }, [toast, bottomInset, clearance]);

  return (
    <View style={[styles.host, { bottom: offset }]}>
      <NotifierRoot />
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'box-none',
  },
  container: {
    position: 'absolute',
    top: 'auto',
    left: 'auto',
    maxWidth: 480,
    alignSelf: 'center',
    paddingHorizontal: SPACE.md,
  },
});
