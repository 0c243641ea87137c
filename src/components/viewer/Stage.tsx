import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { StageBackdrop } from '@/components/common';

/** The area that a model, or a message in its place, is shown in. */
export function Stage({ children }: PropsWithChildren) {
  return (
    <View style={styles.stage}>
      <StageBackdrop />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ stage: { flex: 1, overflow: 'hidden' } });
