import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import Tags from 'lucide-react-native/icons/tags';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import {
  AppText,
  IconButton,
  LoadFailure,
  Skeleton,
} from '@/components/common';
import { useLibraryOverview } from '@/hooks/useLibraryOverview';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { openLibraryEditor } from '@/store/libraryEditor';
import { createThemedStyles, SIZE, SPACE } from '@/theme';
import { SidebarRow } from './SidebarRow';
import { SidebarScopes } from './SidebarScopes';

export function Sidebar({ currentListKey }: { currentListKey: string }) {
  const styles = useStyles();
  const { navigate, openSettings } = useAppNavigation();
  const { overview, error, refetch } = useLibraryOverview();

  function renderScopes() {
    if (overview) {
      return (
        <SidebarScopes
          libraries={overview.libraries}
          counts={overview.counts}
          currentListKey={currentListKey}
        />
      );
    }
    return error ? (
      <LoadFailure title="Your libraries didn’t load" onRetry={refetch} />
    ) : (
      [0, 1, 2].map(index => (
        <Skeleton key={index} width="60%" height={16} style={styles.skeleton} />
      ))
    );
  }

  return (
    <SafeAreaView
      edges={['top', 'bottom']}
      role="navigation"
      style={styles.sidebar}
    >
      <View style={styles.header}>
        <AppText
          role="heading"
          variant="title"
          numberOfLines={1}
          style={styles.title}
        >
          Libraries
        </AppText>
        <IconButton
          icon={Plus}
          label="New library"
          onPress={openLibraryEditor}
        />
      </View>
      <ScrollView contentContainerStyle={styles.rows}>
        {renderScopes()}
      </ScrollView>
      <View style={styles.rows}>
        <SidebarRow title="Tags" icon={Tags} onPress={() => navigate('Tags')} />
        <SidebarRow title="Settings" icon={Settings} onPress={openSettings} />
      </View>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(palette => ({
  sidebar: { flex: 1, backgroundColor: palette.surface },
  header: {
    minHeight: SIZE.header,
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: SPACE.sm,
    paddingLeft: SPACE.xxl,
    paddingRight: SPACE.md,
  },
  title: { flex: 1 },
  rows: { gap: 2, paddingHorizontal: SPACE.md, paddingBottom: SPACE.sm },
  skeleton: { margin: 14 },
}));
