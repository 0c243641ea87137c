import Maximize2 from 'lucide-react-native/icons/maximize-2';
import PackageX from 'lucide-react-native/icons/package-x';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  IconButton,
  LoadFailure,
  ScreenHeader,
  StatusMessage,
} from '@/components/common';
import { FullScreenHeader } from '@/components/viewer/FullScreenHeader';
import { ItemViewer } from '@/components/viewer/ItemViewer';
import { ViewerMenuButton } from '@/components/viewer/ViewerMenuButton';
import type { CaptureThumbnail } from '@/engineClient/viewerSession';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useCheckFile } from '@/hooks/useFileLinks';
import { useItem } from '@/hooks/useItems';
import type { AppScreenProps } from '@/navigation/routes';

export function ViewerScreen({ route, navigation }: AppScreenProps<'Viewer'>) {
  const { itemId, plateNumber } = route.params;
  const { data: item, isError, refetch } = useItem(itemId);
  const [captureThumbnail, setCaptureThumbnail] =
    useState<CaptureThumbnail | null>(null);
  const [isFullScreenChosen, setIsFullScreenChosen] = useState(false);
  const isLive = captureThumbnail !== null;
  // Messages get the regular header back, also when a live model fails in full screen.
  const isFullScreen = isFullScreenChosen && isLive;
  const exitFullScreen = () => setIsFullScreenChosen(false);
  const closeViewer = () => navigation.goBack();

  useCheckFile(itemId);
  useBackHandler(isFullScreen, exitFullScreen);

  return (
    <View style={styles.screen}>
      {!isFullScreen && (
        <ScreenHeader
          title={item?.name}
          leading={
            <IconButton icon={X} label="Close preview" onPress={closeViewer} />
          }
          trailing={
            item &&
            captureThumbnail && (
              <>
                <ViewerMenuButton
                  item={item}
                  captureThumbnail={captureThumbnail}
                />
                <IconButton
                  icon={Maximize2}
                  label="Full screen"
                  onPress={() => setIsFullScreenChosen(true)}
                />
              </>
            )
          }
        />
      )}
      {item && (
        <ItemViewer
          item={item}
          plateNumber={plateNumber}
          isFullScreen={isFullScreen}
          onCaptureChange={capture => setCaptureThumbnail(() => capture)}
        />
      )}
      {item === null && (
        <StatusMessage
          icon={PackageX}
          title="This model is no longer in your catalog"
          action={{ label: 'Go back', onPress: closeViewer }}
        />
      )}
      {item === undefined && isError && (
        <LoadFailure title="This model didn’t load" onRetry={refetch} />
      )}
      {item && isFullScreen && (
        <FullScreenHeader
          title={item.name}
          onClose={closeViewer}
          onExitFullScreen={exitFullScreen}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
