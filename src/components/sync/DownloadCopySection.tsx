import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { CatalogItem } from '@/catalog/types';
import {
  ListRow,
  readPickResult,
  RowGroup,
  ProgressRow,
} from '@/components/common';
import { useServices } from '@/hooks/useAppRuntime';
import { useSyncMutation, useSyncState } from '@/hooks/useSync';
import type { PickedDocument } from '@/platform/documentPicker';
import { showToast } from '@/store/toast';
import { CancelTransferButton } from './CancelTransferButton';

/** Offers a missing item's uploaded copy. Empty when there is none, or while sync is off. */
export function DownloadCopySection({ item }: { item: CatalogItem }) {
  const { documentPicker } = useServices();
  const isEnabled = useSyncState(state => state.isEnabled);
  const fraction = useSyncState(state =>
    state.copyDownloadFractions.get(item.id),
  );
  const cancel = useSyncMutation(async client =>
    client.cancelCopyDownload(item.id),
  );
  const { mutate: download } = useSyncMutation(
    async (client, directory: PickedDocument) => {
      if ((await client.downloadCopy({ item, directory })) === 'absent') {
        showToast({
          tone: 'warning',
          message:
            'The copy is no longer on the sync server. Upload it again from a device that has the file.',
        });
      }
    },
  );

  async function pickDirectory() {
    const directory = await readPickResult(documentPicker.pickDirectory());
    if (directory) {
      download(directory);
    }
  }

  if (!isEnabled || item.uploadedCopyHash === null) {
    return null;
  }
  return (
    <RowGroup>
      {fraction === undefined ? (
        <ListRow
          icon={CloudDownload}
          title="Download copy"
          subtitle={
            item.uploadedCopyHash === item.contentHash
              ? 'Saves the uploaded file in a folder you choose'
              : 'Saves an earlier version of the file in a folder you choose'
          }
          onPress={pickDirectory}
        />
      ) : (
        <ProgressRow
          icon={CloudDownload}
          title="Downloading copy…"
          subtitle="You can go back and keep browsing"
          fraction={fraction}
          trailing={
            <CancelTransferButton
              label="Cancel download"
              onPress={cancel.mutate}
            />
          }
        />
      )}
    </RowGroup>
  );
}
