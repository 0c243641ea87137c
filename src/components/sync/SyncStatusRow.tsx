import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { formatRelative } from 'date-fns/formatRelative';
import { ProgressRow } from '@/components/common';
import { useServices } from '@/hooks/useAppRuntime';
import { useSyncState } from '@/hooks/useSync';
import {
  getSyncStatus,
  type SyncState,
  type SyncStatus,
} from '@/sync/syncState';
import type { ColorName } from '@/theme';
import {
  describePendingCount,
  describeProgress,
  STATUS_TITLES,
} from './statusText';

const STATUS_ICONS: Record<
  SyncStatus,
  { icon: LucideIcon; iconColor: ColorName }
> = {
  off: { icon: CloudOff, iconColor: 'secondaryText' },
  paused: { icon: CloudAlert, iconColor: 'warning' },
  offline: { icon: CloudOff, iconColor: 'secondaryText' },
  failed: { icon: CloudAlert, iconColor: 'warning' },
  syncing: { icon: CloudUpload, iconColor: 'accent' },
  upToDate: { icon: CloudCheck, iconColor: 'accent' },
};

function describeDetails(state: SyncState, nowMs: number): string {
  const { failureMessage, lastSyncAtMs, pendingCount, progress } = state;
  const status = getSyncStatus(state);
  if (status === 'syncing' && progress) {
    return describeProgress(progress);
  }
  const statusSentences = [
    status === 'offline' && 'You’re offline.',
    status === 'failed' && failureMessage,
    status !== 'syncing' &&
      pendingCount > 0 &&
      describePendingCount(pendingCount),
    state.hasSkippedRecords &&
      'Update Meshfolio to get the latest changes from your other devices.',
  ];
  const lastSync =
    lastSyncAtMs === null
      ? 'Not synced yet'
      : `Last synced ${formatRelative(lastSyncAtMs, nowMs)}`;
  return `${statusSentences.filter(Boolean).join(' ')}\n${lastSync}`.trim();
}

export function SyncStatusRow() {
  const { clock } = useServices();
  const state = useSyncState(current => current);
  const status = getSyncStatus(state);
  const { progress, rejectedEntries, hasSkippedRecords } = state;
  const isIncomplete =
    status === 'upToDate' && (rejectedEntries.length > 0 || hasSkippedRecords);

  return (
    <ProgressRow
      {...STATUS_ICONS[status]}
      title={isIncomplete ? 'Mostly up to date' : STATUS_TITLES[status]}
      subtitle={describeDetails(state, clock.getNowMs())}
      fraction={
        progress && progress.phase !== 'download' && progress.totalCount > 1
          ? progress.completedCount / progress.totalCount
          : null
      }
    />
  );
}
