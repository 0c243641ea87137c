import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { libraryInputSchema } from '@/catalog/inputs';
import { ActionButton, FormInput, Sheet } from '@/components/common';
import { useCreateLibrary, useUpdateLibrary } from '@/hooks/useLibraries';
import type { LibraryEditorRequest } from '@/store/libraryEditor';
import { LibraryIconPicker } from './LibraryIconPicker';
import { DEFAULT_LIBRARY_ICON_NAME } from './libraryIcons';

interface LibraryEditorSheetProps extends LibraryEditorRequest {
  onClose(): void;
}

export function LibraryEditorSheet({
  library,
  initialName = '',
  onClose,
}: LibraryEditorSheetProps) {
  const createLibrary = useCreateLibrary();
  const updateLibrary = useUpdateLibrary();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(libraryInputSchema),
    defaultValues: {
      name: library?.name ?? initialName,
      icon: library?.icon ?? DEFAULT_LIBRARY_ICON_NAME,
    },
  });

  const saveLibrary = handleSubmit(input => {
    if (library) {
      updateLibrary.mutate(
        { libraryId: library.id, ...input },
        { onSuccess: onClose },
      );
    } else {
      createLibrary.mutate(input, { onSuccess: onClose });
    }
  });

  return (
    <Sheet
      title={library ? 'Edit library' : 'New library'}
      hasUnsavedInput={formState.dirtyFields.name}
      onClose={onClose}
    >
      <FormInput
        control={control}
        name="name"
        label="Name"
        placeholder="Printer parts, Minis, Scans…"
        autoFocus={!library}
        enterKeyHint="done"
        onSubmitEditing={saveLibrary}
      />
      <Controller
        control={control}
        name="icon"
        render={({ field }) => (
          <LibraryIconPicker iconName={field.value} onChange={field.onChange} />
        )}
      />
      <ActionButton
        label={library ? 'Save' : 'Create library'}
        isBusy={createLibrary.isPending || updateLibrary.isPending}
        onPress={saveLibrary}
      />
    </Sheet>
  );
}
