import { useEffect } from 'react';
import {
  AccessibilityInfo,
  StyleSheet,
  View,
  type ViewProps,
} from 'react-native';
import { Notifier, NotifierRoot } from 'react-native-notifier';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomBarsHeight } from '@/store/bottomBars';
import {
  clearToast,
  runToastAction,
  useToastStore,
  type ToastMessage,
} from '@/store/toast';
import { SIZE, SPACE } from '@/theme';
import { Toast } from './Toast';
import { useKeyboardHeight } from './useKeyboardHeight';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 8000;
/** Clears the button at the bottom of a form or a sheet. */
const MIN_CLEARANCE = 80;

function getDurationMs({ action, tone }: ToastMessage): number {
  return action || tone === 'error' || tone === 'warning'
    ? LONG_DURATION_MS
    : SHORT_DURATION_MS;
}

/** The notifier makes the toast one accessibility element, so activating it runs the action. */
function getAccessibilityProps(toast: ToastMessage): ViewProps {
  return {
    accessible: true,
    accessibilityActions: [{ name: 'activate', label: toast.action?.label }],
    onAccessibilityAction: () => runToastAction(toast),
  };
}

function presentToast(toast: ToastMessage): void {
  AccessibilityInfo.announceForAccessibility(toast.message);
  Notifier.showNotification({
    Component: Toast,
    duration: getDurationMs(toast),
    showAnimationDuration: 220,
    hideAnimationDuration: 120,
    swipeEnabled: false,
    containerStyle: translateY => [
      styles.container,
      {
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
}

/** Shows the current toast just above the keyboard or the focused screen's bottom bars. */
export function ToastHost() {
  const toast = useToastStore(state => state.toast);
  const coveredHeight = Math.max(useKeyboardHeight(), useBottomBarsHeight());
  const bottom =
    useSafeAreaInsets().bottom +
    Math.max(coveredHeight + SPACE.md, MIN_CLEARANCE);

  useEffect(() => {
    if (toast) {
      presentToast(toast);
    }
  }, [toast]);

  return (
    <View testID="toast-host" style={[styles.host, { bottom }]}>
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
    bottom: 0,
    left: 'auto',
    maxWidth: 480,
    alignSelf: 'center',
    paddingHorizontal: SPACE.md,
  },
});
