import { TILE_HEIGHT_SHARE } from '@contracts/camera';
import { Image, StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

interface StagePosterProps {
  uri: string | null;
  isHidden?: boolean;
}

const FADE_DURATION_MS = 180;

/** The thumbnail in the stage's centered square, exactly where the live model is first drawn. */
export function StagePoster({ uri, isHidden = false }: StagePosterProps) {
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isHidden ? 0 : 1, { duration: FADE_DURATION_MS }),
  }));
  if (uri === null) return null;

  return (
    <Animated.View
      aria-hidden
      testID="viewer-poster"
      style={[styles.poster, fadeStyle]}
    >
      <Image
        source={{ uri }}
        resizeMode="contain"
        fadeDuration={0}
        style={styles.image}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  poster: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  image: { height: `${TILE_HEIGHT_SHARE * 100}%` },
});
