import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Has no result when the device has no on-device model that accepts images. */
  describeImage(pngBase64: string, prompt: string): Promise<string | null>;
}

export default TurboModuleRegistry.get<Spec>('ImageDescriberIOS');
