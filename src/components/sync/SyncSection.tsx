import Cloud from 'lucide-react-native/icons/cloud';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogIn from 'lucide-react-native/icons/log-in';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { ListRow, RowGroup, ToggleRow } from '@/components/common';
import { useServices } from '@/hooks/useAppRuntime';
import { useSyncMutation, useSyncState } from '@/hooks/useSync';
import { getSyncStatus } from '@/sync/syncState';
import { DeleteSyncedDataRow } from './DeleteSyncedDataRow';
import { RejectedChangesSheet } from './RejectedChangesSheet';
import { describeRejectedCount } from './statusText';
import { SyncStatusRow } from './SyncStatusRow';
import { useSignIn } from './useSignIn';

/** The sync group of the Settings screen. */
export function SyncSection() {
  const { syncApi } = useServices();
  const status = useSyncState(getSyncStatus);
  const hasServerData = useSyncState(state => state.hasServerData);
  const rejectedCount = useSyncState(state => state.rejectedEntries.length);
  const [isReviewing, setIsReviewing] = useState(false);
  const { startSignIn, isSigningIn, accountDialog } = useSignIn();
  const disableSync = useSyncMutation(client => client.disableSync());
  const syncNow = useSyncMutation(client => client.syncNow());
  const isEnabled = status !== 'off';

  if (!syncApi) {
    return (
      <RowGroup title="Sync">
        <ListRow
          icon={CloudOff}
          iconColor="secondaryText"
          title="Sync isn’t available"
          subtitle="This version has no sync server. A backup can move your catalog to another device."
        />
      </RowGroup>
    );
  }
  return (
    <>
      <RowGroup
        title="Sync"
        footnote="Syncs your catalog and thumbnails. A model file is uploaded only when you ask."
      >
        <ToggleRow
          icon={Cloud}
          title="Sync across devices"
          subtitle={isSigningIn ? 'Connecting…' : 'With your cloud account'}
          isOn={isEnabled || isSigningIn}
          isDisabled={isSigningIn}
          onChange={isOn => (isOn ? startSignIn() : disableSync.mutate())}
        />
        {isEnabled && <SyncStatusRow />}
        {isEnabled && rejectedCount > 0 && (
          <ListRow
            icon={TriangleAlert}
            iconColor="warning"
            title={describeRejectedCount(rejectedCount)}
            onPress={() => setIsReviewing(true)}
          />
        )}
        {status === 'paused' && (
          <ListRow
            icon={LogIn}
            title="Sign in"
            isDisabled={isSigningIn}
            onPress={startSignIn}
          />
        )}
        {isEnabled && status !== 'paused' && (
          <ListRow
            icon={RefreshCw}
            title="Sync now"
            hasChevron={false}
            isDisabled={status === 'offline' || syncNow.isPending}
            onPress={syncNow.mutate}
          />
        )}
        {(isEnabled || hasServerData) && <DeleteSyncedDataRow />}
      </RowGroup>
      {accountDialog}
      {isReviewing && (
        <RejectedChangesSheet onClose={() => setIsReviewing(false)} />
      )}
    </>
  );
}
