import type { ViewerStyle } from '@contracts/viewerMessages';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { createEngineClient } from '@/engineClient/engineClient';
import {
  ViewerSession,
  type ViewerSnapshot,
  type ViewerSource,
} from '@/engineClient/viewerSession';
import { usePalette } from '@/theme';
import { useServices } from './useAppRuntime';

interface ViewerSessionOptions {
  source: ViewerSource;
  initialPlateNumber?: number;
  isWireframe: boolean;
}

/** Opens source once, on mount, and closes it on unmount. Remount the caller to open another. */
export function useViewerSession({
  isWireframe,
  ...options
}: ViewerSessionOptions): ViewerSnapshot & { session: ViewerSession } {
  const { fileAccess } = useServices();
  const palette = usePalette();
  const style = useMemo(
    (): ViewerStyle => ({
      isWireframe,
      edgeColor: palette.accent,
      fillColor: palette.background,
      gridColor: palette.secondaryText,
    }),
    [isWireframe, palette],
  );
  const [session] = useState(
    () =>
      new ViewerSession(
        { ...createEngineClient(fileAccess), fileAccess },
        style,
      ),
  );
  const [{ source, initialPlateNumber }] = useState(options);

  useEffect(() => {
    session.open(source, initialPlateNumber);
    return () => session.cancel();
  }, [session, source, initialPlateNumber]);

  useEffect(() => session.setStyle(style), [session, style]);

  return { session, ...useStore(session.store) };
}
