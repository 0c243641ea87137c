import { formatCount } from '@contracts/formatting';
import Plus from 'lucide-react-native/icons/plus';
import Tags from 'lucide-react-native/icons/tags';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { TagSummary } from '@/catalog/types';
import {
  IconButton,
  ListRow,
  LoadFailure,
  RowGroup,
  ScreenHeader,
  ScrollScreen,
  SkeletonRows,
  StatusMessage,
  SwipeToDelete,
} from '@/components/common';
import { useUndoToast } from '@/components/items/useUndoToast';
import { TagEditorSheet } from '@/components/tags/TagEditorSheet';
import { TagTile } from '@/components/tags/TagTile';
import { useDeleteTag, useTags } from '@/hooks/useTags';
import type { AppScreenProps } from '@/navigation/routes';

export function TagsScreen({ navigation }: AppScreenProps<'Tags'>) {
  const { data: tags, error, refetch } = useTags();
  const { mutate } = useDeleteTag();
  const showUndoToast = useUndoToast();
  const [editor, setEditor] = useState<{ tag?: TagSummary } | null>(null);
  const editedTag = editor?.tag;

  function deleteTag(tag: TagSummary) {
    setEditor(null);
    mutate(tag.id, {
      onSuccess: undo => showUndoToast(`Deleted “${tag.name}”`, undo),
    });
  }

  function renderContent() {
    if (!tags) {
      return error ? (
        <LoadFailure title="Your tags didn’t load" onRetry={refetch} />
      ) : (
        <SkeletonRows rowCount={4} />
      );
    }
    if (tags.length === 0) {
      return (
        <StatusMessage
          icon={Tags}
          title="No tags yet"
          message="Tags cut across libraries: a material, a project, things to print next."
          action={{
            label: 'Create a tag',
            icon: Plus,
            onPress: () => setEditor({}),
          }}
          chapterId="libraries-and-tags"
        />
      );
    }
    return (
      <RowGroup footnote="To tag a model, touch and hold its card, then drag it onto a tag.">
        {tags.map(tag => (
          <SwipeToDelete key={tag.id} onDelete={() => deleteTag(tag)}>
            <ListRow
              title={tag.name}
              value={
                tag.itemCount === 0
                  ? 'Unused'
                  : formatCount(tag.itemCount, 'model')
              }
              leading={<TagTile color={tag.color} />}
              onPress={() => setEditor({ tag })}
            />
          </SwipeToDelete>
        ))}
      </RowGroup>
    );
  }

  return (
    <ScrollScreen
      contentContainerStyle={styles.content}
      header={
        <ScreenHeader
          title="Tags"
          onBack={navigation.goBack}
          trailing={
            <IconButton
              icon={Plus}
              label="New tag"
              onPress={() => setEditor({})}
            />
          }
        />
      }
    >
      {renderContent()}
      {editor && (
        <TagEditorSheet
          tag={editedTag}
          onDelete={editedTag && (() => deleteTag(editedTag))}
          onClose={() => setEditor(null)}
        />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
