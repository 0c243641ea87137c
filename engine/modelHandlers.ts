import {
  HASH_FILE,
  LOAD_MODEL,
  MEASURE_FILE,
  READ_CHUNK,
  RELEASE_MODEL,
  type ServedFile,
} from '../contracts/engineMessages';
import type { ModelFormat } from '../contracts/records';
import type { CallOptions, RpcEndpoint } from '../contracts/rpc';
import { analyzeModel } from './analyzeModel';
import type { ModelReader } from './formats/modelReader';
import { WORKER_READERS } from './formats/workerReaders';
import { decimateModel } from './geometry/decimateModel';
import { GET_PREVIEW_MODEL, READ_MODEL_IN_PAGE } from './internalMessages';
import { decodeBase64 } from './io/base64';
import { createMemorySource, readBytes } from './io/byteSource';
import { ChunkedFile } from './io/chunkedFile';
import {
  checkFileSize,
  MAX_PREVIEW_TRIANGLE_COUNT,
  MAX_TRIANGLE_COUNT,
} from './limits';
import type { ModelStore } from './modelStore';

function openFile(
  page: RpcEndpoint,
  { fileId, fileSize }: ServedFile,
  options: CallOptions,
): ChunkedFile {
  const { signal } = options;
  const fetchRange = (offset: number, byteCount: number) =>
    page
      .call(READ_CHUNK, { fileId, offset, byteCount }, { signal })
      .then(decodeBase64);
  return new ChunkedFile(fileSize, fetchRange, options);
}

function getReader(page: RpcEndpoint, format: ModelFormat): ModelReader {
  const readInPage: ModelReader = async source =>
    page.call(READ_MODEL_IN_PAGE, { format, bytes: await readBytes(source) });
  return WORKER_READERS[format] ?? readInPage;
}

export function registerModelHandlers(
  page: RpcEndpoint,
  models: ModelStore,
): void {
  page.handle(LOAD_MODEL, async (params, context) => {
    const { fileId, format, isFullDetail } = params;
    const file = openFile(page, params, context);
    const model = await analyzeModel(file, format, getReader(page, format), {
      maxKeptCount: isFullDetail
        ? MAX_TRIANGLE_COUNT
        : MAX_PREVIEW_TRIANGLE_COUNT,
    });
    const contentHash = await file.computeHash();
    context.signal.throwIfAborted();
    models.addModel(fileId, model);
    const { measurements, metadata } = model;
    return { contentHash, measurements, metadata };
  });

  page.handle(MEASURE_FILE, async (params, context) => {
    const { fileSize, format, runCount = 1, isMeshKept = false } = params;
    const maxKeptCount = isMeshKept ? MAX_PREVIEW_TRIANGLE_COUNT : 0;
    checkFileSize(fileSize, format);
    const source = createMemorySource(
      await readBytes(openFile(page, params, context)),
    );
    const runs = [];
    while (runs.length < runCount) {
      const startMs = performance.now();
      const { measurements } = await analyzeModel(
        source,
        format,
        getReader(page, format),
        { maxKeptCount },
      );
      runs.push({ measurements, durationMs: performance.now() - startMs });
    }
    runs.sort((first, second) => first.durationMs - second.durationMs);
    return runs[Math.floor(runCount / 2)];
  });

  page.handle(HASH_FILE, (file, context) =>
    openFile(page, file, context).computeHash(),
  );

  page.handle(RELEASE_MODEL, ({ modelId }) => models.deleteModel(modelId));

  page.handle(GET_PREVIEW_MODEL, ({ modelId, maxTriangleCount }) =>
    decimateModel(models.getModel(modelId), maxTriangleCount),
  );
}
