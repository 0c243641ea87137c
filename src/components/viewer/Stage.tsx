import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { StageBackdrop } from '@/components/common';

/** The area that shows a model, or a message instead of one. */
export function Stage({ children }: PropsWithChildren) {
  return (
    <View style={styles.stage}>
      <StageBackdrop />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ stage: { flex: 1, overflow: 'hidden' } });
