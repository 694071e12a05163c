import type { Page } from '@playwright/test';
import {
  buildCategory,
  buildLocation,
  failStorageWrites,
  openTab,
  pressButton,
  type DeviceOptions,
  type Scene,
} from '../support';
import {
  buildLink,
  enterCoordinates,
  LANDING_PAGE_URL,
  openCoordinateEntry,
  pasteCoordinates,
  shareAllLocations,
  shareLocation,
} from '../support/sharingSteps';

const LONGEST_TEXT = {
  name: 'The Old Harbour Master’s Tea Rooms and Second-hand Nautical Chart Emporium at the Far End of the North Pier, Upper Floor',
  address: 'Unit 14, The Former Customs Warehouse, 600 East Grand Avenue, Streeterville, Chicago',
  homepage: `https://example.com/${'menu/'.repeat(40)}`,
  email: 'reservations-and-private-events@harbour-masters-tea-rooms.example',
};
const LONGEST_PAYLOAD = {
  ...LONGEST_TEXT,
  categoryName: 'Places to take visitors on a rainy day!!',
};

const cafes = buildCategory();
const dinner = buildCategory({
  name: 'Dinner',
  iconKey: 'restaurant',
  colorHex: '#D93A3A',
  sortOrder: 1,
});
const cafe = buildLocation({
  address: 'Rua do Cais 14, Lisbon',
  categoryId: cafes.id,
  infoText: 'Ask for the table by the window.',
  phone: '+351 21 000 0000',
  createdAt: '2025-06-01T13:00:00.000Z',
});
const restaurant = buildLocation({
  name: 'Grilled sardines',
  address: 'Beco do Forno 2, Lisbon',
  categoryId: dinner.id,
});
const twoLocations: DeviceOptions = {
  categories: [cafes, dinner],
  locations: [cafe, restaurant],
  coverNameByLocationId: { [cafe.id]: 'sunrise' },
};

function createImportScene(name: string, payload: object, device?: DeviceOptions): Scene {
  return {
    name,
    device: { ...device, launchUrl: buildLink(payload) },
    setUp: (page) => page.getByRole('heading', { name: 'Shared place' }).waitFor(),
  };
}

async function openLandingPage(page: Page, url: string) {
  await page.goto(url);
  await page.getByRole('heading', { level: 1 }).waitFor();
}

export const scenes: Scene[] = [
  { name: 'coordinates-empty', setUp: openCoordinateEntry },
  {
    name: 'coordinates-invalid',
    device: { seed: 'demo' },
    setUp: (page) => enterCoordinates(page, '91', '10'),
  },
  {
    name: 'coordinates-dms',
    setUp: async (page) => {
      await enterCoordinates(page, '41.8877', '-87.6142');
      await page.getByRole('radio', { name: 'Deg, min, sec' }).click();
    },
  },
  {
    name: 'coordinates-short-link',
    setUp: async (page) => {
      await openCoordinateEntry(page);
      await pasteCoordinates(page, 'https://maps.app.goo.gl/Example');
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'coordinates-sheet',
    setUp: async (page) => {
      await enterCoordinates(page, '41.8877', '-87.6142');
      await pressButton(page, 'Save');
      await pressButton(page, /Edit coordinates/);
      await page.getByRole('dialog').waitFor();
    },
  },
  {
    name: 'share-one',
    device: { seed: 'demo' },
    setUp: (page) => shareLocation(page, /Drawbridge Coffee/),
  },
  { name: 'share-two', device: twoLocations, setUp: shareAllLocations },
  {
    name: 'share-notices',
    device: {
      ...twoLocations,
      locations: [
        cafe,
        restaurant,
        buildLocation({ ...LONGEST_TEXT, infoText: '語'.repeat(5000) }),
        buildLocation({ name: 'Quiet cove', coverPhotoId: crypto.randomUUID() }),
        buildLocation({ name: 'Tram stop' }),
      ],
    },
    setUp: shareAllLocations,
  },
  {
    name: 'share-covers-too-large',
    device: { ...twoLocations, coverByteSize: 21_400_000 },
    setUp: shareAllLocations,
  },
  { name: 'share-too-many', device: { seed: 'demo' }, setUp: shareAllLocations },
  createImportScene('import', {}, { categories: [cafes, dinner] }),
  createImportScene('import-fresh-install', {}),
  createImportScene('import-similar-longest-text', LONGEST_PAYLOAD, {
    locations: [buildLocation({ name: 'Kiosk', latitude: 41.88775, longitude: -87.6142 })],
  }),
  {
    name: 'import-new-category-write-error',
    device: { launchUrl: buildLink() },
    setUp: async (page) => {
      await page.getByRole('radio', { name: 'Cafés' }).click();
      await failStorageWrites(page);
      await pressButton(page, 'Save');
      await page.getByRole('alert').waitFor();
    },
  },
  createImportScene('import-unreadable', { lat: 91 }),
  createImportScene('import-newer-version', { version: 2 }),
  {
    name: 'privacy',
    setUp: async (page) => {
      await openTab(page, 'Settings');
      await pressButton(page, /Privacy/);
      await page.getByRole('heading', { name: 'What others see' }).waitFor();
    },
  },
  { name: 'page-location', setUp: (page) => openLandingPage(page, buildLink()) },
  { name: 'page-longest-text', setUp: (page) => openLandingPage(page, buildLink(LONGEST_PAYLOAD)) },
  { name: 'page-introduction', setUp: (page) => openLandingPage(page, LANDING_PAGE_URL) },
  { name: 'page-unreadable', setUp: (page) => openLandingPage(page, buildLink({ lat: 91 })) },
];
