import { v4 as createUuid } from 'uuid';
import type { ConversionFormat } from '@contracts/analysis';
import type { ConversionResult } from '@contracts/conversionMessages';
import type { CatalogItem } from '@/catalog/types';
import { getDownloadedInfo } from '@/importer/foundFiles';
import { FileAccessError } from '@/platform/fileAccess';
import type { JobOptions } from '@/platform/modelEngine';
import type { Services } from '@/platform/services';
import { getOutputFileName } from './conversionRules';

export interface ConvertedFile extends ConversionResult {
  fileName: string;
  /** In the cache, which is purged at the next launch. */
  privatePath: string;
}

export type ConversionServices = Pick<
  Services,
  'fileAccess' | 'privateStorage' | 'geometryAnalyzer' | 'modelConverter'
>;

/** The share of the progress bar for reading the source; the rest is for writing. */
const READ_PROGRESS_SHARE = 0.4;

/** Writes the item's full mesh into a new private file. A failure or a cancellation leaves no file. */
export async function convertFile(
  {
    fileAccess,
    privateStorage,
    geometryAnalyzer,
    modelConverter,
  }: ConversionServices,
  item: CatalogItem,
  format: ConversionFormat,
  { signal, onProgress }: JobOptions = {},
): Promise<ConvertedFile> {
  const { reference } = item.file;
  const info = reference && (await getDownloadedInfo(fileAccess, reference));
  if (!reference || !info)
    throw new FileAccessError(
      'notFound',
      `The file of item ${item.id} is absent`,
    );

  const { modelId } = await geometryAnalyzer.loadModel(
    { reference, format: item.format, fileSize: info.fileSize },
    {
      signal,
      isFullDetail: true,
      onProgress: fraction => onProgress?.(fraction * READ_PROGRESS_SHARE),
    },
  );
  const fileName = getOutputFileName(item, format);
  const privatePath = `cache/conversions/${createUuid()}/${fileName}`;
  try {
    const result = await modelConverter.convertModel(
      modelId,
      format,
      base64 => privateStorage.appendFile(privatePath, base64, 'base64'),
      {
        signal,
        onProgress: fraction =>
          onProgress?.(
            READ_PROGRESS_SHARE + fraction * (1 - READ_PROGRESS_SHARE),
          ),
      },
    );
    return { ...result, fileName, privatePath };
  } catch (error) {
    await privateStorage.deletePath(privatePath);
    throw error;
  } finally {
    await geometryAnalyzer.releaseModel(modelId);
  }
}
