import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export interface Spec extends TurboModule {
  /** Each element has the shape of an IncomingRequest. */
  dequeueRequests(): Promise<CodegenTypes.UnsafeObject[]>;
  persistAccess(bookmark: string): Promise<boolean>;
  /** Emitted only after the first call of dequeueRequests. */
  readonly onRequestQueued: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('IncomingRequests');
