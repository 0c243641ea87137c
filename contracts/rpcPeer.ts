import {
  AbortError,
  deserializeError,
  serializeError,
  type CallOptions,
  type RpcEndpoint,
  type RpcHandler,
  type RpcMessage,
  type RpcMethod,
} from './rpc';

interface PendingCall {
  resolve(result: unknown): void;
  reject(error: Error): void;
  onProgress?: (fraction: number) => void;
}

type UntypedHandler = RpcHandler<unknown, unknown>;

/** Requests, replies, progress and cancellation over any ordered message channel. */
export class RpcPeer implements RpcEndpoint {
  private readonly handlers = new Map<string, UntypedHandler>();
  private readonly pendingCalls = new Map<number, PendingCall>();
  private readonly runningHandlers = new Map<number, AbortController>();
  private forwardTarget: RpcEndpoint | null = null;
  private nextRequestId = 1;

  constructor(private readonly sendMessage: (message: RpcMessage) => void) {}

  /** True while a call awaits the other end, and the other end awaits nothing from this one. */
  get isWaitingForRemote(): boolean {
    return this.pendingCalls.size > 0 && this.runningHandlers.size === 0;
  }

  call<Params, Result>(
    method: RpcMethod<Params, Result>,
    params: Params,
    { signal, onProgress }: CallOptions = {},
  ): Promise<Result> {
    if (signal?.aborted) return Promise.reject(new AbortError());

    const requestId = this.nextRequestId++;
    const cancelCall = () => {
      this.sendMessage({ kind: 'cancel', requestId });
      this.pendingCalls.get(requestId)?.reject(new AbortError());
    };
    return new Promise<Result>((resolve, reject) => {
      this.pendingCalls.set(requestId, { resolve, reject, onProgress });
      signal?.addEventListener('abort', cancelCall);
      this.sendMessage({
        kind: 'request',
        requestId,
        method: method.name,
        params,
      });
    }).finally(() => {
      this.pendingCalls.delete(requestId);
      signal?.removeEventListener('abort', cancelCall);
    });
  }

  notify<Params>(method: RpcMethod<Params, void>, params: Params): void {
    const requestId = this.nextRequestId++;
    this.sendMessage({
      kind: 'request',
      requestId,
      method: method.name,
      params,
    });
  }

  handle<Params, Result>(
    method: RpcMethod<Params, Result>,
    handler: RpcHandler<Params, Result>,
  ): void {
    this.handlers.set(method.name, handler as UntypedHandler);
  }

  /** Passes each request that has no handler here on to target. */
  forwardUnhandledRequests(target: RpcEndpoint): void {
    this.forwardTarget = target;
  }

  receiveMessage(message: RpcMessage): void {
    const { requestId } = message;
    switch (message.kind) {
      case 'request':
        this.answerRequest(requestId, message.method, message.params);
        break;
      case 'cancel':
        this.runningHandlers.get(requestId)?.abort();
        break;
      case 'progress':
        this.pendingCalls.get(requestId)?.onProgress?.(message.fraction);
        break;
      case 'result':
        this.pendingCalls.get(requestId)?.resolve(message.result);
        break;
      case 'error':
        this.pendingCalls
          .get(requestId)
          ?.reject(deserializeError(message.error));
        break;
    }
  }

  /** Rejects every pending call with error, and aborts every running handler without a reply. */
  reset(error: Error): void {
    this.pendingCalls.forEach(call => call.reject(error));
    this.runningHandlers.forEach(controller => controller.abort());
    this.runningHandlers.clear();
  }

  private getHandler(name: string): UntypedHandler {
    const { forwardTarget } = this;
    const handler = this.handlers.get(name);
    if (handler) return handler;
    if (!forwardTarget) throw new Error(`No handler for method ${name}`);
    return (params, context) => forwardTarget.call({ name }, params, context);
  }

  private async answerRequest(
    requestId: number,
    methodName: string,
    params: unknown,
  ): Promise<void> {
    const controller = new AbortController();
    this.runningHandlers.set(requestId, controller);
    // After a reset, a new remote end reuses requestId for an unrelated request.
    const isCurrent = () => this.runningHandlers.get(requestId) === controller;
    const sendReply = (message: RpcMessage) => {
      if (isCurrent()) this.sendMessage(message);
    };

    try {
      const result = await this.getHandler(methodName)(params, {
        signal: controller.signal,
        onProgress: fraction =>
          sendReply({ kind: 'progress', requestId, fraction }),
      });
      sendReply({ kind: 'result', requestId, result });
    } catch (error) {
      sendReply({ kind: 'error', requestId, error: serializeError(error) });
    } finally {
      if (isCurrent()) this.runningHandlers.delete(requestId);
    }
  }
}
