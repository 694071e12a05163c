import { buildCategory, buildLocation } from '@pinfold/test/builders';
import { openTab, pressButton, pressInSheet, renderApp } from '@pinfold/test/render';
import { COLORS_BY_SCHEME } from '@pinfold/ui';
import { screen } from '@testing-library/react-native';

async function openSettings(options = {}) {
  const app = await renderApp(options);
  await openTab('Settings');
  return app;
}

it('applies the coordinate format to the lists', async () => {
  const { user } = await openSettings({
    locations: [buildLocation({ latitude: 45.5, longitude: 10 })],
  });

  await user.press(screen.getByRole('radio', { name: 'Deg, min, sec' }));
  await openTab('Last Added');

  expect(screen.getByText(`45°30'0"N, 10°0'0"E`)).toBeOnTheScreen();
});

it('stores the default category', async () => {
  const category = buildCategory({ name: 'Viewpoints' });
  const { readStorage } = await openSettings({ categories: [category] });

  await pressButton(/Default category/);
  await pressInSheet(/Viewpoints/, 'radio');

  expect(readStorage().settings.defaultCategoryId).toBe(category.id);
});

it('shows a deleted default category as Uncategorised', async () => {
  await openSettings({ settings: { defaultCategoryId: 'deleted-category' } });

  expect(screen.getByRole('button', { name: /Default category/ })).toHaveTextContent(
    /Uncategorised/,
  );
});

it('switches to the dark colors', async () => {
  await openSettings();

  await pressButton(/Appearance/);
  await pressInSheet('Dark', 'radio');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: COLORS_BY_SCHEME.dark.text,
  });
});
