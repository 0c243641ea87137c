import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ItemQuery } from '@/catalog/types';
import { ChoiceChip } from '@/components/common';
import { DropZone } from '@/components/dragToTag/DropZone';
import { useDropTargets } from '@/components/dragToTag/useDropTargets';
import { ChipRow } from '@/components/filters/ChipRow';
import { FilterChip } from '@/components/filters/FilterChip';
import { TagFilterChip } from '@/components/filters/TagFilterChip';
import { TagEditorSheet } from '@/components/tags/TagEditorSheet';
import { useTags } from '@/hooks/useTags';
import { getListKey } from '@/store/browseState';
import { SPACE } from '@/theme';
import { CELL_PADDING } from './gridMetrics';
import { SortChip } from './SortChip';

/** Sort, filters and tags. A tag's chip filters when pressed, and tags a card dropped on it. */
export function GridChips({ query }: { query: ItemQuery }) {
  const listKey = getListKey(query.scope);
  const { data: tags = [] } = useTags();
  const { rowRef, scrollProps, registerTarget } = useDropTargets();
  const [isCreatingTag, setIsCreatingTag] = useState(false);

  return (
    <View ref={rowRef} collapsable={false} style={styles.row}>
      <ChipRow {...scrollProps}>
        <FilterChip listKey={listKey} query={query} />
        <SortChip />
        {tags.map(tag => (
          <DropZone key={tag.id} ref={registerTarget(tag)} target={tag}>
            <TagFilterChip tag={tag} listKey={listKey} />
          </DropZone>
        ))}
        <DropZone ref={registerTarget('newTag')} target="newTag">
          <ChoiceChip
            icon={Plus}
            label="New tag"
            isAccented
            onPress={() => setIsCreatingTag(true)}
          />
        </DropZone>
      </ChipRow>
      {isCreatingTag && (
        <TagEditorSheet onClose={() => setIsCreatingTag(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: SPACE.xs, marginBottom: -CELL_PADDING + 2 },
});
