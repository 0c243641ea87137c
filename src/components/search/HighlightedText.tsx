import { Text } from 'react-native';
import { AppText, type AppTextProps } from '@/components/common';
import { createThemedStyles, getPaletteTint } from '@/theme';

interface HighlightedTextProps extends Omit<AppTextProps, 'children'> {
  text: string;
  /** Ascending, non-overlapping offsets into `text`; `end` is exclusive. */
  ranges: { start: number; end: number }[];
}

export function HighlightedText({
  text,
  ranges,
  ...textProps
}: HighlightedTextProps) {
  const styles = useStyles();
  return (
    <AppText {...textProps}>
      {ranges.flatMap(({ start, end }, index) => [
        text.slice(ranges[index - 1]?.end ?? 0, start),
        <Text key={start} testID="match" style={styles.match}>
          {text.slice(start, end)}
        </Text>,
      ])}
      {text.slice(ranges[ranges.length - 1]?.end ?? 0)}
    </AppText>
  );
}

const useStyles = createThemedStyles(palette => ({
  match: {
    color: palette.onAccentTint,
    backgroundColor: getPaletteTint('accent'),
    fontWeight: '600',
  },
}));
