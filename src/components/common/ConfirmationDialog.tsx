import { Modal, ScrollView, View } from 'react-native';
import { createThemedStyles, SPACE } from '@/theme';
import { ActionButton, type ActionButtonProps } from './ActionButton';
import { AppText } from './AppText';

interface ConfirmationDialogProps {
  title: string;
  message?: string;
  actions: Pick<ActionButtonProps, 'label' | 'variant' | 'onPress'>[];
  cancelLabel?: string;
  /** Called on cancel, and just before the chosen action. */
  onClose(): void;
}

/** A question in a modal dialog, open while mounted. */
export function ConfirmationDialog({
  title,
  message,
  actions,
  cancelLabel = 'Cancel',
  onClose,
}: ConfirmationDialogProps) {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <ScrollView
        style={styles.scrim}
        contentContainerStyle={styles.center}
        keyboardShouldPersistTaps="handled"
      >
        <View
          role="alertdialog"
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={styles.dialog}
        >
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {message !== undefined && (
            <AppText color="secondaryText">{message}</AppText>
          )}
          <View style={styles.actions}>
            {actions.map(action => (
              <ActionButton
                key={action.label}
                {...action}
                onPress={() => {
                  onClose();
                  action.onPress();
                }}
              />
            ))}
            <ActionButton
              variant="secondary"
              label={cancelLabel}
              onPress={onClose}
            />
          </View>
        </View>
      </ScrollView>
    </Modal>
  );
}

const useStyles = createThemedStyles(palette => ({
  scrim: { backgroundColor: palette.scrim },
  center: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.xxl,
    paddingVertical: 2 * SPACE.xxxl,
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    gap: SPACE.sm,
    padding: SPACE.xl,
    borderRadius: 24,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  actions: { gap: SPACE.sm, marginTop: SPACE.md },
}));
