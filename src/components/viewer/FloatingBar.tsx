import { View, type ViewProps } from 'react-native';
import { createThemedStyles, SIZE } from '@/theme';

/** A translucent pill that holds controls or text over the model. */
export function FloatingBar({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.bar, style]} />;
}

const useStyles = createThemedStyles(palette => ({
  bar: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    // Not RADIUS.pill, which would cut into the content when large text wraps.
    borderRadius: SIZE.header / 2,
    backgroundColor: palette.floatingControl,
  },
}));
