import { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import type { Measurements } from '@contracts/analysis';
import type { IncomingModel } from '@/automation/incomingFiles';
import { ActionButton } from '@/components/common';
import { MeasurementsTable } from '@/components/detail/MeasurementsTable';
import { ModelViewer } from '@/components/viewer/ModelViewer';
import { useSettings } from '@/store/settings';
import { createThemedStyles, SPACE } from '@/theme';
import { AddToCatalogButton } from './AddToCatalogButton';

interface QuickPreviewContentProps {
  model: IncomingModel;
  onOpenItem(itemId: string): void;
  onClose(): void;
}

/** The model with its figures: below it in portrait, and beside it in landscape. */
export function QuickPreviewContent({
  model,
  onOpenItem,
  onClose,
}: QuickPreviewContentProps) {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const defaultDensity = useSettings(settings => settings.defaultDensity);
  const [densityGcm3, setDensityGcm3] = useState(defaultDensity);
  const [measurements, setMeasurements] = useState<Measurements | null>(null);
  const { itemId } = model;

  return (
    <View style={[styles.content, isLandscape && styles.row]}>
      <ModelViewer
        isCompact
        source={model.source}
        onLoaded={analysis => setMeasurements(analysis.measurements)}
        onClose={onClose}
      />
      {measurements && (
        <SafeAreaView
          edges={['bottom', 'right']}
          style={[styles.panel, isLandscape ? styles.side : styles.bottom]}
        >
          {measurements.dimensionsMm && (
            <ScrollView style={styles.figures}>
              <MeasurementsTable
                {...measurements}
                dimensionsMm={measurements.dimensionsMm}
                densityGcm3={densityGcm3}
                onDensityChange={setDensityGcm3}
              />
            </ScrollView>
          )}
          {itemId === null ? (
            <AddToCatalogButton model={model} onImportOpened={onClose} />
          ) : (
            <ActionButton
              label="Show in catalog"
              onPress={() => onOpenItem(itemId)}
            />
          )}
        </SafeAreaView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  content: { flex: 1 },
  row: { flexDirection: 'row' },
  panel: {
    gap: SPACE.md,
    padding: SPACE.lg,
    borderColor: palette.border,
    backgroundColor: palette.background,
  },
  bottom: { maxHeight: '50%', borderTopWidth: 1 },
  side: { width: 360, borderLeftWidth: 1 },
  figures: { flexGrow: 0 },
}));
