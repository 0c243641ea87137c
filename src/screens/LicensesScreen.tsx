import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText, ListRow, ScreenHeader, Sheet } from '@/components/common';
import licenses from '@/generated/licenses.json';
import { useBottomInset } from '@/hooks/useBottomInset';
import type { AppScreenProps } from '@/navigation/routes';
import { createThemedStyles, SIZE } from '@/theme';

export function LicensesScreen({ navigation }: AppScreenProps<'Licenses'>) {
  const styles = useStyles();
  const paddingBottom = useBottomInset();
  const [selected, setSelected] = useState<(typeof licenses)[number] | null>(
    null,
  );

  return (
    <View style={styles.screen}>
      <ScreenHeader title="Licenses" onBack={navigation.goBack} />
      <FlashList
        data={licenses}
        keyExtractor={entry => entry.name}
        contentContainerStyle={{ paddingBottom }}
        renderItem={({ item: entry }) => (
          <View style={styles.row}>
            <ListRow
              title={entry.name}
              subtitle={`${entry.version} · ${entry.license}`}
              onPress={() => setSelected(entry)}
            />
          </View>
        )}
      />
      {selected && (
        <Sheet title={selected.name} onClose={() => setSelected(null)}>
          <AppText variant="caption" color="secondaryText">
            {selected.text}
          </AppText>
        </Sheet>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  screen: { flex: 1, backgroundColor: palette.background },
  row: {
    width: '100%',
    maxWidth: SIZE.readableWidth,
    alignSelf: 'center',
    borderBottomWidth: 1,
    borderBottomColor: palette.border,
  },
}));
