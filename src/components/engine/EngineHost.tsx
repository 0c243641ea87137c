import { useSyncExternalStore, type ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import enginePage from '@/engineClient/generated/enginePage.json';
import type { EngineConnection } from '@/platform/engineConnection';
import type { WebHostProps } from '@/platform/views';

interface EngineHostProps {
  WebHost: ComponentType<WebHostProps>;
  connection: EngineConnection;
  style?: StyleProp<ViewStyle>;
}

/** Mounts the engine page for connection, and remounts it after it terminates or hangs. */
export function EngineHost({ WebHost, connection, style }: EngineHostProps) {
  const restartCount = useSyncExternalStore(
    connection.subscribeToRestarts,
    connection.getRestartCount,
  );

  return (
    <WebHost
      key={restartCount}
      ref={connection.attachHost}
      html={enginePage.html}
      style={style}
      onMessage={connection.receiveMessage}
      onTerminated={connection.reportTermination}
    />
  );
}
