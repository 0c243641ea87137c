import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { libraryInputSchema } from '@/catalog/inputs';
import { EditorSheet } from '@/components/common';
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
  const { control, handleSubmit } = useForm({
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
    <EditorSheet
      noun="library"
      isNew={!library}
      control={control}
      nameField="name"
      namePlaceholder="Printer parts, Minis, Scans…"
      isSaving={createLibrary.isPending || updateLibrary.isPending}
      onSave={saveLibrary}
      onClose={onClose}
    >
      <Controller
        control={control}
        name="icon"
        render={({ field }) => (
          <LibraryIconPicker iconName={field.value} onChange={field.onChange} />
        )}
      />
    </EditorSheet>
  );
}
