import type { ModelAnalysis } from '@contracts/analysis';
import type { CameraPose, Viewport } from '@contracts/camera';
import type { CameraController } from '@contracts/cameraController';
import { zoomPose } from '@contracts/cameraMotion';
import type { ViewerScene } from '@contracts/viewerMessages';
import { useCallback } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { SIZE } from '@/theme';
import { CameraGestures } from './CameraGestures';
import { PlatePicker } from './PlatePicker';
import { SceneFacts } from './SceneFacts';
import { ShadingBar } from './ShadingBar';
import { StageOverlay } from './StageOverlay';
import { ViewBar } from './ViewBar';

interface ViewerControlsProps {
  scene: ViewerScene;
  analysis: ModelAnalysis;
  camera: CameraController;
  viewport: Viewport;
  isFullScreen: boolean;
  isCompact: boolean;
  isWireframe: boolean;
  onWireframeChange(isWireframe: boolean): void;
  onSelectPlate(plateNumber: number | null): void;
}

/** The gestures and buttons over a live model. Full screen keeps only the essential buttons. */
export function ViewerControls({
  scene,
  analysis,
  camera,
  viewport,
  isFullScreen,
  isCompact,
  isWireframe,
  onWireframeChange,
  onSelectPlate,
}: ViewerControlsProps) {
  const isMotionReduced = useReducedMotion();
  const moveCamera = useCallback(
    (pose: CameraPose) =>
      isMotionReduced ? camera.setPose(pose) : camera.animateTo(pose),
    [camera, isMotionReduced],
  );
  const resetView = useCallback(
    () => moveCamera(scene.views.home),
    [moveCamera, scene],
  );

  function zoomAboutCenter(scale: number): void {
    const center = { x: viewport.width / 2, y: viewport.height / 2 };
    moveCamera(zoomPose(camera.getPose(), scale, center, viewport));
  }

  const topControls = (
    <>
      <ViewBar
        onSelectView={viewName => moveCamera(scene.views[viewName])}
        onZoom={zoomAboutCenter}
      />
      {scene.plateNumbers.length > 1 && (
        <PlatePicker
          scene={scene}
          plates={analysis.metadata?.plates ?? []}
          onSelect={onSelectPlate}
        />
      )}
    </>
  );

  return (
    <>
      <CameraGestures
        camera={camera}
        viewport={viewport}
        hasInertia={!isMotionReduced}
        onReset={resetView}
      />
      <StageOverlay
        top={!isFullScreen && topControls}
        isWide={
          viewport.width > SIZE.readableWidth &&
          viewport.width > viewport.height
        }
      >
        {!isCompact && (
          <>
            <SceneFacts scene={scene} measurements={analysis.measurements} />
            <ShadingBar
              isWireframe={isWireframe}
              onWireframeChange={onWireframeChange}
              onReset={resetView}
            />
          </>
        )}
      </StageOverlay>
    </>
  );
}
