import { useRef, useState, type ReactNode } from 'react';
import type { WebView } from 'react-native-webview';
import type { ClusterArticle } from '@domain/news/cluster';
import { isWebUrl } from '@domain/urls';
import { useHardwareBack } from '@/navigation/useHardwareBack';
import { upgradeToHttps } from '@/utils/links';
import { RestrictedWebView } from '../RestrictedWebView';

/** The OS routinely kills a background page's process, but a page that crashes it must not loop. */
const MAX_RESTART_COUNT = 2;
const PAUSE_SCRIPT = `document.querySelectorAll('video, audio').forEach((media) => media.pause()); true`;

export interface PageFrameProps {
  article: ClusterArticle;
  /** From 0 to 1. */
  onProgress: (progress: number) => void;
  onFail: () => void;
}

/** An untrusted page. It has no `onMessage`, which would open a bridge to the app. */
export function PageFrame({ article, onProgress, onFail }: PageFrameProps): ReactNode {
  const webView = useRef<WebView>(null);
  const [canGoBack, setCanGoBack] = useState(false);
  const [restartCount, setRestartCount] = useState(0);

  useHardwareBack(canGoBack, () => {
    // If the page ignores goBack and reports no navigation, the next press leaves the screen.
    setCanGoBack(false);
    webView.current?.goBack();
  });

  const restartWebView = (): void => {
    setCanGoBack(false);
    setRestartCount(restartCount + 1);
  };

  return (
    <RestrictedWebView
      key={restartCount}
      ref={webView}
      testID="publisher-page"
      source={{ uri: upgradeToHttps(article.url) }}
      pauseScript={PAUSE_SCRIPT}
      onShouldStartLoadWithRequest={({ url }) => isWebUrl(url) || url.startsWith('about:')}
      onNavigationStateChange={(state) => setCanGoBack(state.canGoBack)}
      allowsBackForwardNavigationGestures
      decelerationRate={0.998}
      onLoadProgress={({ nativeEvent }) => onProgress(nativeEvent.progress)}
      onError={onFail}
      onProcessTerminated={restartCount < MAX_RESTART_COUNT ? restartWebView : onFail}
    />
  );
}
