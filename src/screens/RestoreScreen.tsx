import FileX from 'lucide-react-native/icons/file-x';
import { StyleSheet } from 'react-native';
import { countAddedRecords } from '@/backup/restorePlan';
import { RestoreProgress } from '@/components/backup/RestoreProgress';
import {
  ActionButton,
  readPickResult,
  ScreenHeader,
  ScrollScreen,
  StatusMessage,
} from '@/components/common';
import { useServices } from '@/hooks/useAppRuntime';
import { useRestore } from '@/hooks/useRestore';
import type { AppScreenProps } from '@/navigation/routes';

export function RestoreScreen({
  navigation,
  route,
}: AppScreenProps<'Restore'>) {
  const { documentPicker } = useServices();
  const { state, startRestore } = useRestore(route.params.document);
  const header = <ScreenHeader title="Restore" onBack={navigation.goBack} />;

  async function pickAnotherFile(): Promise<void> {
    const document = await readPickResult(documentPicker.pickFile());
    if (document) {
      navigation.replace('Restore', { document });
    }
  }

  function renderFooter() {
    if (
      state.phase === 'preview' &&
      countAddedRecords(state.prepared.plan) > 0
    ) {
      return (
        <ActionButton
          label="Restore"
          onPress={() => startRestore(state.prepared)}
        />
      );
    }
    const isFinished = state.phase === 'preview' || state.phase === 'done';
    return (
      isFinished && <ActionButton label="Done" onPress={navigation.goBack} />
    );
  }

  return (
    <ScrollScreen
      header={header}
      footer={renderFooter()}
      contentContainerStyle={styles.content}
    >
      {state.phase === 'failed' ? (
        <StatusMessage
          icon={FileX}
          iconColor="danger"
          title="Nothing was restored"
          message={state.message}
          action={{ label: 'Choose a file', onPress: pickAnotherFile }}
          chapterId="backup"
        />
      ) : (
        <RestoreProgress state={state} fileName={route.params.document.name} />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
