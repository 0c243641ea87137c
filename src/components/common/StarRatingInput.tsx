import Star from 'lucide-react-native/icons/star';
import { StyleSheet, View } from 'react-native';
import { SIZE, usePalette } from '@/theme';
import { MAX_RATING } from './StarRating';
import { Touchable } from './Touchable';

interface StarRatingInputProps {
  /** Names the group for screen readers. */
  label: string;
  rating: number;
  onChange(rating: number): void;
  /** Pressing the current rating again sets 0. */
  isClearable?: boolean;
}

const RATINGS = Array.from({ length: MAX_RATING }, (_, index) => index + 1);

export function StarRatingInput({
  label,
  rating,
  onChange,
  isClearable,
}: StarRatingInputProps) {
  const palette = usePalette();
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {RATINGS.map(value => (
        <Touchable
          key={value}
          role="radio"
          aria-checked={value === rating}
          aria-label={value === 1 ? '1 star' : `${value} stars`}
          onPress={() => onChange(isClearable && value === rating ? 0 : value)}
          style={styles.star}
        >
          <Star
            size={26}
            strokeWidth={1.6}
            color={value <= rating ? palette.star : palette.secondaryText}
            fill={value <= rating ? palette.star : 'none'}
          />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  star: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
