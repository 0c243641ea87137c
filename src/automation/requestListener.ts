import { describeKnownError } from '@/importer/errorMessages';
import type { IncomingRequests } from '@/platform/automation';
import { InvalidRequestError } from './actions';
import {
  runRequest,
  type RequestContext,
  type RequestResult,
} from './runRequest';

export interface RequestHandlers {
  onResult(result: RequestResult): void;
  /** Receives a sentence for the user. */
  onError(message: string): void;
}

/** Runs the waiting requests and all later ones, one at a time. Returns the unsubscribe function. */
export function listenForRequests(
  incomingRequests: IncomingRequests,
  context: RequestContext,
  { onResult, onError }: RequestHandlers,
): () => void {
  function reportError(error: unknown): void {
    const message =
      error instanceof InvalidRequestError
        ? error.message
        : describeKnownError(error);
    if (message) {
      onError(message);
    } else {
      console.warn('runRequest failed', error);
      onError('The shortcut or link didn’t work. Try it again.');
    }
  }

  function reportResult(result: RequestResult): void {
    onResult(result);
    if (result.failureMessage) {
      onError(result.failureMessage);
    }
  }

  async function drainQueue(): Promise<void> {
    for (const request of await incomingRequests.dequeueRequests()) {
      await runRequest(request, context)
        .then(result => result && reportResult(result))
        .catch(reportError);
    }
  }

  let lastDrain = Promise.resolve();
  function scheduleDrain(): void {
    lastDrain = lastDrain.then(drainQueue).catch(reportError);
  }

  const unsubscribe = incomingRequests.subscribe(scheduleDrain);
  scheduleDrain();
  return unsubscribe;
}
