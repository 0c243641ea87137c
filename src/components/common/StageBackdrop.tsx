import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { usePalette } from '@/theme';

/** Fills its parent with the gradient that models stand on. */
export function StageBackdrop() {
  const palette = usePalette();
  const gradientId = useId();
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <RadialGradient id={gradientId} cx="50%" cy="42%" r="70%">
          <Stop offset={0} stopColor={palette.stageCenter} />
          <Stop offset={1} stopColor={palette.stageEdge} />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}
