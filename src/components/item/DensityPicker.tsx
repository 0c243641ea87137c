import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useMemo, useState } from 'react';
import DropDownPicker from 'react-native-dropdown-picker';
import { formatDensity } from '@contracts/formatting';
import { findMaterial, MATERIALS } from '@contracts/materials';
import { ListRow } from '@/components/common';
import {
  createThemedStyles,
  SIZE,
  SPACE,
  TEXT_STYLES,
  usePalette,
} from '@/theme';

interface DensityPickerProps {
  /** Read by screen readers before the selected material. */
  label: string;
  densityGcm3: number;
  onChange(densityGcm3: number): void;
}

function getMaterialName(densityGcm3: number): string {
  return findMaterial(densityGcm3)?.name ?? 'Custom';
}

function describeDensity(densityGcm3: number): string {
  return `${getMaterialName(densityGcm3)} · ${formatDensity(densityGcm3)}`;
}

/**
 * A row for a RowGroup. The list opens in the layout instead of over it, so that no card or
 * scroll view clips it.
 */
export function DensityPicker({
  label,
  densityGcm3,
  onChange,
}: DensityPickerProps) {
  const palette = usePalette();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);

  const options = useMemo(() => {
    // A synced or restored item can have a density that MATERIALS lacks.
    const densities = new Set([
      ...MATERIALS.map(material => material.densityGcm3),
      densityGcm3,
    ]);
    return [...densities].map(value => ({
      value,
      label: describeDensity(value),
    }));
  }, [densityGcm3]);

  function selectDensity(selectedDensityGcm3: number) {
    setIsOpen(false);
    onChange(selectedDensityGcm3);
  }

  return (
    <DropDownPicker
      items={options}
      value={densityGcm3}
      setValue={getValue => onChange(getValue(densityGcm3))}
      open={isOpen}
      setOpen={setIsOpen}
      closeOnBackPressed
      listMode="SCROLLVIEW"
      dropDownDirection="BOTTOM"
      props={{
        role: 'button',
        'aria-expanded': isOpen,
        'aria-label': `${label}: ${describeDensity(densityGcm3)}`,
      }}
      style={styles.trigger}
      textStyle={styles.triggerText}
      dropDownContainerStyle={styles.list}
      ArrowDownIconComponent={() => (
        <ChevronDown size={18} color={palette.accent} />
      )}
      ArrowUpIconComponent={() => (
        <ChevronUp size={18} color={palette.accent} />
      )}
      renderListItem={({ value, isSelected }) => (
        <ListRow
          role="radio"
          aria-checked={isSelected}
          title={getMaterialName(value)}
          titleColor={isSelected ? 'accent' : 'text'}
          value={formatDensity(value)}
          trailing={
            <Check
              size={18}
              color={isSelected ? palette.accent : 'transparent'}
            />
          }
          onPress={() => selectDensity(value)}
        />
      )}
    />
  );
}

const useStyles = createThemedStyles(palette => ({
  trigger: {
    minHeight: SIZE.button,
    paddingHorizontal: 14,
    paddingVertical: SPACE.sm,
    borderWidth: 0,
    backgroundColor: palette.surface,
  },
  triggerText: { ...TEXT_STYLES.bodyStrong, color: palette.accent },
  list: {
    position: 'relative',
    top: 0,
    maxHeight: undefined,
    borderWidth: 0,
    borderTopWidth: 1,
    borderRadius: 0,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
}));
