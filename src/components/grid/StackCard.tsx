import { formatCount, formatInteger } from '@contracts/formatting';
import Layers from 'lucide-react-native/icons/layers';
import { memo } from 'react';
import { View } from 'react-native';
import type { GroupEntry, ItemQuery } from '@/catalog/types';
import { AppText } from '@/components/common';
import { ItemThumbnail } from '@/components/items/ItemThumbnail';
import { useSelectMatching } from '@/components/selection/useSelectMatching';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { getListKey } from '@/store/browseState';
import {
  toggleSelected,
  useIsSelecting,
  useSelection,
} from '@/store/selection';
import { createThemedStyles, RADIUS, SPACE, usePalette } from '@/theme';
import { CardFrame } from './CardFrame';
import { CELL_PADDING } from './gridMetrics';

const TILE_COUNT = 4;

interface StackCardProps {
  group: GroupEntry;
  query: ItemQuery;
}

/** The items of one source directory as a single card. In select mode it toggles all of them. */
export const StackCard = memo(function StackCard({
  group,
  query,
}: StackCardProps) {
  const palette = usePalette();
  const styles = useStyles();
  const { openStack } = useAppNavigation();
  const { sourceDirectory, name, itemCount, previewItems } = group;
  const isSelecting = useIsSelecting(getListKey(query.scope));
  const isChecked = useSelection(selection =>
    previewItems.every(item => selection.itemIds.has(item.id)),
  );
  const toggleMembers = useSelectMatching(toggleSelected);

  const countText = formatCount(itemCount, 'model');
  const shownItems = previewItems.slice(
    0,
    itemCount > TILE_COUNT ? TILE_COUNT - 1 : TILE_COUNT,
  );
  const hiddenCount = itemCount - shownItems.length;

  function handlePress() {
    if (isSelecting) {
      toggleMembers({ ...query, sourceDirectory, isGrouped: false });
    } else {
      openStack({ scope: query.scope, stack: { sourceDirectory, name } });
    }
  }

  return (
    <View style={styles.cell}>
      <View style={styles.backCard} />
      <CardFrame
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelecting ? isChecked : undefined}
        aria-label={`${name}, stack of ${countText}`}
        onPress={handlePress}
        name={name}
        fact={countText}
        factAccessory={<Layers size={14} color={palette.secondaryText} />}
        isSelecting={isSelecting}
        isHighlighted={isSelecting && isChecked}
        picture={
          <View style={styles.mosaic}>
            {shownItems.map((item, index) => (
              <View
                key={item.id}
                style={[
                  styles.slot,
                  index === 0 && itemCount < TILE_COUNT && styles.wideSlot,
                ]}
              >
                <ItemThumbnail item={item} style={styles.tile} />
              </View>
            ))}
            {hiddenCount > 0 && (
              <View style={styles.slot}>
                <View style={[styles.tile, styles.remainder]}>
                  <AppText
                    variant="bodyStrong"
                    color="secondaryText"
                    numberOfLines={1}
                    isTabular
                  >
                    +{formatInteger(hiddenCount)}
                  </AppText>
                </View>
              </View>
            )}
          </View>
        }
      />
    </View>
  );
});

const useStyles = createThemedStyles(palette => ({
  cell: { flexGrow: 1, padding: CELL_PADDING },
  backCard: {
    position: 'absolute',
    top: 1,
    left: SPACE.xl,
    right: SPACE.xl,
    height: SPACE.xxl,
    borderRadius: RADIUS.sm,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.control,
  },
  mosaic: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    padding: SPACE.xs,
  },
  slot: { flexGrow: 1, width: '50%', height: '50%', padding: 2 },
  wideSlot: { width: '100%' },
  tile: { flex: 1, borderRadius: RADIUS.md - 2 },
  remainder: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.stageEdge,
  },
}));
