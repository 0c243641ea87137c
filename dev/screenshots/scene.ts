import type { AppDriver } from '../driver/appDriver';

export interface Scene {
  /** The picture's file name, in kebab case. */
  name: string;
  catalog: 'empty' | 'sample';
  /** Navigates from the launch screen to the state to capture. */
  show(app: AppDriver, layout: { isTablet: boolean }): Promise<void>;
}
