import { buildCategory } from '@pinfold/test/builders';
import type { Page } from '@playwright/test';
import {
  dragElement,
  expect,
  getButton,
  openTab,
  pressButton,
  restartApp,
  setPositionResult,
  test,
} from './support';
import {
  buildCategoryDevice,
  getCategoryRow,
  openCategory,
  openNewCategory,
  selectOption,
  startCategoryDrag,
  swipeCategory,
} from './support/categorySteps';

function buildNumberedCategories(count: number) {
  return Array.from({ length: count }, (_value, sortOrder) =>
    buildCategory({ name: `Category ${sortOrder + 1}`, sortOrder }),
  );
}

function getVisibilitySwitch(page: Page, name: string) {
  return page.getByRole('switch', { name: `Show ${name} on the map` });
}

/** Rows are positioned absolutely, so their document order is not their order on the screen. */
async function isButtonAbove(page: Page, firstName: string | RegExp, secondName: string | RegExp) {
  const firstBox = await getButton(page, firstName).boundingBox();
  const secondBox = await getButton(page, secondName).boundingBox();
  return firstBox!.y < secondBox!.y;
}

test('a pin shows the icon and the color of a new category', async ({ openDevice }) => {
  const page = await openDevice({ ...buildCategoryDevice({}, 1), categories: [] });
  await openNewCategory(page, 'Viewpoints');
  await selectOption(page, 'Green');
  await page.getByRole('searchbox', { name: 'Search icons' }).fill('mountain');
  await selectOption(page, 'Mountain');
  const mountainOption = page.getByRole('radio', { name: 'Mountain', exact: true });
  const mountainPath = await mountainOption.locator('path').getAttribute('d');
  await pressButton(page, 'Save');

  await openCategory(page, 'Uncategorised');
  await pressButton(page, /^Place 1/);
  await pressButton(page, 'Edit');
  await selectOption(page, 'Viewpoints');
  await pressButton(page, 'Save');
  await getButton(page, 'Edit').waitFor();
  await restartApp(page);

  const pin = getButton(page, 'Place 1');
  await expect(pin.locator('path[fill="#2E9447"]')).toBeVisible();
  await expect(pin.locator(`path[d="${mountainPath}"]`)).toBeVisible();
});

test('a category row has the icon and the color of its pins', async ({ openDevice }) => {
  const page = await openDevice(
    buildCategoryDevice({ name: 'Viewpoints', iconKey: 'mountain', colorHex: '#2E9447' }, 1),
  );
  const iconPath = await getButton(page, 'Place 1').locator('path').last().getAttribute('d');

  await openTab(page, 'Categories');

  const icon = getCategoryRow(page, 'Viewpoints').locator(`path[d="${iconPath}"]`);
  const tile = icon.locator('xpath=ancestor::div[contains(@style, "background-color")][1]');
  await expect(tile).toHaveCSS('background-color', 'rgb(46, 148, 71)');
});

test('Detail names the category of its location', async ({ openDevice }) => {
  const page = await openDevice(buildCategoryDevice({ name: 'Viewpoints' }, 1));
  await openTab(page, 'Last Added');

  await pressButton(page, /^Place 1/);

  await getButton(page, 'Delete place').waitFor();
  await expect(page.getByText('Viewpoints').filter({ visible: true })).toHaveCount(1);
});

test('hiding a category removes its pins but keeps its rows in Last Added', async ({
  openDevice,
}) => {
  const page = await openDevice(buildCategoryDevice({ name: 'Viewpoints' }, 2));
  const locationButtons = getButton(page, /^Place \d/);
  await expect(locationButtons).toHaveCount(2);

  await openTab(page, 'Categories');
  await getVisibilitySwitch(page, 'Viewpoints').click();

  await openTab(page, 'Map');
  await getButton(page, 'Add a place').waitFor();
  await expect(locationButtons).toHaveCount(0);
  await openTab(page, 'Last Added');
  await expect(locationButtons).toHaveCount(2);
});

test('deleting a category by swipe moves its locations to Uncategorised', async ({
  openDevice,
}) => {
  const page = await openDevice(buildCategoryDevice({ name: 'Viewpoints' }, 3));

  await swipeCategory(page, 'Viewpoints');
  await pressButton(page, 'Delete');
  await expect(page.getByText('Its 3 places are kept and move to Uncategorised.')).toBeVisible();
  await pressButton(page, 'Delete category');

  await openCategory(page, 'Uncategorised');
  await expect(getButton(page, /^Place \d/)).toHaveCount(3);
});

test('a swipe that starts on the switch does not toggle it', async ({ openDevice }) => {
  const page = await openDevice(buildCategoryDevice({ name: 'Viewpoints' }, 0));
  await openTab(page, 'Categories');

  await dragElement(getVisibilitySwitch(page, 'Viewpoints'), { x: -130, y: 0 });

  await expect(getButton(page, 'Delete')).toBeVisible();
  await expect(getVisibilitySwitch(page, 'Viewpoints')).toBeChecked();
});

test('swiping a second row closes the first', async ({ openDevice }) => {
  const page = await openDevice({ categories: buildNumberedCategories(2) });
  await swipeCategory(page, 'Category 1');

  await dragElement(getCategoryRow(page, 'Category 2'), { x: -130, y: 0 });

  await expect(getCategoryRow(page, 'Category 1')).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, 'Delete')).toHaveCount(1);
});

test('a dragged category keeps its new index after a restart', async ({ openDevice }) => {
  const page = await openDevice({ categories: buildNumberedCategories(4) });

  await startCategoryDrag(page, 'Category 1', 140);
  await page.mouse.up();
  await restartApp(page);

  await openTab(page, 'Categories');
  await expect(getButton(page, /^Category \d/)).toHaveText([
    /^Category 2/,
    /^Category 3/,
    /^Category 1/,
    /^Category 4/,
  ]);
});

test('a drag at the bottom edge scrolls to the last of 40 categories', async ({ openDevice }) => {
  const page = await openDevice({ categories: buildNumberedCategories(40) });

  await startCategoryDrag(page, 'Category 1', 700);
  await expect
    .poll(() => isButtonAbove(page, 'Reorder Category 40', 'Reorder Category 1'))
    .toBe(true);
  await page.mouse.up();

  await expect(getButton(page, /^Reorder /).last()).toHaveAccessibleName('Reorder Category 1');
});

test('four taps move 50 locations to another category', async ({ openDevice }) => {
  const device = buildCategoryDevice({ name: 'Cafés' }, 50);
  device.categories.push(buildCategory({ name: 'Breakfast', sortOrder: 1 }));
  const page = await openDevice(device);
  await openCategory(page, 'Cafés');

  await pressButton(page, 'Select');
  await pressButton(page, 'Select all');
  await pressButton(page, 'Move');
  await selectOption(page, 'Breakfast');

  await pressButton(page, 'Back');
  await expect(getCategoryRow(page, 'Breakfast')).toContainText('50 places');
});

test('sorting by distance lists the nearest location first', async ({ openDevice }) => {
  const page = await openDevice(buildCategoryDevice({ name: 'Cafés' }, 3));
  await setPositionResult(page, { ok: true, coordinates: { latitude: 42, longitude: -87.6 } });
  await openCategory(page, 'Cafés');

  await selectOption(page, 'Distance');

  await expect.poll(() => isButtonAbove(page, /^Place 3 \d+ km/, /^Place 1 \d+ km/)).toBe(true);
});

test('the pin preview and the icon results fit above a small phone’s keyboard', async ({
  openDevice,
}) => {
  const page = await openDevice();
  await openNewCategory(page, 'Weekends');
  await page.setViewportSize({ width: 320, height: 568 - 260 });

  await page.getByRole('searchbox', { name: 'Search icons' }).fill('beer');

  await expect(page.getByRole('img', { name: /^Pin preview/ })).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('radio', { name: 'Beer' })).toBeInViewport({ ratio: 1 });
});
