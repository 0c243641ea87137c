import type { CatalogItem } from '@/catalog/types';
import { RowGroup } from '@/components/common';
import { formatPath } from '@/utils/displayPath';
import { FactRow } from './FactRow';
import { ItemLibraryRow } from './ItemLibraryRow';

export function FileSection({ item }: { item: CatalogItem }) {
  const { metadata, cloudCopyPath } = item;
  return (
    <RowGroup title="Details">
      <ItemLibraryRow item={item} />
      {metadata?.designer && (
        <FactRow label="Designer" value={metadata.designer} />
      )}
      {metadata?.license && (
        <FactRow label="License" value={metadata.license} />
      )}
      <FactRow
        label={item.status === 'missing' ? 'Last known location' : 'Location'}
        value={formatPath(item.file.displayPath)}
      />
      {cloudCopyPath && (
        <FactRow label="Cloud copy" value={formatPath(cloudCopyPath)} />
      )}
    </RowGroup>
  );
}
