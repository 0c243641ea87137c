import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import Pause from 'lucide-react-native/icons/pause';
import Ruler from 'lucide-react-native/icons/ruler';
import X from 'lucide-react-native/icons/x';
import { formatCount } from '@contracts/formatting';
import { ActionButton, IconButton } from '@/components/common';
import { useAnalysisQueue, useAnalysisState } from '@/hooks/useAnalysis';
import { useImporter, useImportState } from '@/hooks/useImport';
import { showImportRun } from '@/store/importSheet';
import {
  describePause,
  formatProgress,
  getFraction,
  getRunProgress,
  getRunTitle,
  isRunning,
} from './importStatus';
import { ProgressStrip } from './ProgressStrip';

/** A single item is done too soon for the strip to be worth a layout shift. */
const MIN_SHOWN_PENDING_COUNT = 2;

/** Shows an import or the analysis queue while the user browses; nothing when both are idle. */
export function BackgroundProgress() {
  const state = useImportState();
  const importer = useImporter();
  const analysisQueue = useAnalysisQueue();
  const { pendingCount, pauseReason } = useAnalysisState();
  const progress = getRunProgress(state);

  if (pauseReason !== null && pendingCount > 0) {
    return (
      <ProgressStrip
        icon={Pause}
        iconColor="warning"
        title={`${formatCount(pendingCount, 'model')} not measured yet`}
        detail={
          pauseReason === 'stopped' ? undefined : describePause(pauseReason)
        }
      >
        <ActionButton
          variant="plain"
          label="Resume"
          onPress={analysisQueue.resume}
        />
      </ProgressStrip>
    );
  }
  if (isRunning(state)) {
    return (
      <ProgressStrip
        icon={Download}
        title={getRunTitle(state)}
        detail={progress ? formatProgress(progress) : undefined}
        fraction={getFraction(progress)}
        onPress={showImportRun}
      />
    );
  }
  if (state.phase !== 'idle') {
    const isComplete = state.phase === 'done' && state.remainingCount === 0;
    return (
      <ProgressStrip
        icon={isComplete ? CircleCheck : CircleAlert}
        iconColor={isComplete ? 'accent' : 'warning'}
        title={getRunTitle(state)}
        detail="Details"
        onPress={showImportRun}
      >
        <IconButton
          icon={X}
          label="Dismiss import result"
          color="secondaryText"
          onPress={importer.resetImport}
        />
      </ProgressStrip>
    );
  }
  if (pendingCount >= MIN_SHOWN_PENDING_COUNT) {
    return (
      <ProgressStrip
        icon={Ruler}
        title={`Measuring ${formatCount(pendingCount, 'model')}…`}
      >
        <ActionButton
          variant="plain"
          label="Pause"
          onPress={analysisQueue.pause}
        />
      </ProgressStrip>
    );
  }
  return null;
}
