import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { ConfirmationDialog, ListRow } from '@/components/common';
import { useServices } from '@/hooks/useAppRuntime';
import { useSyncMutation, useSyncState } from '@/hooks/useSync';
import { showToast } from '@/store/toast';
import { requestIdentity } from './requestIdentity';

export function DeleteSyncedDataRow() {
  const { identityProvider } = useServices();
  const isSignedIn = useSyncState(state => state.isEnabled && !state.isPaused);
  const [isConfirming, setIsConfirming] = useState(false);

  const deleteData = useSyncMutation(async syncClient => {
    if (isSignedIn) {
      await syncClient.deleteSyncedData();
    } else {
      const identity = await requestIdentity(identityProvider);
      if (!identity) {
        return;
      }
      if (syncClient.isOtherAccount(identity)) {
        return showToast({
          tone: 'warning',
          message:
            'Nothing was deleted. Sign in with the cloud account that this catalog was synced with.',
        });
      }
      await syncClient.deleteSyncedData(identity);
    }
    showToast({ message: 'Synced data deleted. Sync is off.' });
  });

  return (
    <>
      <ListRow
        icon={Trash}
        iconColor="danger"
        titleColor="danger"
        title={deleteData.isPending ? 'Deleting…' : 'Delete synced data'}
        hasChevron={false}
        isDisabled={deleteData.isPending}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationDialog
          title="Delete synced data?"
          message="Your catalog, thumbnails and uploaded copies are deleted from the sync server, and sync stops on all your devices. Each device keeps its own catalog and files."
          actions={[
            {
              label: 'Delete from server',
              variant: 'destructive',
              onPress: () => deleteData.mutate(),
            },
          ]}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
