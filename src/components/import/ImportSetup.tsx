import Box from 'lucide-react-native/icons/box';
import Files from 'lucide-react-native/icons/files';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { formatCount } from '@contracts/formatting';
import {
  ActionButton,
  AppText,
  ButtonRow,
  GroupHeading,
  ListRow,
  readPickResult,
  RowGroup,
} from '@/components/common';
import { useServices } from '@/hooks/useAppRuntime';
import { useLibraries } from '@/hooks/useLibraries';
import type { ImportSheetOptions } from '@/store/importSheet';
import { DestinationPicker } from './DestinationPicker';
import { SourceTile } from './SourceTile';
import { useStartImport, type Destination } from './useStartImport';

const ANDROID_HINT =
  ' Android doesn’t offer Download as a folder: choose a folder inside it, or Files.';

export function ImportSetup({ libraryId, documents }: ImportSheetOptions) {
  const { documentPicker } = useServices();
  const { data: libraries = [] } = useLibraries();
  const startImport = useStartImport();
  const [chosenDestination, setChosenDestination] =
    useState<Destination | null>(null);
  const defaultDestination: Destination =
    libraries.length === 0
      ? { kind: 'new', name: '' }
      : {
          kind: 'existing',
          libraryId:
            libraries.find(library => library.id === libraryId)?.id ?? null,
        };
  const destination = chosenDestination ?? defaultDestination;

  async function importFiles() {
    Keyboard.dismiss();
    const selection =
      documents ?? (await readPickResult(documentPicker.pickFiles()));
    if (selection) {
      startImport({
        source: { kind: 'files', documents: selection },
        destination,
      });
    }
  }

  async function importDirectory() {
    Keyboard.dismiss();
    const document = await readPickResult(documentPicker.pickDirectory());
    if (document) {
      startImport({ source: { kind: 'directory', document }, destination });
    }
  }

  const destinationPicker = (
    <DestinationPicker
      destination={destination}
      onChange={setChosenDestination}
    />
  );

  if (documents) {
    return (
      <>
        <RowGroup>
          <ListRow
            icon={Box}
            isTitleStrong
            title={
              documents.length === 1
                ? documents[0].name
                : formatCount(documents.length, 'file')
            }
          />
        </RowGroup>
        {destinationPicker}
        <ActionButton label="Add to catalog" onPress={importFiles} />
      </>
    );
  }
  return (
    <>
      {destinationPicker}
      <GroupHeading>Choose from</GroupHeading>
      <ButtonRow>
        <SourceTile
          icon={Files}
          label="Files"
          description="One or several"
          onPress={importFiles}
        />
        <SourceTile
          icon={FolderOpen}
          label="Folder"
          description="With all subfolders"
          onPress={importDirectory}
        />
      </ButtonRow>
      <AppText variant="caption" color="secondaryText">
        STL, 3MF, USDZ, OBJ, PLY, FBX, DAE and ABC. Your files stay right where
        they are.
        {Platform.OS === 'android' && ANDROID_HINT}
      </AppText>
    </>
  );
}
