import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { WebView } from 'react-native-webview';

import type { MapWebViewProps } from '@/shared/device';

export function MapWebView({
  html,
  accessibilityLabel,
  onMessage,
  onError,
  onTerminate,
  ref,
}: MapWebViewProps): ReactNode {
  const webViewRef = useRef<WebView>(null);
  useImperativeHandle(ref, () => ({
    postMessage: (message) => webViewRef.current?.postMessage(message),
  }));

  return (
    <WebView
      ref={webViewRef}
      source={{ html }}
      // Inline HTML needs this. The page has no links, and its policy blocks every request.
      originWhitelist={['*']}
      accessibilityLabel={accessibilityLabel}
      onMessage={(event) => onMessage(event.nativeEvent.data)}
      onError={onError}
      onContentProcessDidTerminate={onTerminate}
      onRenderProcessGone={onTerminate}
      style={{ backgroundColor: 'transparent' }}
      scrollEnabled={false}
      bounces={false}
      overScrollMode="never"
      automaticallyAdjustContentInsets={false}
      setBuiltInZoomControls={false}
      textInteractionEnabled={false}
      // Labels are laid out for a fixed size, which Android's font scale would break.
      textZoom={100}
    />
  );
}
