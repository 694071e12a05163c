import { openTab, pressButton, renderApp } from '@pinfold/test/render';
import { screen } from '@testing-library/react-native';

it('says what the map provider and address search see', async () => {
  await renderApp();
  await openTab('Settings');

  await pressButton(/Privacy/);

  expect(screen.getByText(/Google draws the map/)).toBeOnTheScreen();
  expect(screen.getByText(/to an address service/)).toBeOnTheScreen();
});
