import type { Library } from '@contracts/records';
import { zodResolver } from '@hookform/resolvers/zod';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { libraryInputSchema } from '@/catalog/inputs';
import {
  ActionButton,
  ButtonRow,
  FormInput,
  ListRow,
} from '@/components/common';
import { useCreateLibrary } from '@/hooks/useLibraries';
import { SPACE } from '@/theme';
import { DEFAULT_LIBRARY_ICON_NAME } from './libraryIcons';

/** A row that expands into a name field. */
export function NewLibraryRow({
  onCreated,
}: {
  onCreated(library: Library): void;
}) {
  const [isExpanded, setIsExpanded] = useState(false);
  const createLibrary = useCreateLibrary();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(libraryInputSchema),
    defaultValues: { name: '', icon: DEFAULT_LIBRARY_ICON_NAME },
  });

  function collapseRow() {
    setIsExpanded(false);
    reset();
  }

  const saveLibrary = handleSubmit(input =>
    createLibrary.mutate(input, {
      onSuccess(library) {
        collapseRow();
        onCreated(library);
      },
    }),
  );

  if (!isExpanded) {
    return (
      <ListRow
        title="New library…"
        titleColor="accent"
        icon={Plus}
        hasChevron={false}
        onPress={() => setIsExpanded(true)}
      />
    );
  }
  return (
    <View style={styles.form}>
      <FormInput
        control={control}
        name="name"
        label="Library name"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={saveLibrary}
      />
      <ButtonRow>
        <ActionButton
          variant="secondary"
          label="Cancel"

          onPress={collapseRow}
        />
        <ActionButton
          label="Create"
          isBusy={createLibrary.isPending}

          onPress={saveLibrary}
        />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACE.md, padding: 14 },
});
