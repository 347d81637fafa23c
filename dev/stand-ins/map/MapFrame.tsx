import {
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
  type ReactNode,
} from 'react';

import type { MapWebViewProps } from '@/shared/device';

const BRIDGE_SCRIPT =
  "<script>window.ReactNativeWebView = { postMessage: (message) => parent.postMessage(message, '*') };</script>";

/** An iframe in place of react-native-webview, which has no web build. */
export function MapFrame({ html, accessibilityLabel, onMessage, ref }: MapWebViewProps): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const source = useMemo(() => html.replace('<head>', `<head>${BRIDGE_SCRIPT}`), [html]);
  useImperativeHandle(ref, () => ({
    postMessage: (message) => frameRef.current?.contentWindow?.postMessage(message, '*'),
  }));

  const handleMessage = useEffectEvent((event: MessageEvent<string>) => {
    if (event.source === frameRef.current?.contentWindow) onMessage(event.data);
  });
  useLayoutEffect(() => {
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, []);

  return (
    <iframe
      ref={frameRef}
      title={accessibilityLabel}
      srcDoc={source}
      style={{ width: '100%', height: '100%', border: 0 }}
    />
  );
}
