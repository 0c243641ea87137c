import { format } from 'date-fns/format';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import Folder from 'lucide-react-native/icons/folder';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { RETAINED_DATE_COUNT } from '@/backup/backupHistory';
import type { BackupOutcome } from '@/backup/backupScheduler';
import {
  ListRow,
  readPickResult,
  RowGroup,
  ProgressRow,
} from '@/components/common';
import { useAppRuntime } from '@/hooks/useAppRuntime';
import { useBackupProgress } from '@/hooks/useBackup';
import { useToday } from '@/hooks/useToday';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useSettings } from '@/store/settings';
import { showToast } from '@/store/toast';
import { formatCalendarDate, toCalendarDate } from '@/utils/calendarDate';

const OUTCOME_TOASTS = {
  written: { tone: 'success', message: 'Backup saved' },
  emptyCatalog: {
    tone: 'info',
    message: 'Nothing to back up yet. Backups start once you import models.',
  },
  failed: { tone: 'error', message: 'The backup wasn’t saved.' },
} as const;

function reportOutcome(outcome: BackupOutcome): void {
  if (outcome !== 'notStarted') {
    showToast(OUTCOME_TOASTS[outcome]);
  }
}

function describeLastBackup(
  lastBackupAt: string | null,
  today: string,
): string {
  if (lastBackupAt === null) {
    return 'No backup yet';
  }
  const instant = new Date(lastBackupAt);
  return `Last backup: ${formatCalendarDate(toCalendarDate(instant), today)}, ${format(instant, 'p')}`;
}

export function BackupSection() {
  const { services, backupScheduler, reportError } = useAppRuntime();
  const { navigate } = useAppNavigation();
  const { backupDirectoryName, lastBackupAt, backupFailure } = useSettings();
  const fraction = useBackupProgress();
  const today = useToday();

  function runBackup(): void {
    backupScheduler.runBackup().then(reportOutcome);
  }

  async function pickDirectory(): Promise<void> {
    const directory = await readPickResult(
      services.documentPicker.pickDirectory(),
    );
    if (directory) {
      backupScheduler
        .changeDirectory(directory)
        .then(reportOutcome, reportError);
    }
  }

  async function pickBackupFile(): Promise<void> {
    const document = await readPickResult(services.documentPicker.pickFile());
    if (document) {
      navigate('Restore', { document });
    }
  }

  return (
    <RowGroup
      title="Backup"
      footnote={`Your catalog is backed up once a day, and the last ${RETAINED_DATE_COUNT} days are kept. Model files aren’t included.`}
    >
      {backupFailure && (
        <ListRow
          icon={TriangleAlert}
          iconColor="warning"
          title="The last backup wasn’t saved"
          titleColor="warning"
          isTitleStrong
          subtitle={backupFailure.message}
          onPress={() => navigate('HandbookChapter', { chapterId: 'backup' })}
        />
      )}
      <ListRow
        icon={Folder}
        title="Backup folder"
        subtitle={backupDirectoryName ?? 'Choose one to turn on daily backups'}
        onPress={pickDirectory}
      />
      <ProgressRow
        fraction={fraction}
        icon={DatabaseBackup}
        title="Back up now"
        subtitle={describeLastBackup(lastBackupAt, today)}
        hasChevron={false}
        onPress={backupDirectoryName === null ? pickDirectory : runBackup}
      />
      <ListRow
        icon={ArchiveRestore}
        title="Restore from file"
        subtitle="Adds what’s missing, deletes nothing"
        onPress={pickBackupFile}
      />
    </RowGroup>
  );
}
