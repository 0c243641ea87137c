import type { Tag } from '@contracts/records';
import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { tagInputSchema } from '@/catalog/inputs';
import { isTagNameTaken } from '@/catalog/tags';
import type { TagSummary } from '@/catalog/types';
import { ActionButton, FormInput, Sheet } from '@/components/common';
import { useCreateTag, useTags, useUpdateTag } from '@/hooks/useTags';
import { TagColorPicker } from './TagColorPicker';
import { suggestTagColor } from './tagColors';

interface TagEditorSheetProps {
  /** The tag to edit; absent for a new one. */
  tag?: TagSummary;
  onCreated?(tag: Tag): void;
  onDelete?(): void;
  onClose(): void;
}

export function TagEditorSheet({
  tag,
  onCreated,
  onDelete,
  onClose,
}: TagEditorSheetProps) {
  const { data: tags = [] } = useTags();
  const createTag = useCreateTag();
  const updateTag = useUpdateTag();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(tagInputSchema),
    defaultValues: {
      name: tag?.name ?? '',
      color: tag?.color ?? suggestTagColor(tags),
    },
  });

  const saveTag = handleSubmit(input => {
    if (isTagNameTaken(tags, input.name, tag?.id)) {
      setError('name', { message: 'You already have a tag with this name.' });
    } else if (tag) {
      updateTag.mutate({ tagId: tag.id, ...input }, { onSuccess: onClose });
    } else {
      createTag.mutate(input, {
        onSuccess(createdTag) {
          onClose();
          onCreated?.(createdTag);
        },
      });
    }
  });

  return (
    <Sheet
      title={tag ? 'Edit tag' : 'New tag'}
      hasUnsavedInput={formState.dirtyFields.name}
      onClose={onClose}
    >
      <FormInput
        control={control}
        name="name"
        label="Name"
        placeholder="PETG, Gift, To print…"
        autoFocus={!tag}
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={saveTag}
      />
      <Controller
        control={control}
        name="color"
        render={({ field }) => (
          <TagColorPicker color={field.value} onChange={field.onChange} />
        )}
      />
      <ActionButton
        label={tag ? 'Save' : 'Create tag'}
        isBusy={createTag.isPending || updateTag.isPending}
        onPress={saveTag}
      />
      {onDelete && (
        <ActionButton
          variant="plainDestructive"
          label="Delete tag"
          onPress={onDelete}
        />
      )}
    </Sheet>
  );
}
