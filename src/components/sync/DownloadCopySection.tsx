import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { useState } from 'react';
import type { CatalogItem } from '@/catalog/types';
import {
  readPickResult,
  RowGroup,
  showToast,
  ProgressRow,
} from '@/components/common';
import { useServices } from '@/hooks/useAppRuntime';
import { useSyncMutation, useSyncState } from '@/hooks/useSync';
import type { PickedDocument } from '@/platform/documentPicker';

/** Offers a missing item's uploaded copy. Empty when there is none, or while sync is off. */
export function DownloadCopySection({ item }: { item: CatalogItem }) {
  const { documentPicker } = useServices();
  const isEnabled = useSyncState(state => state.isEnabled);
  const [fraction, setFraction] = useState(0);
  const { mutate: download, isPending } = useSyncMutation(
    async (client, directory: PickedDocument) => {
      setFraction(0);
      const request = { item, directory, onProgress: setFraction };
      if (!(await client.downloadCopy(request))) {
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
      <ProgressRow
        icon={CloudDownload}
        title={isPending ? 'Downloading copy…' : 'Download copy'}
        subtitle={
          item.uploadedCopyHash === item.contentHash
            ? 'Saves the uploaded file in a folder you choose'
            : 'Saves an earlier version of the file in a folder you choose'
        }
        fraction={isPending ? fraction : null}
        onPress={isPending ? undefined : pickDirectory}
      />
    </RowGroup>
  );
}
