import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Persists a picked file's read grant. Returns its bookmark, or null when the provider refuses. */
  takeGrant(uri: string): Promise<string | null>;
}

export default TurboModuleRegistry.get<Spec>('FileGrantsAndroid');
