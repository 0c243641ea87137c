import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useStore } from 'zustand';
import { releaseUnusedDirectory } from '@/backup/directoryGrants';
import { getBackupErrorText } from '@/backup/errorText';
import { writeExportFile, type ExportFormat } from '@/backup/exportFile';
import type { PickedDocument } from '@/platform/documentPicker';
import { useAppRuntime } from './useAppRuntime';
import type { Mutation } from './useCatalogMutation';

export interface ExportRequest {
  format: ExportFormat;
  /** Null shares the file instead. */
  directory: PickedDocument | null;
}

/** Returns the completed fraction of the running backup, or null when none runs. */
export function useBackupProgress(): number | null {
  return useStore(
    useAppRuntime().backupScheduler.progressStore,
    state => state.fraction,
  );
}

export function useExportCatalog(
  onError: (message: string) => void,
): Mutation<ExportRequest> & { fraction: number } {
  const { catalog, services, reportError } = useAppRuntime();
  const [fraction, setFraction] = useState(0);

  const mutation = useMutation({
    async mutationFn({ format, directory }: ExportRequest) {
      setFraction(0);
      const { privatePath, fileName } = await writeExportFile(
        { ...services, catalog },
        format,
        setFraction,
      );
      if (directory) {
        await services.fileAccess
          .copyIntoDirectory(privatePath, directory.bookmark, fileName)
          .finally(() => services.privateStorage.deletePath(privatePath));
      } else {
        await services.shareSheet.shareFile(privatePath);
      }
    },
    onSettled: (_result, _error, { directory }) =>
      directory &&
      releaseUnusedDirectory(
        { ...services, catalog },
        directory.bookmark,
      ).catch(reportError),
    onError: error => onError(getBackupErrorText(error, 'write')),
  });
  return { ...mutation, fraction };
}
