import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { LibrarySummary } from '@/catalog/types';
import { useServices } from '@/hooks/useAppRuntime';
import { useReorderLibraries } from '@/hooks/useLibraries';
import { SPACE } from '@/theme';
import { moveElement } from '@/utils/arrays';
import { ReorderableLibraryRow } from './ReorderableLibraryRow';

const ROW_HEIGHT = 58;

interface DraftOrder {
  /** The draft applies until the catalog returns a different list. */
  source: LibrarySummary[];
  libraries: LibrarySummary[];
}

export function ReorderableLibraries({
  libraries,
}: {
  libraries: LibrarySummary[];
}) {
  const { haptics } = useServices();
  const { mutate: reorderLibraries } = useReorderLibraries();
  const rowHeight =
    ROW_HEIGHT * Math.max(1, useWindowDimensions().fontScale * 0.8);
  const rowPitch = rowHeight + SPACE.sm;
  const [draft, setDraft] = useState<DraftOrder | null>(null);
  const orderedLibraries =
    draft?.source === libraries ? draft.libraries : libraries;

  function getOrderAt(
    library: LibrarySummary,
    offsetY: number,
  ): LibrarySummary[] {
    const toIndex = Math.max(0, Math.round(offsetY / rowPitch));
    return moveElement(
      orderedLibraries,
      orderedLibraries.indexOf(library),
      toIndex,
    );
  }

  function showOrder(order: LibrarySummary[]) {
    if (order.some((library, index) => library !== orderedLibraries[index])) {
      haptics.triggerFeedback('selection');
      setDraft({ source: libraries, libraries: order });
    }
  }

  function saveOrder(order: LibrarySummary[]) {
    showOrder(order);
    reorderLibraries(
      order.map(({ id }) => id),
      { onError: () => setDraft(null) },
    );
  }

  return (
    <View style={{ height: libraries.length * rowPitch - SPACE.sm }}>
      {libraries.map(library => (
        <ReorderableLibraryRow
          key={library.id}
          library={library}
          height={rowHeight}
          offsetY={orderedLibraries.indexOf(library) * rowPitch}
          onDrag={offsetY => showOrder(getOrderAt(library, offsetY))}
          onDrop={offsetY => saveOrder(getOrderAt(library, offsetY))}
        />
      ))}
    </View>
  );
}
