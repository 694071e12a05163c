import { buildCategory, buildLocation } from '@pinfold/test/builders';
import { FAKE_POSITION } from '@pinfold/test/fakes';
import type { Page } from '@playwright/test';
import {
  DEMO_DEVICE,
  failStorageWrites,
  getButton,
  openTab,
  pressButton,
  restartApp,
  type Scene,
} from '../support';

const LONG_CATEGORY = buildCategory({
  name: 'Where to take visitors on a rainy Sunday',
  isVisibleOnMap: false,
});

const LONG_TEXT_DEVICE = {
  categories: [LONG_CATEGORY],
  locations: [
    buildLocation({
      ...FAKE_POSITION,
      categoryId: LONG_CATEGORY.id,
      name: 'The tiny bakery behind the old printing works, with the green door and the cardamom buns that sell out before nine a.m.',
      address: 'Unit 14, second courtyard, through the arch at 714 South Dearborn Street, Chicago',
      homepage: `https://bakery.example/${'seasonal-menu/'.repeat(12)}`,
      email: 'reservations.and.private.events@bakery.example',
      infoText: 'Knock twice.\n\nThe queue starts at half past seven on Saturdays.',
      isFavorite: true,
    }),
  ],
};

async function openDetail(page: Page, name: RegExp) {
  await openTab(page, 'Favourites');
  await pressButton(page, name);
}

async function openDeleteSheet(page: Page) {
  await openDetail(page, /^Drawbridge/);
  await pressButton(page, 'Delete place');
  await page.getByRole('dialog').waitFor();
}

async function selectTwoRows(page: Page) {
  await openTab(page, 'Last Added');
  await pressButton(page, 'Select');
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(2).click();
}

async function restartWithStoredValue(page: Page, key: string, value: string) {
  await page.evaluate(([...entry]) => window.previewServices.keyValueStore.setString(...entry), [
    key,
    value,
  ] as const);
  await restartApp(page);
}

export const scenes: Scene[] = [
  { name: 'last-added', device: DEMO_DEVICE, setUp: (page) => openTab(page, 'Last Added') },
  { name: 'last-added-empty', setUp: (page) => openTab(page, 'Last Added') },
  {
    name: 'last-added-10000',
    device: { seed: 10_000 },
    setUp: (page) => openTab(page, 'Last Added'),
  },
  { name: 'favorites', device: DEMO_DEVICE, setUp: (page) => openTab(page, 'Favourites') },
  { name: 'favorites-empty', setUp: (page) => openTab(page, 'Favourites') },
  { name: 'selection', device: DEMO_DEVICE, setUp: selectTwoRows },
  {
    name: 'selection-delete',
    device: DEMO_DEVICE,
    setUp: async (page) => {
      await selectTwoRows(page);
      await pressButton(page, 'Delete');
      await getButton(page, 'Delete places').waitFor();
    },
  },
  { name: 'detail', device: DEMO_DEVICE, setUp: (page) => openDetail(page, /^Drawbridge/) },
  {
    name: 'detail-without-cover',
    device: DEMO_DEVICE,
    setUp: (page) => openDetail(page, /^Little Wren/),
  },
  {
    name: 'detail-longest-text',
    device: LONG_TEXT_DEVICE,
    setUp: (page) => openDetail(page, /^The tiny/),
  },
  { name: 'detail-delete', device: DEMO_DEVICE, setUp: openDeleteSheet },
  {
    name: 'detail-write-error',
    device: DEMO_DEVICE,
    setUp: async (page) => {
      await openDetail(page, /^Drawbridge/);
      await failStorageWrites(page);
      await page.getByRole('switch', { name: 'Favourite' }).click();
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'undo',
    device: DEMO_DEVICE,
    setUp: async (page) => {
      await openDeleteSheet(page);
      await page.getByRole('dialog').getByRole('button', { name: 'Delete place' }).click();
      await getButton(page, 'Undo').waitFor();
    },
  },
  { name: 'settings', setUp: (page) => openTab(page, 'Settings') },
  {
    name: 'settings-appearance',
    setUp: async (page) => {
      await openTab(page, 'Settings');
      await pressButton(page, /^Appearance/);
      await page.getByRole('dialog').waitFor();
    },
  },
  {
    name: 'settings-unreadable-record',
    setUp: async (page) => {
      await restartWithStoredValue(page, 'location/damaged', '{');
      await openTab(page, 'Settings');
    },
  },
  {
    name: 'recovery',
    setUp: async (page) => {
      // React logs each error that a boundary catches.
      await page.addInitScript(() => Object.assign(console, { error: () => undefined }));
      await restartWithStoredValue(page, 'formatVersion', '2');
    },
  },
];
