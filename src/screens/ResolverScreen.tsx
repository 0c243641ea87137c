import { StyleSheet } from 'react-native';
import {
  LoadFailure,
  ScreenHeader,
  ScrollScreen,
  SkeletonRows,
} from '@/components/common';
import { DeletedItemMessage } from '@/components/detail/DeletedItemMessage';
import { useDeleteItem } from '@/components/detail/useDeleteItem';
import { FileFoundMessage } from '@/components/relink/FileFoundMessage';
import { MissingFileDetails } from '@/components/relink/MissingFileDetails';
import { useItem } from '@/hooks/useItems';
import type { AppScreenProps } from '@/navigation/routes';
import { useBrowseState } from '@/store/browseState';

export function ResolverScreen({
  route,
  navigation,
}: AppScreenProps<'Resolver'>) {
  const { itemId } = route.params;
  const { data: item, isPending, isError, refetch } = useItem(itemId);
  // The screens below this one show the same item.
  const deleteItem = useDeleteItem(() => {
    useBrowseState.setState({ detailItemId: null });
    navigation.popToTop();
  });

  return (
    <ScrollScreen
      contentContainerStyle={styles.content}
      header={<ScreenHeader title="Missing file" onBack={navigation.goBack} />}
    >
      {item?.status === 'missing' && (
        <MissingFileDetails item={item} onRemove={() => deleteItem(itemId)} />
      )}
      {item && item.status !== 'missing' && (
        <FileFoundMessage item={item} onDone={navigation.goBack} />
      )}
      {item === null && <DeletedItemMessage onClose={navigation.popToTop} />}
      {isPending && <SkeletonRows rowCount={3} />}
      {isError && !item && (
        <LoadFailure title="This model didn’t load" onRetry={refetch} />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
