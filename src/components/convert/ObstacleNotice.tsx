import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { CatalogItem } from '@/catalog/types';
import { ActionButton, NoticeBanner } from '@/components/common';
import type { ConversionObstacle } from '@/conversion/conversionRules';
import { describeFileError } from '@/importer/errorMessages';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { closeConvertSheet } from '@/store/convertSheet';

interface ObstacleNoticeProps {
  item: CatalogItem;
  obstacle: ConversionObstacle;
}

export function ObstacleNotice({ item, obstacle }: ObstacleNoticeProps) {
  const { navigate } = useAppNavigation();

  function openResolver() {
    closeConvertSheet();
    navigate('Resolver', { itemId: item.id });
  }

  if (obstacle === 'missing') {
    return (
      <>
        <NoticeBanner
          icon={TriangleAlert}
          title="File missing"
          message="It was moved or deleted. Find it first, then convert it."
        />
        <ActionButton label="Find file" onPress={openResolver} />
      </>
    );
  }
  return (
    <>
      {obstacle === 'unreadable' ? (
        <NoticeBanner
          icon={TriangleAlert}
          color="danger"
          title="Can’t read this file"
          message={describeFileError(item.file.errorCode)}
        />
      ) : (
        <NoticeBanner
          icon={Info}
          color="secondaryText"
          title="There is no surface to convert"
          message="Point clouds and sliced print files don’t contain one. Use the model that this file was made from."
        />
      )}
      <ActionButton
        label="Close"
        variant="secondary"
        onPress={closeConvertSheet}
      />
    </>
  );
}
