import { useState, type ReactNode } from 'react';
import { WebView } from 'react-native-webview';

import type { DocumentViewProps } from '@/shared/device';

export function DocumentView({ html, label }: DocumentViewProps): ReactNode {
  // The system may end the web process under memory pressure, which leaves the view blank.
  const [restartCount, setRestartCount] = useState(0);
  const restartView = (): void => setRestartCount(restartCount + 1);
  return (
    <WebView
      key={restartCount}
      accessibilityLabel={label}
      source={{ html }}
      originWhitelist={['about:blank']}
      javaScriptEnabled={false}
      dataDetectorTypes={['none']}
      textZoom={100}
      minimumFontSize={1}
      onContentProcessDidTerminate={restartView}
      onRenderProcessGone={restartView}
      style={{ backgroundColor: 'transparent' }}
    />
  );
}
