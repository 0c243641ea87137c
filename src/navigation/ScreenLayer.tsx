import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOpenSheets } from '@/store/openSheets';

/** Hides the screens from VoiceOver and TalkBack while a sheet, which is not a native modal, covers them. */
export function ScreenLayer({ children }: PropsWithChildren) {
  const isCovered = useOpenSheets(({ sheets }) => sheets.length > 0);
  return (
    <View
      // Otherwise each change of isCovered would move the native stack to another parent view.
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={styles.layer}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1 } });
