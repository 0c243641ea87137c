import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SIZE } from '@/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface CaptionBarProps {
  caption: string;
  action?: { label: string; accessibilityLabel?: string; onPress(): void };
  style?: StyleProp<ViewStyle>;
}

/** The heading of a list, with an optional text button at its trailing edge. */
export function CaptionBar({ caption, action, style }: CaptionBarProps) {
  return (
    <View style={[styles.bar, style]}>
      <AppText
        role="heading"
        accessibilityLiveRegion="polite"
        variant="label"
        color="secondaryText"
        isTabular
        style={styles.caption}
      >
        {caption}
      </AppText>
      {action && (
        <Touchable
          aria-label={action.accessibilityLabel}
          onPress={() => action.onPress()}
          style={styles.action}
        >
          <AppText variant="label" color="accent">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 2,
  },
  caption: { flex: 1 },
  action: {
    minWidth: SIZE.touchTarget,
    minHeight: SIZE.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
