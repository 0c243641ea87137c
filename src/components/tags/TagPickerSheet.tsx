import { ActionButton, Sheet } from '@/components/common';
import { TagPicker, type TagPickerProps } from './TagPicker';

interface TagPickerSheetProps extends TagPickerProps {
  title?: string;
  onClose(): void;
}

export function TagPickerSheet({
  title = 'Tags',
  onClose,
  ...pickerProps
}: TagPickerSheetProps) {
  return (
    <Sheet
      title={title}
      titleAccessory={
        <ActionButton variant="plain" label="Done" onPress={onClose} />
      }
      onClose={onClose}
    >
      <TagPicker {...pickerProps} />
    </Sheet>
  );
}
