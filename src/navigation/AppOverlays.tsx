import { AutomationListener } from '@/components/automation/AutomationListener';
import { AutomaticBackup } from '@/components/backup/AutomaticBackup';
import { ConvertSheetHost } from '@/components/convert/ConvertSheetHost';
import { ImportSheetHost } from '@/components/import/ImportSheetHost';
import { RescanSheetHost } from '@/components/import/RescanSheetHost';
import { UnfinishedImportDialog } from '@/components/import/UnfinishedImportDialog';
import { LibraryDialogs } from '@/components/libraries/LibraryDialogs';
import { RelinkSheetHost } from '@/components/relink/RelinkSheetHost';

/** App-wide sheets and listeners. They mount once navigation is ready, so they may navigate at once. */
export function AppOverlays() {
  return (
    <>
      <LibraryDialogs />
      <ImportSheetHost />
      <RescanSheetHost />
      <UnfinishedImportDialog />
      <RelinkSheetHost />
      <ConvertSheetHost />
      <AutomationListener />
      <AutomaticBackup />
    </>
  );
}
