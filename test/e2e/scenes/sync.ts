import type { Page } from '@playwright/test';
import {
  buildCategory,
  buildLocation,
  createEmailAddress,
  goOffline,
  goOnline,
  openTab,
  pressButton,
  restartApp,
  type Scene,
} from '../support';
import { editLocationField, signIn, submitCredentials, waitForText } from '../support/syncSteps';
import { signInScenes } from './signIn';

const device = {
  locations: [
    buildLocation({ name: 'Harbour Café', latitude: 41.8887, longitude: -87.6185 }),
    buildLocation({ name: 'Quiet cove' }),
  ],
  categories: [buildCategory()],
};

function defineSignedInScene(
  name: string,
  expectedText: string | RegExp,
  runSteps?: (page: Page) => Promise<unknown>,
): Scene {
  return {
    name,
    device,
    setUp: async (page) => {
      await signIn(page);
      await runSteps?.(page);
      await waitForText(page, expectedText);
    },
  };
}

async function editOffline(page: Page) {
  await goOffline(page);
  await editLocationField(page, /^Harbour Café/, 'Phone', '+351 21 000 0000');
}

async function openAccountAction(page: Page, name: RegExp) {
  await pressButton(page, /^Account/);
  await pressButton(page, name);
}

async function restartWithLockedKeychain(page: Page) {
  await page.addInitScript(() =>
    Object.defineProperty(window, 'previewServices', {
      set: (services) => {
        services.openSecureStore = () => Promise.reject(new Error('the keychain is locked'));
      },
    }),
  );
  await restartApp(page);
}

export const scenes: Scene[] = [
  ...signInScenes,
  defineSignedInScene('status-up-to-date', 'Up to date'),
  defineSignedInScene('status-offline', '1 change waiting', async (page) => {
    await editOffline(page);
    await pressButton(page, 'Back');
    await openTab(page, 'Settings');
  }),
  defineSignedInScene('status-failed', 'Couldn’t sync', async (page) => {
    const response = { status: 503, headers: { 'Retry-After': '600' } };
    await page.route('**/api/sync*', (route) => route.fulfill(response));
    await pressButton(page, 'Sync now');
  }),
  {
    name: 'status-syncing',
    device: { seed: 1200 },
    setUp: async (page) => {
      await page.route('**/api/locations/*', () => undefined);
      await page.route('**/api/locations/*', (route) => route.continue(), { times: 20 });
      await submitCredentials(page);
      await waitForText(page, 'Sent 20 of');
    },
  },
  {
    name: 'status-rejected-location',
    device: { locations: [buildLocation({ phone: 'unknown' })] },
    setUp: async (page) => {
      await submitCredentials(page);
      await waitForText(page, '1 change waiting');
    },
  },
  {
    name: 'status-keychain-locked',
    setUp: async (page) => {
      await restartWithLockedKeychain(page);
      await openTab(page, 'Settings');
      await waitForText(page, 'Sync is paused');
    },
  },
  defineSignedInScene('detail-pending', 'Waiting to sync', editOffline),
  {
    name: 'conflict-notice',
    device,
    setUp: async (page, openDevice) => {
      const email = createEmailAddress();
      await signIn(page, email);
      await editOffline(page);
      const tablet = await openDevice();
      await signIn(tablet, email);
      await editLocationField(tablet, /^Harbour Café/, 'Notes', 'Closed on Mondays.');
      await tablet.getByText('Waiting to sync').waitFor({ state: 'hidden' });
      await tablet.close();
      await goOnline(page);
      await waitForText(page, 'Also changed on another device');
    },
  },
  defineSignedInScene('account', 'Signed in as', (page) => pressButton(page, /^Account/)),
  defineSignedInScene('account-sign-out-everywhere', 'Sign out everywhere?', (page) =>
    openAccountAction(page, /^Sign out everywhere/),
  ),
  defineSignedInScene('account-delete', 'Delete your account?', (page) =>
    openAccountAction(page, /^Delete account/),
  ),
  defineSignedInScene('switch-account', 'Bring your places along?', async (page) => {
    await openAccountAction(page, /^Sign out Stop/);
    await pressButton(page, 'Sign out');
    await editLocationField(page, /^Harbour Café/, 'Notes', 'Closed on Mondays.');
    await pressButton(page, 'Back');
    await submitCredentials(page);
  }),
];
