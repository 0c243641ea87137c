import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { ActivityIndicator } from 'react-native';
import { getFileName } from '@/catalog/paths';
import type { CatalogItem } from '@/catalog/types';
import {
  AppText,
  ListRow,
  readPickResult,
  RowGroup,
  Sheet,
} from '@/components/common';
import { UploadCopySection } from '@/components/sync/UploadCopySection';
import { useServices } from '@/hooks/useAppRuntime';
import { useCopyToDirectory } from '@/hooks/useFileCopies';
import type { PickedDocument } from '@/platform/documentPicker';
import { updateSettings, useSettings } from '@/store/settings';
import { showToast } from '@/store/toast';
import { usePalette } from '@/theme';
import { ItemSummaryRow } from './ItemSummaryRow';

interface CloudCopySheetProps {
  item: CatalogItem;
  onClose(): void;
}

export function CloudCopySheet({ item, onClose }: CloudCopySheetProps) {
  const palette = usePalette();
  const { documentPicker } = useServices();
  const lastDirectory = useSettings(settings => settings.cloudCopyDirectory);
  const copyToDirectory = useCopyToDirectory();
  const { isPending } = copyToDirectory;

  function copyFile(directory: PickedDocument) {
    copyToDirectory.mutate(
      { item, directoryBookmark: directory.bookmark },
      {
        onSuccess(copyPath) {
          updateSettings({ cloudCopyDirectory: directory });
          onClose();
          showToast({
            message: `Copied to “${directory.name}” as ${getFileName(copyPath)}`,
          });
        },
      },
    );
  }

  async function pickDirectory() {
    const directory = await readPickResult(documentPicker.pickDirectory());
    if (directory) {
      copyFile(directory);
    }
  }

  return (
    <Sheet
      title="Copy to cloud folder"
      titleAccessory={
        isPending && (
          <ActivityIndicator
            accessibilityLabel="Copying"
            color={palette.accent}
          />
        )
      }
      onClose={onClose}
    >
      <RowGroup>
        <ItemSummaryRow item={item} />
      </RowGroup>
      <RowGroup>
        {lastDirectory && (
          <ListRow
            icon={CloudUpload}
            title={`Copy to “${lastDirectory.name}”`}
            subtitle="The folder you used last"
            isDisabled={isPending}
            onPress={() => copyFile(lastDirectory)}
          />
        )}
        <ListRow
          icon={FolderOpen}
          title="Choose folder"
          isDisabled={isPending}
          onPress={pickDirectory}
        />
      </RowGroup>
      <AppText variant="caption" color="secondaryText">
        This makes a new file. The original stays where it is, and nothing in
        the folder is replaced.
      </AppText>
      <UploadCopySection item={item} />
    </Sheet>
  );
}
