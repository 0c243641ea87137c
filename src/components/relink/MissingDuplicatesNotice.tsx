import { formatCount } from '@contracts/formatting';
import Copy from 'lucide-react-native/icons/copy';
import type { DuplicateGroup } from '@/catalog/duplicates';
import { NoticeBanner } from '@/components/common';
import { useDuplicates } from '@/hooks/useDuplicates';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { closeRelinkSheet } from '@/store/relinkSheet';

function countMissingDuplicates(groups: DuplicateGroup[]): number {
  return groups
    .filter(({ items }) => items.some(item => item.status !== 'missing'))
    .flatMap(({ items }) => items)
    .filter(item => item.status === 'missing').length;
}

/** A file is linked to one item, so a second record of it stays missing until the two are merged. */
export function MissingDuplicatesNotice() {
  const { navigate } = useAppNavigation();
  const { data: groups = [] } = useDuplicates();
  const duplicateCount = countMissingDuplicates(groups);

  function openDuplicates() {
    closeRelinkSheet();
    navigate('Duplicates');
  }

  if (duplicateCount === 0) {
    return null;
  }
  return (
    <NoticeBanner
      icon={Copy}
      color="accent"
      title={formatCount(duplicateCount, 'is a duplicate', 'are duplicates')}
      message="An identical file is already in your catalog. Merging keeps all tags, notes and prints."
      action={{ label: 'Review', onPress: openDuplicates }}
    />
  );
}
