import { formatCount } from '@contracts/formatting';
import type { LibrarySummary } from '@/catalog/types';
import { ConfirmationDialog } from '@/components/common';
import { useUndoToast } from '@/components/items/useUndoToast';
import { useDeleteLibrary } from '@/hooks/useLibraries';
import { closeLibraryActions, useLibraryActions } from '@/store/libraryActions';
import { closeLibraryEditor, useLibraryEditor } from '@/store/libraryEditor';
import { LibraryEditorSheet } from './LibraryEditorSheet';
import { LibraryMenu } from './LibraryMenu';

/** Hosts the library editor, menu and deletion question, which any screen can open. */
export function LibraryDialogs() {
  const editorRequest = useLibraryEditor(state => state.request);
  const actionRequest = useLibraryActions(state => state.request);
  const { mutate } = useDeleteLibrary();
  const showUndoToast = useUndoToast();

  function deleteLibrary(library: LibrarySummary, keepItems: boolean) {
    mutate(
      { libraryId: library.id, keepItems },
      { onSuccess: undo => showUndoToast(`Deleted “${library.name}”`, undo) },
    );
  }

  function renderDeletionQuestion(library: LibrarySummary) {
    const title = `Delete “${library.name}”?`;
    if (library.itemCount === 0) {
      return (
        <ConfirmationDialog
          title={title}
          message="This library is empty."
          actions={[
            {
              label: 'Delete library',
              variant: 'destructive',
              onPress: () => deleteLibrary(library, true),
            },
          ]}
          onClose={closeLibraryActions}
        />
      );
    }
    return (
      <ConfirmationDialog
        title={title}
        message={`It holds ${formatCount(library.itemCount, 'model')}. Either way, no file is deleted.`}
        actions={[
          {
            label: 'Keep models in Unfiled',
            onPress: () => deleteLibrary(library, true),
          },
          {
            label: 'Delete models from catalog',
            variant: 'destructive',
            onPress: () => deleteLibrary(library, false),
          },
        ]}
        onClose={closeLibraryActions}
      />
    );
  }

  return (
    <>
      {editorRequest && (
        <LibraryEditorSheet
          key={editorRequest.library?.id ?? editorRequest.initialName}
          {...editorRequest}
          onClose={closeLibraryEditor}
        />
      )}
      {actionRequest?.kind === 'menu' && (
        <LibraryMenu
          library={actionRequest.library}
          onClose={closeLibraryActions}
        />
      )}
      {actionRequest?.kind === 'deletion' &&
        renderDeletionQuestion(actionRequest.library)}
    </>
  );
}
