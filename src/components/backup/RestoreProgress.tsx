import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { format } from 'date-fns/format';
import { countAddedRecords } from '@/backup/restorePlan';
import { RowGroup, ProgressRow } from '@/components/common';
import type { RestoreState } from '@/hooks/useRestore';
import { RestoreHeadline } from './RestoreHeadline';
import { RestoreSummary } from './RestoreSummary';

const PROGRESS_LABELS = {
  reading: 'Reading the backup…',
  restoring: 'Restoring…',
};

interface RestoreProgressProps {
  state: Exclude<RestoreState, { phase: 'failed' }>;
  fileName: string;
}

export function RestoreProgress({ state, fileName }: RestoreProgressProps) {
  if (state.phase === 'done') {
    return (
      <>
        <RestoreHeadline
          icon={CircleCheck}
          title="Restore complete"
          message="Files that aren’t found on this device are listed under Missing files."
        />
        <RestoreSummary title="Added" plan={state.result} />
      </>
    );
  }
  if (state.phase === 'preview') {
    const { backup, plan } = state.prepared;
    return (
      <>
        {countAddedRecords(plan) === 0 ? (
          <RestoreHeadline
            icon={CircleCheck}
            title="Nothing to restore"
            message="Your catalog already has everything in this backup."
          />
        ) : (
          <RestoreHeadline
            icon={ArchiveRestore}
            title={`Backup of ${format(backup.exportedAt, 'PP')}`}
            message="Restoring only adds. Nothing in your catalog is changed or deleted."
          />
        )}
        <RestoreSummary title="Will be added" plan={plan} />
      </>
    );
  }
  return (
    <>
      <RestoreHeadline
        icon={ArchiveRestore}
        title="One moment"
        message={fileName}
      />
      <RowGroup>
        <ProgressRow
          title={PROGRESS_LABELS[state.phase]}
          fraction={state.fraction}
        />
      </RowGroup>
    </>
  );
}
