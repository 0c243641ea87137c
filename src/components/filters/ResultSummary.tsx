import { formatCount } from '@contracts/formatting';
import { StyleSheet } from 'react-native';
import type { ItemQuery } from '@/catalog/types';
import { CaptionBar, type CaptionBarProps } from '@/components/common';
import { useItemCount } from '@/hooks/useItems';
import { SPACE } from '@/theme';

interface ResultSummaryProps extends Pick<CaptionBarProps, 'action'> {
  query: ItemQuery;
}

/** The number of matches above a searched or filtered list. */
export function ResultSummary({ query, action }: ResultSummaryProps) {
  const { data: itemCount } = useItemCount(query);
  const caption =
    itemCount === undefined ? '' : formatCount(itemCount, 'result');
  return <CaptionBar caption={caption} action={action} style={styles.bar} />;
}

const styles = StyleSheet.create({
  bar: { marginTop: -SPACE.sm, marginHorizontal: SPACE.lg },
});
