import { useAppNavigation } from '@/navigation/useAppNavigation';
import { ActionButton } from './ActionButton';

export function HandbookLink({ chapterId }: { chapterId: string }) {
  const { navigate } = useAppNavigation();
  return (
    <ActionButton
      variant="plain"
      label="Learn more"
      onPress={() => navigate('HandbookChapter', { chapterId })}
    />
  );
}
