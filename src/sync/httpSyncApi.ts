import {
  deviceTokenReplySchema,
  describeValidationError,
  pullReplySchema,
  pushReplySchema,
  type MediaKind,
} from '@contracts/api';
import axios, { type AxiosRequestConfig } from 'axios';
import type { z } from 'zod';
import { FileAccessError } from '@/platform/fileAccess';
import type {
  FileTransfer,
  FileTransferRequest,
} from '@/platform/fileTransfer';
import {
  SyncApiError,
  type MediaTransfer,
  type SyncApi,
  type SyncCall,
  type SyncErrorCode,
} from '@/platform/syncApi';

const TIMEOUT_MS = 15_000;

const CONTENT_TYPES: Record<MediaKind, string> = {
  thumbnail: 'image/png',
  copy: 'application/octet-stream',
};

const ERROR_CODES: Record<number, SyncErrorCode> = {
  400: 'invalidRequest',
  401: 'unauthorized',
  413: 'tooLarge',
  415: 'invalidRequest',
};

function assertSuccess(statusCode: number, url: string | undefined): void {
  if (statusCode < 200 || statusCode >= 300) {
    throw new SyncApiError(
      ERROR_CODES[statusCode] ?? 'unavailable',
      `${url} returned status ${statusCode}`,
    );
  }
}

function parseReply<Reply>(schema: z.ZodType<Reply>, body: unknown): Reply {
  const result = schema.safeParse(body);
  if (!result.success) {
    throw new SyncApiError(
      'unavailable',
      `malformed reply: ${describeValidationError(result.error)}`,
    );
  }
  return result.data;
}

/** Aborts the request after TIMEOUT_MS without a call of restartTimeout, or with callerSignal. */
async function runWithTimeout<Result>(
  callerSignal: AbortSignal | undefined,
  sendRequest: (
    signal: AbortSignal,
    restartTimeout: () => void,
  ) => Promise<Result>,
): Promise<Result> {
  if (callerSignal?.aborted) {
    throw new SyncApiError('unavailable', 'the call was aborted');
  }
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  let timer = setTimeout(abortRequest, TIMEOUT_MS);
  callerSignal?.addEventListener('abort', abortRequest);
  try {
    return await sendRequest(controller.signal, () => {
      clearTimeout(timer);
      timer = setTimeout(abortRequest, TIMEOUT_MS);
    });
  } catch (error) {
    throw error instanceof FileAccessError
      ? error
      : new SyncApiError('unavailable', `no reply: ${String(error)}`);
  } finally {
    clearTimeout(timer);
    callerSignal?.removeEventListener('abort', abortRequest);
  }
}

/** JSON goes through axios; media goes through fileTransfer, which streams it. */
export function createHttpSyncApi(
  serverUrl: string,
  fileTransfer: FileTransfer,
): SyncApi {
  const client = axios.create({ baseURL: serverUrl, validateStatus: null });

  async function requestJson(
    call: SyncCall,
    config: AxiosRequestConfig,
  ): Promise<unknown> {
    const response = await runWithTimeout(call.signal, signal =>
      client.request({
        ...config,
        signal,
        headers: { Authorization: `Bearer ${call.token}` },
      }),
    );
    assertSuccess(response.status, config.url);
    return response.data;
  }

  function transferMedia(
    call: SyncCall,
    { itemId, kind, hash, privatePath, onProgress }: MediaTransfer,
    transferFile: (request: FileTransferRequest) => Promise<number>,
  ): Promise<number> {
    return runWithTimeout(call.signal, (signal, restartTimeout) =>
      transferFile({
        url: client.getUri({
          url: `/media/${itemId}/${kind}`,
          params: { hash },
        }),
        headers: { Authorization: `Bearer ${call.token}` },
        privatePath,
        signal,
        onProgress: fraction => {
          restartTimeout();
          onProgress?.(fraction);
        },
      }),
    );
  }

  return {
    async push(call, records) {
      const config = { method: 'POST', url: '/sync/push', data: { records } };
      return parseReply(pushReplySchema, await requestJson(call, config));
    },
    async pull(call, since) {
      const config = { url: '/sync/pull', params: { since } };
      return parseReply(pullReplySchema, await requestJson(call, config));
    },
    async putMedia(call, transfer) {
      const statusCode = await transferMedia(call, transfer, request =>
        fileTransfer.uploadFile({
          ...request,
          headers: {
            ...request.headers,
            'Content-Type': CONTENT_TYPES[transfer.kind],
          },
        }),
      );
      assertSuccess(statusCode, `/media/${transfer.itemId}/${transfer.kind}`);
    },
    async getMedia(call, transfer) {
      const statusCode = await transferMedia(call, transfer, request =>
        fileTransfer.downloadFile(request),
      );
      if (statusCode === 404) {
        return false;
      }
      assertSuccess(statusCode, `/media/${transfer.itemId}/${transfer.kind}`);
      return true;
    },
    async createDeviceToken(call) {
      const config = { method: 'POST', url: '/device-token', data: {} };
      return parseReply(
        deviceTokenReplySchema,
        await requestJson(call, config),
      );
    },
    async revokeDeviceToken(call) {
      await requestJson(call, { method: 'DELETE', url: '/device-token' });
    },
    async deleteUserData(call) {
      await requestJson(call, { method: 'DELETE', url: '/user-data' });
    },
  };
}
