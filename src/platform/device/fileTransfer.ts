import {
  downloadFile,
  stat,
  stopDownload,
  stopUpload,
  uploadFiles,
} from '@dr.pogodin/react-native-fs';
import type { FileTransfer, FileTransferRequest } from '../fileTransfer';
import { runFileOperation, toFileAccessError } from './fileErrors';
import { preparePrivatePath, resolvePrivatePath } from './privatePaths';
import { privateStorage } from './privateStorage';

const PROGRESS_INTERVAL_MS = 500;
/** Longer than the caller's stall timeout, so that the caller's signal decides. */
const SOCKET_TIMEOUT_MS = 60_000;

interface TransferJob<Result> {
  jobId: number;
  promise: Promise<Result>;
}

/** Rejects on abort by itself, because a stopped job's promise may never settle. */
function runJob<Result>(
  startJob: () => TransferJob<Result>,
  stopJob: (jobId: number) => void,
  signal: AbortSignal,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    if (signal.aborted) {
      throw new Error('The transfer was aborted before it started');
    }
    const { jobId, promise } = startJob();
    const abortJob = () => {
      stopJob(jobId);
      reject(new Error(`The transfer with jobId ${jobId} was aborted`));
    };
    signal.addEventListener('abort', abortJob);
    promise
      .then(resolve, reject)
      .finally(() => signal.removeEventListener('abort', abortJob));
  });
}

function startUpload(request: FileTransferRequest): TransferJob<number> {
  const job = uploadFiles({
    toUrl: request.url,
    method: 'PUT',
    headers: request.headers,
    binaryStreamOnly: true,
    files: [
      {
        filename: 'body',
        filepath: resolvePrivatePath(request.privatePath),
        // On iOS, filetype replaces the Content-Type header.
        filetype: Object.entries(request.headers).find(
          ([name]) => name.toLowerCase() === 'content-type',
        )?.[1],
      },
    ],
    // The library calls this for the progress of every upload.
    progress: ({ jobId, totalBytesSent, totalBytesExpectedToSend }) => {
      if (jobId === job.jobId && totalBytesExpectedToSend > 0) {
        request.onProgress(totalBytesSent / totalBytesExpectedToSend);
      }
    },
  });
  const promise = job.promise.then(
    result => result.statusCode,
    // The library rejects a reply of 400 or above, and attaches it as `result`.
    (error: { result?: { statusCode: number } }) =>
      error.result?.statusCode ?? Promise.reject(error),
  );
  return { jobId: job.jobId, promise };
}

async function downloadToPath(
  request: FileTransferRequest,
  path: string,
): Promise<number> {
  let expectedByteCount = 0;
  const startDownload = () =>
    downloadFile({
      fromUrl: request.url,
      toFile: path,
      headers: request.headers,
      cacheable: false,
      connectionTimeout: SOCKET_TIMEOUT_MS,
      readTimeout: SOCKET_TIMEOUT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      // contentLength is -1 when the reply does not state it.
      begin: ({ contentLength }) => {
        expectedByteCount = contentLength;
      },
      progress: ({ bytesWritten, contentLength }) =>
        request.onProgress(
          contentLength > 0 ? bytesWritten / contentLength : 0,
        ),
    });
  const { statusCode, bytesWritten } = await runJob(
    startDownload,
    stopDownload,
    request.signal,
  );
  if (statusCode === 200 && bytesWritten < expectedByteCount) {
    throw new Error(
      `bytesWritten ${bytesWritten} is less than contentLength ${expectedByteCount}`,
    );
  }
  return statusCode;
}

export const fileTransfer: FileTransfer = {
  async uploadFile(request) {
    await runFileOperation(() => stat(resolvePrivatePath(request.privatePath)));
    const statusCode = await runJob(
      () => startUpload(request),
      stopUpload,
      request.signal,
    );
    // On iOS, a transport error resolves without a status code.
    if (!statusCode) {
      throw new Error(`The upload to ${request.url} received no reply`);
    }
    return statusCode;
  },

  async downloadFile(request) {
    const path = await runFileOperation(() =>
      preparePrivatePath(request.privatePath),
    );
    let statusCode: number | null = null;
    try {
      statusCode = await downloadToPath(request, path);
      return statusCode;
    } catch (error) {
      const fileError = toFileAccessError(error);
      throw fileError.code === 'storageFull' ? fileError : error;
    } finally {
      if (statusCode !== 200) {
        await privateStorage.deletePath(request.privatePath);
      }
    }
  },
};
