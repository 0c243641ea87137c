import {
  ModelFormatError,
  type ConversionFormat,
} from '../../contracts/analysis';
import { CONVERT_MODEL, WRITE_CHUNK } from '../../contracts/conversionMessages';
import type { RpcEndpoint } from '../../contracts/rpc';
import { encodeBase64 } from '../io/base64';
import { getInstancedTriangleCount } from '../model';
import type { ModelStore } from '../modelStore';
import type { ModelWriter } from './modelWriter';
import { writeStl } from './writeStl';
import { writeUsdz } from './writeUsdz';

const WRITERS: Record<ConversionFormat, ModelWriter> = {
  stl: writeStl,
  usdz: writeUsdz,
};

/** Lets the worker receive a cancellation. */
function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve));
}

export function registerConversionHandlers(
  page: RpcEndpoint,
  models: ModelStore,
): void {
  page.handle(
    CONVERT_MODEL,
    async ({ modelId, format }, { signal, onProgress }) => {
      const model = models.getModel(modelId);
      const triangleCount = getInstancedTriangleCount(model);
      if (triangleCount === 0)
        throw new ModelFormatError('noGeometry', 'triangleCount is 0');
      if (triangleCount !== model.measurements.triangleCount) {
        throw new Error(
          `modelId ${modelId} holds a reduced mesh; load it with isFullDetail`,
        );
      }

      let fileSize = 0;
      for await (const { fraction, bytes } of WRITERS[format](model)) {
        if (bytes) {
          await page.call(
            WRITE_CHUNK,
            { modelId, base64: encodeBase64(bytes) },
            { signal },
          );
          fileSize += bytes.length;
        } else {
          await yieldToEventLoop();
        }
        signal.throwIfAborted();
        onProgress(fraction);
      }
      return { fileSize, hasNegativeParts: model.hasNegativeParts };
    },
  );
}
