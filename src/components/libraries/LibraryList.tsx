import { formatInteger } from '@contracts/formatting';
import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { LibrarySummary, ScopeCounts } from '@/catalog/types';
import {
  FLOATING_BUTTON_CLEARANCE,
  ListRow,
  RowGroup,
} from '@/components/common';
import { useDuplicateCount } from '@/hooks/useDuplicates';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { openLibraryEditor } from '@/store/libraryEditor';
import { SPACE } from '@/theme';
import { LibraryRow } from './LibraryRow';
import { MyLibrariesHeading } from './MyLibrariesHeading';
import { listSmartScopeKinds, SMART_SCOPES } from './smartScopes';

interface LibraryListProps {
  libraries: LibrarySummary[];
  counts: ScopeCounts;
}

export function LibraryList({ libraries, counts }: LibraryListProps) {
  const { navigate, openScope } = useAppNavigation();
  const duplicateCount = useDuplicateCount().data ?? 0;

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <RowGroup>
        {listSmartScopeKinds(counts).map(kind => {
          const { title, icon, color } = SMART_SCOPES[kind];
          const value = formatInteger(counts[kind]);
          return (
            <ListRow
              key={kind}
              aria-label={`${title}, ${value}`}
              title={title}
              icon={icon}
              iconColor={color}
              value={value}
              onPress={() => openScope({ kind })}
            />
          );
        })}
        {duplicateCount > 0 && (
          <ListRow
            aria-label={`Duplicates, ${duplicateCount}`}
            title="Duplicates"
            icon={Copy}
            iconColor="secondaryText"
            value={formatInteger(duplicateCount)}
            onPress={() => navigate('Duplicates')}
          />
        )}
      </RowGroup>
      <View>
        <MyLibrariesHeading isEditable={libraries.length > 0} />
        <RowGroup>
          {libraries.map(library => (
            <LibraryRow key={library.id} library={library} />
          ))}
          {libraries.length === 0 && (
            <ListRow
              title="Create a library"
              subtitle="Sort your models by project or purpose"
              icon={Plus}
              onPress={() => openLibraryEditor()}
            />
          )}
        </RowGroup>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACE.xs,
    padding: SPACE.lg,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
  },
});
