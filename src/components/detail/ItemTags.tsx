import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { selectItemTags } from '@/catalog/tags';
import type { CatalogItem } from '@/catalog/types';
import { ChipGroup, ChoiceChip } from '@/components/common';
import { TagChip } from '@/components/tags/TagChip';
import { TagPickerSheet } from '@/components/tags/TagPickerSheet';
import { useEditItems } from '@/hooks/useItems';
import { useTags } from '@/hooks/useTags';

export function ItemTags({ item }: { item: CatalogItem }) {
  const { data: tags = [] } = useTags();
  const editItems = useEditItems();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <ChipGroup>
      {selectItemTags(tags, item.tagIds).map(tag => (
        <TagChip key={tag.id} tag={tag} onPress={() => setIsPickerOpen(true)} />
      ))}
      <ChoiceChip
        label="Tag"
        accessibilityLabel="Add tag"
        icon={Plus}
        isAccented
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <TagPickerSheet
          selectedTagIds={item.tagIds}
          onToggle={(tag, isSelected) =>
            editItems.mutate({
              itemIds: [item.id],
              edit: {
                kind: isSelected ? 'addTag' : 'removeTag',
                tagId: tag.id,
              },
            })
          }
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </ChipGroup>
  );
}
