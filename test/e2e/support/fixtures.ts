import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import { launchApp, type DeviceOptions } from './device';

// Chromium logs these for every refused or failed request, which the app handles.
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

export type OpenDevice = (options?: DeviceOptions) => Promise<Page>;

export const test = base.extend<{ openDevice: OpenDevice }>({
  /** Each call launches the app on a new device. A console error or page error fails the test. */
  openDevice: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = [];
    const errors: string[] = [];

    await provide(async (options) => {
      const context = await browser.newContext({ reducedMotion: 'reduce' });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
      page.on('console', (message) => {
        if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text())) {
          errors.push(message.text());
        }
      });
      await launchApp(page, options);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(errors, 'console errors and page errors').toEqual([]);
  },
});

export { expect };
