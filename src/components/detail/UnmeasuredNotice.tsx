import Info from 'lucide-react-native/icons/info';
import Ruler from 'lucide-react-native/icons/ruler';
import type { CatalogItem } from '@/catalog/types';
import { NoticeBanner } from '@/components/common';
import { useAnalysisQueue, useAnalysisState } from '@/hooks/useAnalysis';

/** Explains why a readable item has no measurements. */
export function UnmeasuredNotice({ item }: { item: CatalogItem }) {
  const { pauseReason } = useAnalysisState();
  const queue = useAnalysisQueue();

  if (item.isAnalysisPending && item.status !== 'missing') {
    return pauseReason === null ? (
      <NoticeBanner
        icon={Ruler}
        color="accent"
        title="Measuring…"
        message="Size, volume and weight appear in a moment."
      />
    ) : (
      <NoticeBanner
        icon={Ruler}
        color="accent"
        title="Not measured yet"
        message="Measuring is paused."
        action={{ label: 'Resume', onPress: () => queue.resume() }}
      />
    );
  }
  if (item.status !== 'ok') {
    return null;
  }
  return (
    <NoticeBanner
      icon={Info}
      color="secondaryText"
      title="No measurements"
      message="This file was sliced for a printer and no longer holds the 3D model."
    />
  );
}
