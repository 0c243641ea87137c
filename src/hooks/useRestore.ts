import { useCallback, useEffect, useState } from 'react';
import { getBackupErrorText } from '@/backup/errorText';
import {
  applyRestore,
  prepareRestore,
  type PreparedRestore,
} from '@/backup/restore';
import type { RestorePlan } from '@/backup/restorePlan';
import { releaseUnusedGrants } from '@/importer/fileGrants';
import { toFileReference } from '@/importer/foundFiles';
import type { PickedDocument } from '@/platform/documentPicker';
import { useAppRuntime } from './useAppRuntime';

export type RestoreState =
  | { phase: 'reading' | 'restoring'; fraction: number }
  | { phase: 'preview'; prepared: PreparedRestore }
  | { phase: 'done'; result: RestorePlan }
  | { phase: 'failed'; message: string };

/** Reads the picked backup on mount; `startRestore` applies it. */
export function useRestore(document: PickedDocument): {
  state: RestoreState;
  startRestore(prepared: PreparedRestore): void;
} {
  const runtime = useAppRuntime();
  const [state, setState] = useState<RestoreState>({
    phase: 'reading',
    fraction: 0,
  });

  const reportFailure = useCallback(
    (error: unknown) =>
      setState({ phase: 'failed', message: getBackupErrorText(error, 'read') }),
    [],
  );

  useEffect(() => {
    const { catalog, services, syncClient, reportError } = runtime;
    const dependencies = {
      ...services,
      catalog,
      pullRecords: async () => syncClient?.pullIfEnabled(),
    };
    prepareRestore(dependencies, toFileReference(document), fraction =>
      setState({ phase: 'reading', fraction }),
    )
      .then(prepared => setState({ phase: 'preview', prepared }), reportFailure)
      .then(() => releaseUnusedGrants(dependencies, [document]))
      .catch(reportError);
  }, [runtime, document, reportFailure]);

  function startRestore(prepared: PreparedRestore): void {
    const reportProgress = (fraction: number): void =>
      setState({ phase: 'restoring', fraction });
    reportProgress(0);
    applyRestore(runtime.catalog, prepared, reportProgress).then(
      result => setState({ phase: 'done', result }),
      reportFailure,
    );
  }

  return { state, startRestore };
}
