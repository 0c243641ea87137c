import CircleCheck from 'lucide-react-native/icons/circle-check';
import FolderDown from 'lucide-react-native/icons/folder-down';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { formatByteCount } from '@contracts/formatting';
import type { CatalogItem } from '@/catalog/types';
import {
  ActionButton,
  ButtonRow,
  ListRow,
  NoticeBanner,
  readPickResult,
  RowGroup,
} from '@/components/common';
import { useStartImport } from '@/components/import/useStartImport';
import { ItemThumbnail } from '@/components/items/ItemThumbnail';
import type { ConvertedFile } from '@/conversion/convertFile';
import { useServices } from '@/hooks/useAppRuntime';
import {
  useSaveConvertedFile,
  useShareConvertedFile,
} from '@/hooks/useConversion';
import type { PickedDocument } from '@/platform/documentPicker';
import { closeConvertSheet } from '@/store/convertSheet';

interface ConvertedFileActionsProps {
  item: CatalogItem;
  file: ConvertedFile;
}

export function ConvertedFileActions({
  item,
  file,
}: ConvertedFileActionsProps) {
  const { documentPicker } = useServices();
  const startImport = useStartImport();
  const saveFile = useSaveConvertedFile(file);
  const shareFile = useShareConvertedFile();
  const savedFile = saveFile.data;

  async function pickDirectory() {
    const directory = await readPickResult(documentPicker.pickDirectory());
    if (directory) saveFile.mutate(directory);
  }

  function addToCatalog(document: PickedDocument) {
    closeConvertSheet();
    startImport({
      source: { kind: 'files', documents: [document] },
      destination: { kind: 'existing', libraryId: item.libraryId },
    });
  }

  return (
    <>
      <RowGroup
        footnote={
          savedFile
            ? undefined
            : 'Save it to a folder to keep it. Nothing in the folder is replaced.'
        }
      >
        <ListRow
          leading={<ItemThumbnail item={item} size={60} />}
          title={savedFile?.document.name ?? file.fileName}
          isTitleStrong
          subtitle={`Converted · ${formatByteCount(file.fileSize)}`}
        />
      </RowGroup>
      {file.hasNegativeParts && (
        <NoticeBanner
          icon={TriangleAlert}
          title="Negative parts weren’t cut out"
          message="Only a slicer can subtract them. To keep the cutouts, export the model from your slicer."
        />
      )}
      {savedFile ? (
        <>
          <NoticeBanner
            icon={CircleCheck}
            color="accent"
            title={`Saved to “${savedFile.directoryName}”`}
          />
          <ActionButton
            label="Add to catalog"
            icon={Plus}
            onPress={() => addToCatalog(savedFile.document)}
          />
        </>
      ) : (
        <ActionButton
          label="Save to folder"
          icon={FolderDown}
          isBusy={saveFile.isPending}
          onPress={pickDirectory}
        />
      )}
      <ButtonRow>
        <ActionButton
          label="Share"
          icon={Share}
          variant="secondary"
          isBusy={shareFile.isPending}
          onPress={() => shareFile.mutate(file)}
        />
        <ActionButton
          label="Done"
          variant="secondary"
          onPress={closeConvertSheet}
        />
      </ButtonRow>
    </>
  );
}
