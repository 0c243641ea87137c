import Trash from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { NoticeBanner, SkeletonRows } from '@/components/common';
import { useItem } from '@/hooks/useItems';
import { closeConvertSheet, type ConvertRequest } from '@/store/convertSheet';
import { ConvertSteps } from './ConvertSteps';

export function ConvertContent({ itemId, format }: ConvertRequest) {
  const { data: item, isPending, error, refetch } = useItem(itemId);
  if (item) return <ConvertSteps item={item} requestedFormat={format} />;
  if (isPending) return <SkeletonRows rowCount={3} />;
  return error ? (
    <NoticeBanner
      icon={TriangleAlert}
      title="This model didn’t load"
      action={{ label: 'Try again', onPress: refetch }}
    />
  ) : (
    <NoticeBanner
      icon={Trash}
      color="secondaryText"
      title="This model is no longer in your catalog"
      action={{ label: 'Close', onPress: closeConvertSheet }}
    />
  );
}
