import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef, useState } from 'react';

interface DiscardGuard {
  /** The props of a DiscardDialog while a navigation waits for the user's answer. */
  dialogProps: { onDiscard(): void; onClose(): void } | null;
  /** Lets every later navigation through; call it once the input is saved. */
  disableGuard(): void;
}

/** Defers any navigation that would remove the screen, be it Cancel, Back or a link. */
export function useDiscardGuard(hasUnsavedInput: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction>();
  const isDisabledRef = useRef(false);

  usePreventRemove(hasUnsavedInput, ({ data: { action } }) =>
    isDisabledRef.current
      ? navigation.dispatch(action)
      : setPendingAction(action),
  );

  return {
    dialogProps: pendingAction
      ? {
          onDiscard: () => navigation.dispatch(pendingAction),
          onClose: () => setPendingAction(undefined),
        }
      : null,
    disableGuard() {
      isDisabledRef.current = true;
    },
  };
}
