import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import { View } from 'react-native';
import type { CatalogItem } from '@/catalog/types';
import { Touchable } from '@/components/common';
import { ItemThumbnail } from '@/components/items/ItemThumbnail';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import {
  createThemedStyles,
  RADIUS,
  SIZE,
  SPACE,
  useIsShortWindow,
  usePalette,
} from '@/theme';

export const STAGE_ASPECT_RATIO = 1.35;

/** The large thumbnail, which opens the viewer while the file is readable. */
export function ItemStage({ item }: { item: CatalogItem }) {
  const palette = usePalette();
  const styles = useStyles();
  const { navigate } = useAppNavigation();
  const isShortWindow = useIsShortWindow();
  const stageStyle = [
    styles.stage,
    item.status !== 'ok' && styles.compact,
    isShortWindow && styles.short,
  ];

  if (item.status !== 'ok') {
    return <ItemThumbnail item={item} style={stageStyle} />;
  }
  return (
    <Touchable
      aria-label="Open preview"
      onPress={() => navigate('Viewer', { itemId: item.id })}
    >
      <ItemThumbnail item={item} style={stageStyle}>
        <View style={styles.hint}>
          <Rotate3d size={20} color={palette.text} />
        </View>
      </ItemThumbnail>
    </Touchable>
  );
}

const useStyles = createThemedStyles(palette => ({
  stage: {
    width: '100%',
    aspectRatio: STAGE_ASPECT_RATIO,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: palette.border,
  },
  compact: { aspectRatio: 2 },
  short: { aspectRatio: 3 },
  hint: {
    position: 'absolute',
    top: SPACE.sm,
    right: SPACE.sm,
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: palette.floatingControl,
  },
}));
