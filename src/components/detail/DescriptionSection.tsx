import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CatalogItem } from '@/catalog/types';
import {
  ActionButton,
  AppText,
  ConfirmationDialog,
  RowGroup,
} from '@/components/common';
import { useRegenerateDescription } from '@/hooks/useAnalysis';
import { useEditItem } from '@/hooks/useItems';
import { useTextDraft } from '@/hooks/useTextDraft';
import { SPACE } from '@/theme';
import { AUTOSAVE_DELAY_MS, TextArea } from './TextArea';

const STATUS_BY_STATE: Record<CatalogItem['descriptionState'], string> = {
  none: 'No description yet',
  pending: 'Describing…',
  done: 'Made on your device',
  failed: 'Not available on this device',
};

export function DescriptionSection({ item }: { item: CatalogItem }) {
  const editItem = useEditItem();
  const regenerateDescription = useRegenerateDescription();
  const [isConfirming, setIsConfirming] = useState(false);
  const { inputProps, isModified, discardDraft } = useTextDraft({
    draftKey: `${item.id}/description`,
    savedText: item.description ?? '',
    saveText: description =>
      editItem.mutateAsync({ itemId: item.id, patch: { description } }),
    autosaveDelayMs: AUTOSAVE_DELAY_MS,
  });

  const isReadable = item.status === 'ok';
  // Nothing can describe a file that is missing or unreadable, so its request does not show as running.
  const state =
    item.descriptionState === 'pending' && !isReadable
      ? 'none'
      : item.descriptionState;
  const hasOwnText =
    (item.isDescriptionEdited || isModified) && inputProps.value !== '';

  function replaceDescription() {
    discardDraft();
    regenerateDescription.mutate(item.id);
  }

  return (
    <>
      <RowGroup title="Description">
        <TextArea
          {...inputProps}
          aria-label="Description"
          placeholder="Write your own description"
        />
        <View style={styles.footer}>
          <AppText
            accessibilityLiveRegion="polite"
            variant="caption"
            color="secondaryText"
            style={styles.status}
          >
            {hasOwnText && state !== 'pending'
              ? 'Edited by you'
              : STATUS_BY_STATE[state]}
          </AppText>
          {isReadable && (
            <ActionButton
              variant="plain"
              icon={RotateCw}
              label={state === 'none' ? 'Generate' : 'Regenerate'}
              isBusy={state === 'pending'}
              onPress={
                hasOwnText ? () => setIsConfirming(true) : replaceDescription
              }
            />
          )}
        </View>
      </RowGroup>
      {isConfirming && (
        <ConfirmationDialog
          title="Replace your description?"
          message="A new description takes the place of the text you wrote."
          actions={[
            {
              label: 'Replace',
              variant: 'destructive',
              onPress: replaceDescription,
            },
          ]}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 2,
  },
  status: { paddingLeft: SPACE.md, paddingVertical: SPACE.md },
});
