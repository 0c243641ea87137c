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

  function moveToOffset(library: LibrarySummary, offsetY: number) {
    const fromIndex = orderedLibraries.indexOf(library);
    const toIndex = Math.min(
      libraries.length - 1,
      Math.max(0, Math.round(offsetY / rowPitch)),
    );
    if (toIndex !== fromIndex) {
      haptics.triggerFeedback('selection');
      setDraft({
        source: libraries,
        libraries: moveElement(orderedLibraries, fromIndex, toIndex),
      });
    }
  }

  function saveOrder() {
    reorderLibraries(
      orderedLibraries.map(({ id }) => id),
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
          onDrag={offsetY => moveToOffset(library, offsetY)}
          onDrop={saveOrder}
        />
      ))}
    </View>
  );
}
