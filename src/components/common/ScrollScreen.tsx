import type { PropsWithChildren, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useBottomInset } from '@/hooks/useBottomInset';
import { createThemedStyles, SIZE, SPACE } from '@/theme';

interface ScrollScreenProps
  extends
    PropsWithChildren,
    Pick<
      ScrollViewProps,
      'contentContainerStyle' | 'refreshControl' | 'onScroll'
    > {
  header?: ReactNode;
  /** Stays above the keyboard and the home indicator, e.g. a Save button. */
  footer?: ReactNode;
}

/** A screen whose padded content scrolls and stays clear of the keyboard. */
export function ScrollScreen({
  header,
  footer,
  contentContainerStyle,
  refreshControl,
  onScroll,
  children,
}: ScrollScreenProps) {
  const styles = useStyles();
  const bottomPadding = { paddingBottom: useBottomInset() + SPACE.lg };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {header}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        onScroll={onScroll}
        scrollEventThrottle={50}
        contentContainerStyle={[
          styles.column,
          !footer && bottomPadding,
          contentContainerStyle,
        ]}
      >
        {children}
      </ScrollView>
      {footer && (
        <View style={styles.footerBar}>
          <View style={[styles.column, styles.footer, bottomPadding]}>
            {footer}
          </View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(palette => ({
  screen: { flex: 1, backgroundColor: palette.background },
  column: {
    width: '100%',
    maxWidth: SIZE.readableWidth,
    alignSelf: 'center',
    gap: SPACE.lg,
    padding: SPACE.lg,
  },
  footerBar: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: palette.border,
  },
  footer: { gap: SPACE.sm, paddingTop: SPACE.md },
}));
