import { StyleSheet, View } from 'react-native';
import type { Services } from '@/platform/services';
import { EngineHost } from './EngineHost';

interface AnalysisHostProps {
  services: Pick<Services, 'WebHost' | 'engineConnection'>;
}

/**
 * The engine page that measures models in the background. Render it as the root's first child, so
 * that the content covers it: a hidden or zero-size WebView may never load.
 */
export function AnalysisHost({ services }: AnalysisHostProps) {
  return (
    <View aria-hidden style={styles.container}>
      <EngineHost
        WebHost={services.WebHost}
        connection={services.engineConnection}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    width: 16,
    height: 16,
    pointerEvents: 'none',
  },
});
