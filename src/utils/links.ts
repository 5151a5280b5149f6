import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';
import { isWebUrl } from '@domain/urls';
import { appServices } from '@/platform/appServices';

export type SitePage = 'terms' | 'privacy' | 'contact' | 'delete-account';

/** Hands a web address to the browser, or to the app that owns it. Other schemes are ignored. */
export function openExternally(url: string): void {
  if (isWebUrl(url)) void Linking.openURL(url);
}

export function openSitePage(page: SitePage): void {
  void openBrowserAsync(`${appServices().siteUrl}/${page}.html`);
}
