import { createStore, type StoreApi } from 'zustand/vanilla';
import { splitIntoBatches } from '@/catalog/bulkSql';
import { addItems, type NewFile } from './addItems';
import type { AnalysisQueue } from './analysisQueue';
import type { ImporterContext } from './context';
import { describeError } from './errorMessages';
import { releaseUnusedGrants } from './fileGrants';
import { IDLE_IMPORT_STATE, type ImportState } from './importState';
import {
  planImport,
  type ImportPlan,
  type ImportRequest,
  type ImportSource,
} from './planImport';
import { trackAnalysis } from './trackAnalysis';
import { saveUnfinishedImport } from './unfinishedImport';

export const MAX_RUN_SIZE = 5000;

export interface Importer {
  state: StoreApi<ImportState>;
  /** Resolves when the items are added; analysis continues. A failure is reported in state. */
  startImport(request: ImportRequest): Promise<void>;
  /** Adds the files that the run size limit or a stop left out, keeping the counts and reports. */
  importRest(): Promise<void>;
  /** Keeps the items added so far. They are analyzed when shown, or after the next launch. */
  stopImport(): void;
  /** Returns to `idle`; has no effect while files are being listed or added. */
  resetImport(): void;
}

function getSourceName(source: ImportSource): string | null {
  if (source.kind === 'directory') {
    return source.document.name;
  }
  return source.kind === 'files' && source.documents.length === 1
    ? source.documents[0].name
    : null;
}

function appendFileLists(
  state: ImportState,
  lists: Omit<ImportPlan, 'newFiles'>,
): Partial<ImportState> {
  return {
    skippedFiles: state.skippedFiles.concat(lists.skippedFiles),
    duplicateFiles: state.duplicateFiles.concat(lists.duplicateFiles),
    linkedFiles: state.linkedFiles.concat(lists.linkedFiles),
    linkedCount: state.linkedCount + lists.linkedFiles.length,
    linkProgress: null,
  };
}

export function createImporter(
  context: ImporterContext,
  analysisQueue: AnalysisQueue,
): Importer {
  const { catalog } = context;
  const state = createStore<ImportState>(() => IDLE_IMPORT_STATE);
  let tracker = trackAnalysis(catalog, state, reportFailure);
  let abortController = new AbortController();
  let remainder: ImportRequest | null = null;
  let lastRun: Promise<void> = Promise.resolve();

  analysisQueue.state.subscribe(({ pauseReason }) => {
    const { phase, analyzedCount, addedCount } = state.getState();
    if (
      pauseReason === null &&
      phase === 'stopped' &&
      analyzedCount < addedCount
    ) {
      state.setState({ phase: 'analyzing' });
    }
  });

  function reportFailure(error: unknown): void {
    state.setState({ phase: 'failed', errorMessage: describeError(error) });
  }

  function resetState(fields: Partial<ImportState>): void {
    tracker.stopTracking();
    tracker = trackAnalysis(catalog, state, reportFailure);
    state.setState({ ...IDLE_IMPORT_STATE, ...fields });
  }

  async function addFiles(
    files: NewFile[],
    request: ImportRequest,
    signal: AbortSignal,
  ): Promise<void> {
    const { densityGcm3 } = request;
    const createdAt = new Date(catalog.clock.getNowMs()).toISOString();
    const runFiles = files.slice(0, MAX_RUN_SIZE);
    let remainingCount = files.length;
    state.setState(({ addedCount }) => ({
      phase: 'adding',
      totalCount: addedCount + runFiles.length,
    }));
    analysisQueue.resume();
    try {
      for (const batch of splitIntoBatches(runFiles)) {
        if (signal.aborted) {
          return;
        }
        const nextIndex = files.length - remainingCount + batch.length;
        const itemIds = await catalog.write(async tx => {
          await saveUnfinishedImport(tx, files[nextIndex]);
          return addItems(tx, batch, { createdAt, densityGcm3 });
        });
        tracker.trackItems(itemIds);
        remainingCount -= batch.length;
        state.setState(({ addedCount }) => ({
          addedCount: addedCount + itemIds.length,
        }));
      }
    } finally {
      const { addedCount } = state.getState();
      const newFiles = files.slice(files.length - remainingCount);
      const source: ImportSource = { kind: 'rescan', newFiles };
      remainder = { ...request, source };
      state.setState({ remainingCount, totalCount: addedCount });
    }
  }

  async function importSource(
    request: ImportRequest,
    signal: AbortSignal,
  ): Promise<void> {
    const { source } = request;
    try {
      const { newFiles, ...fileLists } = await planImport(context, request, {
        signal,
        onProgress: linkProgress => state.setState({ linkProgress }),
      });
      state.setState(current => appendFileLists(current, fileLists));
      if (!signal.aborted) {
        await addFiles(newFiles, request, signal);
      }
    } finally {
      // The files that importRest would add keep their grants.
      if (state.getState().remainingCount === 0) {
        const documents = source.kind === 'files' ? source.documents : [];
        await releaseUnusedGrants(context, documents);
      }
    }
  }

  async function runImport(request: ImportRequest): Promise<void> {
    remainder = null;
    abortController = new AbortController();
    const { signal } = abortController;
    state.setState({ phase: 'listing', remainingCount: 0, errorMessage: null });
    try {
      await importSource(request, signal);
      const { addedCount, analyzedCount } = state.getState();
      const phase = analyzedCount < addedCount ? 'analyzing' : 'done';
      state.setState({ phase: signal.aborted ? 'stopped' : phase });
    } catch (error) {
      reportFailure(error);
    }
  }

  function enqueueRun(startRun: () => Promise<void>): Promise<void> {
    lastRun = lastRun.then(startRun);
    return lastRun;
  }

  return {
    state,
    startImport: request =>
      enqueueRun(() => {
        resetState({
          phase: 'listing',
          sourceName: getSourceName(request.source),
          libraryId: request.libraryId,
        });
        return runImport(request);
      }),
    async importRest() {
      const request = remainder;
      remainder = null;
      if (request) {
        await enqueueRun(() => runImport(request));
      }
    },
    stopImport() {
      const { phase } = state.getState();
      abortController.abort();
      if (phase === 'adding' || phase === 'analyzing') {
        analysisQueue.pause();
      }
      if (phase === 'analyzing') {
        state.setState({ phase: 'stopped' });
      }
    },
    resetImport() {
      const { phase } = state.getState();
      if (phase !== 'listing' && phase !== 'adding') {
        resetState({});
      }
    },
  };
}
