import Minimize2 from 'lucide-react-native/icons/minimize-2';
import X from 'lucide-react-native/icons/x';
import { StatusBar, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText, IconButton } from '@/components/common';
import { SIZE, SPACE } from '@/theme';
import { FloatingBar } from './FloatingBar';

interface FullScreenHeaderProps {
  title: string;
  onClose(): void;
  onExitFullScreen(): void;
}

/** Floats over the stage and hides the status bar. */
export function FullScreenHeader({
  title,
  onClose,
  onExitFullScreen,
}: FullScreenHeaderProps) {
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.header}>
      <StatusBar hidden animated />
      <IconButton icon={X} label="Close preview" isFloating onPress={onClose} />
      <FloatingBar style={styles.title}>
        <AppText role="heading" variant="bodyStrong" numberOfLines={1}>
          {title}
        </AppText>
      </FloatingBar>
      <IconButton
        icon={Minimize2}
        label="Exit full screen"
        isFloating
        onPress={onExitFullScreen}
      />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.md,
    padding: SPACE.md,
    pointerEvents: 'box-none',
  },
  title: {
    flexShrink: 1,
    minHeight: SIZE.touchTarget,
    flexDirection: 'column',
    flexWrap: 'nowrap',
    paddingHorizontal: SPACE.lg,
  },
});
