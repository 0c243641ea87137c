import { ModelFormatError } from '@contracts/analysis';
import type { EnginePageMessage } from '@contracts/engineMessages';
import type { RpcMessage } from '@contracts/rpc';
import { RpcPeer } from '@contracts/rpcPeer';
import type { EngineConnection } from '@/platform/engineConnection';
import type { WebHostHandle } from '@/platform/views';
import { Watchdog } from './watchdog';

/** Long enough for a slow phone to parse a 256 MiB file in one synchronous step. */
export const ENGINE_TIMEOUT_MS = 120_000;

export function createEngineConnection(): EngineConnection {
  const restartListeners = new Set<() => void>();
  let host: WebHostHandle | null = null;
  let isPageReady = false;
  let queuedMessages: RpcMessage[] = [];
  let restartCount = 0;

  const peer = new RpcPeer(sendMessage);
  const watchdog = new Watchdog({
    timeoutMs: ENGINE_TIMEOUT_MS,
    isWaiting: () => peer.isWaitingForRemote,
    onTimeout: () =>
      restartPage(`The engine sent no message for ${ENGINE_TIMEOUT_MS} ms`),
  });

  function sendMessage(message: RpcMessage): void {
    queuedMessages.push(message);
    flushMessages();
  }

  function flushMessages(): void {
    if (!host || !isPageReady) return;
    for (const message of queuedMessages.splice(0)) {
      host.postMessage(JSON.stringify(message));
    }
  }

  function failCalls(reason: string): void {
    isPageReady = false;
    queuedMessages = [];
    peer.reset(new ModelFormatError('engineCrashed', reason));
  }

  function restartPage(reason: string): void {
    failCalls(reason);
    restartCount += 1;
    restartListeners.forEach(listener => listener());
  }

  function receiveMessage(json: string): void {
    const message: EnginePageMessage = JSON.parse(json);
    watchdog.reportActivity();
    if (message.kind === 'ready') {
      if (isPageReady) failCalls('The engine page reloaded');
      isPageReady = true;
      flushMessages();
    } else if (message.kind === 'crashed') {
      // A page that fails while starting would fail again at once; the watchdog paces its restarts.
      if (isPageReady) restartPage(message.reason);
      else failCalls(message.reason);
    } else if (isPageReady) {
      peer.receiveMessage(message);
    }
  }

  return {
    call: (method, params, options) =>
      watchdog.monitor(peer.call(method, params, options)),
    notify: (method, params) => peer.notify(method, params),
    handle: (method, handler) => peer.handle(method, handler),
    attachHost(nextHost) {
      host = nextHost;
      // Android unmounts the app when it recreates the activity, while this connection persists.
      if (!host && isPageReady) failCalls('The engine page was unmounted');
      flushMessages();
    },
    receiveMessage,
    reportTermination: () => restartPage('The engine process terminated'),
    getRestartCount: () => restartCount,
    subscribeToRestarts(listener) {
      restartListeners.add(listener);
      return () => restartListeners.delete(listener);
    },
  };
}
