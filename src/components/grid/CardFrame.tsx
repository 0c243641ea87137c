import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, Touchable, type TouchableProps } from '@/components/common';
import { SelectionMark } from '@/components/selection/SelectionMark';
import { createThemedStyles, RADIUS, SPACE } from '@/theme';
import { addLineBreakPoints } from '@/utils/lineBreaks';

interface CardFrameProps extends Omit<TouchableProps, 'children'> {
  /** Fills the square at the top. */
  picture: ReactNode;
  name: string;
  fact: string;
  factAccessory?: ReactNode;
  isSelecting: boolean;
  isHighlighted: boolean;
}

/** The layout that item cards and stack cards share. */
export function CardFrame({
  picture,
  name,
  fact,
  factAccessory,
  isSelecting,
  isHighlighted,
  style,
  ...touchableProps
}: CardFrameProps) {
  const styles = useStyles();
  return (
    <Touchable
      testID="entry"
      {...touchableProps}
      style={[styles.card, style]}
      pressedStyle={styles.pressed}
    >
      <View style={styles.picture}>{picture}</View>
      <View style={styles.texts}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {addLineBreakPoints(name)}
        </AppText>
        <View style={styles.facts}>
          <AppText
            variant="caption"
            color="secondaryText"
            numberOfLines={1}
            style={styles.fact}
          >
            {fact}
          </AppText>
          {factAccessory}
        </View>
      </View>
      {isHighlighted && <View style={styles.highlight} />}
      {isSelecting && (
        <SelectionMark isChecked={isHighlighted} style={styles.mark} />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(palette => ({
  card: {
    flexGrow: 1,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  pressed: { opacity: 0.85, transform: [{ scale: 0.98 }] },
  picture: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.lg - 1,
    borderTopRightRadius: RADIUS.lg - 1,
  },
  texts: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: 2,
    paddingHorizontal: SPACE.md,
    paddingVertical: 10,
  },
  facts: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  fact: { flex: 1 },
  highlight: {
    position: 'absolute',
    top: -1,
    bottom: -1,
    left: -1,
    right: -1,
    borderRadius: RADIUS.lg,
    borderWidth: 2,
    borderColor: palette.accent,
  },
  mark: { position: 'absolute', top: SPACE.sm, right: SPACE.sm },
}));
