import { FlashList } from '@shopify/flash-list';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import Merge from 'lucide-react-native/icons/merge';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '@contracts/formatting';
import type { DuplicateGroup } from '@/catalog/duplicates';
import {
  ActionButton,
  AppText,
  NoticeBanner,
  StatusMessage,
} from '@/components/common';
import { useUndoToast } from '@/components/items/useUndoToast';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useMergeDuplicates } from '@/hooks/useDuplicates';
import { createThemedStyles, SIZE, SPACE } from '@/theme';
import { DuplicateCard } from './DuplicateCard';
import { countMergedItems, createMerge } from './duplicateMerges';

interface DuplicateListProps {
  groups: DuplicateGroup[];
  onDone(): void;
}

export function DuplicateList({ groups, onDone }: DuplicateListProps) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const mergeDuplicates = useMergeDuplicates();
  const showUndoToast = useUndoToast();
  const [chosenIdByHash, setChosenIdByHash] = useState<Record<string, string>>(
    {},
  );
  const sameFileGroups = groups.filter(group => group.isSameFile);
  const getMerge = (group: DuplicateGroup) =>
    createMerge(group, chosenIdByHash[group.contentHash]);

  function mergeGroups(selectedGroups: DuplicateGroup[]) {
    const merges = selectedGroups.map(getMerge);
    mergeDuplicates.mutate(merges, {
      onSuccess: undo =>
        showUndoToast(
          `${formatCount(countMergedItems(merges), 'duplicate')} merged`,
          undo,
        ),
    });
  }

  if (groups.length === 0) {
    return (
      <StatusMessage
        icon={CopyCheck}
        title="No duplicates"
        message="Every model is in your catalog once. Identical files show up here after they are measured."
        action={{ label: 'Done', variant: 'secondary', onPress: onDone }}
        chapterId="large-collections"
      />
    );
  }
  return (
    <View style={styles.column}>
      <FlashList
        data={groups}
        extraData={chosenIdByHash}
        keyExtractor={group => group.contentHash}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.header}>
            <AppText color="secondaryText">
              These files are identical. Merging keeps the copy you choose, with
              all tags, notes and prints. No file is deleted.
            </AppText>
            {sameFileGroups.length > 0 && (
              <NoticeBanner
                icon={MonitorSmartphone}
                color="accent"
                title={`${formatCount(sameFileGroups.length, 'model was', 'models were')} added twice`}
                message="This happens when two devices import the same files."
                action={{
                  label: 'Merge these',
                  onPress: () => mergeGroups(sameFileGroups),
                }}
              />
            )}
          </View>
        }
        renderItem={({ item: group }) => (
          <DuplicateCard
            group={group}
            keptItemId={getMerge(group).keptItemId}
            onChoose={itemId =>
              setChosenIdByHash(current => ({
                ...current,
                [group.contentHash]: itemId,
              }))
            }
            onMerge={() => mergeGroups([group])}
          />
        )}
      />
      <View style={[styles.footer, { paddingBottom: bottomInset + SPACE.lg }]}>
        <ActionButton
          label="Merge all"
          icon={Merge}
          isBusy={mergeDuplicates.isPending}
          onPress={() => mergeGroups(groups)}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  column: {
    flex: 1,
    width: '100%',
    maxWidth: SIZE.readableWidth,
    alignSelf: 'center',
  },
  list: { padding: SPACE.lg },
  header: { gap: SPACE.md },
  footer: {
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: palette.border,
  },
}));
