import type { LucideIcon } from 'lucide-react-native';
import Box from 'lucide-react-native/icons/box';
import File from 'lucide-react-native/icons/file';
import Image from 'lucide-react-native/icons/image';
import Library from 'lucide-react-native/icons/library';
import Printer from 'lucide-react-native/icons/printer';
import Tag from 'lucide-react-native/icons/tag';
import { formatInteger } from '@contracts/formatting';
import type { SyncRecord } from '@contracts/records';
import {
  ActionButton,
  AppText,
  ListRow,
  RowGroup,
  Sheet,
} from '@/components/common';
import {
  useEntryRecords,
  useSyncMutation,
  useSyncState,
} from '@/hooks/useSync';
import type { QueueEntry } from '@/sync/syncQueue';
import { describeRejectedCount } from './statusText';

const MAX_ROW_COUNT = 20;

const KINDS: Record<QueueEntry['kind'], { label: string; icon: LucideIcon }> = {
  library: { label: 'Library', icon: Library },
  item: { label: 'Model', icon: Box },
  tag: { label: 'Tag', icon: Tag },
  print: { label: 'Print', icon: Printer },
  thumbnail: { label: 'Thumbnail', icon: Image },
  copy: { label: 'File copy', icon: File },
};

function describeEntry(entry: QueueEntry, record?: SyncRecord): string {
  const { label } = KINDS[entry.kind];
  if (!record) {
    return label;
  }
  return `${label}: ${record.type === 'print' ? `${record.printer} · ${record.filament}` : record.name}`;
}

export function RejectedChangesSheet({ onClose }: { onClose(): void }) {
  const entries = useSyncState(state => state.rejectedEntries);
  const shownEntries = entries.slice(0, MAX_ROW_COUNT);
  const hiddenCount = entries.length - shownEntries.length;
  const { data: records } = useEntryRecords(shownEntries);
  const retry = useSyncMutation(client => client.retryRejectedEntries());
  const dismiss = useSyncMutation(client => client.dismissRejectedEntries());

  function closeAndRun(runAction: () => void) {
    onClose();
    runAction();
  }

  return (
    <Sheet title={describeRejectedCount(entries.length)} onClose={onClose}>
      <AppText color="secondaryText">
        Nothing is lost on this device, and everything else keeps syncing.
      </AppText>
      <RowGroup
        footnote={
          hiddenCount > 0
            ? `And ${formatInteger(hiddenCount)} more.`
            : undefined
        }
      >
        {shownEntries.map((entry, index) => (
          <ListRow
            key={entry.kind + entry.id}
            icon={KINDS[entry.kind].icon}
            iconColor="warning"
            title={describeEntry(entry, records?.[index])}
            subtitle={entry.message}
          />
        ))}
      </RowGroup>
      <ActionButton
        label="Try again"
        onPress={() => closeAndRun(retry.mutate)}
      />
      <ActionButton
        label="Keep on this device only"
        variant="secondary"
        onPress={() => closeAndRun(dismiss.mutate)}
      />
    </Sheet>
  );
}
