import type { Page } from '@playwright/test';
import type { DeviceSetup } from '../../../dev/seed/seedDevice';

export interface DeviceOptions extends DeviceSetup {
  seed?: 'demo' | number;
  /** An import link that launches the app. Its origin is ignored. */
  launchUrl?: string;
}

async function waitForApp(page: Page) {
  await page
    .locator('[role=button], [role=tab]')
    .first()
    .waitFor({ state: 'attached', timeout: 90_000 });
}

export async function launchApp(page: Page, { seed, launchUrl, ...setup }: DeviceOptions = {}) {
  const { pathname = '/', hash = '' } = launchUrl ? new URL(launchUrl) : {};
  if (Object.keys(setup).length > 0) {
    await page.addInitScript((previewSetup) => Object.assign(window, { previewSetup }), setup);
  }
  await page.goto(pathname + (seed === undefined ? '' : `?seed=${seed}`) + hash);
  await waitForApp(page);
}

export async function restartApp(page: Page) {
  await page.reload();
  await waitForApp(page);
}
