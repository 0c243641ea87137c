import { useEffect, useState } from 'react';
import { ConfirmationDialog } from '@/components/common';
import { useAppRuntime } from '@/hooks/useAppRuntime';
import {
  clearUnfinishedImport,
  hasUnfinishedImport,
} from '@/importer/unfinishedImport';
import { useRescanFlow } from './useRescanFlow';

/** Offers, once at launch, the files that the last import did not reach. */
export function UnfinishedImportDialog() {
  const { catalog, reportBackgroundError } = useAppRuntime();
  const { startRescan } = useRescanFlow();
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    hasUnfinishedImport(catalog).then(setIsOpen, reportBackgroundError);
  }, [catalog, reportBackgroundError]);

  function closeDialog() {
    setIsOpen(false);
    clearUnfinishedImport(catalog).catch(reportBackgroundError);
  }

  if (!isOpen) {
    return null;
  }
  return (
    <ConfirmationDialog
      title="Finish your last import?"
      message="Some files in the folder aren’t in your catalog yet."
      actions={[{ label: 'Find the rest', onPress: startRescan }]}
      cancelLabel="Not now"
      onClose={closeDialog}
    />
  );
}
