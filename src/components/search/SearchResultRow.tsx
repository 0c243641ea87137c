import Heart from 'lucide-react-native/icons/heart';
import { memo } from 'react';
import { View } from 'react-native';
import { findMatchRanges } from '@/catalog/searchMatches';
import { selectItemTags } from '@/catalog/tags';
import type { CatalogItem } from '@/catalog/types';
import { Touchable } from '@/components/common';
import { getStatusBadge } from '@/components/items/itemLabels';
import { ItemThumbnail } from '@/components/items/ItemThumbnail';
import { Pill } from '@/components/items/Pill';
import { useItemPress } from '@/components/items/useItemPress';
import { SelectionMark } from '@/components/selection/SelectionMark';
import { useLibraries } from '@/hooks/useLibraries';
import { useTags } from '@/hooks/useTags';
import { SEARCH_LIST_KEY } from '@/store/browseState';
import { startSelection } from '@/store/selection';
import {
  createThemedStyles,
  getPaletteTint,
  RADIUS,
  SPACE,
  usePalette,
} from '@/theme';
import { explainMatch } from './explainMatch';
import { HighlightedText } from './HighlightedText';

interface SearchResultRowProps {
  item: CatalogItem;
  searchText: string;
  isFirst: boolean;
  isLast: boolean;
}

export const SearchResultRow = memo(function SearchResultRow({
  item,
  searchText,
  isFirst,
  isLast,
}: SearchResultRowProps) {
  const palette = usePalette();
  const styles = useStyles();
  const { isSelecting, isHighlighted, touchableProps } = useItemPress(
    item,
    SEARCH_LIST_KEY,
  );
  const { data: tags = [] } = useTags();
  const libraryName =
    useLibraries().data?.find(({ id }) => id === item.libraryId)?.name ??
    'Unfiled';

  const nameRanges = findMatchRanges(item.name, searchText);
  const tagNames = selectItemTags(tags, item.tagIds).map(tag => tag.name);
  const explanation =
    nameRanges.length === 0
      ? explainMatch(item.notes, tagNames, searchText)
      : null;
  const subtitle = explanation ?? {
    text: `${libraryName} · ${item.format.toUpperCase()}`,
    ranges: [],
  };
  const badge = item.status === 'ok' ? null : getStatusBadge(item);

  return (
    <View
      style={[styles.frame, isFirst && styles.first, isLast && styles.last]}
    >
      <Touchable
        testID="entry"
        {...touchableProps}
        onLongPress={
          isSelecting
            ? undefined
            : () => startSelection(SEARCH_LIST_KEY, [item.id])
        }
        style={[styles.row, isHighlighted && styles.highlighted]}
        pressedStyle={styles.pressed}
      >
        <ItemThumbnail item={item} size={60} />
        <View style={styles.texts}>
          <HighlightedText
            text={item.name}
            ranges={nameRanges}
            variant="bodyStrong"
            numberOfLines={2}
          />
          <HighlightedText
            {...subtitle}
            variant="caption"
            color="secondaryText"
            numberOfLines={2}
          />
          {badge && <Pill {...badge} style={styles.badge} />}
        </View>
        {item.favorite && (
          <Heart size={16} color={palette.favorite} fill={palette.favorite} />
        )}
        {isSelecting && <SelectionMark isChecked={isHighlighted} />}
      </Touchable>
    </View>
  );
});

const useStyles = createThemedStyles(palette => ({
  frame: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
  },
  last: {
    borderBottomLeftRadius: RADIUS.lg,
    borderBottomRightRadius: RADIUS.lg,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingLeft: 10,
    paddingRight: 14,
    paddingVertical: 10,
  },
  highlighted: { backgroundColor: getPaletteTint('accent') },
  pressed: { backgroundColor: palette.control },
  texts: { flex: 1, gap: 1 },
  badge: { alignSelf: 'flex-start', marginTop: 2 },
}));
