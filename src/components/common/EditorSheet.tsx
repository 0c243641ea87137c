import type { PropsWithChildren } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { ActionButton } from './ActionButton';
import { FormInput } from './FormInput';
import { Sheet } from './Sheet';

interface EditorSheetProps<
  Values extends FieldValues,
> extends PropsWithChildren {
  /** Completes the title and the button labels, e.g. "New tag". */
  noun: 'library' | 'tag';
  isNew: boolean;
  control: Control<Values>;
  nameField: FieldPathByValue<Values, string>;
  namePlaceholder: string;
  isSaving: boolean;
  onSave(): void;
  onDelete?(): void;
  onClose(): void;
}

/** Creates or edits a named record. Children are the fields below the name. */
export function EditorSheet<Values extends FieldValues>({
  noun,
  isNew,
  control,
  nameField,
  namePlaceholder,
  isSaving,
  onSave,
  onDelete,
  onClose,
  children,
}: EditorSheetProps<Values>) {
  const { fieldState } = useController({ control, name: nameField });
  return (
    <Sheet
      title={`${isNew ? 'New' : 'Edit'} ${noun}`}
      hasUnsavedInput={fieldState.isDirty}
      onClose={onClose}
    >
      <FormInput
        control={control}
        name={nameField}
        label="Name"
        placeholder={namePlaceholder}
        autoFocus={isNew}
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={onSave}
      />
      {children}
      <ActionButton
        label={isNew ? `Create ${noun}` : 'Save'}
        isBusy={isSaving}
        onPress={onSave}
      />
      {onDelete && (
        <ActionButton
          variant="plainDestructive"
          label={`Delete ${noun}`}
          onPress={onDelete}
        />
      )}
    </Sheet>
  );
}
