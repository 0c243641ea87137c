import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Shows the account sheet. Returns null when it is dismissed or the device has no account. */
  requestIdentityToken(webClientId: string): Promise<string | null>;
}

export default TurboModuleRegistry.get<Spec>('GoogleIdentityAndroid');
