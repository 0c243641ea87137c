import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import type { ItemQuery } from '@/catalog/types';
import { ChoiceChip } from '@/components/common';
import { countPropertyFilters } from '@/store/browseState';
import { FilterSheet } from './FilterSheet';

interface FilterChipProps {
  listKey: string;
  query: ItemQuery;
}

export function FilterChip({ listKey, query }: FilterChipProps) {
  const [isOpen, setIsOpen] = useState(false);
  const filterCount = countPropertyFilters(query);
  return (
    <>
      <ChoiceChip
        icon={SlidersHorizontal}
        label={filterCount > 0 ? String(filterCount) : undefined}
        accessibilityLabel={
          filterCount > 0 ? `Filters, ${filterCount} on` : 'Filters'
        }
        isHighlighted={filterCount > 0}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <FilterSheet
          listKey={listKey}
          query={query}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
