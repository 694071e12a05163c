import { buildCategory, buildLocation } from '@pinfold/test/builders';
import type { Category } from '@pinfold/domain';
import type { Page } from '@playwright/test';
import { dragElement } from './mapSteps';
import { getButton, openTab, pressButton } from './steps';

const CENTER = { latitude: 41.8837, longitude: -87.6278 };

/** A device with one category, whose locations "Place 1", "Place 2", … each have their own pin. */
export function buildCategoryDevice(fields: Partial<Category>, locationCount: number) {
  const category = buildCategory(fields);
  const locations = Array.from({ length: locationCount }, (_value, index) =>
    buildLocation({
      name: `Place ${index + 1}`,
      categoryId: category.id,
      latitude: CENTER.latitude + index * 0.0015,
      longitude: CENTER.longitude,
    }),
  );
  return {
    categories: [category],
    locations,
    settings: { mapCamera: { center: CENTER, zoom: 16 } },
  };
}

export function getCategoryRow(page: Page, name: string) {
  return getButton(page, new RegExp(`^${name} [\\d,]+ place`));
}

export async function openCategory(page: Page, name: string) {
  await openTab(page, 'Categories');
  await getCategoryRow(page, name).click();
}

export async function openNewCategory(page: Page, name: string) {
  await openTab(page, 'Categories');
  await pressButton(page, 'New category');
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
}

export async function selectOption(page: Page, name: string) {
  await page.getByRole('radio', { name, exact: true }).click();
}

export async function swipeCategory(page: Page, name: string) {
  await openTab(page, 'Categories');
  await dragElement(getCategoryRow(page, name), { x: -130, y: 0 });
  await getButton(page, 'Delete').hover();
}

/** Enters reorder mode and drags a row by `offsetY`, without releasing it. */
export async function startCategoryDrag(page: Page, name: string, offsetY: number) {
  await openTab(page, 'Categories');
  await pressButton(page, 'Reorder');
  const handle = getButton(page, `Reorder ${name}`);
  await handle.hover();
  const { x, y, width, height } = (await handle.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2 + offsetY, { steps: 20 });
}
