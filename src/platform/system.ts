export interface Clock {
  getNowMs(): number;
}

export interface ShareSheet {
  /** Shares a private file under its own name. Dismissing the sheet is not an error. */
  shareFile(privatePath: string): Promise<void>;
}

export interface Haptics {
  triggerFeedback(kind: 'selection' | 'impact' | 'success'): void;
}

export interface Connectivity {
  /** Reports the current state and every change; returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface SplashScreen {
  hideSplash(): Promise<void>;
}
