import type { ViewName } from '@contracts/camera';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/common';
import { SPACE } from '@/theme';
import { BarButton } from './BarButton';
import { FloatingBar } from './FloatingBar';

interface ViewBarProps {
  onSelectView(viewName: ViewName): void;
  onZoom(scale: number): void;
}

const VIEWS: { viewName: ViewName; label: string }[] = [
  { viewName: 'front', label: 'Front' },
  { viewName: 'side', label: 'Side' },
  { viewName: 'top', label: 'Top' },
];
const ZOOM_STEP = 1.5;

/** The button alternatives to the rotate and pinch gestures. */
export function ViewBar({ onSelectView, onZoom }: ViewBarProps) {
  return (
    <View style={styles.row}>
      <FloatingBar style={styles.views}>
        {VIEWS.map(({ viewName, label }) => (
          <BarButton
            key={viewName}
            label={label}
            accessibilityLabel={`${label} view`}
            onPress={() => onSelectView(viewName)}
          />
        ))}
      </FloatingBar>
      <FloatingBar>
        <IconButton
          icon={Minus}
          label="Zoom out"
          onPress={() => onZoom(1 / ZOOM_STEP)}
        />
        <IconButton
          icon={Plus}
          label="Zoom in"
          onPress={() => onZoom(ZOOM_STEP)}
        />
      </FloatingBar>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: SPACE.sm,
    pointerEvents: 'box-none',
  },
  views: { flexShrink: 1, paddingHorizontal: SPACE.xs },
});
