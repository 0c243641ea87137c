import ArrowDownAZ from 'lucide-react-native/icons/arrow-down-a-z';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import type { ItemSort } from '@/catalog/types';
import { ActionMenu, ChoiceChip, type MenuAction } from '@/components/common';
import { updateSettings, useSettings } from '@/store/settings';

const SORT_OPTIONS: Record<ItemSort, Omit<MenuAction, 'onPress'>> = {
  name: { label: 'Name', description: 'A to Z', icon: ArrowDownAZ },
  dateAdded: {
    label: 'Date added',
    description: 'Newest first',
    icon: CalendarPlus,
  },
  rating: { label: 'Rating', description: 'Highest first', icon: Star },
};
const SORTS: ItemSort[] = ['name', 'dateAdded', 'rating'];

export function SortChip() {
  const currentSort = useSettings(settings => settings.sort);
  const [isOpen, setIsOpen] = useState(false);
  const { label } = SORT_OPTIONS[currentSort];

  return (
    <>
      <ChoiceChip
        icon={ArrowUpDown}
        label={label}
        accessibilityLabel={`Sort by ${label}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionMenu
          title="Sort by"
          actions={SORTS.map(sort => ({
            ...SORT_OPTIONS[sort],
            isChecked: sort === currentSort,
            onPress: () => updateSettings({ sort }),
          }))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
