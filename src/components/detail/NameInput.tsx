import { TEXT_LIMITS } from '@contracts/records';
import type { CatalogItem } from '@/catalog/types';
import { LabeledInput } from '@/components/common';
import { useEditItem } from '@/hooks/useItems';
import { useTextDraft } from '@/hooks/useTextDraft';

interface NameInputProps {
  item: CatalogItem;
  onDone(): void;
}

/** Renames the catalog entry, never the file. A blank name leaves the current one. */
export function NameInput({ item, onDone }: NameInputProps) {
  const editItem = useEditItem();
  const { inputProps, isModified } = useTextDraft({
    draftKey: `${item.id}/name`,
    savedText: item.name,
    saveText: saveName,
  });
  const isBlank = inputProps.value.trim() === '';

  async function saveName(text: string) {
    const name = text.trim();
    if (name !== '' && name !== item.name) {
      await editItem.mutateAsync({ itemId: item.id, patch: { name } });
    }
    onDone();
  }

  return (
    <LabeledInput
      {...inputProps}
      label="Name"
      autoFocus
      autoCorrect={false}
      enterKeyHint="done"
      maxLength={TEXT_LIMITS.itemName}
      error={isBlank ? 'Enter a name, or the current one stays.' : undefined}
      onBlur={isModified ? inputProps.onBlur : onDone}
    />
  );
}
