import { useImperativeHandle, useMemo, useRef } from 'react';
import { findNodeHandle, StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import type { WebHostProps } from '../views';
import NativeWebMessages from './specs/NativeWebMessagesAndroid';

/** A secure origin, which workers need, under a top-level domain that never resolves. */
const BASE_URL = 'https://meshfolio.invalid/';
/** The WebView hands a URL outside this list to Linking, so isPageRequest denies instead. */
const ALL_ORIGINS = ['*'];

function isPageRequest({ url }: { url: string }): boolean {
  return url === BASE_URL || url === 'about:blank';
}

export function WebHost({
  ref,
  html,
  style,
  onMessage,
  onTerminated,
}: WebHostProps) {
  const containerRef = useRef<View>(null);
  const webViewRef = useRef<WebView>(null);
  const source = useMemo(() => ({ html, baseUrl: BASE_URL }), [html]);

  useImperativeHandle(
    ref,
    () => ({
      postMessage(message) {
        const containerTag = findNodeHandle(containerRef.current);
        // On Android the library's own postMessage retains every message in the page's memory.
        if (NativeWebMessages && containerTag) {
          void NativeWebMessages.postMessage(containerTag, message);
        } else {
          webViewRef.current?.postMessage(message);
        }
      },
    }),
    [],
  );

  return (
    <View ref={containerRef} collapsable={false} style={style}>
      <WebView
        ref={webViewRef}
        source={source}
        style={styles.transparent}
        originWhitelist={ALL_ORIGINS}
        onShouldStartLoadWithRequest={isPageRequest}
        onMessage={event => onMessage(event.nativeEvent.data)}
        onContentProcessDidTerminate={onTerminated}
        onRenderProcessGone={onTerminated}
        scrollEnabled={false}
        bounces={false}
        overScrollMode="never"
        setBuiltInZoomControls={false}
        setSupportMultipleWindows={false}
        automaticallyAdjustContentInsets={false}
        webviewDebuggingEnabled={__DEV__}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  transparent: { backgroundColor: 'transparent' },
});
