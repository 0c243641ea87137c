import type { CatalogItem } from '@/catalog/types';
import { RowGroup } from '@/components/common';
import { useEditItem } from '@/hooks/useItems';
import { useTextDraft } from '@/hooks/useTextDraft';
import { AUTOSAVE_DELAY_MS, TextArea } from './TextArea';

export function NotesSection({ item }: { item: CatalogItem }) {
  const editItem = useEditItem();
  const { inputProps } = useTextDraft({
    draftKey: `${item.id}/notes`,
    savedText: item.notes,
    saveText: notes =>
      editItem.mutateAsync({ itemId: item.id, patch: { notes } }),
    autosaveDelayMs: AUTOSAVE_DELAY_MS,
  });

  return (
    <RowGroup title="Notes">
      <TextArea
        {...inputProps}
        aria-label="Notes"
        placeholder="Print settings, supports, where it came from…"
      />
    </RowGroup>
  );
}
