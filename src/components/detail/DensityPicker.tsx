import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useMemo, useState } from 'react';
import DropDownPicker from 'react-native-dropdown-picker';
import { formatDensity } from '@contracts/formatting';
import { findMaterial, MATERIALS } from '@contracts/materials';
import {
  createThemedStyles,
  SIZE,
  SPACE,
  TEXT_STYLES,
  usePalette,
} from '@/theme';

/** Fits every option, also with large text, so that the list does not scroll inside the screen. */
const MAX_LIST_HEIGHT = 1000;

interface DensityPickerProps {
  /** Read by screen readers before the selected material. */
  label: string;
  densityGcm3: number;
  onChange(densityGcm3: number): void;
}

function describeDensity(densityGcm3: number): string {
  const materialName = findMaterial(densityGcm3)?.name ?? 'Custom';
  return `${materialName} · ${formatDensity(densityGcm3)}`;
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

  return (
    <DropDownPicker
      // The library memoizes its rows without their styles, so a theme change must remount it.
      key={palette.scheme}
      items={options}
      value={densityGcm3}
      setValue={getValue => onChange(getValue(densityGcm3))}
      open={isOpen}
      setOpen={setIsOpen}
      closeOnBackPressed
      maxHeight={MAX_LIST_HEIGHT}
      listMode="SCROLLVIEW"
      dropDownDirection="BOTTOM"
      props={{
        role: 'button',
        'aria-expanded': isOpen,
        'aria-label': `${label}: ${describeDensity(densityGcm3)}`,
      }}
      style={styles.trigger}
      labelStyle={styles.selectedText}
      itemProps={{ role: 'button' }}
      listItemContainerStyle={styles.option}
      listItemLabelStyle={styles.optionText}
      selectedItemLabelStyle={styles.selectedText}
      dropDownContainerStyle={styles.list}
      ArrowDownIconComponent={() => (
        <ChevronDown size={18} color={palette.accent} />
      )}
      ArrowUpIconComponent={() => (
        <ChevronUp size={18} color={palette.accent} />
      )}
      TickIconComponent={() => <Check size={18} color={palette.accent} />}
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
  option: {
    height: 'auto',
    minHeight: SIZE.touchTarget,
    paddingHorizontal: 14,
    paddingVertical: SPACE.xs,
  },
  optionText: { ...TEXT_STYLES.body, color: palette.text },
  selectedText: { ...TEXT_STYLES.bodyStrong, color: palette.accent },
  list: {
    position: 'relative',
    top: 0,
    borderWidth: 0,
    borderTopWidth: 1,
    borderRadius: 0,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
}));
