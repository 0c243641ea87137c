import { Sheet } from '@/components/common';
import { LibraryChoices, type LibraryChoicesProps } from './LibraryChoices';

interface LibraryPickerSheetProps extends LibraryChoicesProps {
  title?: string;
  /** Also called just before `onSelect`. */
  onClose(): void;
}

export function LibraryPickerSheet({
  title = 'Move to library',
  selectedLibraryId,
  onSelect,
  onClose,
}: LibraryPickerSheetProps) {
  return (
    <Sheet title={title} onClose={onClose}>
      <LibraryChoices
        selectedLibraryId={selectedLibraryId}
        onSelect={(libraryId, name) => {
          onClose();
          onSelect(libraryId, name);
        }}
      />
    </Sheet>
  );
}
