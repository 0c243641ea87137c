import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet } from 'react-native';
import { formatCount, formatFileSize } from '@contracts/formatting';
import type { DuplicateGroup } from '@/catalog/duplicates';
import type { CatalogItem } from '@/catalog/types';
import { ActionButton, ListRow, RowGroup } from '@/components/common';
import { ItemThumbnail } from '@/components/items/ItemThumbnail';
import { useLibraries } from '@/hooks/useLibraries';
import { SPACE, usePalette } from '@/theme';
import { formatPath } from '@/utils/displayPath';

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
  const palette = usePalette();
  const { data: libraries } = useLibraries();
  const keptItem = items.find(item => item.id === keptItemId) ?? items[0];

  function describeCopy(item: CatalogItem): string {
    return [
      item === keptItem && 'Stays',
      libraries?.find(library => library.id === item.libraryId)?.name ??
        'Unfiled',
      item.status === 'missing' && 'File missing',
      item.isPrinted && 'Printed',
    ]
      .filter(Boolean)
      .join(' · ');
  }

  return (
    <RowGroup style={styles.card}>
      <ListRow
        leading={<ItemThumbnail item={keptItem} size={56} />}
        title={keptItem.name}
        isTitleStrong
        subtitle={`${formatCount(items.length, 'copy', 'copies')} · ${formatFileSize(keptItem.fileSize)}`}
        trailing={
          <ActionButton
            variant="secondary"
            label="Merge"
            accessibilityLabel={`Merge ${keptItem.name}`}
            onPress={onMerge}
          />
        }
      />
      {items.map(item => (
        <ListRow
          key={item.id}
          role="radio"
          aria-checked={item === keptItem}
          leading={
            item === keptItem ? (
              <CircleCheck size={22} color={palette.accent} />
            ) : (
              <Circle size={22} color={palette.secondaryText} />
            )
          }
          title={formatPath(item.file.displayPath)}
          subtitle={describeCopy(item)}
          hasChevron={false}
          onPress={() => onChoose(item.id)}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ card: { marginTop: SPACE.md } });
