import {
  GENERATE_DESCRIPTION,
  HASH_FILE,
  LOAD_MODEL,
  RELEASE_MODEL,
  RENDER_THUMBNAIL,
} from '@contracts/engineMessages';
import { AbortError } from '@contracts/rpc';
import type { FileAccess } from '@/platform/fileAccess';
import type { GeometryAnalyzer } from '@/platform/modelEngine';
import type { Services } from '@/platform/services';
import { createEngineConnection } from './engineConnection';
import { FileServer } from './fileServer';
import { createModelConverter } from './modelConverter';

export type EngineClient = Pick<
  Services,
  | 'engineConnection'
  | 'geometryAnalyzer'
  | 'thumbnailRenderer'
  | 'descriptionGenerator'
  | 'modelConverter'
>;

/** Creates the client of one engine page. Mount that page with `<EngineHost connection>`. */
export function createEngineClient(
  fileAccess: Pick<FileAccess, 'readChunk'>,
): EngineClient {
  const connection = createEngineConnection();
  const fileServer = new FileServer(connection, fileAccess);

  const geometryAnalyzer: GeometryAnalyzer = {
    loadModel: (source, { isFullDetail = false, ...options } = {}) =>
      fileServer.serveFile(source, async file => {
        const modelId = file.fileId;
        const params = { ...file, format: source.format, isFullDetail };
        try {
          const { contentHash, measurements, metadata } = await connection.call(
            LOAD_MODEL,
            params,
            options,
          );
          return { modelId, contentHash, measurements, metadata };
        } catch (error) {
          // The engine may have finished before the cancellation reached it.
          if (error instanceof AbortError) {
            connection.notify(RELEASE_MODEL, { modelId });
          }
          throw error;
        }
      }),
    releaseModel: async modelId =>
      connection.notify(RELEASE_MODEL, { modelId }),
    hashFile: (source, options) =>
      fileServer.serveFile(source, file =>
        connection.call(HASH_FILE, file, options),
      ),
  };

  return {
    engineConnection: connection,
    geometryAnalyzer,
    thumbnailRenderer: {
      renderThumbnail: modelId =>
        connection.call(RENDER_THUMBNAIL, { modelId }),
    },
    modelConverter: createModelConverter(connection),
    descriptionGenerator: {
      generateDescription: (modelId, thumbnail) =>
        connection.call(GENERATE_DESCRIPTION, { modelId, thumbnail }),
    },
  };
}
