import { Children, isValidElement, type PropsWithChildren } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, RADIUS, SPACE } from '@/theme';
import { AppText } from './AppText';
import { GroupHeading } from './GroupHeading';

interface RowGroupProps extends PropsWithChildren {
  title?: string;
  footnote?: string;
  style?: StyleProp<ViewStyle>;
}

/** A bordered card with a separator between its direct children. */
export function RowGroup({ title, footnote, style, children }: RowGroupProps) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View style={[styles.group, style]}>
      {title !== undefined && <GroupHeading>{title}</GroupHeading>}
      <View style={styles.card}>
        {rows.map((row, index) => (
          <View key={row.key} style={index > 0 && styles.separator}>
            {row}
          </View>
        ))}
      </View>
      {footnote !== undefined && (
        <AppText
          variant="caption"
          color="secondaryText"
          style={styles.footnote}
        >
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  group: { gap: SPACE.sm },
  card: {
    overflow: 'hidden',
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  separator: { borderTopWidth: 1, borderTopColor: palette.border },
  footnote: { paddingHorizontal: 2 },
}));
