import type { Page } from '@playwright/test';
import {
  createEmailAddress,
  DEMO_DEVICE,
  failStorageWrites,
  openTab,
  pressButton,
  setPositionResult,
  type OpenDevice,
  type Scene,
} from '../support';
import {
  buildCategoryDevice,
  openCategory,
  openNewCategory,
  selectOption,
  startCategoryDrag,
  swipeCategory,
} from '../support/categorySteps';
import { signIn, waitForText } from '../support/syncSteps';

const BOOKSHOPS_DEVICE = buildCategoryDevice({ name: 'Bookshops', iconKey: 'book' }, 2);
const LONG_NAME = 'Wonderful weekend walks with the toddler';
const LONG_NAME_DEVICE = buildCategoryDevice(
  { name: LONG_NAME, iconKey: 'walk', isVisibleOnMap: false },
  3,
);

async function openDeletionSheet(page: Page) {
  await swipeCategory(page, 'Bookshops');
  await pressButton(page, 'Delete');
  await page.getByText('Delete “Bookshops”?').waitFor();
}

async function openMovePicker(page: Page) {
  await openCategory(page, 'Viewpoints');
  await pressButton(page, 'Select');
  await pressButton(page, 'Select all');
  await pressButton(page, 'Move');
}

async function searchIcons(page: Page, query: string) {
  await openNewCategory(page, 'Swimming spots');
  await page.getByRole('searchbox', { name: 'Search icons' }).fill(query);
}

async function deleteRemotelyWhileEditing(page: Page, openDevice: OpenDevice) {
  const email = createEmailAddress();
  await signIn(page, email);
  await openCategory(page, 'Bookshops');
  await pressButton(page, 'Edit');
  const tablet = await openDevice();
  await signIn(tablet, email);
  await openDeletionSheet(tablet);
  await pressButton(tablet, 'Delete category');
  await waitForText(page, 'Deleted on another device');
}

const listScenes: Scene[] = [
  { name: 'categories', device: DEMO_DEVICE, setUp: (page) => openTab(page, 'Categories') },
  { name: 'categories-first-run', setUp: (page) => openTab(page, 'Categories') },
  {
    name: 'categories-10000',
    device: { seed: 10_000 },
    setUp: (page) => openTab(page, 'Categories'),
  },
  {
    name: 'categories-long-name',
    device: LONG_NAME_DEVICE,
    setUp: (page) => openTab(page, 'Categories'),
  },
  {
    name: 'categories-swiped',
    device: DEMO_DEVICE,
    setUp: (page) => swipeCategory(page, 'Dinner'),
  },
  {
    name: 'categories-reordering',
    device: DEMO_DEVICE,
    setUp: (page) => startCategoryDrag(page, 'Cafés', 150),
  },
  { name: 'categories-delete', device: DEMO_DEVICE, setUp: openDeletionSheet },
  {
    name: 'categories-undo',
    device: DEMO_DEVICE,
    setUp: async (page) => {
      await openDeletionSheet(page);
      await pressButton(page, 'Delete category');
      await page.getByText('Category deleted').waitFor();
    },
  },
];

const editorScenes: Scene[] = [
  { name: 'category-editor-empty', setUp: (page) => openNewCategory(page, '') },
  {
    name: 'category-editor',
    device: DEMO_DEVICE,
    setUp: async (page) => {
      await openCategory(page, 'Viewpoints');
      await pressButton(page, 'Edit');
    },
  },
  { name: 'category-editor-search', setUp: (page) => searchIcons(page, 'water') },
  { name: 'category-editor-no-icons', setUp: (page) => searchIcons(page, 'zeppelin') },
  {
    name: 'category-editor-duplicate',
    device: DEMO_DEVICE,
    setUp: (page) => openNewCategory(page, 'cafés'),
  },
  {
    name: 'category-editor-write-error',
    setUp: async (page) => {
      await openNewCategory(page, 'Best pizza in town');
      await failStorageWrites(page);
      await pressButton(page, 'Save');
    },
  },
  { name: 'category-editor-deleted', device: BOOKSHOPS_DEVICE, setUp: deleteRemotelyWhileEditing },
  {
    name: 'category-editor-discard',
    setUp: async (page) => {
      await openNewCategory(page, 'Playgrounds');
      await pressButton(page, 'Cancel');
    },
  },
];

const categoryScenes: Scene[] = [
  ...['Name', 'Date', 'Distance'].map<Scene>((sortLabel) => ({
    name: `category-by-${sortLabel.toLowerCase()}`,
    device: DEMO_DEVICE,
    setUp: async (page) => {
      await openCategory(page, 'Viewpoints');
      await selectOption(page, sortLabel);
    },
  })),
  {
    name: 'category-deleted',
    device: BOOKSHOPS_DEVICE,
    setUp: async (page, openDevice) => {
      await deleteRemotelyWhileEditing(page, openDevice);
      await pressButton(page, 'Cancel');
    },
  },
  {
    name: 'category-locating',
    device: DEMO_DEVICE,
    setUp: async (page) => {
      await setPositionResult(page, 'pending');
      await openCategory(page, 'Uncategorised');
      await selectOption(page, 'Distance');
    },
  },
  {
    name: 'category-selection',
    device: DEMO_DEVICE,
    setUp: async (page) => {
      await openCategory(page, 'Viewpoints');
      await pressButton(page, 'Select');
      await page.getByRole('checkbox', { name: /End of the pier/ }).click();
      await page.getByRole('checkbox', { name: /Old signal tower/ }).click();
    },
  },
  {
    name: 'category-empty',
    device: buildCategoryDevice({ name: 'Cafés' }, 0),
    setUp: (page) => openCategory(page, 'Cafés'),
  },
  {
    name: 'category-long-name',
    device: LONG_NAME_DEVICE,
    setUp: (page) => openCategory(page, LONG_NAME),
  },
];

const pickerScenes: Scene[] = [
  {
    name: 'category-picker',
    device: DEMO_DEVICE,
    setUp: async (page) => {
      await openTab(page, 'Settings');
      await pressButton(page, /^Default category/);
      await selectOption(page, 'Parks');
      await pressButton(page, 'Default category Parks');
    },
  },
  {
    name: 'category-picker-search',
    device: DEMO_DEVICE,
    setUp: async (page) => {
      await openMovePicker(page);
      await page.getByRole('searchbox', { name: 'Search categories' }).fill('Mus');
    },
  },
];

export const scenes = [...listScenes, ...editorScenes, ...categoryScenes, ...pickerScenes];
