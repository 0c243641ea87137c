import type { ModelAnalysis } from '@contracts/analysis';
import type { Viewport } from '@contracts/camera';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/common';
import { EngineHost } from '@/components/engine/EngineHost';
import type {
  CaptureThumbnail,
  ViewerSource,
} from '@/engineClient/viewerSession';
import { useServices } from '@/hooks/useAppRuntime';
import { useViewerSession } from '@/hooks/useViewerSession';
import { LoadingBar } from './LoadingBar';
import { StageCard } from './StageCard';
import { StagePoster } from './StagePoster';
import { ViewerControls } from './ViewerControls';
import { ViewerFailureMessage } from './ViewerFailureMessage';

export interface LiveModelProps {
  source: ViewerSource;
  /** Shown until the live model is drawn. */
  thumbnailUri?: string | null;
  initialPlateNumber?: number;
  isFullScreen?: boolean;
  /** Leaves out the facts and the shading bar, for a small stage beside the model's figures. */
  isCompact?: boolean;
  /** Called once the file is measured. */
  onLoaded?(analysis: ModelAnalysis): void;
  /** Receives a function while a live model is shown, and null otherwise. */
  onCaptureChange?(captureThumbnail: CaptureThumbnail | null): void;
  onLocateFile?(): void;
  onClose?(): void;
  onRetry(): void;
}

/** One attempt to show source. Its WebView, and so all its memory, exists only while loading or live. */
export function LiveModel({
  source,
  thumbnailUri = null,
  initialPlateNumber,
  isFullScreen = false,
  isCompact = false,
  onLoaded,
  onCaptureChange,
  ...recoveryActions
}: LiveModelProps) {
  const { WebHost } = useServices();
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const [isWireframe, setIsWireframe] = useState(false);
  const { session, state, analysis } = useViewerSession({
    source,
    initialPlateNumber,
    isWireframe,
  });
  const isReady = state.status === 'ready';

  const reportAnalysis = useEffectEvent((value: ModelAnalysis) =>
    onLoaded?.(value),
  );
  useEffect(() => {
    if (analysis) reportAnalysis(analysis);
  }, [analysis]);

  const reportCapture = useEffectEvent((value: CaptureThumbnail | null) =>
    onCaptureChange?.(value),
  );
  useEffect(() => {
    if (!isReady) return;
    reportCapture(kind => session.captureThumbnail(kind));
    return () => reportCapture(null);
  }, [isReady, session]);

  if (state.status === 'failed') {
    return (
      <ViewerFailureMessage failure={state.failure} {...recoveryActions} />
    );
  }
  return (
    <View
      style={styles.stage}
      onLayout={event => setViewport(event.nativeEvent.layout)}
    >
      {state.status !== 'canceled' && (
        <View aria-hidden testID="viewer-engine" style={styles.engine}>
          <EngineHost
            WebHost={WebHost}
            connection={session.connection}
            style={StyleSheet.absoluteFill}
          />
        </View>
      )}
      <StagePoster uri={thumbnailUri} isHidden={isReady} />
      {state.status === 'loading' && (
        <LoadingBar
          fraction={state.fraction}
          onCancel={() => session.cancel()}
        />
      )}
      {state.status === 'canceled' && (
        <StageCard title="Loading was canceled">
          <ActionButton
            label="Load preview"
            onPress={recoveryActions.onRetry}
          />
        </StageCard>
      )}
      {isReady && analysis && viewport && (
        <ViewerControls
          scene={state.scene}
          camera={state.camera}
          analysis={analysis}
          viewport={viewport}
          isFullScreen={isFullScreen}
          isCompact={isCompact}
          isWireframe={isWireframe}
          onWireframeChange={setIsWireframe}
          onSelectPlate={plateNumber => session.showPlate(plateNumber)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  engine: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
