import { useState } from 'react';
import type { CatalogItem } from '@/catalog/types';
import { ListRow } from '@/components/common';
import { useLibraries } from '@/hooks/useLibraries';
import { MoveItemSheet } from './MoveItemSheet';

export function ItemLibraryRow({ item }: { item: CatalogItem }) {
  const { data: libraries } = useLibraries();
  const [isMoving, setIsMoving] = useState(false);
  const library = libraries?.find(({ id }) => id === item.libraryId);

  return (
    <>
      <ListRow
        title="Library"
        value={library?.name ?? 'Unfiled'}
        onPress={() => setIsMoving(true)}
      />
      {isMoving && (
        <MoveItemSheet item={item} onClose={() => setIsMoving(false)} />
      )}
    </>
  );
}
