import type { AppDriver } from '../driver/appDriver';

export interface Scene {
  /** The screenshot's file name, in kebab case. */
  name: string;
  catalog: 'empty' | 'sample';
  /** The state expires or depends on the viewport, so each variant navigates to it anew. */
  isTransient?: boolean;
  /** Matches the console error that the scene causes on purpose. */
  expectedProblem?: RegExp;
  /** Navigates from the launch screen to the state to capture. */
  show(app: AppDriver, layout: { isTablet: boolean }): Promise<void>;
}
