import { AppText, Sheet } from '@/components/common';
import { useImporter, useImportState } from '@/hooks/useImport';
import { closeImportSheet, useImportSheetStore } from '@/store/importSheet';
import { ImportRun } from './ImportRun';
import { ImportSetup } from './ImportSetup';
import {
  formatProgress,
  getRunProgress,
  getRunTitle,
  isRunning,
} from './importStatus';

export function ImportSheetHost() {
  const view = useImportSheetStore(store => store.view);
  const state = useImportState();
  const importer = useImporter();
  const progress = getRunProgress(state);

  function closeRun() {
    closeImportSheet();
    if (!isRunning(state)) {
      importer.resetImport();
    }
  }

  if (!view) {
    return null;
  }
  if (view.kind === 'setup') {
    return (
      <Sheet title="Import" onClose={closeImportSheet}>
        <ImportSetup {...view.options} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={getRunTitle(state)}
      titleAccessory={
        progress && (
          <AppText color="secondaryText" isTabular>
            {formatProgress(progress)}
          </AppText>
        )
      }
      onClose={closeRun}
    >
      <ImportRun state={state} onClose={closeRun} />
    </Sheet>
  );
}
