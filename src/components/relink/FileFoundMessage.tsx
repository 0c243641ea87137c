import CircleCheck from 'lucide-react-native/icons/circle-check';
import FolderSearch from 'lucide-react-native/icons/folder-search';
import { formatCount } from '@contracts/formatting';
import type { CatalogItem } from '@/catalog/types';
import { ActionButton, StatusMessage } from '@/components/common';
import { useScopeCounts } from '@/hooks/useLibraries';
import { formatPath } from '@/utils/displayPath';
import { useFindInDirectory } from './useFindInDirectory';

interface FileFoundMessageProps {
  item: CatalogItem;
  onDone(): void;
}

/** Files tend to move together, so this offers to find the other missing ones. */
export function FileFoundMessage({ item, onDone }: FileFoundMessageProps) {
  const missingCount = useScopeCounts().data?.missing ?? 0;
  const findInDirectory = useFindInDirectory();

  if (missingCount === 0) {
    return (
      <StatusMessage
        icon={CircleCheck}
        title="File found"
        message={formatPath(item.file.displayPath)}
        action={{ label: 'Done', onPress: onDone }}
      />
    );
  }
  return (
    <StatusMessage
      icon={CircleCheck}
      title="File found"
      message={`${formatCount(missingCount, 'other file is', 'other files are')} still missing. If their folder moved, pick it to relink them all.`}
      action={{
        label: 'Find in folder',
        icon: FolderSearch,
        onPress: findInDirectory,
      }}
    >
      <ActionButton variant="plain" label="Done" onPress={onDone} />
    </StatusMessage>
  );
}
