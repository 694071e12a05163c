import { buildCategory, buildLocation } from '@pinfold/test/builders';
import {
  openTab,
  pressAndroidBackButton,
  pressButton,
  pressInSheet,
  renderApp,
} from '@pinfold/test/render';
import { fireEventAsync, screen } from '@testing-library/react-native';

async function openCategories() {
  const categories = ['Cafés', 'Viewpoints', 'Bookshops'].map((name, sortOrder) =>
    buildCategory({ name, sortOrder, isVisibleOnMap: name !== 'Bookshops' }),
  );
  const [cafes, , bookshops] = categories;
  const locations = [cafes.id, cafes.id, cafes.id, bookshops.id, null].map((categoryId) =>
    buildLocation({ categoryId }),
  );
  const app = await renderApp({ categories, locations });
  await openTab('Categories');
  return { ...app, readNames: () => app.readStorage().categories.map(({ name }) => name) };
}

async function runAccessibilityAction(name: string | RegExp, actionName: string) {
  await fireEventAsync(screen.getByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

function getSwitch(categoryName: string) {
  return screen.getByRole('switch', { name: `Show ${categoryName} on the map` });
}

it('opens the editor from the first-run hint', async () => {
  await renderApp();
  await openTab('Categories');

  await pressButton('Create a category');

  expect(screen.getByRole('heading', { name: 'New category' })).toBeOnTheScreen();
});

it('counts the locations of each category', async () => {
  await openCategories();

  expect(screen.getByRole('button', { name: /Cafés/ })).toHaveTextContent(/3 places$/);
});

it('counts all locations and the visible ones in the subtitle', async () => {
  await openCategories();

  expect(screen.getByText('5 places · 4 shown on the map')).toBeOnTheScreen();
});

describe('visibility', () => {
  it('stores isVisibleOnMap when a switch is pressed', async () => {
    const { user, readStorage } = await openCategories();

    await user.press(getSwitch('Cafés'));

    expect(readStorage().categories[0].isVisibleOnMap).toBe(false);
  });

  it('stores the visibility of Uncategorised as a device setting', async () => {
    const { user, readStorage } = await openCategories();

    await user.press(getSwitch('Uncategorised'));

    expect(readStorage().settings.isUncategorizedVisible).toBe(false);
  });

  it.each([
    ['Show all', true],
    ['Hide all', false],
  ])('sets every switch with %s', async (buttonName, checked) => {
    await openCategories();

    await pressButton(buttonName);

    expect(screen.getAllByRole('switch', { checked })).toHaveLength(4);
  });
});

describe('deletion', () => {
  it.each([
    [/Cafés/, 'Its 3 places are kept and move to Uncategorised.'],
    [/Bookshops/, 'Its 1 place is kept and moves to Uncategorised.'],
    [/Viewpoints/, 'It holds no places.'],
  ])('states the location count of %s in the confirmation', async (name, expectedText) => {
    await openCategories();

    await runAccessibilityAction(name, 'Delete');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('counts the locations of a deleted category under Uncategorised', async () => {
    await openCategories();

    await runAccessibilityAction(/Cafés/, 'Delete');
    await pressInSheet('Delete category');

    expect(screen.getByRole('button', { name: /Uncategorised/ })).toHaveTextContent(/4 places/);
  });

  it('restores the category with its locations on Undo', async () => {
    await openCategories();
    await runAccessibilityAction(/Cafés/, 'Delete');
    await pressInSheet('Delete category');

    await pressButton('Undo');

    expect(screen.getByRole('button', { name: /Cafés/ })).toHaveTextContent(/3 places/);
  });

  it('offers no actions for Uncategorised', async () => {
    await openCategories();

    expect(screen.getByRole('button', { name: /Uncategorised/ })).toHaveProp(
      'accessibilityActions',
      [],
    );
  });
});

describe('reordering', () => {
  it.each([
    ['Bookshops', 'Move up', ['Cafés', 'Bookshops', 'Viewpoints']],
    ['Cafés', 'Move down', ['Viewpoints', 'Cafés', 'Bookshops']],
    ['Bookshops', 'Move to top', ['Bookshops', 'Cafés', 'Viewpoints']],
    ['Cafés', 'Move to bottom', ['Viewpoints', 'Bookshops', 'Cafés']],
  ])('moves %s with the accessibility action %s', async (name, actionName, expectedNames) => {
    const { readNames } = await openCategories();
    await pressButton('Reorder');

    await runAccessibilityAction(`Reorder ${name}`, actionName);

    expect(readNames()).toEqual(expectedNames);
  });

  it('ends on the Android back button', async () => {
    await openCategories();
    await pressButton('Reorder');

    await pressAndroidBackButton();

    expect(getSwitch('Cafés')).toBeOnTheScreen();
  });
});
