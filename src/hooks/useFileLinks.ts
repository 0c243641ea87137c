import { useCallback, useEffect, useRef, useState } from 'react';
import type { Progress, RunOptions } from '@/importer/context';
import { checkItemFile } from '@/importer/fileCheck';
import {
  locateFile,
  type LocateRequest,
  type LocateResult,
} from '@/importer/locateFile';
import { relinkDirectory, type RelinkResult } from '@/importer/relinkDirectory';
import { rescanDirectories, type RescanResult } from '@/importer/rescan';
import type { PickedDocument } from '@/platform/documentPicker';
import { useAppRuntime } from './useAppRuntime';
import { useCatalogMutation, type Mutation } from './useCatalogMutation';

type StoppableMutation<Variables, Result> = Mutation<Variables, Result> & {
  /** Null until the first file is compared. */
  progress: Progress | null;
  stop(): void;
};

/** Checks the item's file on mount, and moves the item to the front of the analysis queue. */
export function useCheckFile(itemId: string): void {
  const {
    importerContext,
    analysisQueue,
    cacheUpdater,
    reportBackgroundError,
  } = useAppRuntime();
  useEffect(() => {
    checkItemFile(importerContext, itemId).then(
      cacheUpdater.flushChanges,
      reportBackgroundError,
    );
    analysisQueue.prioritizeItems([itemId]);
  }, [
    analysisQueue,
    cacheUpdater,
    importerContext,
    itemId,
    reportBackgroundError,
  ]);
}

export function useLocateFile(): Mutation<LocateRequest, LocateResult> {
  const { importerContext } = useAppRuntime();
  return useCatalogMutation((_catalog, request) =>
    locateFile(importerContext, request),
  );
}

function useStoppableMutation<Variables, Result>(
  run: (variables: Variables, options: RunOptions) => Promise<Result>,
): StoppableMutation<Variables, Result> {
  const [progress, setProgress] = useState<Progress | null>(null);
  const controllerRef = useRef<AbortController>(null);
  const mutation = useCatalogMutation((_catalog, variables: Variables) => {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    return run(variables, { signal, onProgress: setProgress }).finally(() =>
      setProgress(null),
    );
  });
  const stop = useCallback(() => controllerRef.current?.abort(), []);
  return { ...mutation, progress, stop };
}

export function useRelinkDirectory(): StoppableMutation<
  PickedDocument,
  RelinkResult
> {
  const { importerContext } = useAppRuntime();
  return useStoppableMutation((directory, options) =>
    relinkDirectory(importerContext, directory, options),
  );
}

export function useRescan(): StoppableMutation<void, RescanResult> {
  const { importerContext } = useAppRuntime();
  return useStoppableMutation((_variables, options) =>
    rescanDirectories(importerContext, options),
  );
}
