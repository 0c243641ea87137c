import type { LucideIcon } from 'lucide-react-native';
import type { LibrarySummary } from '@/catalog/types';
import {
  DEFAULT_LIBRARY_ICON_NAME,
  getLibraryIcon,
} from '@/components/libraries/libraryIcons';
import { SMART_SCOPES } from '@/components/libraries/smartScopes';
import { useLibraries, useScopeCounts } from '@/hooks/useLibraries';
import type { GridLocation } from '@/store/browseState';

interface LocationDetails {
  title: string;
  icon: LucideIcon;
  /** The number of items in the scope, before filters; undefined while it loads. */
  itemCount: number | undefined;
  library: LibrarySummary | undefined;
  /** The location's library was deleted, here or on another device. */
  isDeleted: boolean;
}

export function useLocationDetails({
  scope,
  stack,
}: GridLocation): LocationDetails {
  const { data: libraries, isFetching } = useLibraries();
  const { data: counts } = useScopeCounts();
  if (scope.kind !== 'library') {
    return {
      title: stack?.name ?? SMART_SCOPES[scope.kind].title,
      icon: SMART_SCOPES[scope.kind].icon,
      itemCount: counts?.[scope.kind],
      library: undefined,
      isDeleted: false,
    };
  }
  const library = libraries?.find(({ id }) => id === scope.libraryId);
  return {
    title: stack?.name ?? library?.name ?? '',
    icon: getLibraryIcon(library?.icon ?? DEFAULT_LIBRARY_ICON_NAME),
    itemCount: library?.itemCount,
    library,
    isDeleted: libraries !== undefined && !isFetching && !library,
  };
}
