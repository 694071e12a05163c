import type { Page } from '@playwright/test';
import {
  buildCategory,
  buildLocation,
  DEMO_DEVICE,
  getButton,
  goOffline,
  pressButton,
  pressMap,
  setPositionResult,
  type Scene,
} from '../support';
import { searchAddresses, searchLocations } from '../support/searchSteps';

const WILLIS_TOWER = { latitude: 41.8789, longitude: -87.636 };
const settings = { mapCamera: { center: WILLIS_TOWER, zoom: 15 } };
const HIDDEN_CATEGORY = buildCategory({ isVisibleOnMap: false });
const LONG_CATEGORY = buildCategory({
  name: 'Weekend breakfasts worth a long bus ride',
});
const LONG_NAME = 'The little bakery behind the old tram depot, '.repeat(3).slice(0, 120);

const ADDRESS_RESULTS = [
  ['Art Institute of Chicago', '111 South Michigan Avenue, Chicago, Illinois, United States'],
  ['Wrigley Building', '400 North Michigan Avenue, Chicago, Illinois, United States'],
  ['Michigan', 'United States'],
].map(([title, subtitle]) => ({ title, subtitle, ...WILLIS_TOWER }));

async function showLocation(page: Page, name: string) {
  await searchLocations(page, name);
  await pressButton(page, new RegExp(`^${name}`));
  await getButton(page, 'Details').waitFor();
}

function createSearchScene(
  name: string,
  query: string,
  device: Scene['device'] = DEMO_DEVICE,
): Scene {
  return { name: `search-${name}`, device, setUp: (page) => searchLocations(page, query) };
}

/** Without a `response`, the request stays open. */
function createAddressScene(name: string, expectedText: string, response?: object): Scene {
  return {
    name: `address-search-${name}`,
    setUp: async (page) => {
      await page.route('**/api/geocode*', (route) => response && route.fulfill(response));
      await searchAddresses(page, 'michigan');
      await page.getByText(expectedText).waitFor();
    },
  };
}

export const scenes: Scene[] = [
  { name: 'map-empty' },
  { name: 'map-pins', device: DEMO_DEVICE },
  { name: 'map-dense', device: { seed: 10_000, settings } },
  {
    name: 'map-selected',
    device: DEMO_DEVICE,
    setUp: (page) => showLocation(page, 'Drawbridge Coffee'),
  },
  {
    name: 'map-longest-text',
    device: {
      categories: [LONG_CATEGORY],
      locations: [
        buildLocation({
          name: LONG_NAME,
          address: LONG_NAME,
          categoryId: LONG_CATEGORY.id,
          ...WILLIS_TOWER,
        }),
      ],
    },
    setUp: (page) => pressButton(page, LONG_NAME),
  },
  {
    name: 'map-coincident',
    device: {
      locations: ['Skydeck', 'Food hall', 'Dentist', 'Lobby shop'].map((name) =>
        buildLocation({ name, address: '233 S Wacker Dr, Chicago', ...WILLIS_TOWER }),
      ),
    },
    setUp: (page) => pressButton(page, 'Group of 4 places'),
  },
  {
    name: 'map-point-of-interest',
    device: { ...DEMO_DEVICE, settings: { mapCamera: { center: WILLIS_TOWER, zoom: 16 } } },
    setUp: async (page) => {
      await page.getByRole('switch', { name: 'Viewpoints' }).click();
      await pressMap(page, WILLIS_TOWER);
      await getButton(page, 'Add to my locations').waitFor();
    },
  },
  {
    name: 'map-all-hidden',
    device: {
      settings,
      categories: [HIDDEN_CATEGORY],
      locations: [buildLocation({ categoryId: HIDDEN_CATEGORY.id, ...WILLIS_TOWER })],
    },
  },
  {
    name: 'map-hidden-category',
    device: DEMO_DEVICE,
    setUp: async (page) => {
      await searchLocations(page, 'bookshops');
      await getButton(page, /Chicago/)
        .first()
        .click();
      await getButton(page, 'Show').waitFor();
    },
  },
  {
    name: 'map-snackbar',
    device: DEMO_DEVICE,
    setUp: async (page) => {
      await showLocation(page, 'Drawbridge Coffee');
      await pressButton(page, 'Details');
      await pressButton(page, 'Delete place');
      await page.getByRole('dialog').getByRole('button', { name: 'Delete place' }).click();
      await getButton(page, 'Undo').waitFor();
    },
  },
  {
    name: 'map-locating',
    device: DEMO_DEVICE,
    setUp: async (page) => {
      await setPositionResult(page, 'pending');
      await pressButton(page, 'Show my position');
    },
  },
  {
    name: 'map-located',
    device: DEMO_DEVICE,
    setUp: async (page) => {
      await pressButton(page, 'Show my position');
      await page.getByRole('img', { name: 'Your position' }).waitFor();
    },
  },
  {
    name: 'map-location-denied',
    device: { settings, permissions: { location: 'blocked' } },
    setUp: async (page) => {
      await pressButton(page, 'Show my position');
      await page.getByText('Location access is off').waitFor();
    },
  },
  createSearchScene('empty-catalog', '', {}),
  createSearchScene('recent', ''),
  createSearchScene('results', 'win'),
  createSearchScene('no-match', 'zeppelin'),
  createSearchScene('coordinates', '41.8826, -87.6225'),
  createSearchScene('short-link', 'https://maps.app.goo.gl/x7Kq2'),
  { name: 'address-search-idle', setUp: (page) => searchAddresses(page, '') },
  createAddressScene('loading', 'Searching…'),
  createAddressScene('results', 'Wrigley Building', { json: { results: ADDRESS_RESULTS } }),
  createAddressScene('no-results', 'No addresses found', { json: { results: [] } }),
  createAddressScene('unavailable', 'Address search isn’t available', { status: 503 }),
  createAddressScene('rate-limited', 'Too many searches', { status: 429 }),
  {
    name: 'address-search-offline',
    setUp: async (page) => {
      await goOffline(page);
      await searchAddresses(page, 'michigan');
    },
  },
];
