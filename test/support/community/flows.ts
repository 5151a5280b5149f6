import type { Locator, Page } from '@playwright/test';
import { STORY_ID } from './documents';

export const THREAD_PATH = `/story/${STORY_ID}/comments`;

export const composer = (page: Page): Locator =>
  page.getByRole('textbox', { name: 'Your comment' });

export const button = (within: Page | Locator, name: string | RegExp): Locator =>
  within.getByRole('button', { name, exact: true });

/** A comment in a thread, or its card in the moderation queue. */
export const commentSaying = (page: Page, text: string): Locator =>
  page.getByRole('article').filter({ hasText: text });

export const tagPill = (page: Page, name: string): Locator => page.getByRole('checkbox', { name });

export async function post(page: Page, text: string): Promise<void> {
  await composer(page).fill(text);
  await button(page, 'Post').click();
}

/** Opens a comment's menu and picks each choice in turn. */
export async function chooseForComment(
  page: Page,
  text: string,
  ...choices: string[]
): Promise<void> {
  await button(commentSaying(page, text), /^Options/).click();
  for (const choice of choices)
    await button(page.getByRole('dialog'), new RegExp(`^${choice}`)).click();
}
