import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Stores the JSON form of Entities for the App Intents queries. */
  publishEntities(entitiesJson: string): Promise<void>;
}

export default TurboModuleRegistry.get<Spec>('EntityIndexIOS');
