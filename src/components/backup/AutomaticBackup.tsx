import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAppRuntime } from '@/hooks/useAppRuntime';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { showToast } from '@/store/toast';

/** Runs a due backup at launch and on every return to the foreground. */
export function AutomaticBackup() {
  const { backupScheduler } = useAppRuntime();
  const { openSettings } = useAppNavigation();

  useEffect(() => {
    async function runBackupIfDue(): Promise<void> {
      if ((await backupScheduler.runBackupIfDue()) === 'failed') {
        showToast({
          tone: 'warning',
          message:
            'Today’s backup wasn’t saved. Meshfolio will try again tomorrow.',
          action: { label: 'Review', onPress: openSettings },
        });
      }
    }

    runBackupIfDue();
    const subscription = AppState.addEventListener(
      'change',
      status => status === 'active' && runBackupIfDue(),
    );
    return () => subscription.remove();
  }, [backupScheduler, openSettings]);

  return null;
}
