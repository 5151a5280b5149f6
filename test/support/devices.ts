import type { Browser, BrowserContextOptions, Page } from '@playwright/test';
import { urlOf } from './backend';

const ACTION_TIMEOUT_MS = 30_000;

const SCREENS = {
  phone: { width: 390, height: 844 },
  smallPhone: { width: 320, height: 568 },
  tablet: { width: 1180, height: 820 },
};

export interface DeviceOptions extends Omit<BrowserContextOptions, 'screen'> {
  screen?: keyof typeof SCREENS;
  dark?: boolean;
  timeZone?: string;
}

/** A touch device with storage of its own, as after a fresh install. Open the app with `goto`. */
export async function openDevice(browser: Browser, options: DeviceOptions = {}): Promise<Page> {
  const { screen = 'phone', dark = false, timeZone = 'America/New_York', ...others } = options;
  const context = await browser.newContext({
    baseURL: urlOf('app'),
    viewport: SCREENS[screen],
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    timezoneId: timeZone,
    colorScheme: dark ? 'dark' : 'light',
    ...others,
  });
  // Chromium takes a page that was served while offline for a public one.
  await context.grantPermissions(['local-network-access']);
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  return context.newPage();
}
