import type { TagColor } from '@contracts/records';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { tagInputSchema } from '@/catalog/inputs';
import { findMatchRanges } from '@/catalog/searchMatches';
import { findTagByName } from '@/catalog/tags';
import type { TagSummary } from '@/catalog/types';
import {
  ActionButton,
  AppText,
  ChipGroup,
  LabeledInput,
} from '@/components/common';
import { useCreateTag, useTags } from '@/hooks/useTags';
import { TagChip } from './TagChip';
import { TagColorPicker } from './TagColorPicker';
import { suggestTagColor } from './tagColors';

export interface TagPickerProps {
  selectedTagIds: string[];
  /** `isSelected` is the tag's new state. */
  onToggle(tag: Pick<TagSummary, 'id' | 'name'>, isSelected: boolean): void;
}

/** Toggles existing tags, and creates one from the typed name. */
export function TagPicker({ selectedTagIds, onToggle }: TagPickerProps) {
  const { data: tags = [] } = useTags();
  const createTag = useCreateTag();
  const [text, setText] = useState('');
  const [chosenColor, setChosenColor] = useState<TagColor | null>(null);

  const name = text.trim();
  const color = chosenColor ?? suggestTagColor(tags);
  const matchingTags = tags.filter(
    tag => name === '' || findMatchRanges(tag.name, name).length > 0,
  );
  const input = tagInputSchema.safeParse({ name, color });
  const namedTag = findTagByName(tags, name);
  const canCreate = input.success && !namedTag;

  function selectTypedTag(tag: Pick<TagSummary, 'id' | 'name'>) {
    setText('');
    setChosenColor(null);
    onToggle(tag, true);
  }

  function submitName() {
    if (namedTag) {
      selectTypedTag(namedTag);
    } else if (input.success) {
      createTag.mutate(input.data, { onSuccess: selectTypedTag });
    }
  }

  return (
    <>
      <LabeledInput
        label="Find or create a tag"
        placeholder="Tag name"
        value={text}
        error={name === '' ? undefined : input.error?.issues[0].message}
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={setText}
        onSubmitEditing={submitName}
      />
      {matchingTags.length > 0 && (
        <ChipGroup>
          {matchingTags.map(tag => {
            const isSelected = tag.ids.some(id => selectedTagIds.includes(id));
            return (
              <TagChip
                key={tag.id}
                tag={tag}
                isSelected={isSelected}
                onPress={() => onToggle(tag, !isSelected)}
              />
            );
          })}
        </ChipGroup>
      )}
      {tags.length === 0 && name === '' && (
        <AppText variant="caption" color="secondaryText">
          No tags yet. Type a name, such as “PETG” or “Gift”, to create the
          first.
        </AppText>
      )}
      {canCreate && (
        <>
          <TagColorPicker color={color} onChange={setChosenColor} />
          <ActionButton
            icon={Plus}
            label={`Create “${name}”`}
            isBusy={createTag.isPending}
            onPress={submitName}
          />
        </>
      )}
    </>
  );
}
