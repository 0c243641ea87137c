import Box from 'lucide-react-native/icons/box';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FunnelX from 'lucide-react-native/icons/funnel-x';
import Heart from 'lucide-react-native/icons/heart';
import Inbox from 'lucide-react-native/icons/inbox';
import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import type { ItemQuery } from '@/catalog/types';
import { StatusMessage, type StatusMessageProps } from '@/components/common';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { clearFilters, getListKey, hasFilters } from '@/store/browseState';
import { importIntoScope } from './importIntoScope';

export function EmptyGrid({ query }: { query: ItemQuery }) {
  const { openScope } = useAppNavigation();
  const { scope } = query;

  if (hasFilters(query)) {
    return (
      <StatusMessage
        icon={FunnelX}
        iconColor="secondaryText"
        title="No models match"
        message="Nothing here has all of the tags and filters that you chose."
        action={{
          label: 'Clear filters',
          variant: 'secondary',
          onPress: () => clearFilters(getListKey(scope)),
        }}
      />
    );
  }

  if (query.sourceDirectory !== undefined) {
    return (
      <StatusMessage
        icon={Layers}
        iconColor="secondaryText"
        title="This stack is empty"
        message="Its models were moved or deleted, or its folder was renamed."
        action={{
          label: 'Show the rest',
          variant: 'secondary',
          onPress: () => openScope(scope),
        }}
      />
    );
  }

  const browseAll: StatusMessageProps['action'] = {
    label: 'Browse all items',
    variant: 'secondary',
    onPress: () => openScope({ kind: 'all' }),
  };
  switch (scope.kind) {
    case 'favorites':
      return (
        <StatusMessage
          icon={Heart}
          iconColor="favorite"
          title="No favorites yet"
          message="Tap the heart on a model to keep it here."
          action={browseAll}
        />
      );
    case 'missing':
      return (
        <StatusMessage
          icon={CircleCheck}
          title="No missing files"
          message="If a file is moved or deleted, its model shows up here so that you can find it again."
          chapterId="missing-files"
          action={browseAll}
        />
      );
    case 'unfiled':
      return (
        <StatusMessage
          icon={Inbox}
          title="Nothing is unfiled"
          message="Every model is in a library."
          chapterId="libraries-and-tags"
          action={browseAll}
        />
      );
    default:
      return (
        <StatusMessage
          icon={Box}
          title="No models yet"
          message="Import files or a whole folder. They stay right where they are."
          action={{
            label: 'Import',
            icon: Plus,
            onPress: () => importIntoScope(scope),
          }}
          chapterId="importing"
        />
      );
  }
}
