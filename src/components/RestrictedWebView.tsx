import { useCallback, type ReactNode, type RefObject } from 'react';
import { WebView, type WebViewProps } from 'react-native-webview';
import { useWhileVisible } from '@/navigation/useWhileVisible';
import { openExternally } from '@/utils/links';

interface RestrictedWebViewProps extends WebViewProps {
  ref: RefObject<WebView | null>;
  /** Injected when the screen is covered or the app enters the background. */
  pauseScript: string;
  onShouldStartLoadWithRequest: NonNullable<WebViewProps['onShouldStartLoadWithRequest']>;
  /** The renderer process crashed or was killed, so the web view is blank until it is remounted. */
  onProcessTerminated: () => void;
}

/** A web view for third-party content, without access to files, the camera or the microphone. */
export function RestrictedWebView({
  ref,
  pauseScript,
  onProcessTerminated,
  ...webViewProps
}: RestrictedWebViewProps): ReactNode {
  useWhileVisible(
    useCallback(() => () => ref.current?.injectJavaScript(pauseScript), [ref, pauseScript]),
  );
  return (
    <WebView
      {...webViewProps}
      ref={ref}
      // URLs outside this list open other apps without passing onShouldStartLoadWithRequest.
      originWhitelist={['*']}
      onOpenWindow={({ nativeEvent }) => openExternally(nativeEvent.targetUrl)}
      setSupportMultipleWindows
      allowFileAccess={false}
      mixedContentMode="never"
      thirdPartyCookiesEnabled={false}
      mediaCapturePermissionGrantType="deny"
      allowsInlineMediaPlayback
      allowsFullscreenVideo
      onContentProcessDidTerminate={onProcessTerminated}
      onRenderProcessGone={onProcessTerminated}
    />
  );
}
