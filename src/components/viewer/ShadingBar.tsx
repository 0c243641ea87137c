import Box from 'lucide-react-native/icons/box';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { StyleSheet } from 'react-native';
import { SPACE, useHasLargeText } from '@/theme';
import { BarButton } from './BarButton';
import { FloatingBar } from './FloatingBar';

interface ShadingBarProps {
  isWireframe: boolean;
  onWireframeChange(isWireframe: boolean): void;
  onReset(): void;
}

export function ShadingBar({
  isWireframe,
  onWireframeChange,
  onReset,
}: ShadingBarProps) {
  const hasIcons = !useHasLargeText();
  return (
    <FloatingBar style={styles.bar}>
      <BarButton
        label="Solid"
        icon={hasIcons ? Box : undefined}
        isSelected={!isWireframe}
        onPress={() => onWireframeChange(false)}
      />
      <BarButton
        label="Wireframe"
        icon={hasIcons ? Grid3x3 : undefined}
        isSelected={isWireframe}
        onPress={() => onWireframeChange(!isWireframe)}
      />
      <BarButton
        label="Reset"
        accessibilityLabel="Reset view"
        icon={hasIcons ? RotateCcw : undefined}
        onPress={onReset}
      />
    </FloatingBar>
  );
}

const styles = StyleSheet.create({ bar: { padding: SPACE.xs } });
