import { ModelFormatError, type ModelErrorCode } from './analysis';

/** Names a remote method and carries the types of its parameters and result. */
export interface RpcMethod<Params, Result> {
  name: string;
  /** Exists only for the type checker. */
  signature?: (params: Params) => Result;
}

export function defineMethod<Params, Result>(
  name: string,
): RpcMethod<Params, Result> {
  return { name };
}

export interface CallOptions {
  signal?: AbortSignal;
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export type RpcHandler<Params, Result> = (
  params: Params,
  context: Required<CallOptions>,
) => Result | Promise<Result>;

/** One end of a channel; both ends can call and be called. */
export interface RpcEndpoint {
  call<Params, Result>(
    method: RpcMethod<Params, Result>,
    params: Params,
    options?: CallOptions,
  ): Promise<Result>;
  /** Calls method without waiting for its outcome. */
  notify<Params>(method: RpcMethod<Params, void>, params: Params): void;
  /** Registers the handler of method, replacing any earlier one. */
  handle<Params, Result>(
    method: RpcMethod<Params, Result>,
    handler: RpcHandler<Params, Result>,
  ): void;
}

interface SerializedError {
  message: string;
  /** Present for a ModelFormatError. */
  code?: ModelErrorCode;
}

export type RpcMessage = { requestId: number } & (
  | { kind: 'request'; method: string; params: unknown }
  | { kind: 'cancel' }
  | { kind: 'progress'; fraction: number }
  | { kind: 'result'; result: unknown }
  | { kind: 'error'; error: SerializedError }
);

/** The rejection of a call whose signal was aborted. */
export class AbortError extends Error {
  constructor() {
    super('The call was aborted');
    this.name = 'AbortError';
  }
}

export function serializeError(error: unknown): SerializedError {
  if (error instanceof ModelFormatError) {
    return { message: error.message, code: error.code };
  }
  return { message: error instanceof Error ? error.message : String(error) };
}

export function deserializeError({ message, code }: SerializedError): Error {
  return code ? new ModelFormatError(code, message) : new Error(message);
}
