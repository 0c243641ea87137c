import { ModelFormatError } from '@contracts/analysis';
import type { Item } from '@contracts/records';
import type { Transaction } from '@/catalog/catalog';
import { loadItems } from '@/catalog/catalogItems';
import { CatalogError } from '@/catalog/errors';
import {
  createObservation,
  updateItemFiles,
  type FilePatch,
} from '@/catalog/itemFiles';
import { commitWithThumbnail } from '@/catalog/thumbnails';
import type { CatalogItem, ItemErrorCode } from '@/catalog/types';
import { needsDescription } from '@/catalog/unanalyzedItems';
import { saveAnalysis } from '@/catalog/writeRecords';
import { FileAccessError, type FileInfo } from '@/platform/fileAccess';
import type { ModelSource } from '@/platform/modelEngine';
import {
  getChangedFields,
  shouldDescribe,
  type AnalysisResult,
} from './analysisResults';
import type { ImporterContext } from './context';
import { isStorageFullError } from './errorMessages';
import { checkFiles, hasSameReference } from './fileCheck';
import { getDownloadedInfo } from './foundFiles';

/** Attempts are counted before they start, so a file that crashes the app is not retried forever. */
export const MAX_ATTEMPT_COUNT = 3;

interface Outcome {
  fields: Partial<Item>;
  filePatch: Omit<FilePatch, 'itemId'>;
}

interface AnalyzedFile {
  info: FileInfo;
  /** Null when the stored result is current. */
  result: AnalysisResult | null;
}

/** Returns null when the item no longer needs analysis. */
function beginAttempt(
  { catalog }: ImporterContext,
  itemId: string,
): Promise<CatalogItem | null> {
  return catalog.write(async tx => {
    const [item] = await loadItems(tx.db, [itemId]);
    if (!item?.isAnalysisPending) {
      return null;
    }
    const attemptCount = item.file.attemptCount + 1;
    await updateItemFiles(tx, [{ itemId, attemptCount }]);
    return item;
  });
}

/** Applies an outcome to the item as it is now, since the user may have edited it meanwhile. */
async function saveOutcome(
  tx: Transaction,
  startedItem: CatalogItem,
  createOutcome: (item: CatalogItem) => Outcome,
): Promise<void> {
  const [item] = await loadItems(tx.db, [startedItem.id]);
  if (!item || !hasSameReference(item.file, startedItem.file)) {
    await updateItemFiles(tx, [{ itemId: startedItem.id, attemptCount: 0 }]);
    return;
  }
  const { fields, filePatch } = createOutcome(item);
  const record = { ...item, ...fields };
  if (Object.keys(fields).length > 0) {
    await saveAnalysis(tx, [record]);
  }
  // The item stays queued when the user asked for a description during this attempt.
  const isQueued = !filePatch.errorCode && needsDescription(record);
  await updateItemFiles(tx, [
    {
      errorCode: null,
      ...filePatch,
      itemId: item.id,
      isQueued,
      attemptCount: 0,
    },
  ]);
}

function saveFailure(
  { catalog }: ImporterContext,
  item: CatalogItem,
  errorCode: ItemErrorCode,
): Promise<void> {
  return catalog.write(tx =>
    saveOutcome(tx, item, ({ descriptionState, description }) => ({
      fields:
        descriptionState === 'pending'
          ? { descriptionState: description ? 'done' : 'none' }
          : {},
      filePatch: { errorCode },
    })),
  );
}

async function runEngine(
  context: ImporterContext,
  item: CatalogItem,
  source: ModelSource,
): Promise<AnalysisResult> {
  const { geometryAnalyzer, thumbnailRenderer, descriptionGenerator } = context;
  const analysis = await geometryAnalyzer.loadModel(source);
  const { modelId } = analysis;
  try {
    // A model that can be measured but not drawn ends up readable, without a thumbnail.
    const isLastAttempt = item.file.attemptCount === MAX_ATTEMPT_COUNT - 1;
    const thumbnail = await thumbnailRenderer
      .renderThumbnail(modelId)
      .catch(error => (isLastAttempt ? null : Promise.reject(error)));
    // A failed description must not cost the measurements; the item shows the state `failed`.
    const description = shouldDescribe(item, analysis.contentHash)
      ? await descriptionGenerator
          .generateDescription(modelId, thumbnail)
          .catch(() => null)
      : undefined;
    return { analysis, thumbnail, description };
  } finally {
    await geometryAnalyzer.releaseModel(modelId);
  }
}

async function isAnalysisCurrent(
  { geometryAnalyzer }: ImporterContext,
  item: CatalogItem,
  source: ModelSource,
): Promise<boolean> {
  const isComplete =
    item.contentHash !== null &&
    item.file.thumbnailPath !== null &&
    !needsDescription(item);
  return (
    isComplete && (await geometryAnalyzer.hashFile(source)) === item.contentHash
  );
}

/** Returns null when the file is absent. */
async function analyzeFile(
  context: ImporterContext,
  item: CatalogItem,
): Promise<AnalyzedFile | null> {
  const { reference } = item.file;
  const info =
    reference && (await getDownloadedInfo(context.fileAccess, reference));
  if (!reference || !info) {
    return null;
  }
  const source = { reference, format: item.format, fileSize: info.fileSize };
  const result = (await isAnalysisCurrent(context, item, source))
    ? null
    : await runEngine(context, item, source);
  return { info, result };
}

async function saveAnalyzedFile(
  context: ImporterContext,
  item: CatalogItem,
  { info, result }: AnalyzedFile,
): Promise<void> {
  const { catalog, privateStorage } = context;
  const saveResult = (tx: Transaction) =>
    saveOutcome(tx, item, currentItem => ({
      fields: result ? getChangedFields(currentItem, info, result) : {},
      filePatch: createObservation(item.id, info),
    }));
  try {
    await (result?.thumbnail
      ? commitWithThumbnail(
          catalog,
          privateStorage,
          item.id,
          result.thumbnail,
          saveResult,
        )
      : catalog.write(saveResult));
  } catch (error) {
    if (!(error instanceof CatalogError)) {
      throw error;
    }
    // The measurements failed validation, e.g. because a coordinate is not finite.
    await saveFailure(context, item, 'damagedFile');
  }
}

function getErrorCode(error: unknown): ItemErrorCode {
  if (error instanceof ModelFormatError) {
    return error.code;
  }
  return error instanceof FileAccessError ? 'readFailed' : 'engineCrashed';
}

/**
 * Makes one attempt at a queued item. Afterwards the item is analyzed, unreadable or missing, or
 * is still queued for another attempt. Rejects when storage is full or the result cannot be saved;
 * neither is the file's fault, so that attempt does not count.
 */
export async function analyzeItem(
  context: ImporterContext,
  itemId: string,
): Promise<void> {
  const item = await beginAttempt(context, itemId);
  if (!item) {
    return;
  }
  const { attemptCount } = item.file;
  if (attemptCount >= MAX_ATTEMPT_COUNT) {
    return saveFailure(context, item, 'engineCrashed');
  }
  const cancelAttempt = () =>
    context.catalog.write(tx =>
      updateItemFiles(tx, [{ itemId, attemptCount }]),
    );

  let isSaving = false;
  try {
    const analyzedFile = await analyzeFile(context, item);
    if (!analyzedFile) {
      await checkFiles(context, [item.file]);
      return await cancelAttempt();
    }
    isSaving = true;
    await saveAnalyzedFile(context, item, analyzedFile);
  } catch (error) {
    if (isSaving || isStorageFullError(error)) {
      await cancelAttempt();
      throw error;
    }
    const errorCode = getErrorCode(error);
    if (errorCode !== 'engineCrashed') {
      await saveFailure(context, item, errorCode);
    }
  }
}
