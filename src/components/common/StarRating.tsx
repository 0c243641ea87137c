import Star from 'lucide-react-native/icons/star';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/theme';

interface StarRatingProps {
  rating: number;
  size?: number;
  /** Also draws the stars above the rating, as outlines. */
  hasEmptyStars?: boolean;
}

export const MAX_RATING = 5;

/** A read-only rating. */
export function StarRating({
  rating,
  size = 12,
  hasEmptyStars,
}: StarRatingProps) {
  const palette = usePalette();
  return (
    <View
      role="img"
      aria-label={`${rating} of ${MAX_RATING} stars`}
      style={styles.row}
    >
      {Array.from(
        { length: hasEmptyStars ? MAX_RATING : rating },
        (_, index) => (
          <Star
            key={index}
            size={size}
            color={index < rating ? palette.star : palette.secondaryText}
            fill={index < rating ? palette.star : 'none'}
          />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 1 } });
