import { useState } from 'react';
import { formatCount } from '@contracts/formatting';
import { ListRow, RowGroup, StarRating } from '@/components/common';
import { usePrints } from '@/hooks/usePrints';
import { useToday } from '@/hooks/useToday';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { formatCalendarDate } from '@/utils/calendarDate';

const COLLAPSED_PRINT_COUNT = 4;

export function PrintHistory({ itemId }: { itemId: string }) {
  const { data: prints = [], isError, refetch } = usePrints(itemId);
  const { navigate } = useAppNavigation();
  const today = useToday();
  const [isExpanded, setIsExpanded] = useState(false);
  const visiblePrints = isExpanded
    ? prints
    : prints.slice(0, COLLAPSED_PRINT_COUNT);

  if (prints.length === 0 && !isError) {
    return null;
  }
  return (
    <RowGroup title="Print history">
      {isError && (
        <ListRow
          title="The prints didn’t load"
          titleColor="danger"
          value="Try again"
          onPress={refetch}
        />
      )}
      {visiblePrints.map(print => (
        <ListRow
          key={print.id}
          title={`${print.printer} · ${print.filament}`}
          isTitleStrong
          subtitle={[formatCalendarDate(print.printedOn, today), print.note]
            .filter(Boolean)
            .join('\n')}
          trailing={
            <StarRating rating={print.quality} size={15} hasEmptyStars />
          }
          onPress={() => navigate('LogPrint', { itemId, printId: print.id })}
        />
      ))}
      {visiblePrints.length < prints.length && (
        <ListRow
          title={`Show all ${formatCount(prints.length, 'print')}`}
          titleColor="accent"
          hasChevron={false}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </RowGroup>
  );
}
