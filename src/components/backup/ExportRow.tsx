import FileJson from 'lucide-react-native/icons/file-braces';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FolderDown from 'lucide-react-native/icons/folder-down';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import type { ExportFormat } from '@/backup/exportFile';
import { ActionMenu, readPickResult, ProgressRow } from '@/components/common';
import { useServices } from '@/hooks/useAppRuntime';
import { useExportCatalog } from '@/hooks/useBackup';
import { showToast } from '@/store/toast';

const ROWS = {
  json: {
    icon: FileJson,
    title: 'Export JSON',
    subtitle: 'The whole catalog, ready to restore',
  },
  csv: {
    icon: FileSpreadsheet,
    title: 'Export CSV',
    subtitle: 'A spreadsheet with one row per model',
  },
};

export function ExportRow({ format }: { format: ExportFormat }) {
  const { documentPicker } = useServices();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const exportCatalog = useExportCatalog(message =>
    showToast({ tone: 'error', message }),
  );

  async function saveToDirectory(): Promise<void> {
    const directory = await readPickResult(documentPicker.pickDirectory());
    if (directory) {
      exportCatalog.mutate(
        { format, directory },
        {
          onSuccess: () => showToast({ message: `Saved to ${directory.name}` }),
        },
      );
    }
  }

  return (
    <>
      <ProgressRow
        {...ROWS[format]}
        fraction={exportCatalog.isPending ? exportCatalog.fraction : null}
        isDisabled={exportCatalog.isPending}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <ActionMenu
          title={ROWS[format].title}
          onClose={() => setIsMenuOpen(false)}
          actions={[
            {
              label: 'Save to folder',
              icon: FolderDown,
              onPress: saveToDirectory,
            },
            {
              label: 'Share',
              icon: Share,
              onPress: () => exportCatalog.mutate({ format, directory: null }),
            },
          ]}
        />
      )}
    </>
  );
}
