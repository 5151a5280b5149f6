import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';
import { isWebUrl } from '@domain/urls';
import { commonStrings } from '@/i18n/en/common';
import { appServices } from '@/platform/appServices';
import { showError } from '@/store/toastStore';

export type SitePage = 'terms' | 'privacy' | 'contact' | 'delete-account';

const showLinkError = (): void => showError(commonStrings.linkFailed);

/** Opens `url` in the browser, or in the app registered for it. Non-web schemes are ignored. */
export function openExternally(url: string): void {
  if (isWebUrl(url)) Linking.openURL(url).catch(showLinkError);
}

export function openSitePage(page: SitePage): void {
  openBrowserAsync(`${appServices().siteUrl}/${page}.html`).catch(showLinkError);
}

/**
 * iOS and Android block cleartext HTTP, which feeds still link to. A `url` with an explicit port
 * is returned unchanged, because one port does not serve both protocols.
 */
export function upgradeToHttps(url: string): string {
  return url.replace(/^http:(?=\/\/[^:/?#]+(?:[/?#]|$))/i, 'https:');
}
