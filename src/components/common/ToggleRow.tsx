import { Switch } from 'react-native';
import { usePalette } from '@/theme';
import { ListRow, type ListRowProps } from './ListRow';

interface ToggleRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'iconColor' | 'isDisabled'
> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function ToggleRow({
  isOn,
  onChange,
  isDisabled,
  ...rowProps
}: ToggleRowProps) {
  const palette = usePalette();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          accessibilityLabel={rowProps.title}
          value={isOn}
          disabled={isDisabled}
          onValueChange={onChange}
          thumbColor={palette.switchThumb}
          trackColor={{ true: palette.accent, false: palette.switchTrack }}
        />
      }
    />
  );
}
