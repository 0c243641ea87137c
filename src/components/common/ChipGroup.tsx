import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/theme';
import { GroupHeading } from './GroupHeading';

/** Wraps chips onto as many lines as they need. */
export function ChipGroup({
  title,
  children,
}: PropsWithChildren<{ title?: string }>) {
  return (
    <View style={styles.group}>
      {title !== undefined && <GroupHeading>{title}</GroupHeading>}
      <View style={styles.chips}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
});
