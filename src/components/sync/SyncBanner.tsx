import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ComponentProps } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { NoticeBanner } from '@/components/common';
import { useSyncMutation, useSyncState } from '@/hooks/useSync';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { getSyncStatus } from '@/sync/syncState';
import { RejectedChangesSheet } from './RejectedChangesSheet';
import { describeRejectedCount, STATUS_TITLES } from './statusText';
import { useSignIn } from './useSignIn';

/** Shows only while sync is held up. */
export function SyncBanner({ style }: { style?: StyleProp<ViewStyle> }) {
  const status = useSyncState(getSyncStatus);
  const hasPendingChanges = useSyncState(state => state.pendingCount > 0);
  const rejectedCount = useSyncState(state => state.rejectedEntries.length);
  const [isReviewing, setIsReviewing] = useState(false);
  const { startSignIn, accountDialog } = useSignIn();
  const { navigate } = useAppNavigation();
  const syncNow = useSyncMutation(client => client.syncNow());

  function getNotice(): ComponentProps<typeof NoticeBanner> | null {
    const title = STATUS_TITLES[status];
    if (status === 'paused') {
      const action = { label: 'Sign in', onPress: startSignIn };
      return { icon: CloudAlert, title, action };
    }
    if (status === 'offline') {
      const message = 'Changes will sync when you’re back online.';
      const action = {
        label: 'Learn more',
        onPress: () => navigate('HandbookChapter', { chapterId: 'sync' }),
      };
      return { icon: CloudOff, title, message, color: 'secondaryText', action };
    }
    if (status === 'failed' && hasPendingChanges) {
      const label = syncNow.isPending ? 'Trying…' : 'Try again';
      return {
        icon: CloudAlert,
        title,
        action: { label, onPress: syncNow.mutate },
      };
    }
    if (status !== 'off' && rejectedCount > 0) {
      return {
        icon: TriangleAlert,
        title: describeRejectedCount(rejectedCount),
        action: { label: 'Review', onPress: () => setIsReviewing(true) },
      };
    }
    return null;
  }

  const notice = getNotice();
  return (
    <>
      {notice && <NoticeBanner {...notice} style={style} />}
      {accountDialog}
      {isReviewing && (
        <RejectedChangesSheet onClose={() => setIsReviewing(false)} />
      )}
    </>
  );
}
