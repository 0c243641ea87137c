import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import FileX from 'lucide-react-native/icons/file-x';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import {
  IconButton,
  LoadFailure,
  ScreenHeader,
  StatusMessage,
} from '@/components/common';
import { QuickPreviewContent } from '@/components/quickPreview/QuickPreviewContent';
import { Stage } from '@/components/viewer/Stage';
import { useIncomingFile } from '@/hooks/useIncomingFile';
import { describeError } from '@/importer/errorMessages';
import type { AppScreenProps } from '@/navigation/routes';
import { useAppNavigation } from '@/navigation/useAppNavigation';

const PROBLEMS = {
  unavailable: {
    icon: FileX,
    title: 'This file can’t be opened',
    message:
      'The other app no longer shares it. Open it from there again, or import it from your files.',
  },
  unsupported: {
    icon: FileQuestionMark,
    title: 'This isn’t a 3D model',
    message:
      'Meshfolio opens STL, 3MF, USDZ, OBJ, PLY, FBX, DAE and ABC files. Unzip downloads first.',
  },
};

/** Shows a file that another app opened or shared, without importing it. */
export function QuickPreviewScreen({ route }: AppScreenProps<'QuickPreview'>) {
  const { file } = route.params;
  const navigation = useAppNavigation();
  const { data: state, error, refetch } = useIncomingFile(file);

  function openItem(itemId: string): void {
    navigation.goBack();
    navigation.openItem(itemId);
  }

  function renderContent() {
    if (error) {
      return (
        <LoadFailure
          title={PROBLEMS.unavailable.title}
          message={describeError(error)}
          onRetry={refetch}
        />
      );
    }
    if (!state) {
      return <Stage />;
    }
    if (state.status !== 'model') {
      return (
        <StatusMessage
          {...PROBLEMS[state.status]}
          iconColor="warning"
          action={{ label: 'Go to my catalog', onPress: navigation.goBack }}
          chapterId="importing"
        />
      );
    }
    return (
      <QuickPreviewContent
        key={file.bookmark}
        model={state}
        onOpenItem={openItem}
        onClose={navigation.goBack}
      />
    );
  }

  return (
    <View style={styles.screen}>
      <ScreenHeader
        title={file.name ?? 'Preview'}
        leading={
          <IconButton
            icon={X}
            label="Close preview"
            onPress={navigation.goBack}
          />
        }
      />
      {renderContent()}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
