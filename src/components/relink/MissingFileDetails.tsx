import FolderSearch from 'lucide-react-native/icons/folder-search';
import FileSearch from 'lucide-react-native/icons/file-search';
import Trash from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { wasLocatedHere } from '@/catalog/itemFiles';
import type { CatalogItem } from '@/catalog/types';
import {
  ActionButton,
  AppText,
  ConfirmationDialog,
  HandbookLink,
  ListRow,
  NoticeBanner,
  readPickResult,
  RowGroup,
} from '@/components/common';
import { FactRow } from '@/components/detail/FactRow';
import { ItemSummaryRow } from '@/components/detail/ItemSummaryRow';
import { DownloadCopySection } from '@/components/sync/DownloadCopySection';
import { useServices } from '@/hooks/useAppRuntime';
import { useLocateFile } from '@/hooks/useFileLinks';
import { useSyncState } from '@/hooks/useSync';
import { formatPath } from '@/utils/displayPath';
import { useFindInDirectory } from './useFindInDirectory';

interface MissingFileDetailsProps {
  item: CatalogItem;
  onRemove(): void;
}

export function MissingFileDetails({
  item,
  onRemove,
}: MissingFileDetailsProps) {
  const { documentPicker } = useServices();
  const locateFile = useLocateFile();
  const findInDirectory = useFindInDirectory();
  const isSyncEnabled = useSyncState(state => state.isEnabled);
  const outcome = locateFile.data?.outcome;
  const request = locateFile.variables;
  const formatName = item.format.toUpperCase();

  async function pickFile() {
    const document = await readPickResult(documentPicker.pickFile());
    if (document) {
      locateFile.mutate({ itemId: item.id, document });
    }
  }

  return (
    <>
      <RowGroup>
        <ItemSummaryRow item={item} />
        <FactRow
          label="Last known location"
          value={formatPath(item.file.displayPath)}
        />
      </RowGroup>
      <AppText color="secondaryText">
        {wasLocatedHere(item.file)
          ? 'The file was moved, renamed or deleted, its drive isn’t connected, or Meshfolio lost access to it. Your tags, notes and prints are safe.'
          : 'This model was added on another device. Show Meshfolio where its file is on this one.'}
      </AppText>
      {outcome === 'wrongFormat' && (
        <NoticeBanner
          icon={TriangleAlert}
          title="That’s another format"
          message={`Choose this model’s ${formatName} file.`}
        />
      )}
      {outcome === 'alreadyCataloged' && (
        <NoticeBanner
          icon={TriangleAlert}
          title="That file is already in your catalog"
          message="It belongs to another model. Choose a different file or, if the two are identical, merge them under Duplicates."
        />
      )}
      <ActionButton
        label="Locate"
        icon={FileSearch}
        isBusy={locateFile.isPending}
        onPress={pickFile}
      />
      <DownloadCopySection item={item} />
      <RowGroup>
        <ListRow
          icon={FolderSearch}
          title="Find in folder"
          subtitle="Relinks every missing file in it at once"
          onPress={findInDirectory}
        />
        <ListRow
          icon={Trash}
          iconColor="danger"
          titleColor="danger"
          title="Remove"
          subtitle={
            isSyncEnabled
              ? 'Deletes the catalog entry on all your devices'
              : 'Deletes the catalog entry only'
          }
          hasChevron={false}
          onPress={onRemove}
        />
      </RowGroup>
      <HandbookLink chapterId="missing-files" />
      {outcome === 'differentContent' && request && (
        <ConfirmationDialog
          title="Use a different file?"
          message={`“${request.document.name}” isn’t identical to the original. It will be measured again; your tags, notes and prints stay.`}
          actions={[
            {
              label: 'Use this file',
              onPress: () =>
                locateFile.mutate({ ...request, acceptDifferentContent: true }),
            },
          ]}
          onClose={locateFile.reset}
        />
      )}
    </>
  );
}
