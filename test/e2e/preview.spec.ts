import type { Page } from '@playwright/test';
import {
  buildLocation,
  expect,
  getButton,
  goOffline,
  openTab,
  pressBackButton,
  pressButton,
  restartApp,
  test,
} from './support';

const DESKTOP_VIEWPORT = { width: 1440, height: 900 };

function requestHealth(page: Page) {
  return page.evaluate(
    () =>
      new Promise((resolve) => {
        const request = new XMLHttpRequest();
        request.onload = request.onerror = ({ type }) => resolve(type);
        request.open('GET', '/api/health');
        request.send();
      }),
  );
}

async function openFavorite(page: Page, name: RegExp) {
  await openTab(page, 'Favourites');
  await pressButton(page, name);
}

test('a reload right after an edit keeps the edit instead of seeding again', async ({
  openDevice,
}) => {
  const page = await openDevice({ seed: 'demo' });
  await openFavorite(page, /^Drawbridge Coffee/);

  await page.getByRole('switch', { name: 'Favourite' }).click();
  await restartApp(page);

  await openTab(page, 'Favourites');
  await expect(getButton(page, /^Little Wren/)).toBeVisible();
  await expect(getButton(page, /^Drawbridge Coffee/)).toBeHidden();
});

test('a catalog larger than localStorage survives a reload', async ({ openDevice }) => {
  const page = await openDevice({ seed: 20_000 });

  await restartApp(page);

  await openTab(page, 'Last Added');
  await expect(page.getByText('20,000 places')).toBeVisible();
});

test('another device name has separate storage', async ({ openDevice }) => {
  const page = await openDevice({ seed: 10 });

  await page.goto('/?device=second');

  await expect(page.getByText('No places yet.')).toBeVisible();
});

test('Escape leaves a screen', async ({ openDevice }) => {
  const page = await openDevice({
    locations: [buildLocation({ name: 'Kiosk', isFavorite: true })],
  });
  await openFavorite(page, /^Kiosk/);
  await getButton(page, 'Edit').waitFor();

  await pressBackButton(page);

  await expect(page.getByRole('tab', { name: 'Favourites' })).toBeVisible();
});

test('the offline switch fails requests to the API', async ({ openDevice }) => {
  const page = await openDevice();
  expect(await requestHealth(page)).toBe('load');

  await goOffline(page);

  expect(await requestHealth(page)).toBe('error');
});

test('the network monitor follows the browser', async ({ openDevice }) => {
  const page = await openDevice();

  await page.context().setOffline(true);

  await expect
    .poll(() => page.evaluate(() => window.previewServices.network.getState().isOnline))
    .toBe(false);
});

test('the desktop panel erases the device', async ({ openDevice }) => {
  const page = await openDevice({ seed: 10 });
  const app = page.frameLocator('iframe');
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await page.reload();
  await app.getByRole('tablist').waitFor();

  await pressButton(page, 'Erase this device');

  await expect(app.getByText('No places yet.')).toBeVisible();
});
