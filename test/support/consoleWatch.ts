import type { Page } from '@playwright/test';
import { wasDisrupted } from './network';

// What Chromium and the Firestore SDK print when a connection fails.
const NETWORK_FAILURE = /net::ERR_|Could not reach Cloud Firestore|WebChannelConnection/;

/** Adds each error and warning of a page to `problems`, but for network failures a test caused. */
export function watchConsole(page: Page, problems: string[]): void {
  page.on('pageerror', (error) => problems.push(`uncaught: ${error.stack ?? error.message}`));
  page.on('console', (message) => {
    if (message.type() !== 'error' && message.type() !== 'warning') return;
    if (wasDisrupted(page) && NETWORK_FAILURE.test(message.text())) return;
    problems.push(`${message.type()}: ${message.text()} (${message.location().url})`);
  });
}
