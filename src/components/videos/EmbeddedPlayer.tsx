import Constants from 'expo-constants';
import { useRef, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import type { WebView } from 'react-native-webview';
import { useHardwareBack } from '@/navigation/useHardwareBack';
import { themedStyles } from '@/theme';
import { openExternally } from '@/utils/links';
import { RestrictedWebView } from '../RestrictedWebView';
import { playerOptions, playerScriptUrl, type EmbeddedPlayerProps } from './playerSetup';

/** YouTube's terms forbid background playback. */
const PAUSE_SCRIPT = 'window.player?.pauseVideo?.(); true';
const EXIT_FULLSCREEN_SCRIPT = 'document.exitFullscreen(); true';

/** YouTube refuses a player with no Referer, and asks apps to send their id as its host. */
function getBaseUrl(): string {
  const { ios, android } = Constants.expoConfig ?? {};
  const appId = Platform.OS === 'ios' ? ios?.bundleIdentifier : android?.package;
  return `${new URL(playerScriptUrl()).protocol}//${appId}/`.toLowerCase();
}

function buildPlayerHtml(videoId: string): string {
  return `<!doctype html>
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>html, body { height: 100%; margin: 0 } iframe { display: block }</style>
<div></div>
<script>
  const sendMessage = (message) => window.ReactNativeWebView.postMessage(message);
  document.onfullscreenchange = () => sendMessage(document.fullscreenElement ? 'fullscreen' : 'inline');
  function onYouTubeIframeAPIReady() {
    const options = ${JSON.stringify(playerOptions(videoId))};
    options.events = { onError: () => sendMessage('refused') };
    window.player = new YT.Player(document.querySelector('div'), options);
  }
</script>
<script src="${playerScriptUrl()}" onerror="sendMessage('unreachable')"></script>`;
}

export function EmbeddedPlayer({ videoId, onFailure }: EmbeddedPlayerProps): ReactNode {
  const styles = useStyles();
  const webView = useRef<WebView>(null);
  const baseUrl = getBaseUrl();
  const [isFullscreen, setIsFullscreen] = useState(false);
  useHardwareBack(isFullscreen, () => webView.current?.injectJavaScript(EXIT_FULLSCREEN_SCRIPT));

  return (
    <RestrictedWebView
      ref={webView}
      source={{ html: buildPlayerHtml(videoId), baseUrl }}
      pauseScript={PAUSE_SCRIPT}
      onShouldStartLoadWithRequest={({ url, isTopFrame }) => {
        const staysOnPage = isTopFrame === false || url === baseUrl || url === 'about:blank';
        if (!staysOnPage) openExternally(url);
        return staysOnPage;
      }}
      onMessage={({ nativeEvent: { data } }) => {
        if (data === 'refused' || data === 'unreachable') onFailure(data);
        else setIsFullscreen(data === 'fullscreen');
      }}
      onError={() => onFailure('unreachable')}
      onProcessTerminated={() => onFailure('unreachable')}
      mediaPlaybackRequiresUserAction={false}
      scrollEnabled={false}
      style={styles.player}
    />
  );
}

const useStyles = themedStyles((colors) => ({ player: { backgroundColor: colors.stage } }));
