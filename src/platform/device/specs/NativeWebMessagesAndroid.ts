import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Posts to the WebView inside the view with containerTag; does nothing once that is unmounted. */
  postMessage(containerTag: number, message: string): Promise<void>;
}

export default TurboModuleRegistry.get<Spec>('WebMessagesAndroid');
