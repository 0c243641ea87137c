import type { LucideIcon } from 'lucide-react-native';
import { useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  AppText,
  IconTile,
  LinearProgress,
  Touchable,
  useToastClearance,
} from '@/components/common';
import { useLayout } from '@/hooks/useLayout';
import { createThemedStyles, SIZE, SPACE, type ColorName } from '@/theme';

interface ProgressStripProps extends PropsWithChildren {
  icon: LucideIcon;
  iconColor?: ColorName;
  title: string;
  detail?: string;
  /** Shows a progress bar, from 0 to 1. */
  fraction?: number;
  onPress?(): void;
}

/** One line of background activity. Children are its trailing buttons. */
export function ProgressStrip({
  icon,
  iconColor,
  title,
  detail,
  fraction,
  onPress,
  children,
}: ProgressStripProps) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  // On a phone the tab bar is below the strip, and covers the inset.
  const paddingBottom = useLayout() === 'tabs' ? 0 : bottom;
  const [height, setHeight] = useState(0);
  useToastClearance(height);

  const content = (
    <>
      <IconTile icon={icon} color={iconColor} size={32} />
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <AppText variant="label">{title}</AppText>
          {detail !== undefined && (
            <AppText variant="caption" color="secondaryText" isTabular>
              {detail}
            </AppText>
          )}
        </View>
        {fraction !== undefined && (
          <LinearProgress label={title} fraction={fraction} />
        )}
      </View>
    </>
  );

  return (
    <View
      onLayout={event =>
        setHeight(event.nativeEvent.layout.height - paddingBottom)
      }
      style={[styles.strip, { paddingBottom }]}
    >
      {onPress ? (
        <Touchable onPress={() => onPress()} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACE.xs,
    borderTopWidth: 1,
    borderTopColor: palette.border,
    backgroundColor: palette.surface,
  },
  content: {
    flex: 1,
    minHeight: SIZE.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  texts: { flex: 1, gap: 6 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
  },
}));
