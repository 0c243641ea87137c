import { formatCount } from '@contracts/formatting';
import type { ModelFormat } from '@contracts/records';
import Star from 'lucide-react-native/icons/star';
import { StyleSheet } from 'react-native';
import type { ItemQuery } from '@/catalog/types';
import {
  ActionButton,
  ChipGroup,
  ChoiceChip,
  GroupHeading,
  SegmentedControl,
  Sheet,
} from '@/components/common';
import { useItemCount } from '@/hooks/useItems';
import { clearFilters, hasFilters, updateFilters } from '@/store/browseState';
import { SPACE } from '@/theme';
import { toggleValue } from '@/utils/arrays';

const FORMATS_BY_POPULARITY: ModelFormat[] = [
  'stl',
  '3mf',
  'obj',
  'usdz',
  'ply',
  'fbx',
  'dae',
  'abc',
];
const MIN_RATINGS = [1, 2, 3, 4, 5];
const PRINTED_OPTIONS = [
  { value: undefined, label: 'Any' },
  { value: true, label: 'Printed' },
  { value: false, label: 'Not yet printed' },
];

interface FilterSheetProps {
  listKey: string;
  query: ItemQuery;
  onClose(): void;
}

function getConfirmLabel(itemCount: number | undefined): string {
  if (itemCount === undefined) {
    return 'Show models';
  }
  return itemCount === 0
    ? 'No models match'
    : `Show ${formatCount(itemCount, 'model')}`;
}

/** Each change applies at once, and the button counts the matches. */
export function FilterSheet({ listKey, query, onClose }: FilterSheetProps) {
  const { data: itemCount } = useItemCount(query);
  const { formats = [], minimumRating, isPrinted } = query;

  return (
    <Sheet
      title="Filters"
      titleAccessory={
        <ActionButton
          variant="plain"
          label="Reset"
          isDisabled={!hasFilters(query)}
          style={styles.reset}
          onPress={() => clearFilters(listKey)}
        />
      }
      onClose={onClose}
    >
      <ChipGroup title="Format">
        {FORMATS_BY_POPULARITY.map(format => (
          <ChoiceChip
            key={format}
            label={format.toUpperCase()}
            isSelected={formats.includes(format)}
            onPress={() =>
              updateFilters(listKey, { formats: toggleValue(formats, format) })
            }
          />
        ))}
      </ChipGroup>
      <ChipGroup title="Rating">
        {MIN_RATINGS.map(rating => (
          <ChoiceChip
            key={rating}
            icon={Star}
            label={rating === 5 ? '5' : `${rating}+`}
            accessibilityLabel={`Rated at least ${rating}`}
            isSelected={rating === minimumRating}
            onPress={() =>
              updateFilters(listKey, {
                minimumRating: rating === minimumRating ? undefined : rating,
              })
            }
          />
        ))}
      </ChipGroup>
      <GroupHeading>Print history</GroupHeading>
      <SegmentedControl
        label="Print history"
        options={PRINTED_OPTIONS}
        value={isPrinted}
        onChange={value => updateFilters(listKey, { isPrinted: value })}
      />
      <ActionButton
        label={getConfirmLabel(itemCount)}
        variant={itemCount === 0 ? 'secondary' : 'primary'}
        style={styles.confirm}
        onPress={onClose}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  reset: { marginRight: -SPACE.md },
  confirm: { marginTop: SPACE.md },
});
