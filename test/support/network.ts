import type { BrowserContext, Page } from '@playwright/test';
import { urlOf } from './backend';

const disrupted = new WeakSet<BrowserContext>();

const isAppFile = (url: URL): boolean => url.origin === urlOf('app');
const isBackend = (url: URL): boolean => !isAppFile(url);

/** Airplane mode. As on a phone, the app itself still starts, so `page.reload()` is a restart. */
export async function goOffline(page: Page): Promise<void> {
  disrupted.add(page.context());
  await page.context().route(isAppFile, async (route) => {
    const file = await fetch(route.request().url());
    await route.fulfill({
      contentType: file.headers.get('content-type') ?? undefined,
      body: Buffer.from(await file.arrayBuffer()),
    });
  });
  await page.context().route(isBackend, (route) => route.abort('internetdisconnected'));
  await page.context().setOffline(true);
}

/** The device believes that it is online, but its new requests are refused or never answered. */
export async function cutBackend(page: Page, how: 'refuse' | 'hang'): Promise<void> {
  disrupted.add(page.context());
  await page.context().route(isBackend, async (route) => {
    if (how === 'refuse') await route.abort('connectionrefused');
  });
}

/** Undoes `goOffline` and `cutBackend`. */
export async function goOnline(page: Page): Promise<void> {
  await page.context().unroute(isBackend);
  await page.context().setOffline(false);
  await page.context().unroute(isAppFile);
}

export function wasDisrupted(page: Page): boolean {
  return disrupted.has(page.context());
}
