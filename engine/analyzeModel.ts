import { ModelFormatError } from '../contracts/analysis';
import type { ModelFormat } from '../contracts/records';
import type { ModelReader, ReadOptions } from './formats/modelReader';
import { measureModel } from './geometry/measureModel';
import type { ByteSource } from './io/byteSource';
import { checkFileSize, MAX_PREVIEW_TRIANGLE_COUNT } from './limits';
import type { MeasuredModel } from './modelStore';

/** Reads and measures a file within the limits. Every failure is a ModelFormatError. */
export async function analyzeModel(
  source: ByteSource,
  format: ModelFormat,
  readModel: ModelReader,
  options: ReadOptions = { maxKeptCount: MAX_PREVIEW_TRIANGLE_COUNT },
): Promise<MeasuredModel> {
  checkFileSize(source.fileSize, format);
  try {
    const model = await readModel(source, options);
    const { measurements } = model;
    return {
      ...model,
      ...(measurements ? { measurements } : measureModel(model)),
    };
  } catch (error) {
    if (error instanceof ModelFormatError) throw error;
    throw new ModelFormatError('damagedFile', String(error));
  }
}
