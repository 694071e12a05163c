import type { Page } from '@playwright/test';
import type { DeviceOptions } from './device';
import type { OpenDevice } from './fixtures';
import { waitForMap } from './mapSteps';

export const DEMO_DEVICE = { seed: 'demo' } as const;

/** One screen in one state, for the screenshots and the accessibility test. */
export interface Scene {
  /** Unique and in kebab case; it starts the screenshots' file names. */
  name: string;
  device?: DeviceOptions;
  /** Leads from the Home Map to the state, and waits until that is visible. */
  setUp?: (page: Page, openDevice: OpenDevice) => Promise<unknown>;
}

const SETTLE_MS = 150;
const MIN_SUSPENDED_DELAY_MS = 2000;
const SUSPEND_EVENT = 'suspendtimers';

/** After `SUSPEND_EVENT`, long timers do nothing, so a snackbar or a loading state stays. */
function interceptTimers(page: Page) {
  return page.evaluate(
    ([minDelayMs, eventName]) => {
      const startTimer = window.setTimeout;
      window.setTimeout = ((handler: TimerHandler, delayMs = 0, ...handlerArguments: unknown[]) => {
        const timer = startTimer(handler, delayMs, ...handlerArguments);
        if (delayMs >= minDelayMs) {
          addEventListener(eventName, () => clearTimeout(timer));
        }
        return timer;
      }) as typeof window.setTimeout;
    },
    [MIN_SUSPENDED_DELAY_MS, SUSPEND_EVENT] as const,
  );
}

export async function openScene({ device, setUp }: Scene, openDevice: OpenDevice) {
  const page = await openDevice(device);
  await interceptTimers(page);
  await setUp?.(page, openDevice);
  await page.evaluate((eventName) => dispatchEvent(new Event(eventName)), SUSPEND_EVENT);
  return page;
}

export async function waitForStableScreen(page: Page) {
  await page.evaluate(async (delayMs) => {
    await new Promise(requestAnimationFrame);
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    await document.fonts.ready;
    await Promise.allSettled([...document.images].map((image) => image.decode()));
  }, SETTLE_MS);
  await waitForMap(page);
}
