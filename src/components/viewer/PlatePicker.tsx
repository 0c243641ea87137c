import { formatDimensions, formatPlateTitle } from '@contracts/formatting';
import type { Plate } from '@contracts/records';
import type { ViewerScene } from '@contracts/viewerMessages';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Layers from 'lucide-react-native/icons/layers';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ActionMenu, type MenuAction } from '@/components/common';
import { BarButton } from './BarButton';
import { FloatingBar } from './FloatingBar';

interface PlatePickerProps {
  scene: ViewerScene;
  plates: Plate[];
  onSelect(plateNumber: number | null): void;
}

export function PlatePicker({ scene, plates, onSelect }: PlatePickerProps) {
  const [isOpen, setIsOpen] = useState(false);

  function createAction(plateNumber: number | null): MenuAction {
    const plate = plates.find(
      candidate => candidate.plateNumber === plateNumber,
    );
    return {
      label:
        plateNumber === null
          ? 'All plates'
          : formatPlateTitle(plateNumber, plate?.name),
      description: plate?.dimensionsMm
        ? formatDimensions(plate.dimensionsMm)
        : undefined,
      isChecked: plateNumber === scene.plateNumber,
      onPress: () => onSelect(plateNumber),
    };
  }
  const { label } = createAction(scene.plateNumber);

  return (
    <FloatingBar style={styles.bar}>
      <BarButton
        label={label}
        accessibilityLabel={`Choose plate: ${label}`}
        icon={Layers}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionMenu
          title="Plates"
          actions={[...scene.plateNumbers, null].map(createAction)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FloatingBar>
  );
}

const styles = StyleSheet.create({ bar: { alignSelf: 'flex-start' } });
