import { create } from 'zustand';

export interface ToastMessage {
  message: string;
  /** Defaults to `success`. */
  tone?: 'success' | 'info' | 'warning' | 'error';
  action?: { label: string; onPress(): void };
}

export const useToastStore = create<{ toast: ToastMessage | null }>(() => ({
  toast: null,
}));

/** Shows a brief message instead of the current one. Callable outside React. */
export function showToast(toast: ToastMessage): void {
  useToastStore.setState({ toast });
}

/** Does nothing if a newer toast has replaced `toast`. */
export function clearToast(toast: ToastMessage): void {
  if (useToastStore.getState().toast === toast) {
    useToastStore.setState({ toast: null });
  }
}

export function runToastAction(toast: ToastMessage): void {
  clearToast(toast);
  toast.action?.onPress();
}
