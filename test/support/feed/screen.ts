import { expect, type Locator, type Page } from '@playwright/test';
import type { StoredCluster } from '@domain/news/cluster';
import { deviceTexts } from '../library/seed';
import { wiredDb } from '../wired';

export const headlines = (page: Page): Locator =>
  page.getByTestId('headline').filter({ visible: true });
export const card = (page: Page, text: string | RegExp): Locator =>
  page.getByRole('article').filter({ hasText: text });
export const sheet = (page: Page): Locator => page.getByRole('dialog');
export const storyList = (page: Page): Locator =>
  page.getByTestId('stories').filter({ visible: true });
export const shownText = (page: Page, text: string): Locator =>
  page.getByText(text, { exact: true }).filter({ visible: true });

export const tap = (within: Page | Locator, name: string | RegExp): Promise<void> =>
  within.getByRole('button', { name, exact: true }).tap();
export const openTab = (page: Page, name: string): Promise<void> =>
  page.getByRole('tab', { name, exact: true }).tap();

/** The drawn headlines from top to bottom, which a recycling list's own order is not. */
function headlinesInOrder(page: Page): Promise<string[]> {
  return headlines(page).evaluateAll((nodes) =>
    nodes
      .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
      .map((node) => node.textContent ?? ''),
  );
}

export function expectHeadlines(page: Page, titles: string[]): Promise<void> {
  return expect.poll(() => headlinesInOrder(page)).toEqual(titles);
}

/** Scrolls down until a text is drawn, and gives every headline passed on the way. */
export async function scrollUntil(page: Page, text: string): Promise<string[]> {
  const passed = new Set<string>();
  await expect(async () => {
    const arrived = await shownText(page, text).isVisible();
    (await headlinesInOrder(page)).forEach((title) => passed.add(title));
    if (!arrived) await storyList(page).evaluate((list) => list.scrollBy(0, 600));
    expect(arrived).toBe(true);
  }).toPass({ intervals: [30], timeout: 60_000 });
  return [...passed];
}

export async function storeClusters(clusters: StoredCluster[]): Promise<void> {
  const batch = wiredDb().batch();
  for (const each of clusters) batch.set(wiredDb().doc(`clusters/${each.id}`), each);
  await batch.commit();
}

/** Waits until the device has stored a text, so that a restart will find it. */
export function expectOnDevice(page: Page, text: string): Promise<void> {
  const stored = async () => Object.values(await deviceTexts(page)).join();
  return expect.poll(stored).toContain(text);
}
