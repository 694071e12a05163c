import { fillField, openDraftEditor } from '@pinfold/test/editor';
import { pressButton, pressInSheet } from '@pinfold/test/render';
import { screen } from '@testing-library/react-native';

async function openCoordinateSheet() {
  await openDraftEditor();
  await pressButton(/Edit coordinates/);
}

it('starts from the coordinates of the draft', async () => {
  await openCoordinateSheet();

  expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('10.250000');
});

it('moves the pin to the typed coordinates', async () => {
  await openCoordinateSheet();
  await fillField('Latitude', '12 30 S');

  await pressInSheet('Move the pin');

  expect(screen.getByLabelText('Pin')).toHaveProp('coordinates', {
    latitude: -12.5,
    longitude: 10.25,
  });
});

it('disables its button for a longitude out of range', async () => {
  await openCoordinateSheet();

  await fillField('Longitude', '-182.55');

  expect(screen.getByRole('button', { name: 'Move the pin' })).toBeDisabled();
});
