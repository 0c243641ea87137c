import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '@contracts/formatting';
import type { CatalogItem } from '@/catalog/types';
import { AppText, StarRatingInput, Touchable } from '@/components/common';
import { describeFile } from '@/components/items/itemLabels';
import { useServices } from '@/hooks/useAppRuntime';
import { useEditItem } from '@/hooks/useItems';
import { SIZE, SPACE, usePalette } from '@/theme';
import { addLineBreakPoints } from '@/utils/lineBreaks';
import { NameInput } from './NameInput';

const LONG_NAME_LENGTH = 40;

function describeFileAndParts(item: CatalogItem): string {
  return item.partCount > 0
    ? `${describeFile(item)} · ${formatCount(item.partCount, 'part')}`
    : describeFile(item);
}

/** The editable name, the file's facts and the overall rating. */
export function ItemTitle({ item }: { item: CatalogItem }) {
  const palette = usePalette();
  const { haptics } = useServices();
  const editItem = useEditItem();
  const [isRenaming, setIsRenaming] = useState(false);

  function setRating(rating: number) {
    haptics.triggerFeedback('selection');
    editItem.mutate({ itemId: item.id, patch: { rating } });
  }

  return (
    <View>
      {isRenaming ? (
        <View style={styles.nameInput}>
          <NameInput item={item} onDone={() => setIsRenaming(false)} />
        </View>
      ) : (
        <Touchable
          aria-label={`Rename ${item.name}`}
          onPress={() => setIsRenaming(true)}
          style={styles.nameRow}
        >
          <AppText
            variant={item.name.length > LONG_NAME_LENGTH ? 'title' : 'display'}
            numberOfLines={4}
            style={styles.name}
          >
            {addLineBreakPoints(item.name)}
          </AppText>
          <View>
            <Pencil size={16} color={palette.secondaryText} />
          </View>
        </Touchable>
      )}
      <View style={styles.factsRow}>
        <AppText variant="caption" color="secondaryText" isTabular>
          {describeFileAndParts(item)}
        </AppText>
        <View style={styles.rating}>
          <StarRatingInput
            label="Rating"
            rating={item.rating}
            isClearable
            onChange={setRating}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  nameRow: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
  },
  nameInput: { marginBottom: SPACE.sm },
  name: { flexShrink: 1, minWidth: 0 },
  // Aligns the outer stars, not their touch targets, with the column's edges.
  rating: { marginHorizontal: -SPACE.sm },
  factsRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
});
