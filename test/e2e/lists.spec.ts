import { buildCategory, buildLocation } from '@pinfold/test/builders';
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

test('Favourites lists a location whose category is hidden on the map', async ({ openDevice }) => {
  const category = buildCategory({ isVisibleOnMap: false });
  const page = await openDevice({
    categories: [category],
    locations: [buildLocation({ name: 'Kiosk', isFavorite: true, categoryId: category.id })],
  });

  await openTab(page, 'Favourites');

  await expect(getButton(page, /^Kiosk/)).toBeVisible();
});

test('the last of 1,000 rows can be scrolled to', async ({ openDevice }) => {
  const locations = Array.from({ length: 1000 }, (_, index) =>
    buildLocation({ name: `Kiosk ${index + 1}`, isFavorite: true }),
  );
  const page = await openDevice({ locations });
  await openTab(page, 'Favourites');
  await getButton(page, /^Kiosk 3 /).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 50_000);
    await expect(getButton(page, /^Kiosk 1000 /)).toBeInViewport({ timeout: 500 });
  }).toPass();
});
