import type { ReactNode } from 'react';
import { WebView } from 'react-native-webview';
import type { ClusterArticle } from '@domain/news/cluster';
import { isWebUrl } from '@domain/urls';
import { openExternally } from '@/utils/links';

export interface PageFrameProps {
  article: ClusterArticle;
  /** From 0 to 1. */
  onProgress: (progress: number) => void;
  onFail: () => void;
}

/** An untrusted page. It has no `onMessage`, which would open a bridge to the app. */
export function PageFrame({ article, onProgress, onFail }: PageFrameProps): ReactNode {
  return (
    <WebView
      testID="publisher-page"
      source={{ uri: article.url }}
      // Addresses outside this list would be handed to other apps, so we refuse them ourselves.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => isWebUrl(url) || url.startsWith('about:')}
      onOpenWindow={({ nativeEvent }) => openExternally(nativeEvent.targetUrl)}
      setSupportMultipleWindows
      allowFileAccess={false}
      mixedContentMode="never"
      thirdPartyCookiesEnabled={false}
      mediaCapturePermissionGrantType="deny"
      allowsInlineMediaPlayback
      allowsBackForwardNavigationGestures
      decelerationRate={0.998}
      onLoadProgress={({ nativeEvent }) => onProgress(nativeEvent.progress)}
      onError={onFail}
      onContentProcessDidTerminate={onFail}
      onRenderProcessGone={onFail}
    />
  );
}
