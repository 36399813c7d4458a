import { useState, type ReactElement } from 'react';
import { WebView } from 'react-native-webview';

import type { HtmlViewProps } from '@/context/platformViews';
import { PAPER_COLORS } from '@/theme/colors';

export function HtmlView({ html, accessibilityLabel, isInteractive }: HtmlViewProps): ReactElement {
  // A WebView whose process the system has ended stays blank until it is mounted again.
  const [mountCount, setMountCount] = useState(0);
  const remountView = (): void => setMountCount((count) => count + 1);

  return (
    <WebView
      key={mountCount}
      source={{ html }}
      accessibilityLabel={accessibilityLabel}
      javaScriptEnabled={false}
      dataDetectorTypes={['none']}
      // A URL outside the list would open in the browser, so all are listed and then refused.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      textZoom={100}
      scrollEnabled={isInteractive}
      showsVerticalScrollIndicator={isInteractive}
      onRenderProcessGone={remountView}
      onContentProcessDidTerminate={remountView}
      // Both values avoid an Android crash during screen transitions.
      style={{ opacity: 0.99, overflow: 'hidden', backgroundColor: PAPER_COLORS.paper }}
    />
  );
}
