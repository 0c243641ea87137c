import type { ComponentType } from 'react';
import type { EntityIndex, IncomingRequests } from './automation';
import type { DocumentPicker } from './documentPicker';
import type { EngineConnection } from './engineConnection';
import type { FileAccess } from './fileAccess';
import type { IdentityProvider } from './identityProvider';
import type { KeyValueStorage, SecureStorage } from './keyValueStorage';
import type {
  DescriptionGenerator,
  GeometryAnalyzer,
  ModelConverter,
  ThumbnailRenderer,
} from './modelEngine';
import type { PrivateStorage } from './privateStorage';
import type { SqlDriver } from './sqlDriver';
import type { SyncApi } from './syncApi';
import type {
  Clock,
  Connectivity,
  Haptics,
  ShareSheet,
  SplashScreen,
} from './system';
import type { DatePickerProps, WebHostProps } from './views';

/** Everything that differs between a phone, the preview and a test. */
export interface Services {
  sqlDriver: SqlDriver;
  keyValueStorage: KeyValueStorage;
  secureStorage: SecureStorage;
  privateStorage: PrivateStorage;

  fileAccess: FileAccess;
  documentPicker: DocumentPicker;
  shareSheet: ShareSheet;

  engineConnection: EngineConnection;
  geometryAnalyzer: GeometryAnalyzer;
  thumbnailRenderer: ThumbnailRenderer;
  descriptionGenerator: DescriptionGenerator;
  modelConverter: ModelConverter;

  /** Null in a build that has no server address. */
  syncApi: SyncApi | null;
  identityProvider: IdentityProvider;

  incomingRequests: IncomingRequests;
  /** Null where the system's assistant needs no index. */
  entityIndex: EntityIndex | null;

  clock: Clock;
  connectivity: Connectivity;
  haptics: Haptics;
  splashScreen: SplashScreen;

  WebHost: ComponentType<WebHostProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
