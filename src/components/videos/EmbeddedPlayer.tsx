import Constants from 'expo-constants';
import { useCallback, useRef, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';
import { themedStyles } from '@/theme';
import { openExternally } from '@/utils/links';
import { useWhileVisible } from '@/navigation/useWhileVisible';
import { playerOptions, playerScriptUrl, type EmbeddedPlayerProps } from './playerSetup';

/** YouTube refuses a player with no Referer, and asks apps to send their id as its host. */
function pageUrl(): string {
  const { ios, android } = Constants.expoConfig ?? {};
  const appId = Platform.OS === 'ios' ? ios?.bundleIdentifier : android?.package;
  return `${new URL(playerScriptUrl()).protocol}//${appId}/`.toLowerCase();
}

function playerPage(videoId: string): string {
  return `<!doctype html>
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>html, body { height: 100%; margin: 0 } iframe { display: block }</style>
<div></div>
<script>
  const report = (failure) => window.ReactNativeWebView.postMessage(failure);
  function onYouTubeIframeAPIReady() {
    const options = ${JSON.stringify(playerOptions(videoId))};
    options.events = { onError: () => report('refused') };
    window.player = new YT.Player(document.querySelector('div'), options);
  }
</script>
<script src="${playerScriptUrl()}" onerror="report('unreachable')"></script>`;
}

export function EmbeddedPlayer({ videoId, onFailure }: EmbeddedPlayerProps): ReactNode {
  const styles = useStyles();
  const webView = useRef<WebView>(null);
  const baseUrl = pageUrl();
  // YouTube forbids playing in the background, which Android's WebView would go on doing.
  useWhileVisible(
    useCallback(
      () => () => webView.current?.injectJavaScript('window.player?.pauseVideo?.(); true'),
      [],
    ),
  );

  return (
    <WebView
      ref={webView}
      source={{ html: playerPage(videoId), baseUrl }}
      // Anything outside this list would be handed to other apps unasked.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url, isTopFrame }) => {
        const staysOnPage = isTopFrame === false || url === baseUrl || url === 'about:blank';
        if (!staysOnPage) openExternally(url);
        return staysOnPage;
      }}
      onOpenWindow={({ nativeEvent }) => openExternally(nativeEvent.targetUrl)}
      onMessage={({ nativeEvent: { data } }) => {
        if (data === 'refused' || data === 'unreachable') onFailure(data);
      }}
      onError={() => onFailure('unreachable')}
      allowsInlineMediaPlayback
      allowsFullscreenVideo
      mediaPlaybackRequiresUserAction={false}
      mediaCapturePermissionGrantType="deny"
      mixedContentMode="never"
      thirdPartyCookiesEnabled={false}
      scrollEnabled={false}
      style={styles.player}
    />
  );
}

const useStyles = themedStyles((colors) => ({ player: { backgroundColor: colors.stage } }));
