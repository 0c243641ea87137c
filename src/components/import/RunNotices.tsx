import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import Layers from 'lucide-react-native/icons/layers';
import { formatCount, formatInteger } from '@contracts/formatting';
import { NoticeBanner } from '@/components/common';
import { useAnalysisQueue, useAnalysisState } from '@/hooks/useAnalysis';
import { useImporter } from '@/hooks/useImport';
import { MAX_RUN_SIZE } from '@/importer/importer';
import type { ImportState } from '@/importer/importState';
import { describePause } from './importStatus';

export function RunNotices({ state }: { state: ImportState }) {
  const importer = useImporter();
  const analysisQueue = useAnalysisQueue();
  const { pauseReason, pendingCount } = useAnalysisState();
  const {
    phase,
    errorMessage,
    remainingCount,
    addedCount,
    linkedCount,
    duplicateFiles,
  } = state;
  const hasNoModels =
    phase === 'done' && addedCount + linkedCount + duplicateFiles.length === 0;

  return (
    <>
      {errorMessage !== null && (
        <NoticeBanner icon={CircleAlert} color="danger" title={errorMessage} />
      )}
      {hasNoModels && (
        <NoticeBanner
          icon={Info}
          color="secondaryText"
          title="No new 3D models here"
          message="Meshfolio reads STL, 3MF, USDZ, OBJ, PLY, FBX, DAE and ABC. Unzip downloads first."
        />
      )}
      {pauseReason !== null && pendingCount > 0 && (
        <NoticeBanner
          icon={Info}
          title={`${formatCount(pendingCount, 'model')} not measured yet`}
          message={describePause(pauseReason)}
          action={{ label: 'Resume', onPress: analysisQueue.resume }}
        />
      )}
      {remainingCount > 0 && (
        <NoticeBanner
          icon={Layers}
          color="accent"
          title={`${formatCount(remainingCount, 'more file')} to import`}
          message={
            addedCount >= MAX_RUN_SIZE
              ? `One import takes up to ${formatInteger(MAX_RUN_SIZE)} files.`
              : undefined
          }
          action={{ label: 'Import the rest', onPress: importer.importRest }}
        />
      )}
    </>
  );
}
