import type { ChapterId } from '@/handbook/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { ActionButton } from './ActionButton';

export function HandbookLink({ chapterId }: { chapterId: ChapterId }) {
  const { navigate } = useAppNavigation();
  return (
    <ActionButton
      variant="plain"
      label="Learn more"
      onPress={() => navigate('HandbookChapter', { chapterId })}
    />
  );
}
