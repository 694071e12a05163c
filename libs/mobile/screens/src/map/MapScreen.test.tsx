import { buildCategory, buildLocation } from '@pinfold/test/builders';
import { pressButton, renderApp } from '@pinfold/test/render';
import { screen } from '@testing-library/react-native';

it('opens the preview card of a pressed pin', async () => {
  await renderApp({ locations: [buildLocation({ address: 'Rua do Cais 14' })] });

  await pressButton('Harbour Café');

  expect(screen.getByText('Rua do Cais 14')).toBeOnTheScreen();
});
