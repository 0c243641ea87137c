import type { RpcEndpoint } from '@contracts/rpc';
import type { WebHostHandle } from './views';

/**
 * The app's end of the bridge to one engine page. Calls wait until the page is ready, and reject
 * with the code engineCrashed when it terminates or stops responding. EngineHost drives the rest.
 */
export interface EngineConnection extends RpcEndpoint {
  /** Receives the mounted WebHost, or null when it unmounts. */
  attachHost(host: WebHostHandle | null): void;
  receiveMessage(message: string): void;
  reportTermination(): void;
  /** Increments whenever the page must be replaced; its models are then gone. */
  getRestartCount(): number;
  subscribeToRestarts(listener: () => void): () => void;
}
