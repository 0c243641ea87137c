import type { TagSummary } from '@/catalog/types';
import { TagChip } from '@/components/tags/TagChip';
import { updateFilters, useFilters } from '@/store/browseState';
import { toggleValue } from '@/utils/arrays';

export function TagFilterChip({
  tag,
  listKey,
}: {
  tag: TagSummary;
  listKey: string;
}) {
  const { tagIds = [] } = useFilters(listKey);
  return (
    <TagChip
      tag={tag}
      isSelected={tagIds.includes(tag.id)}
      onPress={() =>
        updateFilters(listKey, { tagIds: toggleValue(tagIds, tag.id) })
      }
    />
  );
}
