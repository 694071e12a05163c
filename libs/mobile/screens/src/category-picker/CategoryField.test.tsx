import { buildCategory, encodeTestPayload } from '@pinfold/test/builders';
import { pressButton, pressInSheet, renderApp, selectOption } from '@pinfold/test/render';
import { act, screen } from '@testing-library/react-native';

const categories = ['A', 'B', 'C', 'D', 'E', 'F', 'G'].map((name, sortOrder) =>
  buildCategory({ name, sortOrder }),
);

/** Opens the field on the Import screen, which is the one that can propose a category. */
async function openField({ categoryName, recentCategoryIds = [] } = {}) {
  const app = await renderApp({ categories, settings: { recentCategoryIds } });
  await act(async () =>
    app.services.links.emitUrl(`pinfold://import#${encodeTestPayload({ categoryName })}`),
  );
  return app;
}

function getChipNames(options = {}) {
  return screen.queryAllByRole('radio', options).map(({ props }) => props.accessibilityLabel);
}

it('shows five chips, the recent categories first', async () => {
  await openField({ recentCategoryIds: [categories[6].id, categories[1].id] });

  expect(getChipNames()).toEqual(['G', 'B', 'A', 'C', 'D']);
});

it('moves no chip when one is pressed', async () => {
  await openField({ categoryName: 'G' });

  await selectOption('C');

  expect(getChipNames()).toEqual(['G', 'A', 'B', 'C', 'D']);
});

it('shows a category selected in the picker as the checked chip', async () => {
  await openField();

  await pressButton('All categories');
  await pressInSheet('F', 'radio');

  expect(getChipNames({ checked: true })).toEqual(['F']);
});

it('returns to Uncategorised with Clear', async () => {
  const { readStorage } = await openField({ categoryName: 'A' });

  await pressButton('Clear category');
  await pressButton('Save');

  expect(readStorage().locations[0].categoryId).toBeNull();
});

it('checks a category created with New', async () => {
  const { user } = await openField();

  await pressButton('New category');
  await user.paste(screen.getByLabelText('Name'), 'Saunas');
  await pressButton('Save');

  expect(getChipNames({ checked: true })).toEqual(['Saunas']);
});

it('checks only the proposal when it is pressed', async () => {
  await openField({ categoryName: 'Saunas' });
  await selectOption('A');

  await selectOption('Saunas');

  expect(getChipNames({ checked: true })).toEqual(['Saunas']);
});
