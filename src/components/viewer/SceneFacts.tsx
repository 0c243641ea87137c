import type { Measurements } from '@contracts/analysis';
import {
  formatCount,
  formatDimensions,
  formatInteger,
} from '@contracts/formatting';
import type { ViewerScene } from '@contracts/viewerMessages';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common';
import { SPACE } from '@/theme';
import { FloatingBar } from './FloatingBar';

interface SceneFactsProps {
  scene: ViewerScene;
  measurements: Measurements;
}

/** The size of what is shown, the part count, the grid's scale, and whether the mesh is decimated. */
export function SceneFacts({ scene, measurements }: SceneFactsProps) {
  const isOnePlate = scene.plateNumber !== null;
  // A decimated mesh can be slightly smaller than the measured one.
  const dimensionsMm =
    (!isOnePlate && measurements.dimensionsMm) || scene.dimensionsMm;
  const parts = formatCount(measurements.partCount, 'part');
  const isDecimated = scene.previewTriangleCount < measurements.triangleCount;

  return (
    <FloatingBar style={styles.facts}>
      <AppText variant="label" isTabular isCentered>
        {`${formatDimensions(dimensionsMm)} · ${isOnePlate ? `${parts} in all` : parts}`}
      </AppText>
      <AppText variant="micro" color="secondaryText" isTabular isCentered>
        {`${formatDimensions([scene.gridSpacingMm])} grid`}
      </AppText>
      {isDecimated && (
        <AppText variant="micro" color="warning" isTabular isCentered>
          {`Simplified preview of ${formatInteger(measurements.triangleCount)} triangles`}
        </AppText>
      )}
    </FloatingBar>
  );
}

const styles = StyleSheet.create({
  facts: {
    flexDirection: 'column',
    flexWrap: 'nowrap',
    paddingHorizontal: SPACE.lg,
    paddingVertical: 6,
    pointerEvents: 'none',
  },
});
