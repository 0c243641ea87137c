import Box from 'lucide-react-native/icons/box';
import Plus from 'lucide-react-native/icons/plus';
import { StatusMessage } from '@/components/common';
import { openImportSheet } from '@/store/importSheet';

export function NoLibraries() {
  return (
    <StatusMessage
      icon={Box}
      title="No libraries yet"
      message="Bring your 3D files together in one place. They stay right where they are."
      action={{
        label: 'Import',
        icon: Plus,
        onPress: () => openImportSheet({}),
      }}
      chapterId="getting-started"
    />
  );
}
