import { createRejection, nativeModules } from './support/nativeModules';
import { fileTransfer } from '@/platform/device/fileTransfer';

const native = nativeModules.ReactNativeFs;
const PATH = '/app/files/copy.stl';
let controller;
let request;

function emitEvent(eventName, event) {
  native[eventName].mock.calls.forEach(([listener]) => listener(event));
}

/** Aborts the request and returns a promise that never settles, as a stopped job does on iOS. */
function abortAndHang() {
  setTimeout(() => controller.abort());
  return new Promise(() => {});
}

beforeEach(() => {
  controller = new AbortController();
  request = {
    url: 'https://sync.invalid/copy',
    headers: { 'Content-Type': 'image/png' },
    privatePath: 'copy.stl',
    signal: controller.signal,
    onProgress: jest.fn(),
  };
  native.stat.mockResolvedValue({ size: 10 });
  native.exists.mockResolvedValue(true);
  for (const eventName of [
    'onUploadProgress',
    'onDownloadBegin',
    'onDownloadProgress',
  ]) {
    native[eventName].mockReturnValue({ remove() {} });
  }
});

describe('uploadFile', () => {
  it('streams the file as a raw PUT body with its content type', async () => {
    native.uploadFiles.mockResolvedValue({ statusCode: 204 });
    await fileTransfer.uploadFile(request);
    expect(native.uploadFiles.mock.calls[0][0]).toMatchObject({
      method: 'PUT',
      binaryStreamOnly: true,
      files: [{ filepath: PATH, filetype: 'image/png' }],
    });
  });

  it.each([204, 401, 507])('resolves with status %d', async statusCode => {
    native.uploadFiles.mockResolvedValue({ statusCode, body: '' });
    expect(await fileTransfer.uploadFile(request)).toBe(statusCode);
  });

  it('rejects the reply without a status that iOS gives for a transport error', async () => {
    native.uploadFiles.mockResolvedValue({ jobId: 1, body: '' });
    await expect(fileTransfer.uploadFile(request)).rejects.toThrow(
      'received no reply',
    );
  });

  it('rejects with notFound for an absent file', async () => {
    native.stat.mockRejectedValue(createRejection('NSCocoaErrorDomain:260'));
    await expect(fileTransfer.uploadFile(request)).rejects.toMatchObject({
      code: 'notFound',
    });
  });

  it('ignores the progress of another upload', async () => {
    native.uploadFiles.mockImplementation(async ({ jobId }) => {
      await Promise.resolve();
      emitEvent('onUploadProgress', {
        jobId: -1,
        totalBytesSent: 9,
        totalBytesExpectedToSend: 10,
      });
      emitEvent('onUploadProgress', {
        jobId,
        totalBytesSent: 5,
        totalBytesExpectedToSend: 10,
      });
      return { statusCode: 204 };
    });
    await fileTransfer.uploadFile(request);
    expect(request.onProgress.mock.calls).toEqual([[0.5]]);
  });

  it('stops the job on abort', async () => {
    native.uploadFiles.mockImplementation(abortAndHang);
    await expect(fileTransfer.uploadFile(request)).rejects.toThrow('aborted');
    expect(native.stopUpload).toHaveBeenCalled();
  });
});

describe('downloadFile', () => {
  function replyWith(statusCode, bytesWritten) {
    native.downloadFile.mockImplementation(async ({ jobId }) => {
      emitEvent('onDownloadBegin', { jobId, statusCode, contentLength: 10 });
      return { jobId, statusCode, bytesWritten };
    });
  }

  it('keeps the file of a complete reply', async () => {
    replyWith(200, 10);
    expect(await fileTransfer.downloadFile(request)).toBe(200);
    expect(native.unlink).not.toHaveBeenCalled();
  });

  it('resolves with an error status', async () => {
    replyWith(404, 0);
    expect(await fileTransfer.downloadFile(request)).toBe(404);
  });

  it('rejects a reply that is shorter than its length', async () => {
    replyWith(200, 4);
    await expect(fileTransfer.downloadFile(request)).rejects.toThrow(
      'less than contentLength 10',
    );
  });

  it('deletes the partial file on abort', async () => {
    native.downloadFile.mockImplementation(abortAndHang);
    await expect(fileTransfer.downloadFile(request)).rejects.toThrow('aborted');
    expect(native.unlink).toHaveBeenCalledWith(PATH);
  });

  it('reports a full disk as storageFull', async () => {
    native.downloadFile.mockRejectedValue(
      createRejection('RNFS', 'write failed: ENOSPC'),
    );
    await expect(fileTransfer.downloadFile(request)).rejects.toMatchObject({
      code: 'storageFull',
    });
  });
});
