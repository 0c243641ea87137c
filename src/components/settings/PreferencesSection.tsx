import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import Tags from 'lucide-react-native/icons/tags';
import Weight from 'lucide-react-native/icons/weight';
import { StyleSheet, View } from 'react-native';
import { ListRow, RowGroup, SegmentedControl } from '@/components/common';
import { DensityPicker } from '@/components/detail/DensityPicker';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { updateSettings, useSettings } from '@/store/settings';
import { SPACE } from '@/theme';

const ICON_TILE_SIZE = 36;

const THEME_OPTIONS = [
  { value: 'system', label: 'System', icon: Smartphone },
  { value: 'light', label: 'Light', icon: Sun },
  { value: 'dark', label: 'Dark', icon: Moon },
] as const;

export function PreferencesSection() {
  const { navigate } = useAppNavigation();
  const settings = useSettings();

  return (
    <>
      <RowGroup title="Appearance">
        <View style={styles.control}>
          <SegmentedControl
            label="Theme"
            options={THEME_OPTIONS}
            value={settings.theme}
            onChange={theme => updateSettings({ theme })}
          />
        </View>
      </RowGroup>
      <RowGroup title="Catalog">
        <ListRow
          icon={Tags}
          title="Tags"
          subtitle="Create, rename and recolor"
          onPress={() => navigate('Tags')}
        />
        <View>
          <ListRow
            icon={Weight}
            title="Default material"
            subtitle="Sets the weight of newly imported models"
          />
          <View style={styles.picker}>
            <DensityPicker
              label="Default material"
              densityGcm3={settings.defaultDensity}
              onChange={defaultDensity => updateSettings({ defaultDensity })}
            />
          </View>
        </View>
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  control: { padding: SPACE.sm },
  // Aligns the picker's text with that of the row above it.
  picker: { marginTop: -SPACE.sm, marginLeft: ICON_TILE_SIZE + SPACE.md },
});
