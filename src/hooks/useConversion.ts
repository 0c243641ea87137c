import { useEffect, useRef, useState } from 'react';
import type { ConversionFormat } from '@contracts/analysis';
import type { CatalogItem } from '@/catalog/types';
import { describeConversionError } from '@/conversion/conversionRules';
import { convertFile, type ConvertedFile } from '@/conversion/convertFile';
import { checkItemFile } from '@/importer/fileCheck';
import type { PickedDocument } from '@/platform/documentPicker';
import { useAppRuntime, useServices } from './useAppRuntime';
import { useCatalogMutation, type Mutation } from './useCatalogMutation';

export type ConversionState =
  | { phase: 'idle'; errorMessage?: string }
  | { phase: 'converting'; fraction: number }
  | { phase: 'done'; file: ConvertedFile };

interface Conversion {
  state: ConversionState;
  startConversion(format: ConversionFormat): Promise<void>;
  cancelConversion(): void;
}

export interface SavedFile {
  directoryName: string;
  document: PickedDocument;
}

/** Unmounting cancels a running conversion. */
export function useConversion(item: CatalogItem): Conversion {
  const { services, importerContext } = useAppRuntime();
  const [state, setState] = useState<ConversionState>({ phase: 'idle' });
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function startConversion(format: ConversionFormat): Promise<void> {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const updateState = (nextState: ConversionState) => {
      if (!signal.aborted) setState(nextState);
    };
    updateState({ phase: 'converting', fraction: 0 });
    try {
      // A file that disappeared since the last check gets its missing status here.
      await checkItemFile(importerContext, item.id);
      const file = await convertFile(services, item, format, {
        signal,
        onProgress: fraction => updateState({ phase: 'converting', fraction }),
      });
      updateState({ phase: 'done', file });
    } catch (error) {
      updateState({
        phase: 'idle',
        errorMessage: describeConversionError(error, format),
      });
    }
  }

  function cancelConversion(): void {
    controllerRef.current?.abort();
    setState({ phase: 'idle' });
  }

  return { state, startConversion, cancelConversion };
}

/** Writes a new file into the directory; a name that exists there gets a number. */
export function useSaveConvertedFile(
  file: ConvertedFile,
): Mutation<PickedDocument, SavedFile> {
  const { fileAccess } = useServices();
  return useCatalogMutation(
    async (_catalog, { bookmark, name }: PickedDocument) => {
      const { relativePath } = await fileAccess.copyIntoDirectory(
        file.privatePath,
        bookmark,
        file.fileName,
      );
      return {
        directoryName: name,
        document: { bookmark, relativePath, name: relativePath },
      };
    },
  );
}

export function useShareConvertedFile(): Mutation<ConvertedFile> {
  const { shareSheet } = useServices();
  return useCatalogMutation((_catalog, file: ConvertedFile) =>
    shareSheet.shareFile(file.privatePath),
  );
}
