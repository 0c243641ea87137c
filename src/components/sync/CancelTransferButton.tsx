import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/common';
import { SPACE } from '@/theme';

interface CancelTransferButtonProps {
  label: string;
  onPress(): void;
}

/** The trailing control of a transfer's row. */
export function CancelTransferButton(props: CancelTransferButtonProps) {
  return (
    <IconButton
      {...props}
      icon={X}
      color="secondaryText"
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  // Keeps the row's height, and aligns the glyph with the chevrons of other rows.
  button: { marginVertical: -SPACE.xs, marginRight: -SPACE.md },
});
