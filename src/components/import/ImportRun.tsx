import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { formatInteger } from '@contracts/formatting';
import {
  ActionButton,
  ButtonRow,
  LinearProgress,
  ListRow,
  RowGroup,
} from '@/components/common';
import { useLocationDetails } from '@/components/grid/useLocationDetails';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useImporter } from '@/hooks/useImport';
import type { ImportState } from '@/importer/importState';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { openImportSheet, useImportSheetStore } from '@/store/importSheet';
import { SPACE } from '@/theme';
import { FileList } from './FileList';
import { listFileReports, previewFileNames } from './fileReports';
import { getFraction, getRunProgress, isRunning } from './importStatus';
import { RecentThumbnails } from './RecentThumbnails';
import { RunNotices } from './RunNotices';

interface ImportRunProps {
  state: ImportState;
  onClose(): void;
}

/** The progress of the latest run, and then its result. */
export function ImportRun({ state, onClose }: ImportRunProps) {
  const importer = useImporter();
  const { openItem, openScope } = useAppNavigation();
  const scope = useImportSheetStore(store => store.destinationScope);
  const {
    title: destinationTitle,
    icon: destinationIcon,
    library,
    isDeleted,
  } = useLocationDetails({ scope });
  const [openReportTitle, setOpenReportTitle] = useState<string | null>(null);
  const reports = listFileReports(state);
  const openReport = reports.find(report => report.title === openReportTitle);
  const isActive = isRunning(state);
  const hasItems = state.addedCount + state.linkedCount > 0;
  const closeReport = () => setOpenReportTitle(null);
  useBackHandler(openReport !== undefined, closeReport);

  function openDestination() {
    onClose();
    openScope(isDeleted ? { kind: 'all' } : scope);
  }

  function openReportedItem(itemId: string) {
    onClose();
    openItem(itemId);
  }

  function chooseAgain() {
    importer.resetImport();
    openImportSheet({ libraryId: library?.id });
  }

  if (openReport) {
    return (
      <>
        <ActionButton
          variant="plain"
          icon={ChevronLeft}
          label="Summary"
          onPress={closeReport}
          style={styles.backButton}
        />
        <FileList
          title={openReport.title}
          entries={openReport.entries}
          onOpenItem={openReportedItem}
        />
      </>
    );
  }
  return (
    <>
      {isActive && (
        <LinearProgress
          label="Import progress"
          fraction={getFraction(getRunProgress(state))}
        />
      )}
      {((isActive && state.totalCount > 0) ||
        state.recentItemIds.length > 0) && (
        <RecentThumbnails
          itemIds={state.recentItemIds}
          pendingCount={isActive ? state.totalCount - state.analyzedCount : 0}
        />
      )}
      <RunNotices state={state} />
      {(isActive || hasItems || reports.length > 0) && (
        <RowGroup>
          {(isActive || state.addedCount > 0) && !isDeleted && (
            <ListRow
              icon={destinationIcon}
              title={destinationTitle}
              subtitle={
                state.sourceName === null
                  ? undefined
                  : `Added from “${state.sourceName}”`
              }
              onPress={openDestination}
            />
          )}
          {reports.map(({ title, icon, color, entries }) => (
            <ListRow
              key={title}
              icon={icon}
              iconColor={color}
              title={title}
              subtitle={previewFileNames(entries)}
              value={formatInteger(entries.length)}
              onPress={() => setOpenReportTitle(title)}
            />
          ))}
        </RowGroup>
      )}
      {isActive ? (
        <ButtonRow>
          <ActionButton
            variant="secondary"
            label="Stop"
            onPress={importer.stopImport}
          />
          <ActionButton
            label="Keep browsing"
            style={styles.longButton}
            onPress={onClose}
          />
        </ButtonRow>
      ) : (
        <ButtonRow>
          <ActionButton
            variant="secondary"
            label={hasItems ? 'Import more' : 'Choose again'}
            onPress={chooseAgain}
          />
          <ActionButton
            label="Done"
            onPress={state.addedCount > 0 ? openDestination : onClose}
          />
        </ButtonRow>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  longButton: { paddingHorizontal: SPACE.sm },
  backButton: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
