import type { Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface WebHostHandle {
  /** Delivers a string to the page as a `message` event. */
  postMessage(message: string): void;
}

/** Hosts one offline page, which replies through `window.ReactNativeWebView.postMessage`. */
export interface WebHostProps {
  ref: Ref<WebHostHandle>;
  html: string;
  style?: StyleProp<ViewStyle>;
  onMessage(message: string): void;
  /** The page's process ended; the caller remounts the host. */
  onTerminated(): void;
}

/** The system date picker, shown while mounted. Dates are calendar dates (yyyy-MM-dd). */
export interface DatePickerProps {
  value: string;
  maximumDate: string;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  onChange(date: string): void;
  onDismiss(): void;
}
