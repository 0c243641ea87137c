import FileWarning from 'lucide-react-native/icons/file-exclamation-point';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { wasLocatedHere } from '@/catalog/itemFiles';
import type { CatalogItem } from '@/catalog/types';
import { NoticeBanner } from '@/components/common';
import { useRetryAnalysis } from '@/hooks/useAnalysis';
import { describeFileError } from '@/importer/errorMessages';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function FileProblemNotice({ item }: { item: CatalogItem }) {
  const { navigate } = useAppNavigation();
  const retryAnalysis = useRetryAnalysis();
  const { errorCode } = item.file;

  if (item.status === 'missing') {
    return (
      <NoticeBanner
        icon={TriangleAlert}
        title="File missing"
        message={
          wasLocatedHere(item.file)
            ? 'It was moved or deleted, or Meshfolio lost access to it.'
            : 'It hasn’t been located on this device yet.'
        }
        action={{
          label: 'Find file',
          onPress: () => navigate('Resolver', { itemId: item.id }),
        }}
      />
    );
  }
  if (errorCode !== null && !item.isAnalysisPending) {
    // Other causes lie in the content, and a changed file is read again unasked.
    const isRetryable =
      errorCode === 'readFailed' || errorCode === 'engineCrashed';
    return (
      <NoticeBanner
        icon={FileWarning}
        color="danger"
        title="Can’t read this file"
        message={describeFileError(errorCode)}
        action={
          isRetryable
            ? {
                label: 'Try again',
                onPress: () => retryAnalysis.mutate(item.id),
              }
            : {
                label: 'Learn more',
                onPress: () =>
                  navigate('HandbookChapter', { chapterId: 'importing' }),
              }
        }
      />
    );
  }
  return null;
}
