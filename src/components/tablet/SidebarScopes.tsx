import Copy from 'lucide-react-native/icons/copy';
import { StyleSheet } from 'react-native';
import type { LibrarySummary, ScopeCounts } from '@/catalog/types';
import { SwipeToDelete } from '@/components/common';
import { getLibraryMenuProps } from '@/components/libraries/getLibraryMenuProps';
import { getLibraryIcon } from '@/components/libraries/libraryIcons';
import { MyLibrariesHeading } from '@/components/libraries/MyLibrariesHeading';
import {
  listSmartScopeKinds,
  SMART_SCOPES,
} from '@/components/libraries/smartScopes';
import { useDuplicateCount } from '@/hooks/useDuplicates';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { requestLibraryDeletion } from '@/store/libraryActions';
import { RADIUS, SPACE } from '@/theme';
import { SidebarRow } from './SidebarRow';

interface SidebarScopesProps {
  libraries: LibrarySummary[];
  counts: ScopeCounts;
  currentListKey: string;
}

export function SidebarScopes({
  libraries,
  counts,
  currentListKey,
}: SidebarScopesProps) {
  const { navigate, openScope } = useAppNavigation();
  const duplicateCount = useDuplicateCount().data ?? 0;

  return (
    <>
      {listSmartScopeKinds(counts).map(kind => (
        <SidebarRow
          key={kind}
          title={SMART_SCOPES[kind].title}
          icon={SMART_SCOPES[kind].icon}
          iconColor={
            kind === 'missing' && counts.missing > 0 ? 'warning' : undefined
          }
          count={counts[kind]}
          isCurrent={kind === currentListKey}
          onPress={() => openScope({ kind })}
        />
      ))}
      {duplicateCount > 0 && (
        <SidebarRow
          title="Duplicates"
          icon={Copy}
          count={duplicateCount}
          onPress={() => navigate('Duplicates')}
        />
      )}
      {libraries.length > 0 && (
        <MyLibrariesHeading isEditable style={styles.heading} />
      )}
      {libraries.map(library => (
        <SwipeToDelete
          key={library.id}
          style={styles.swipeable}
          onDelete={() => requestLibraryDeletion(library)}
        >
          <SidebarRow
            {...getLibraryMenuProps(library)}
            title={library.name}
            icon={getLibraryIcon(library.icon)}
            count={library.itemCount}
            isCurrent={library.id === currentListKey}
            onPress={() =>
              openScope({ kind: 'library', libraryId: library.id })
            }
          />
        </SwipeToDelete>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACE.md },
  swipeable: { borderRadius: RADIUS.md },
});
