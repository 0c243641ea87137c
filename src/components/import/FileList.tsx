import { useState } from 'react';
import { formatInteger } from '@contracts/formatting';
import { getFileName } from '@/catalog/paths';
import { ListRow, RowGroup } from '@/components/common';
import { formatParentPath } from '@/utils/displayPath';

const PAGE_SIZE = 30;

export interface FileListEntry {
  path: string;
  /** Shown below the directory, e.g. why the file was skipped. */
  remark?: string;
  itemId?: string;
}

interface FileListProps {
  title?: string;
  entries: FileListEntry[];
  /** The number of rows shown at first. */
  initialCount?: number;
  /** Makes the rows with an itemId pressable. */
  onOpenItem?(itemId: string): void;
}

/** Lists files a page at a time, since a run can report thousands. */
export function FileList({
  title,
  entries,
  initialCount = PAGE_SIZE,
  onOpenItem,
}: FileListProps) {
  const [visibleCount, setVisibleCount] = useState(initialCount);
  const hiddenCount = entries.length - visibleCount;

  return (
    <RowGroup title={title}>
      {entries.slice(0, visibleCount).map(({ path, remark, itemId }, index) => (
        <ListRow
          key={index}
          title={getFileName(path)}
          subtitle={
            [formatParentPath(path), remark].filter(Boolean).join('\n') ||
            undefined
          }
          onPress={itemId && onOpenItem ? () => onOpenItem(itemId) : undefined}
        />
      ))}
      {hiddenCount > 0 && (
        <ListRow
          title="Show more"
          titleColor="accent"
          value={formatInteger(hiddenCount)}
          hasChevron={false}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </RowGroup>
  );
}
