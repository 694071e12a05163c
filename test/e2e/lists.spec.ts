import { buildLocation } from '@pinfold/test/builders';
import { expect, getButton, openTab, pressButton, restartApp, test } from './support';

async function toggleFavorite(page) {
  await pressButton(page, /^Kiosk/);
  await page.getByRole('switch', { name: 'Favourite' }).click();
  await pressButton(page, 'Back');
}

test('a favorite appears in Favourites, also after a restart', async ({ openDevice }) => {
  const page = await openDevice({ locations: [buildLocation({ name: 'Kiosk' })] });
  await openTab(page, 'Last Added');

  await toggleFavorite(page);
  await restartApp(page);
  await openTab(page, 'Favourites');

  await expect(getButton(page, /^Kiosk/)).toBeVisible();
});

test('a location leaves Favourites when it is toggled off', async ({ openDevice }) => {
  const page = await openDevice({
    locations: [buildLocation({ name: 'Kiosk', isFavorite: true })],
  });
  await openTab(page, 'Favourites');

  await toggleFavorite(page);

  await expect(page.getByRole('heading', { name: 'No favourites yet' })).toBeVisible();
});
