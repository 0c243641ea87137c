import { useEffect, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import type { WebHostProps } from '@/platform/views';

const BRIDGE_SCRIPT =
  '<script>window.ReactNativeWebView = { postMessage: message => parent.postMessage(message, "*") }</script>';

/** Stands in for the WebView. A `terminate` event on the iframe acts as the death of its process. */
export function IframeWebHost({
  ref,
  html,
  style,
  onMessage,
  onTerminated,
}: WebHostProps) {
  const iframeRef = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(
    ref,
    () => ({
      postMessage: message =>
        iframeRef.current?.contentWindow?.postMessage(message, '*'),
    }),
    [],
  );

  useEffect(() => {
    const controller = new AbortController();
    const forwardMessage = (event: MessageEvent<string>) => {
      if (event.source === iframeRef.current?.contentWindow) {
        onMessage(event.data);
      }
    };
    addEventListener('message', forwardMessage, controller);
    iframeRef.current?.addEventListener('terminate', onTerminated, controller);
    return () => controller.abort();
  }, [onMessage, onTerminated]);

  return (
    <View style={style}>
      <iframe
        ref={iframeRef}
        title="3D engine"
        tabIndex={-1}
        srcDoc={html.replace('<head>', `<head>${BRIDGE_SCRIPT}`)}
        style={{
          width: '100%',
          height: '100%',
          border: 0,
          pointerEvents: 'none',
        }}
      />
    </View>
  );
}
