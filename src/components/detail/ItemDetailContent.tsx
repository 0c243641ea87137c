import type { CatalogItem } from '@/catalog/types';
import { PrintHistory } from '@/components/prints/PrintHistory';
import { DescriptionSection } from './DescriptionSection';
import { FileProblemNotice } from './FileProblemNotice';
import { FileSection } from './FileSection';
import { ItemActionButtons } from './ItemActionButtons';
import { ItemStage } from './ItemStage';
import { ItemTags } from './ItemTags';
import { ItemTitle } from './ItemTitle';
import { ItemMeasurements } from './ItemMeasurements';
import { NotesSection } from './NotesSection';
import { PlateList } from './PlateList';

export function ItemDetailContent({ item }: { item: CatalogItem }) {
  return (
    <>
      <ItemStage item={item} />
      <ItemTitle item={item} />
      <FileProblemNotice item={item} />
      <ItemMeasurements item={item} />
      <ItemActionButtons item={item} />
      <ItemTags item={item} />
      <PrintHistory itemId={item.id} />
      <PlateList item={item} />
      <DescriptionSection item={item} />
      <NotesSection item={item} />
      <FileSection item={item} />
    </>
  );
}
