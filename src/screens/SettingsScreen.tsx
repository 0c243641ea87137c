import { BackupSection } from '@/components/backup/BackupSection';
import { ExportRow } from '@/components/backup/ExportRow';
import { RowGroup, ScreenHeader, ScrollScreen } from '@/components/common';
import { AboutSection } from '@/components/settings/AboutSection';
import { PreferencesSection } from '@/components/settings/PreferencesSection';
import { SyncSection } from '@/components/sync/SyncSection';
import { useAppNavigation } from '@/navigation/useAppNavigation';

/** A tab on a phone, and the route Settings on a tablet. */
export function SettingsScreen({
  route,
}: {
  route: { name: 'Settings' | 'SettingsTab' };
}) {
  const { goBack } = useAppNavigation();
  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title="Settings"
          onBack={route.name === 'Settings' ? goBack : undefined}
        />
      }
    >
      <SyncSection />
      <BackupSection />
      <RowGroup title="Export">
        <ExportRow format="json" />
        <ExportRow format="csv" />
      </RowGroup>
      <PreferencesSection />
      <AboutSection />
    </ScrollScreen>
  );
}
