import { StyleSheet } from 'react-native';
import { formatCount } from '@contracts/formatting';
import type { DuplicateGroup } from '@/catalog/duplicates';
import { getFileName } from '@/catalog/paths';
import type { CatalogItem } from '@/catalog/types';
import {
  ActionButton,
  ListRow,
  RadioMark,
  RowGroup,
} from '@/components/common';
import { ItemSummaryRow } from '@/components/detail/ItemSummaryRow';
import { useLibraries } from '@/hooks/useLibraries';
import { SIZE, SPACE } from '@/theme';
import { formatParentPath } from '@/utils/displayPath';

interface DuplicateCardProps {
  group: DuplicateGroup;
  keptItemId: string;
  onChoose(itemId: string): void;
  onMerge(): void;
}

export function DuplicateCard({
  group: { items },
  keptItemId,
  onChoose,
  onMerge,
}: DuplicateCardProps) {
  const { data: libraries } = useLibraries();
  const keptItem = items.find(item => item.id === keptItemId) ?? items[0];

  function describeCopy(item: CatalogItem): string {
    const library = libraries?.find(({ id }) => id === item.libraryId);
    return [
      item === keptItem && 'Keep this one',
      library ? `In ${library.name}` : 'Unfiled',
      item.status === 'missing' && 'File missing',
      item.isPrinted && 'Printed',
    ]
      .filter(Boolean)
      .join(' · ');
  }

  return (
    <RowGroup style={styles.card}>
      <ItemSummaryRow item={keptItem} />
      {items.map(item => (
        <ListRow
          key={item.id}
          role="radio"
          aria-checked={item === keptItem}
          leading={<RadioMark isChecked={item === keptItem} />}
          title={getFileName(item.file.displayPath)}
          subtitle={`${formatParentPath(item.file.displayPath)}\n${describeCopy(item)}`}
          hasChevron={false}
          onPress={() => onChoose(item.id)}
        />
      ))}
      <ActionButton
        variant="plain"
        label={`Merge ${formatCount(items.length, 'copy', 'copies')}`}
        accessibilityLabel={`Merge ${keptItem.name}`}
        onPress={onMerge}
        style={styles.button}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACE.md },
  button: { minHeight: SIZE.button },
});
