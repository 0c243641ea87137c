import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { CatalogItem } from '@/catalog/types';
import { ListRow, RowGroup, ProgressRow } from '@/components/common';
import { useSyncMutation, useSyncState } from '@/hooks/useSync';
import { CancelTransferButton } from './CancelTransferButton';

/** Offers to upload the item's file for the user's other devices. Empty while sync is off. */
export function UploadCopySection({ item }: { item: CatalogItem }) {
  const isEnabled = useSyncState(state => state.isEnabled);
  const isQueued = useSyncState(state =>
    state.pendingCopyIds.includes(item.id),
  );
  const fraction = useSyncState(({ runningCopyUpload }) =>
    runningCopyUpload?.itemId === item.id ? runningCopyUpload.fraction : null,
  );
  const rejectionMessage = useSyncState(
    state =>
      state.rejectedEntries.find(
        ({ kind, id }) => kind === 'copy' && id === item.id,
      )?.message,
  );
  const upload = useSyncMutation(client => client.queueCopyUpload(item.id));
  const cancel = useSyncMutation(client => client.cancelCopyUpload(item.id));
  const isUploaded = item.uploadedCopyHash === item.contentHash;

  function renderRow() {
    const action = { hasChevron: false, onPress: upload.mutate };
    if (isQueued) {
      return (
        <ProgressRow
          icon={CloudUpload}
          title={fraction === null ? 'Upload pending' : 'Uploading copy…'}
          subtitle="It continues while you browse"
          fraction={fraction}
          trailing={
            <CancelTransferButton
              label="Cancel upload"
              onPress={cancel.mutate}
            />
          }
        />
      );
    }
    if (rejectionMessage !== undefined) {
      return (
        <ListRow
          {...action}
          icon={CloudAlert}
          iconColor="warning"
          title="Try the upload again"
          subtitle={rejectionMessage}
        />
      );
    }
    return (
      <ListRow
        {...action}
        icon={isUploaded ? CloudCheck : CloudUpload}
        title={isUploaded ? 'Copy uploaded' : 'Upload copy'}
        subtitle={
          isUploaded
            ? 'Ready on your other devices. Tap to upload it again.'
            : 'Your other devices can then download it'
        }
      />
    );
  }

  // uploadedCopyHash is the contentHash at upload time, so an unanalyzed file has to wait.
  if (!isEnabled || item.contentHash === null) {
    return null;
  }
  return <RowGroup title="Sync">{renderRow()}</RowGroup>;
}
