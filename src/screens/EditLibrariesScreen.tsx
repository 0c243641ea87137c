import Library from 'lucide-react-native/icons/library';
import Plus from 'lucide-react-native/icons/plus';
import {
  AppText,
  IconButton,
  LoadFailure,
  ScreenHeader,
  ScrollScreen,
  SkeletonRows,
  StatusMessage,
} from '@/components/common';
import { ReorderableLibraries } from '@/components/libraries/ReorderableLibraries';
import { useLibraries } from '@/hooks/useLibraries';
import type { AppScreenProps } from '@/navigation/routes';
import { openLibraryEditor } from '@/store/libraryEditor';

export function EditLibrariesScreen({
  navigation,
}: AppScreenProps<'EditLibraries'>) {
  const { data: libraries, error, refetch } = useLibraries();

  function renderContent() {
    if (!libraries) {
      return error ? (
        <LoadFailure title="Your libraries didn’t load" onRetry={refetch} />
      ) : (
        <SkeletonRows rowCount={4} />
      );
    }
    if (libraries.length === 0) {
      return (
        <StatusMessage
          icon={Library}
          title="No libraries yet"
          chapterId="libraries-and-tags"
          action={{
            label: 'Create a library',
            icon: Plus,
            onPress: openLibraryEditor,
          }}
        />
      );
    }
    return (
      <>
        <ReorderableLibraries libraries={libraries} />
        <AppText variant="caption" color="secondaryText" isCentered>
          Drag a handle to change the order.
        </AppText>
      </>
    );
  }

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title="Edit libraries"
          onBack={navigation.goBack}
          trailing={
            <IconButton
              icon={Plus}
              label="New library"
              onPress={openLibraryEditor}
            />
          }
        />
      }
    >
      {renderContent()}
    </ScrollScreen>
  );
}
