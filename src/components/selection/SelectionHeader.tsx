import ListChecks from 'lucide-react-native/icons/list-checks';
import ListX from 'lucide-react-native/icons/list-x';
import { formatInteger } from '@contracts/formatting';
import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ItemQuery } from '@/catalog/types';
import { ActionButton, IconButton, ScreenHeader } from '@/components/common';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useItemCount } from '@/hooks/useItems';
import { endSelection, startSelection, useSelection } from '@/store/selection';
import { useHasLargeText } from '@/theme';
import { useSelectMatching } from './useSelectMatching';

interface SelectionHeaderProps {
  listKey: string;
  query: ItemQuery;
  isTransparent?: boolean;
}

/** Replaces a list's header in select mode. */
export function SelectionHeader({
  listKey,
  query,
  isTransparent,
}: SelectionHeaderProps) {
  const selectedCount = useSelection(selection => selection.itemIds.size);
  const { data: itemCount = Infinity } = useItemCount(query);
  const selectAll = useSelectMatching(itemIds =>
    startSelection(listKey, itemIds),
  );
  const hasLargeText = useHasLargeText();
  useBackHandler(useIsFocused(), endSelection);
  const toggle =
    selectedCount < itemCount
      ? {
          label: 'Select all',
          icon: ListChecks,
          onPress: () => selectAll(query),
        }
      : { label: 'Clear', icon: ListX, onPress: () => startSelection(listKey) };

  return (
    <ScreenHeader
      isTransparent={isTransparent}
      title={
        selectedCount === 0
          ? 'Select models'
          : `${formatInteger(selectedCount)} selected`
      }
      leading={
        <IconButton icon={X} label="Stop selecting" onPress={endSelection} />
      }
      trailing={
        hasLargeText ? (
          <IconButton {...toggle} color="accent" />
        ) : (
          <ActionButton
            variant="plain"
            label={toggle.label}
            onPress={toggle.onPress}
          />
        )
      }
    />
  );
}
