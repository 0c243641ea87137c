import PackageX from 'lucide-react-native/icons/package-x';
import { StatusMessage } from '@/components/common';

export function DeletedItemMessage({ onClose }: { onClose(): void }) {
  return (
    <StatusMessage
      icon={PackageX}
      iconColor="secondaryText"
      title="Not in your catalog"
      message="This model was deleted from the catalog. Its file is untouched."
      action={{ label: 'Close', variant: 'secondary', onPress: onClose }}
    />
  );
}
