import {
  LoadFailure,
  ScreenHeader,
  ScrollScreen,
  SkeletonRows,
} from '@/components/common';
import { DuplicateList } from '@/components/duplicates/DuplicateList';
import { useDuplicates } from '@/hooks/useDuplicates';
import type { AppScreenProps } from '@/navigation/routes';

export function DuplicatesScreen({ navigation }: AppScreenProps<'Duplicates'>) {
  const { data: groups, isError, refetch } = useDuplicates();
  const header = <ScreenHeader title="Duplicates" onBack={navigation.goBack} />;

  if (!groups) {
    return (
      <ScrollScreen header={header}>
        {isError ? (
          <LoadFailure title="Couldn’t look for duplicates" onRetry={refetch} />
        ) : (
          <SkeletonRows rowCount={5} />
        )}
      </ScrollScreen>
    );
  }
  return (
    <>
      {header}
      <DuplicateList groups={groups} onDone={navigation.goBack} />
    </>
  );
}
