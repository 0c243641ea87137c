import FileSearch from 'lucide-react-native/icons/file-search';
import FolderDown from 'lucide-react-native/icons/folder-down';
import { AppText, ListRow, RowGroup, Sheet } from '@/components/common';

interface TemporaryAccessSheetProps {
  onPickFile(): void;
  onSaveCopy(): void;
  onClose(): void;
}

export function TemporaryAccessSheet({
  onPickFile,
  onSaveCopy,
  onClose,
}: TemporaryAccessSheetProps) {
  return (
    <Sheet title="Where is this file kept?" onClose={onClose}>
      <AppText color="secondaryText">
        The other app shared it for this preview only. Your catalog needs a file
        that it can open again later.
      </AppText>
      <RowGroup>
        <ListRow
          icon={FileSearch}
          title="Choose the file"
          subtitle="It’s on this device or a cloud drive"
          onPress={onPickFile}
        />
        <ListRow
          icon={FolderDown}
          title="Save a copy"
          subtitle="It came from a message or a website"
          onPress={onSaveCopy}
        />
      </RowGroup>
    </Sheet>
  );
}
