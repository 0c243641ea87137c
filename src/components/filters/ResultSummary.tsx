import { formatCount } from '@contracts/formatting';
import { StyleSheet, View } from 'react-native';
import type { ItemQuery } from '@/catalog/types';
import { AppText, Touchable } from '@/components/common';
import { useItemCount } from '@/hooks/useItems';
import { SIZE, SPACE } from '@/theme';

interface ResultSummaryProps {
  query: ItemQuery;
  action?: { label: string; onPress(): void };
}

/** The number of matches above a searched or filtered list. */
export function ResultSummary({ query, action }: ResultSummaryProps) {
  const { data: itemCount } = useItemCount(query);
  return (
    <View style={styles.row}>
      <AppText
        aria-live="polite"
        variant="label"
        color="secondaryText"
        isTabular
      >
        {itemCount !== undefined && formatCount(itemCount, 'result')}
      </AppText>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <AppText variant="label" color="accent">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -SPACE.sm,
    paddingHorizontal: SPACE.lg + 2,
  },
  action: {
    minWidth: SIZE.touchTarget,
    minHeight: SIZE.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
