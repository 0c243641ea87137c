import { ModelFormatError } from '../contracts/analysis';
import type { EnginePageMessage } from '../contracts/engineMessages';
import type { RpcEndpoint } from '../contracts/rpc';
import { RpcPeer } from '../contracts/rpcPeer';
import { PAGE_READERS } from './formats/pageReaders';
import { PING_WORKER, READ_MODEL_IN_PAGE } from './internalMessages';
import { createMemorySource } from './io/byteSource';
import { MAX_TRIANGLE_COUNT } from './limits';

/** The bundle of worker.ts, defined by the build. */
declare const WORKER_SOURCE: string;

declare global {
  interface Window {
    ReactNativeWebView: { postMessage(message: string): void };
  }
}

function postToApp(message: EnginePageMessage): void {
  window.ReactNativeWebView.postMessage(JSON.stringify(message));
}

export function startWorker(onError: (reason: string) => void): RpcPeer {
  const script = new Blob([WORKER_SOURCE], { type: 'text/javascript' });
  const thread = new Worker(URL.createObjectURL(script));
  const worker = new RpcPeer(message => thread.postMessage(message));
  thread.addEventListener('message', event =>
    worker.receiveMessage(event.data),
  );
  thread.addEventListener('error', event =>
    onError(`The worker failed: ${event.message}`),
  );

  worker.handle(READ_MODEL_IN_PAGE, ({ format, bytes }) => {
    const readModel = PAGE_READERS[format];
    if (!readModel) {
      throw new ModelFormatError(
        'unsupportedVariant',
        `No reader for format ${format}`,
      );
    }
    return readModel(createMemorySource(bytes), {
      maxKeptCount: MAX_TRIANGLE_COUNT,
    });
  });
  return worker;
}

/** Connects the app and the worker through this page, which forwards what it does not handle. */
export function connectPage(): { app: RpcEndpoint; worker: RpcEndpoint } {
  const app = new RpcPeer(postToApp);
  const worker = startWorker(reason => postToApp({ kind: 'crashed', reason }));
  app.forwardUnhandledRequests(worker);
  worker.forwardUnhandledRequests(app);

  // iOS dispatches on window and Android on document; a capturing listener receives both.
  window.addEventListener(
    'message',
    event => app.receiveMessage(JSON.parse(event.data)),
    { capture: true },
  );
  worker.call(PING_WORKER, null).then(() => postToApp({ kind: 'ready' }));
  return { app, worker };
}
