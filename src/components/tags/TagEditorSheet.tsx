import type { Tag } from '@contracts/records';
import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { tagInputSchema } from '@/catalog/inputs';
import { isTagNameTaken } from '@/catalog/tags';
import type { TagSummary } from '@/catalog/types';
import { EditorSheet } from '@/components/common';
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
  const { control, handleSubmit, setError } = useForm({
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
    <EditorSheet
      noun="tag"
      isNew={!tag}
      control={control}
      nameField="name"
      namePlaceholder="PETG, Gift, To print…"
      isSaving={createTag.isPending || updateTag.isPending}
      onSave={saveTag}
      onDelete={onDelete}
      onClose={onClose}
    >
      <Controller
        control={control}
        name="color"
        render={({ field }) => (
          <TagColorPicker color={field.value} onChange={field.onChange} />
        )}
      />
    </EditorSheet>
  );
}
