import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { createThemedStyles, SIZE, SPACE } from '@/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** An estimate for the title's font at the default text size. */
const CHARACTER_WIDTH = 10;

interface ScreenHeaderProps {
  title?: string;
  /** Shows the back button. */
  onBack?(): void;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Omits the surface color, as in a tablet column. */
  isTransparent?: boolean;
}

/** Includes the top safe-area inset. Navigators draw no header of their own. */
export function ScreenHeader({
  title,
  onBack,
  leading,
  trailing,
  isTransparent,
}: ScreenHeaderProps) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const titleWidth = (title?.length ?? 0) * CHARACTER_WIDTH * fontScale;
  // Sides that both fit two buttons center the title. A long title needs that room instead.
  const isTitleLong = titleWidth > width - 4 * SIZE.touchTarget;
  const minWidth = (isTitleLong ? 1 : 2) * SIZE.touchTarget;

  return (
    <SafeAreaView edges={['top']} style={!isTransparent && styles.surface}>
      <View style={styles.bar}>
        <View style={[styles.side, { minWidth }]}>
          {onBack && (
            <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />
          )}
          {leading}
        </View>
        {title !== undefined && (
          <AppText
            role="heading"
            variant="headline"
            numberOfLines={1}
            style={styles.title}
          >
            {title}
          </AppText>
        )}
        <View style={[styles.side, styles.trailing, { minWidth }]}>
          {trailing}
        </View>
      </View>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(palette => ({
  surface: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: palette.border,
    backgroundColor: palette.surface,
  },
  bar: {
    minHeight: SIZE.header,
    justifyContent: 'space-between',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.xs,
  },
  side: {
    flexDirection: 'row',
    alignItems: 'center',
  },
  trailing: { justifyContent: 'flex-end' },
  title: { flexShrink: 1, fontWeight: '700' },
}));
