import { ConfirmationDialog } from './ConfirmationDialog';

interface DiscardDialogProps {
  onDiscard(): void;
  /** Also called just before `onDiscard`. */
  onClose(): void;
}

/** Asks before a form's unsaved input is lost. Open while mounted. */
export function DiscardDialog({ onDiscard, onClose }: DiscardDialogProps) {
  return (
    <ConfirmationDialog
      title="Discard your changes?"
      message="What you entered hasn’t been saved."
      cancelLabel="Keep editing"
      actions={[
        { label: 'Discard', variant: 'destructive', onPress: onDiscard },
      ]}
      onClose={onClose}
    />
  );
}
