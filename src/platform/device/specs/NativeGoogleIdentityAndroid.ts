import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Shows the account sheet. Rejections have the code canceled, noAccount or failed. */
  requestIdentityToken(webClientId: string): Promise<string>;
}

export default TurboModuleRegistry.get<Spec>('GoogleIdentityAndroid');
