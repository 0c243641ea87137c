import { formatCount } from '@contracts/formatting';
import { useRescan } from '@/hooks/useFileLinks';
import type { RescanResult } from '@/importer/rescan';
import { useRescanStore } from '@/store/rescan';
import { showToast } from '@/store/toast';

function showResult(result: RescanResult): void {
  const { newFiles, relinkedCount, unreachableDirectoryNames } = result;
  if (newFiles.length > 0 || unreachableDirectoryNames.length > 0) {
    useRescanStore.setState({ result });
  } else if (relinkedCount > 0) {
    showToast({
      message: `${formatCount(relinkedCount, 'moved file')} relinked. No new files.`,
    });
  } else {
    showToast({ message: 'No new files in your folders' });
  }
}

/** Rescans the imported directories, and offers the new files in a sheet. */
export function useRescanFlow(): {
  isRescanning: boolean;
  startRescan(): void;
} {
  const { mutateAsync: rescan } = useRescan();
  const isRescanning = useRescanStore(state => state.isRescanning);

  function startRescan(): void {
    if (isRescanning) {
      return;
    }
    useRescanStore.setState({ isRescanning: true });
    // The promise outlives the grid that started it. The mutation itself reports a failure.
    rescan()
      .then(showResult, () => undefined)
      .finally(() => useRescanStore.setState({ isRescanning: false }));
  }

  return { isRescanning, startRescan };
}
