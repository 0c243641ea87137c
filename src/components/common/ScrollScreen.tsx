import type { PropsWithChildren, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useBottomInset } from '@/hooks/useBottomInset';
import { createThemedStyles, SIZE, SPACE, useIsShortWindow } from '@/theme';

interface ScrollScreenProps
  extends
    PropsWithChildren,
    Pick<
      ScrollViewProps,
      'contentContainerStyle' | 'refreshControl' | 'onScroll'
    > {
  header?: ReactNode;
  /** E.g. a Save button. It stays above the keyboard, or follows the content in a short window. */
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
  const isFooterFixed = !useIsShortWindow() && Boolean(footer);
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
          !isFooterFixed && bottomPadding,
          contentContainerStyle,
        ]}
      >
        {children}
        {!isFooterFixed && footer}
      </ScrollView>
      {isFooterFixed && (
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
