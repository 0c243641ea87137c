import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Link from 'lucide-react-native/icons/link';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { formatCount } from '@contracts/formatting';
import {
  ActionButton,
  AppText,
  ButtonRow,
  LinearProgress,
  ListRow,
  NoticeBanner,
  RowGroup,
  Sheet,
} from '@/components/common';
import { formatProgress, getFraction } from '@/components/import/importStatus';
import { useRelinkDirectory } from '@/hooks/useFileLinks';
import type { PickedDocument } from '@/platform/documentPicker';
import { closeRelinkSheet } from '@/store/relinkSheet';
import { MissingDuplicatesNotice } from './MissingDuplicatesNotice';
import { useFindInDirectory } from './useFindInDirectory';

export function RelinkSheet({ directory }: { directory: PickedDocument }) {
  const {
    mutate: relinkDirectory,
    data: result,
    isError,
    progress,
    stop,
  } = useRelinkDirectory();
  const findInDirectory = useFindInDirectory();

  // Closing the sheet stops the search; the files that it linked stay linked.
  useEffect(() => {
    relinkDirectory(directory);
    return stop;
  }, [relinkDirectory, stop, directory]);

  if (!result && !isError) {
    return (
      <Sheet title="Finding files" onClose={closeRelinkSheet}>
        <LinearProgress
          label="Files checked"
          fraction={getFraction(progress)}
        />
        <AppText color="secondaryText" isTabular>
          {progress
            ? `Checking ${formatProgress(progress)} in “${directory.name}”`
            : `Looking through “${directory.name}”…`}
        </AppText>
        <ActionButton
          variant="secondary"
          label="Stop"
          onPress={closeRelinkSheet}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={result?.linkedCount ? 'Files found' : 'Nothing found'}
      onClose={closeRelinkSheet}
    >
      {result ? (
        <RowGroup>
          {result.linkedCount > 0 && (
            <ListRow
              icon={Link}
              isTitleStrong
              title={`${formatCount(result.linkedCount, 'model')} relinked`}
              subtitle="Tags, notes and prints are as you left them."
            />
          )}
          {result.stillMissingCount > 0 && (
            <ListRow
              icon={TriangleAlert}
              iconColor="warning"
              isTitleStrong
              title={`${formatCount(result.stillMissingCount, 'file')} still missing`}
              subtitle={`Not found in “${directory.name}”.`}
            />
          )}
        </RowGroup>
      ) : (
        <NoticeBanner
          icon={CircleAlert}
          color="danger"
          title={`Couldn’t search “${directory.name}”`}
          message="Check that the folder is available, then choose it again."
        />
      )}
      {result && <MissingDuplicatesNotice />}
      <ButtonRow>
        {result?.stillMissingCount !== 0 && (
          <ActionButton
            variant="secondary"
            label="Choose folder"
            onPress={findInDirectory}
          />
        )}
        <ActionButton label="Done" onPress={closeRelinkSheet} />
      </ButtonRow>
    </Sheet>
  );
}
