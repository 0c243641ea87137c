import { StyleSheet } from 'react-native';
import { ActionButton, Sheet } from '@/components/common';
import { SPACE } from '@/theme';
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
        <ActionButton
          variant="plain"
          label="Done"
          style={styles.done}
          onPress={onClose}
        />
      }
      onClose={onClose}
    >
      <TagPicker {...pickerProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ done: { marginRight: -SPACE.md } });
