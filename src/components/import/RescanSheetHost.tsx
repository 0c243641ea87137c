import FolderX from 'lucide-react-native/icons/folder-x';
import Link from 'lucide-react-native/icons/link';
import { formatCount } from '@contracts/formatting';
import {
  ActionButton,
  AppText,
  ButtonRow,
  NoticeBanner,
  Sheet,
} from '@/components/common';
import { useFindInDirectory } from '@/components/relink/useFindInDirectory';
import { closeRescanSheet, useRescanStore } from '@/store/rescan';
import { FileList } from './FileList';
import { useStartImport } from './useStartImport';

const INITIAL_FILE_COUNT = 4;

export function RescanSheetHost() {
  const result = useRescanStore(store => store.result);
  const startImport = useStartImport();
  const findInDirectory = useFindInDirectory();

  if (!result) {
    return null;
  }
  const { newFiles, relinkedCount, unreachableDirectoryNames } = result;

  function importNewFiles() {
    closeRescanSheet();
    // Each file carries the library of its directory.
    startImport({
      source: { kind: 'rescan', newFiles },
      destination: { kind: 'existing', libraryId: null },
    });
  }

  function findMovedDirectory() {
    closeRescanSheet();
    findInDirectory();
  }

  return (
    <Sheet
      title={
        newFiles.length > 0
          ? formatCount(newFiles.length, 'new file')
          : 'No new files'
      }
      onClose={closeRescanSheet}
    >
      {relinkedCount > 0 && (
        <NoticeBanner
          icon={Link}
          color="accent"
          title={`${formatCount(relinkedCount, 'moved file')} relinked`}
          message="Tags, notes and prints are as you left them."
        />
      )}
      {unreachableDirectoryNames.length > 0 && (
        <NoticeBanner
          icon={FolderX}
          title={`Couldn’t open ${formatCount(unreachableDirectoryNames.length, 'folder')}`}
          message={unreachableDirectoryNames.join(', ')}
          action={{ label: 'Find in folder', onPress: findMovedDirectory }}
        />
      )}
      {newFiles.length > 0 ? (
        <>
          <FileList
            initialCount={INITIAL_FILE_COUNT}
            entries={newFiles.map(file => ({ path: file.info.displayPath }))}
          />
          <AppText variant="caption" color="secondaryText">
            Each file joins the library that its folder was imported into.
          </AppText>
          <ButtonRow>
            <ActionButton
              variant="secondary"
              label="Not now"
              onPress={closeRescanSheet}
            />
            <ActionButton label="Add to catalog" onPress={importNewFiles} />
          </ButtonRow>
        </>
      ) : (
        <ActionButton label="Done" onPress={closeRescanSheet} />
      )}
    </Sheet>
  );
}
