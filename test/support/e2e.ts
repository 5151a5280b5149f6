import { test as base, expect, type Page } from '@playwright/test';
import { watchConsole } from './consoleWatch';
import { openDevice, type DeviceOptions } from './devices';
import { startOutlets, type Outlets } from './outlets';
import { wipe } from './wired';

interface Fixtures {
  /** Another device, with storage of its own. `page` is the first, a phone. */
  newDevice: (options?: DeviceOptions) => Promise<Page>;
  /** Excuses the console messages that this test provokes, such as a refused call's status. */
  allowConsole: (pattern: RegExp) => void;
  /** A stored team whose outlets publish what the flow tells them to. */
  outlets: Outlets;
  allowedMessages: RegExp[];
  emptyBackend: void;
}

/** Each flow starts on an empty backend, and fails if a device logs an error or a warning. */
export const test = base.extend<Fixtures>({
  emptyBackend: [async ({}, provide) => provide(await wipe()), { auto: true }],
  allowedMessages: ({}, provide) => provide([]),
  allowConsole: ({ allowedMessages }, provide) =>
    provide((pattern) => void allowedMessages.push(pattern)),

  newDevice: async ({ browser, allowedMessages }, provide) => {
    const pages: Page[] = [];
    const problems: string[] = [];
    await provide(async (options) => {
      const page = await openDevice(browser, options);
      watchConsole(page, problems);
      pages.push(page);
      return page;
    });
    const unexpected = problems.filter((text) => !allowedMessages.some((it) => it.test(text)));
    await Promise.all(pages.map((page) => page.context().close()));
    expect(unexpected, 'the console is silent').toEqual([]);
  },

  outlets: async ({}, provide) => {
    const outlets = await startOutlets();
    await provide(outlets);
    outlets.close();
  },

  page: async ({ newDevice }, provide) => provide(await newDevice()),
});

export { expect };
