import { deleteCategory, endUndoOffer, updateCategories } from '@pinfold/features/catalog';
import { buildCategory } from '@pinfold/test/builders';
import { fillField } from '@pinfold/test/editor';
import { TEST_EMAIL } from '@pinfold/test/fake-api';
import { openTab, pressButton, pressInSheet, renderApp, selectOption } from '@pinfold/test/render';
import { openSignedInDevice } from '@pinfold/test/sync';
import { CATEGORY_ICONS } from '@pinfold/ui';
import { act, screen } from '@testing-library/react-native';

async function openNewCategory(options = {}) {
  const app = await renderApp(options);
  await openTab('Categories');
  await pressButton('New category');
  return app;
}

async function openStoredCategory(overrides = {}, options = {}) {
  const app = await renderApp({
    categories: [buildCategory({ name: 'Cafés', ...overrides })],
    ...options,
  });
  await openTab('Categories');
  await pressButton(/Cafés/);
  await pressButton('Edit');
  return app;
}

describe('a new category', () => {
  it('is stored with the selected icon and color', async () => {
    const { readStorage } = await openNewCategory();
    await fillField('Name', ' High up ');
    await selectOption('Green');
    await fillField('Search icons', 'mountain');
    await selectOption('Mountain');

    await pressButton('Save');

    expect(readStorage().categories).toMatchObject([
      { name: 'High up', iconKey: 'mountain', colorHex: '#2E9447' },
    ]);
  });

  it('starts with the least-used color', async () => {
    await openNewCategory({ categories: [buildCategory({ colorHex: '#D93A3A' })] });

    expect(screen.getByLabelText('Teal')).toBeChecked();
  });

  it('previews the icon that its name suggests', async () => {
    await openNewCategory();

    await fillField('Name', 'Best pizza in town');

    expect(screen.getByRole('img', { name: 'Pin preview: Pizza, Red' })).toBeOnTheScreen();
  });

  it('keeps a selected icon when the name changes', async () => {
    await openNewCategory();
    await selectOption('Camping');

    await fillField('Name', 'Pizza');

    expect(screen.getByRole('img', { name: /Camping/ })).toBeOnTheScreen();
  });

  it.each([
    ['', 'Give the category a name'],
    [' CAFE\u0301S ', 'You already have a category with this name'],
    ['uncategorised', '“Uncategorised” is kept for places without a category'],
    ['x'.repeat(41), 'Use at most 40 characters. This has 41.'],
  ])('rejects the name %j with an inline error', async (name, expectedMessage) => {
    const { readStorage } = await openNewCategory({
      categories: [buildCategory({ name: 'Cafés' })],
    });
    await fillField('Name', name);

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(readStorage().categories).toHaveLength(1);
  });

  it('reports a failed write and keeps the draft', async () => {
    const { services } = await openNewCategory();
    await fillField('Name', 'Parks');
    services.keyValueStore.failWritesAfter(0);

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Parks');
  });

  it('asks before discarding a draft', async () => {
    await openNewCategory();
    await fillField('Name', 'Parks');

    await pressButton('Cancel');

    expect(await screen.findByText('Discard this category?')).toBeOnTheScreen();
  });

  it('closes without a question when nothing changed', async () => {
    await openNewCategory();

    await pressButton('Cancel');

    expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen();
  });
});

describe('the icon grid', () => {
  it('mounts only the rows near the viewport', async () => {
    await openNewCategory();

    expect(screen.getAllByRole('radio').length).toBeLessThan(CATEGORY_ICONS.length / 2);
  });

  it('lists a whole group when the search matches its title', async () => {
    await openNewCategory();

    await fillField('Search icons', 'animals');

    expect(screen.getByLabelText('Turtle')).toBeOnTheScreen();
  });

  it('explains a search without results', async () => {
    await openNewCategory();

    await fillField('Search icons', 'qqq');

    expect(screen.getByText(/No icon matches “qqq”/)).toBeOnTheScreen();
  });
});

describe('a stored category', () => {
  it('accepts its own name in another case', async () => {
    const { readStorage } = await openStoredCategory();
    await fillField('Name', 'CAFÉS');

    await pressButton('Save');

    expect(readStorage().categories[0].name).toBe('CAFÉS');
  });

  it('keeps an unknown iconKey and colorHex when it is renamed', async () => {
    const style = { iconKey: 'from-a-later-release', colorHex: '#123456' };
    const { readStorage } = await openStoredCategory(style);
    await fillField('Name', 'Pizza');

    await pressButton('Save');

    expect(readStorage().categories).toMatchObject([{ name: 'Pizza', ...style }]);
  });

  it('returns to the Categories tab when it is deleted', async () => {
    await openStoredCategory();

    await pressButton('Delete category');
    await pressInSheet('Delete category');

    expect(screen.getByRole('button', { name: 'Create a category' })).toBeOnTheScreen();
  });
});

describe('a category that sync changes while it is edited', () => {
  async function openAndWriteRemotely(write) {
    const app = await openStoredCategory({}, { signedInAs: TEST_EMAIL });
    const tablet = await openSignedInDevice({ server: app.api.server });
    write(tablet.catalog, tablet.getCategories()[0].id);
    endUndoOffer(tablet.catalog);
    await act(async () => {
      await tablet.sync.syncNow();
      await jest.advanceTimersByTimeAsync(1000);
    });
    return app;
  }

  it('keeps a remote change to a field that was not edited', async () => {
    const { readStorage } = await openAndWriteRemotely((catalog, id) =>
      updateCategories(catalog, [id], { name: 'Coffee' }),
    );
    await selectOption('Green');

    await pressButton('Save');

    expect(readStorage().categories).toMatchObject([{ name: 'Coffee', colorHex: '#2E9447' }]);
  });

  it('reports a remote deletion', async () => {
    await openAndWriteRemotely(deleteCategory);

    expect(screen.getByRole('alert')).toHaveTextContent(/Deleted on another device/);
  });

  it('is created again by Save after a remote deletion', async () => {
    await openAndWriteRemotely(deleteCategory);

    await pressButton('Save');

    expect(screen.getByRole('switch', { name: 'Show Cafés on the map' })).toBeOnTheScreen();
  });

  it('is shown as deleted after Cancel', async () => {
    await openAndWriteRemotely(deleteCategory);

    await pressButton('Cancel');

    expect(screen.getByRole('heading', { name: 'This category was deleted' })).toBeOnTheScreen();
  });
});
