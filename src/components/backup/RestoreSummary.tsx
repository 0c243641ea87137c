import Box from 'lucide-react-native/icons/box';
import Library from 'lucide-react-native/icons/library';
import Printer from 'lucide-react-native/icons/printer';
import Tag from 'lucide-react-native/icons/tag';
import { formatInteger } from '@contracts/formatting';
import type { RestorePlan } from '@/backup/restorePlan';
import { ListRow, RowGroup } from '@/components/common';

const MAX_SKIPPED_ROW_COUNT = 20;

const COUNT_ROWS = [
  { key: 'items', title: 'Models', icon: Box },
  { key: 'libraries', title: 'Libraries', icon: Library },
  { key: 'tags', title: 'Tags', icon: Tag },
  { key: 'prints', title: 'Prints', icon: Printer },
] as const;

export function RestoreSummary({
  title,
  plan,
}: {
  title: string;
  plan: RestorePlan;
}) {
  const countRows = COUNT_ROWS.filter(({ key }) => plan[key].length > 0);
  const unlistedCount = plan.skippedItems.length - MAX_SKIPPED_ROW_COUNT;

  return (
    <>
      {countRows.length > 0 && (
        <RowGroup title={title}>
          {countRows.map(({ key, ...row }) => (
            <ListRow
              key={key}
              {...row}
              value={formatInteger(plan[key].length)}
            />
          ))}
        </RowGroup>
      )}
      {plan.skippedItems.length > 0 && (
        <RowGroup
          title="Skipped: already in your catalog"
          footnote="These files are already in your catalog under another entry, which gets their prints."
        >
          {plan.skippedItems.slice(0, MAX_SKIPPED_ROW_COUNT).map(item => (
            <ListRow
              key={item.id}
              title={item.name}
              value={item.format.toUpperCase()}
            />
          ))}
          {unlistedCount > 0 && (
            <ListRow
              title={`and ${formatInteger(unlistedCount)} more`}
              titleColor="secondaryText"
            />
          )}
        </RowGroup>
      )}
    </>
  );
}
