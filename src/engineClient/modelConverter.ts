import { CONVERT_MODEL, WRITE_CHUNK } from '@contracts/conversionMessages';
import type { RpcEndpoint } from '@contracts/rpc';
import type { ModelConverter } from '@/platform/modelEngine';

interface Output {
  writeChunk(base64: string): Promise<void>;
  /** The most recent write. The engine waits for each before it sends the next. */
  lastWrite: Promise<void>;
}

export function createModelConverter(connection: RpcEndpoint): ModelConverter {
  const outputsByModelId = new Map<string, Output>();

  connection.handle(WRITE_CHUNK, ({ modelId, base64 }) => {
    const output = outputsByModelId.get(modelId);
    if (!output) throw new Error(`modelId ${modelId} is not being converted`);
    output.lastWrite = output.writeChunk(base64);
    return output.lastWrite;
  });

  return {
    async convertModel(modelId, format, writeChunk, options) {
      const output: Output = { writeChunk, lastWrite: Promise.resolve() };
      outputsByModelId.set(modelId, output);
      try {
        return await connection.call(
          CONVERT_MODEL,
          { modelId, format },
          options,
        );
      } finally {
        outputsByModelId.delete(modelId);
        // Rethrows a write's own error, whose type does not survive the bridge.
        await output.lastWrite;
      }
    },
  };
}
